import { handleApproveApplicants } from '../../functions/src/membership/approveApplicants';
import { handleCheckApplicants } from '../../functions/src/membership/checkApplicants';
import { handleReviewMembership } from '../../functions/src/membership/reviewMembership';
import { handleUpdateMembership } from '../../functions/src/membership/updateMembership';
import { handlePruneRoster } from '../../functions/src/roster/pruneRoster';
import { handleStartRosterImport } from '../../functions/src/roster/rosterImport';
import { handleSaveRosterEntries } from '../../functions/src/roster/saveRosterEntries';
import { MEMBERSHIP_LIMITS } from '../../src/domain/membership';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { NON_MANAGER_KINDS, seedCaller } from '../support/callers';
import { findDocuments, readDocument } from '../support/documents';
import { seedApplicant } from '../support/management';
import { createHandlerContext } from '../support/server';

let complex;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex);
});

function reviewMembership({ userId }, fields, caller = manager) {
  const request = { userId: caller.userId, data: { userId, ...fields } };
  return handleReviewMembership(createHandlerContext(), request);
}

function updateMembership({ userId }, fields, caller = manager) {
  const request = { userId: caller.userId, data: { userId, ...fields } };
  return handleUpdateMembership(createHandlerContext(), request);
}

function readMembership({ userId }) {
  return readDocument(`memberships/${userId}`);
}

function findAuditEntries() {
  return findDocuments('auditLog', { complexId: complex.complexId });
}

const APPROVAL = { decision: 'approved' };
const REJECTION = { decision: 'rejected', reason: 'No such unit' };
const PROMOTION = { kind: 'role', role: 'manager' };
const DEMOTION = { kind: 'role', role: 'resident' };
const REMOVAL = { kind: 'removal', reason: 'Moved out' };

describe('reviewMembership', () => {
  it('approves an applicant', async () => {
    const applicant = await seedApplicant(complex);

    await reviewMembership(applicant, APPROVAL);

    expect(await readMembership(applicant)).toMatchObject({
      status: 'approved',
      approvedAt: expect.any(Number),
    });
  });

  it('stores the reason for a rejection', async () => {
    const applicant = await seedApplicant(complex);

    await reviewMembership(applicant, REJECTION);

    expect(await readMembership(applicant)).toMatchObject({
      status: 'rejected',
      rejectReason: 'No such unit',
    });
  });

  it.each([
    ['a blank', ' '],
    ['too long a', 'x'.repeat(MEMBERSHIP_LIMITS.maxReasonLength + 1)],
  ])('refuses %s reason', async (_description, reason) => {
    const review = reviewMembership(await seedApplicant(complex), { ...REJECTION, reason });

    await expect(review).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it.each([
    ['memberApproved', APPROVAL],
    ['memberRejected', REJECTION],
  ])('logs %s once when the call is repeated', async (action, review) => {
    const applicant = await seedApplicant(complex);

    await reviewMembership(applicant, review);
    await reviewMembership(applicant, review);

    expect(await findAuditEntries()).toMatchObject([
      { action, actorId: manager.userId, subjectUserId: applicant.userId },
    ]);
  });

  it("refuses to reverse another manager's decision", async () => {
    const review = reviewMembership(await seedResident(complex), REJECTION);

    await expect(review).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it.each(NON_MANAGER_KINDS)('refuses a %s caller', async kind => {
    const review = reviewMembership(
      await seedApplicant(complex),
      APPROVAL,
      await seedCaller(complex, kind),
    );

    await expect(review).rejects.toMatchObject({
      code: kind === 'other-complex' ? 'not-found' : 'permission-denied',
    });
  });
});

describe('updateMembership', () => {
  it('moves a member', async () => {
    const resident = await seedResident(complex);

    await updateMembership(resident, {
      kind: 'residence',
      towerId: complex.towerB,
      unit: ' 0012 ',
    });

    expect(await readMembership(resident)).toMatchObject({ towerId: complex.towerB, unit: '0012' });
  });

  it("refuses a move to another complex's tower", async () => {
    const move = { kind: 'residence', towerId: (await seedComplex()).towerA, unit: '1' };

    await expect(updateMembership(manager, move)).rejects.toMatchObject({ code: 'not-found' });
  });

  it('ignores fields that the kind of change does not have', async () => {
    const resident = await seedResident(complex);

    await updateMembership(resident, {
      ...PROMOTION,
      kind: 'residence',
      towerId: complex.towerB,
      unit: '1',
    });

    expect(await readMembership(resident)).toMatchObject({ role: 'resident' });
  });

  it('removes a manager together with their role', async () => {
    const colleague = await seedManager(complex);

    await updateMembership(colleague, REMOVAL);

    expect(await readMembership(colleague)).toMatchObject({
      status: 'removed',
      role: 'resident',
      rejectReason: 'Moved out',
    });
  });

  it.each([
    ['managerAdded', 'resident', PROMOTION],
    ['managerRemoved', 'manager', DEMOTION],
    ['memberRemoved', 'resident', REMOVAL],
  ])('logs %s once when the call is repeated', async (action, role, change) => {
    const member = await seedResident(complex, { role });

    await updateMembership(member, change);
    await updateMembership(member, change);

    expect(await findAuditEntries()).toMatchObject([{ action, subjectUserId: member.userId }]);
  });

  it('keeps names and reasons out of the audit log', async () => {
    await updateMembership(await seedResident(complex), REMOVAL);

    expect(JSON.stringify(await findAuditEntries())).not.toMatch(/Test |Moved out|@/);
  });

  it('refuses to promote an applicant', async () => {
    const update = updateMembership(await seedApplicant(complex), PROMOTION);

    await expect(update).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it.each([DEMOTION, REMOVAL])('refuses a $kind change that leaves no manager', async change => {
    await expect(updateMembership(manager, change)).rejects.toMatchObject({
      userMessage: expect.stringContaining('only manager'),
    });
  });

  it('does not count an unapproved manager as another manager', async () => {
    await seedManager(complex, { status: 'removed' });

    await expect(updateMembership(manager, DEMOTION)).rejects.toMatchObject({
      userMessage: expect.stringContaining('only manager'),
    });
  });

  it('keeps one manager when two step down at once', async () => {
    const managers = [manager, await seedManager(complex)];

    await Promise.allSettled(managers.map(caller => updateMembership(caller, DEMOTION, caller)));

    const filters = { complexId: complex.complexId, role: 'manager' };
    expect(await findDocuments('memberships', filters)).toHaveLength(1);
  });

  it.each(NON_MANAGER_KINDS)('refuses a %s caller', async kind => {
    const update = updateMembership(
      await seedResident(complex),
      PROMOTION,
      await seedCaller(complex, kind),
    );

    await expect(update).rejects.toMatchObject({
      code: kind === 'other-complex' ? 'not-found' : 'permission-denied',
    });
  });
});

// These act on the caller's own complex. Their own suites cover a manager of another one.
describe.each([
  ['approveApplicants', handleApproveApplicants],
  ['checkApplicants', handleCheckApplicants],
  ['startRosterImport', handleStartRosterImport],
  ['saveRosterEntries', handleSaveRosterEntries],
  ['pruneRoster', handlePruneRoster],
])('%s', (_name, handler) => {
  it.each(NON_MANAGER_KINDS.filter(kind => kind !== 'other-complex'))(
    'refuses a %s caller',
    async kind => {
      const { userId } = await seedCaller(complex, kind);

      const call = handler(createHandlerContext(), { userId, data: {} });

      await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );
});
