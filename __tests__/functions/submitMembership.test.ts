import { handleSubmitMembership } from '../../functions/src/membership/submitMembership';
import { ACCOUNT_LIMITS } from '../../src/domain/account';
import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { MEMBERSHIP_LIMITS } from '../../src/domain/membership';
import { NO_TERMS_VERSION, TERMS_VERSION } from '../../src/domain/terms';
import { seedAccount, seedComplex, seedManager, seedResident } from '../support/builders';
import { readDocument } from '../support/documents';
import { createHandlerContext, firestore } from '../support/server';

let complex;

beforeEach(async () => {
  complex = await seedComplex();
});

function submitApplication({ userId }, fields = {}) {
  const data = {
    complexId: complex.complexId,
    displayName: 'Sofia Alvarez',
    towerId: complex.towerB,
    unit: '1204',
    acceptedTermsVersion: TERMS_VERSION,
    ...fields,
  };
  return handleSubmitMembership(createHandlerContext(), { userId, data });
}

it("creates a pending resident with Auth's e-mail, whatever the request claims", async () => {
  const account = await seedAccount(complex);

  await submitApplication(account, { role: 'manager', status: 'approved', email: 'a@example.com' });

  expect(await readDocument(`memberships/${account.userId}`)).toMatchObject({
    role: 'resident',
    status: 'pending',
    email: account.email,
  });
});

it('stores the phone in E.164, hidden from neighbors', async () => {
  const account = await seedAccount(complex);

  await submitApplication(account, { phone: '202.555.0143' });

  const user = await readDocument(`users/${account.userId}`);
  expect(user).toMatchObject({ phone: '+12025550143', showPhone: false });
});

it('records the accepted terms version at the server time', async () => {
  const account = await seedAccount(complex);

  await submitApplication(account, { acceptedTermsAt: 0 });

  const { submittedAt } = await readDocument(`memberships/${account.userId}`);
  expect(await readDocument(`users/${account.userId}`)).toMatchObject({
    acceptedTermsVersion: TERMS_VERSION,
    acceptedTermsAt: submittedAt,
  });
});

it.each(['pending', 'rejected', 'removed'])('replaces a %s membership', async status => {
  const member = await seedManager(complex, { status, rejectReason: 'Wrong unit' });

  await submitApplication(member);

  expect(await readDocument(`memberships/${member.userId}`)).toMatchObject({
    status: 'pending',
    role: 'resident',
    unit: '1204',
    rejectReason: null,
  });
});

it("keeps the user's phone visibility when they resubmit", async () => {
  const applicant = await seedResident(complex, { status: 'rejected' });
  await firestore.doc(`users/${applicant.userId}`).update({ showPhone: true });

  await submitApplication(applicant);

  expect((await readDocument(`users/${applicant.userId}`)).showPhone).toBe(true);
});

it('refuses an approved member', async () => {
  const submission = submitApplication(await seedResident(complex));

  await expect(submission).rejects.toMatchObject({ code: 'failed-precondition' });
});

it('refuses a tower of another complex', async () => {
  const { towerA } = await seedComplex();

  const submission = submitApplication(await seedAccount(complex), { towerId: towerA });

  await expect(submission).rejects.toMatchObject({ code: 'not-found' });
});

it.each([
  ['missing terms', { acceptedTermsVersion: undefined }],
  ['declined terms', { acceptedTermsVersion: NO_TERMS_VERSION }],
  ['an unpublished terms version', { acceptedTermsVersion: TERMS_VERSION + 1 }],
  ['too short a name', { displayName: 'x'.repeat(ACCOUNT_LIMITS.minNameLength - 1) }],
  ['too long a name', { displayName: 'x'.repeat(ACCOUNT_LIMITS.maxNameLength + 1) }],
  ['a blank unit', { unit: ' ' }],
  ['too long a unit', { unit: '1'.repeat(MEMBERSHIP_LIMITS.maxUnitLength + 1) }],
  ['an invalid phone', { phone: '555' }],
])('refuses %s', async (_description, fields) => {
  const submission = submitApplication(await seedAccount(complex), fields);

  await expect(submission).rejects.toMatchObject({ code: 'invalid-argument' });
});

it('refuses the first application over the daily limit', async () => {
  const account = await seedAccount(complex);
  for (let count = 0; count < DAILY_LIMITS.applications; count += 1) {
    await submitApplication(account);
  }

  await expect(submitApplication(account)).rejects.toMatchObject({ code: 'resource-exhausted' });
});
