import { handleApproveApplicants } from '../../functions/src/membership/approveApplicants';
import { handleCheckApplicants } from '../../functions/src/membership/checkApplicants';
import { handlePruneRoster } from '../../functions/src/roster/pruneRoster';
import { handleStartRosterImport } from '../../functions/src/roster/rosterImport';
import { handleSaveRosterEntries } from '../../functions/src/roster/saveRosterEntries';
import { splitIntoChunks } from '../../src/domain/arrays';
import { ROSTER_LIMITS } from '../../src/domain/roster';
import { isApprovableByRoster } from '../../src/domain/verification';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments } from '../support/documents';
import {
  buildRosterEntries,
  seedApplicant,
  seedAuditEntry,
  seedRosterEntry,
} from '../support/management';
import { createHandlerContext, firestore, server } from '../support/server';

let complex;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex, { unit: 'Office' });
});

function callHandler(handler, data) {
  return handler(createHandlerContext(), { userId: manager.userId, data });
}

function findInComplex(collectionName, filters = {}) {
  return findDocuments(collectionName, { complexId: complex.complexId, ...filters });
}

/** Runs every step of an import but the last, and returns the request for that step. */
async function uploadRoster(allEntries) {
  const importId = await callHandler(handleStartRosterImport);
  const retainedIds = [];
  for (const entries of splitIntoChunks(allEntries, ROSTER_LIMITS.uploadChunkSize)) {
    retainedIds.push(...(await callHandler(handleSaveRosterEntries, { importId, entries })));
  }
  return { importId, retainedIds };
}

async function importRoster(entries) {
  await callHandler(handlePruneRoster, await uploadRoster(entries));
}

async function fetchChecks() {
  return (await callHandler(handleCheckApplicants)).checks;
}

function approveApplicants(applications) {
  return callHandler(handleApproveApplicants, { applications });
}

describe('roster import', () => {
  async function readUpdateTimes() {
    const roster = firestore.collection('roster').where('complexId', '==', complex.complexId);
    return (await roster.get()).docs.map(({ id, updateTime }) => ({ id, updateTime }));
  }

  it('changes nothing when repeated', async () => {
    const entries = buildRosterEntries(complex, 3);
    await importRoster(entries);
    const updateTimes = await readUpdateTimes();

    await importRoster(entries);

    expect(updateTimes).toHaveLength(3);
    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  it('deletes the entries that the new file lacks', async () => {
    const [retained, omitted] = buildRosterEntries(complex, 2);
    await importRoster([retained, omitted]);

    await importRoster([retained]);

    expect(await findInComplex('roster')).toMatchObject([retained]);
  });

  it("leaves another complex's roster unchanged", async () => {
    const { complexId } = await seedRosterEntry(await seedResident(await seedComplex()));

    await importRoster(buildRosterEntries(complex, 1));

    expect(await findDocuments('roster', { complexId })).toHaveLength(1);
  });

  it("refuses another complex's tower", async () => {
    const entries = buildRosterEntries(await seedComplex(), 1);

    await expect(importRoster(entries)).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses an oversized chunk', async () => {
    const entries = buildRosterEntries(complex, ROSTER_LIMITS.uploadChunkSize + 1);
    const importId = await callHandler(handleStartRosterImport);

    const call = callHandler(handleSaveRosterEntries, { importId, entries });

    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('overlapping roster imports', () => {
  it('leave exactly the entries of the later one', async () => {
    const [earlierEntry, laterEntry] = buildRosterEntries(complex, 2);
    const requests = [await uploadRoster([earlierEntry]), await uploadRoster([laterEntry])];

    await Promise.allSettled(requests.map(request => callHandler(handlePruneRoster, request)));

    expect(await findInComplex('roster')).toMatchObject([laterEntry]);
  });

  it('refuse further entries of the earlier one', async () => {
    const importId = await callHandler(handleStartRosterImport);
    await importRoster(buildRosterEntries(complex, 1));

    const entries = buildRosterEntries(complex, 1);
    const call = callHandler(handleSaveRosterEntries, { importId, entries });

    await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it('report the earlier one as failed, even when it has nothing to delete', async () => {
    const request = await uploadRoster(buildRosterEntries(complex, 1));
    await importRoster([]);

    const call = callHandler(handlePruneRoster, request);

    await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe('checkApplicants', () => {
  let applicant;

  beforeEach(async () => {
    applicant = await seedApplicant(complex, { unit: '12B' });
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
    expect(await findInComplex('auditLog')).toHaveLength(1);
  });

  it.each([
    ['was edited', async () => ({ ...(await seedApplicant(complex)), unit: 'Previous' })],
    ['was rejected', () => seedResident(complex, { status: 'rejected' })],
    ['was deleted', async () => ({ ...manager, userId: 'deleted-account' })],
    ['is for another complex', async () => seedApplicant(await seedComplex())],
  ])('skips an application that %s', async (_description, seedApplication) => {
    expect(await approveApplicants([await seedApplication()])).toBe(0);
  });
});
