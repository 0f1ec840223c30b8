import { TEST_LOGINS } from '../testLogins';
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
    },
  },
  {
    email: TEST_LOGINS.newcomer.email,
    run: async (phone, capture) => {
      await phone.waitForText('Join Harbor View');
      await capture('join');
      await phone.press('Ask to join');
      await capture('join-errors');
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
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press('Profile');
      await capture('profile');
      await phone.press('Edit profile');
      await capture('profile-form');
      await phone.press('Close');
      await phone.press('Sign out');
      await capture('sign-out');
    },
  },
];
