import { handlePruneRoster } from '../../functions/src/roster/pruneRoster';
import { handleStartRosterImport } from '../../functions/src/roster/rosterImport';
import { handleSaveRosterEntries } from '../../functions/src/roster/saveRosterEntries';
import { splitIntoChunks } from '../../src/domain/arrays';
import { ROSTER_LIMITS } from '../../src/domain/roster';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments } from '../support/documents';
import { buildRosterEntries, seedRosterEntry } from '../support/management';
import { createHandlerContext, firestore } from '../support/server';

let complex;
let manager;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex);
});

function callHandler(handler, data) {
  return handler(createHandlerContext(), { userId: manager.userId, data });
}

function findEntries() {
  return findDocuments('roster', { complexId: complex.complexId });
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

    expect(await findEntries()).toMatchObject([retained]);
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

    expect(await findEntries()).toMatchObject([laterEntry]);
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
