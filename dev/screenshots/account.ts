import type { Route } from 'playwright-core';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { NEW_COMPLEX_ID, signInToNewComplex } from './newComplex';
import type { Scene } from './scene';

export const accountScenes: Scene[] = [
  {
    run: async (phone, capture) => {
      await phone.fill('E-mail', TEST_LOGINS.resident.email);
      await phone.fill('Password', 'not the password');
      await capture('sign-in');
      await phone.press('Sign in');
      await phone.waitForText("don't match");
      await capture('sign-in-error');
      await phone.press('Forgot password?');
      await capture('password-reset');
      await phone.press('Send reset link');
      await phone.waitForText('Check your inbox');
      await capture('password-reset-sent');
      await phone.press('Back to sign-in');
      await phone.press('Create an account');
      await capture('sign-up');
      await phone.press('Create account');
      await capture('sign-up-error');
    },
  },
  {
    email: TEST_LOGINS.newcomer.email,
    run: async (phone, capture) => {
      await phone.waitForText('Join Harbor View');
      await capture('join');
      await phone.press('Ask to join');
      await capture('join-errors');
      await phone.fill('Unit', '1204');
      await phone.press('Tower B', 'radio');
      await phone.fill('Name', 'Ana Ruiz');
      await phone.press('Ask to join');
      await capture('join-terms');
      await phone.press('Community rules');
      await capture('community-rules');
      await phone.press('Back');
      await phone.press('Privacy notice');
      await capture('privacy-notice');
      await phone.press('Back');
      await phone.press('Account');
      await capture('account-menu');
    },
  },
  {
    email: TEST_LOGINS.pending.email,
    run: async (phone, capture) => {
      await phone.waitForText('Awaiting verification');
      await capture('pending');
    },
  },
  {
    email: TEST_LOGINS.rejected.email,
    run: async (phone, capture) => {
      await phone.waitForText('From the office');
      await capture('rejected');
    },
  },
  {
    complex: NEW_COMPLEX_ID,
    run: async (phone, capture) => {
      await signInToNewComplex(phone, {
        userId: 'omar',
        displayName: 'Omar Said',
        unit: 'Apt 4',
        status: 'removed',
        rejectReason: 'Your lease ended on December 31.',
      });
      await phone.waitForText('Your membership has ended');
      await capture('removed');
    },
  },
  {
    email: TEST_LOGINS.newcomer.email,
    complex: 'missing-complex',
    run: async (phone, capture) => {
      await phone.waitForText("We can't reach your building");
      await capture('connection-failed');
    },
  },
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press('Profile');
      await capture('profile');
      await phone.press('Edit profile');
      await capture('profile-form');
      await phone.press('Close');
      await phone.press('Sign out');
      await capture('sign-out');
      await phone.press('Cancel');
      await capture('profile-account');
      await phone.press(/^Office/);
      await capture('office');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await phone.press('Profile');
      await phone.press(/^Office/);
      await phone.press('Edit office details');
      await phone.fill('Emergency number', '555-0199');
      await phone.press('Save');
      await capture('office-form');
    },
  },
  {
    email: 'maximiliana@example.com',
    run: async (phone, capture) => {
      await phone.waitForText('Move-in and elevator');
      await phone.setOffline(true);
      await phone.press('Profile');
      await phone.waitForText("Your notification settings didn't load");
      await capture('profile-long-offline');
    },
  },
  {
    // Creates its own account, so that the other scenes keep theirs.
    run: async (phone, capture) => {
      await phone.press('Create an account');
      await phone.fill('E-mail', 'bartholomew.featherstonehaugh@example.com');
      await phone.fill('Password', TEST_PASSWORD);
      await phone.press('Create account');
      await phone.fill('Name', 'Bartholomew Featherstonehaugh');
      await phone.press('Tower B', 'radio');
      await phone.fill('Unit', '1204');
      await phone.press(/^I agree/, 'switch');
      await phone.press('Ask to join');
      await phone.waitForText('Confirm your e-mail');
      await capture('pending-unverified');

      await phone.press('Profile');
      await phone.press('Delete account');
      await capture('delete-account');
      await phone.press('Continue');
      await phone.fill('Password', TEST_PASSWORD);
      await capture('delete-account-password');
      const heldRoute = new Promise<Route>(resolve => phone.page.route(/accounts:delete/, resolve));
      await phone.press('Delete my account');
      await phone.waitForText('Deleting your account');
      await capture('delete-account-loading');
      await (await heldRoute).abort();
      await phone.waitForText("isn't deleted");
      await capture('delete-account-interrupted');

      await phone.page.unrouteAll();
      await phone.press('Finish deleting');
      await phone.press('Continue');
      await phone.fill('Password', TEST_PASSWORD);
      await phone.press('Delete my account');
      await phone.waitForText('Your account has been deleted');
      await capture('delete-account-done');
    },
  },
];
