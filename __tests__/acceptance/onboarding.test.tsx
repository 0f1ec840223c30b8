import { TERMS_VERSION } from '../../src/domain/terms';
import { findSentLinks } from '../support/account';
import { seedAccount, seedComplex, seedManager, seedResident } from '../support/builders';
import { readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { setAppState } from '../support/nativeModules';
import { server } from '../support/server';

const PENDING_TITLE = 'Awaiting verification by management';

async function submitJoinForm(app) {
  await app.fill('Name', 'Sofia Alvarez');
  await app.press('Tower B', 'radio');
  await app.fill('Unit', '1204');
  await app.press(/^I agree/, 'switch');
  await app.press('Ask to join');
}

describe('check 1: pending access', () => {
  it('shows Pending and no feed after the join form', async () => {
    const app = await launchApp(await seedAccount(await seedComplex()));

    await submitJoinForm(app);

    expect(await app.findByText(PENDING_TITLE)).toBeOnTheScreen();
    expect(app.getByText('Tower B · Unit 1204')).toBeOnTheScreen();
    expect(app.queryAllByRole('tab')).toHaveLength(0);
  });

  it('lets a pending user open Profile', async () => {
    const applicant = await seedResident(await seedComplex(), { status: 'pending' });
    const app = await launchApp(applicant);

    await app.press('Profile');

    expect(await app.findByText(applicant.email)).toBeOnTheScreen();
  });
});

describe('check 2: approval', () => {
  it('opens Home for the applicant when a manager approves', async () => {
    const complex = await seedComplex();
    const applicant = await seedResident(complex, { status: 'pending', displayName: 'Sofia' });
    const applicantApp = await launchApp(applicant);
    const managerApp = await launchApp(await seedManager(complex));
    await applicantApp.findByText(PENDING_TITLE);

    await managerApp.press(/^Management/);
    await managerApp.press('Approve Sofia');

    expect(await applicantApp.findByText('No announcements yet')).toBeOnTheScreen();
    expect(applicantApp.getAllByRole('tab')).toHaveLength(5);
  });
});

describe('rejection', () => {
  it("shows the manager's reason to the applicant", async () => {
    const complex = await seedComplex();
    const applicant = await seedResident(complex, { status: 'pending', displayName: 'Sofia' });
    const applicantApp = await launchApp(applicant);
    const managerApp = await launchApp(await seedManager(complex));

    await managerApp.press(/^Management/);
    await managerApp.press('Reject Sofia');
    await managerApp.fill('Reason', 'No such unit');
    await managerApp.press('Reject request');

    expect(await applicantApp.findByText('From the office: No such unit')).toBeOnTheScreen();
  });

  it('returns to Pending when the applicant resubmits', async () => {
    const applicant = await seedResident(await seedComplex(), { status: 'rejected' });
    const app = await launchApp(applicant);

    await app.press('Apply again');
    await submitJoinForm(app);

    expect(await app.findByText(PENDING_TITLE)).toBeOnTheScreen();
    expect(await readDocument(`memberships/${applicant.userId}`)).toMatchObject({ unit: '1204' });
  });
});

it('shows a named unit without "Unit" before it', async () => {
  const applicant = await seedResident(await seedComplex(), { status: 'pending', unit: 'Apt 4' });

  const app = await launchApp(applicant);

  expect(await app.findByText('Tower A · Apt 4')).toBeOnTheScreen();
});

it('tells a pending user who refreshes that they are still waiting', async () => {
  const app = await launchApp(await seedResident(await seedComplex(), { status: 'pending' }));

  await app.press('Refresh');

  expect(await app.findByText('Still waiting for the office')).toBeOnTheScreen();
});

describe('community rules and privacy notice', () => {
  it.each([
    ['Community rules', 'Be kind'],
    ['Privacy notice', 'What is stored'],
  ])('opens %s from Join', async (label, heading) => {
    const app = await launchApp(await seedAccount(await seedComplex()));

    await app.press(label);

    expect(await app.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('requires acceptance to join', async () => {
    const app = await launchApp(await seedAccount(await seedComplex()));

    await app.press('Ask to join');

    expect(await app.findByText(/^To join, agree to/)).toBeOnTheScreen();
  });

  it('records the accepted version', async () => {
    const account = await seedAccount(await seedComplex());
    const app = await launchApp(account);

    await submitJoinForm(app);

    await app.findByText(PENDING_TITLE);
    const user = await readDocument(`users/${account.userId}`);
    expect(user.acceptedTermsVersion).toBe(TERMS_VERSION);
  });
});

describe('an unverified e-mail', () => {
  const PROMPT = /^Confirm your e-mail/;

  async function launchUnverifiedApplicant() {
    const applicant = await seedResident(await seedComplex(), { status: 'pending' });
    await server.auth.updateUser(applicant.userId, { emailVerified: false });
    const app = await launchApp(applicant);
    await app.findByText(PROMPT);
    return { app, applicant };
  }

  it('can be sent the link again', async () => {
    const { app, applicant } = await launchUnverifiedApplicant();

    await app.press('Send the link again');

    await app.findByText(/^Link sent/);
    expect(await findSentLinks(applicant.email, 'VERIFY_EMAIL')).toHaveLength(1);
  });

  it('is no longer prompted for after a return from the link', async () => {
    const { app, applicant } = await launchUnverifiedApplicant();

    setAppState('background');
    await server.auth.updateUser(applicant.userId, { emailVerified: true });
    setAppState('active');

    await app.waitForAbsence(PROMPT);
  });

  it('is checked again on Refresh', async () => {
    const { app, applicant } = await launchUnverifiedApplicant();
    await server.auth.updateUser(applicant.userId, { emailVerified: true });

    await app.press('Refresh');

    await app.waitForAbsence(PROMPT);
  });
});
