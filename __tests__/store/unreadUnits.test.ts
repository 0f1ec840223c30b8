import { MEMBER_PAGE_SIZE } from '../../src/domain/announcementReach';
import { createUnreadUnitsService } from '../../src/infrastructure/services/unreadUnits.service';
import { seedRead } from '../support/announcements';
import { seedAnnouncement, seedComplex, seedManager } from '../support/builders';
import { buildRosterEntries, seedMembers } from '../support/management';
import { connectAs } from '../support/rules';
import { waitUntil } from '../support/waitUntil';

let complex;
let manager;
let alert;

beforeEach(async () => {
  complex = await seedComplex();
  manager = await seedManager(complex, { towerId: complex.towerB });
  alert = await seedAnnouncement(manager, { urgency: 'urgent' });
});

/** Seeds one resident of Tower A for each of `unitCount` units, which sort in index order. */
function seedUnits(unitCount) {
  return seedMembers(complex, buildRosterEntries(complex, unitCount));
}

/** Resolves after the first value. `values` receives each later one. */
async function subscribeToUnits({ towerId = complex.towerA, minRowCount = 0 } = {}) {
  const client = { firestore: connectAs(manager) };
  const service = createUnreadUnitsService({ client, complexId: complex.complexId });
  const values = [];
  const observer = { onValue: value => values.push(value), onError: error => values.push(error) };
  const { loadMore } = service.watchUnreadUnits(alert, towerId).subscribe(observer, minRowCount);
  await waitUntil(() => values[0]);
  return { values, loadMore };
}

it('loads one page of members at first', async () => {
  await seedUnits(MEMBER_PAGE_SIZE + 1);

  const { values } = await subscribeToUnits();

  expect(values[0]).toMatchObject({ rows: { length: MEMBER_PAGE_SIZE }, hasMore: true });
});

it('lists every unit once after loading the next page', async () => {
  const members = await seedUnits(MEMBER_PAGE_SIZE + 1);
  const { values, loadMore } = await subscribeToUnits();

  loadMore();

  const { rows } = await waitUntil(() => values[1]);
  expect(rows.map(row => row.unit)).toEqual(members.map(member => member.unit));
});

it('includes every member of the unit at the end of a page', async () => {
  const { unit } = (await seedUnits(MEMBER_PAGE_SIZE)).at(-1);
  await seedMembers(complex, [{ ...buildRosterEntries(complex, 1)[0], unit }]);

  const { values } = await subscribeToUnits();

  expect(values[0].rows.at(-1)).toMatchObject({ unit, memberCount: 2 });
});

it('omits the readers throughout a page', async () => {
  const [nonReader, ...readers] = await seedUnits(MEMBER_PAGE_SIZE);
  await Promise.all(readers.map(reader => seedRead(alert, reader)));

  const { values } = await subscribeToUnits();

  expect(values[0].rows).toMatchObject([{ unit: nonReader.unit }]);
});

it('omits the author', async () => {
  const { values } = await subscribeToUnits({ towerId: manager.towerId });

  expect(values[0]).toEqual({ rows: [], hasMore: false });
});

it('loads minRowCount rows before the first value', async () => {
  const minRowCount = MEMBER_PAGE_SIZE + 1;
  await seedUnits(minRowCount);

  const { values } = await subscribeToUnits({ minRowCount });

  expect(values[0].rows).toHaveLength(minRowCount);
});
