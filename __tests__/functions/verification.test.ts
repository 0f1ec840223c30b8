import { handleApproveApplicants } from '../../functions/src/membership/approveApplicants';
import { handleCheckApplicants } from '../../functions/src/membership/checkApplicants';
import { isApprovableByRoster } from '../../src/domain/verification';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments } from '../support/documents';
import { seedApplicant, seedAuditEntry, seedRosterEntry } from '../support/management';
import { createHandlerContext, server } from '../support/server';

let complex;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex, { unit: 'Office' });
});

function callHandler(handler, data) {
  return handler(createHandlerContext(), { userId: manager.userId, data });
}

async function fetchChecks(userIds) {
  return (await callHandler(handleCheckApplicants, { userIds })).checks;
}

function approveApplicants(applications) {
  return callHandler(handleApproveApplicants, { applications });
}

describe('checkApplicants', () => {
  let applicant;

  beforeEach(async () => {
    applicant = await seedApplicant(complex, { unit: '12B' });
  });

  it('checks only the applicants in userIds', async () => {
    await seedApplicant(complex);

    expect(await fetchChecks([applicant.userId])).toMatchObject([{ userId: applicant.userId }]);
  });

  it.each([
    ['an approved member', () => seedResident(complex)],
    ["another complex's applicant", async () => seedApplicant(await seedComplex())],
    ['a deleted account', async () => ({ userId: 'deleted-account' })],
  ])('omits %s that userIds names', async (_description, seedUser) => {
    expect(await fetchChecks([(await seedUser()).userId])).toEqual([]);
  });

  it('matches a verified e-mail, tower and unit', async () => {
    await seedRosterEntry({ ...applicant, unit: '12-b' });

    expect(await fetchChecks()).toMatchObject([{ rosterStatus: 'match' }]);
  });

  it('does not match an unverified e-mail', async () => {
    await seedRosterEntry(applicant);
    await server.auth.updateUser(applicant.userId, { emailVerified: false });

    expect(await fetchChecks()).toMatchObject([{ rosterStatus: 'unverified' }]);
  });

  it('matches an e-mail that was verified after an earlier check', async () => {
    await seedRosterEntry(applicant);
    await server.auth.updateUser(applicant.userId, { emailVerified: false });
    await fetchChecks();

    await server.auth.updateUser(applicant.userId, { emailVerified: true });

    expect(await fetchChecks()).toMatchObject([{ rosterStatus: 'match' }]);
  });

  it('does not match when the verified address is another one', async () => {
    await seedRosterEntry(applicant);
    await server.auth.updateUser(applicant.userId, {
      email: `new.${applicant.email}`,
      emailVerified: true,
    });

    expect(await fetchChecks()).toMatchObject([{ rosterStatus: 'unverified' }]);
  });

  it('reports the listed residence when it differs', async () => {
    await seedRosterEntry({ ...applicant, towerId: complex.towerB });

    expect(await fetchChecks()).toMatchObject([
      { rosterStatus: 'otherResidence', listedResidences: [{ towerId: complex.towerB }] },
    ]);
  });

  it("ignores another complex's roster", async () => {
    await seedRosterEntry({ ...applicant, complexId: (await seedComplex()).complexId });

    expect(await fetchChecks()).toMatchObject([{ rosterStatus: 'unlisted' }]);
  });

  it('counts only the approved members of the same tower and unit', async () => {
    await seedResident(complex, { unit: '12b' });
    await seedResident(complex, { unit: '12B', status: 'removed' });
    await seedResident(complex, { unit: '12B', towerId: complex.towerB });

    expect(await fetchChecks()).toMatchObject([{ occupantCount: 1 }]);
  });

  it('excludes a match who was removed before from the one-step approval', async () => {
    await seedRosterEntry(applicant);
    await seedAuditEntry(complex, { action: 'memberRemoved', subjectUserId: applicant.userId });

    const [check] = await fetchChecks();

    expect(isApprovableByRoster(check)).toBe(false);
  });
});

describe('approveApplicants', () => {
  it('logs one approval when the call is repeated', async () => {
    const applicant = await seedApplicant(complex);
    await approveApplicants([applicant]);

    expect(await approveApplicants([applicant])).toBe(1);
    expect(await findDocuments('auditLog', { complexId: complex.complexId })).toHaveLength(1);
  });

  it.each([
    ['was edited', async () => ({ ...(await seedApplicant(complex)), unit: 'Previous' })],
    ['changed tower', async () => ({ ...(await seedApplicant(complex)), towerId: complex.towerB })],
    ['was rejected', () => seedResident(complex, { status: 'rejected' })],
    ['was deleted', async () => ({ ...manager, userId: 'deleted-account' })],
    ['is for another complex', async () => seedApplicant(await seedComplex())],
  ])('skips an application that %s', async (_description, seedApplication) => {
    expect(await approveApplicants([await seedApplication()])).toBe(0);
  });
});
