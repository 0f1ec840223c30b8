import { orderBy, query, where } from 'firebase/firestore';
import { areas } from '../../src/data/collections/property';
import { createListSource } from '../../src/data/live/listSource';
import { seedArea, seedComplex, seedResident } from '../support/builders';
import { connectAs } from '../support/rules';
import { firestore } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let complex;
let rows;
let list;

async function subscribeToAreas(options = {}) {
  const client = { firestore: connectAs(await seedResident(complex)) };
  const inComplex = where('complexId', '==', complex.complexId);
  const source = createListSource({
    collection: areas,
    key: 'test',
    query: query(areas.getReference(client), inComplex, orderBy('sort')),
    pageSize: 2,
    ...options,
  });
  const state = { value: null };
  const observer = { onValue: value => (state.value = value), onDisconnect() {}, onError() {} };
  const getSorts = () => state.value?.rows.map(row => row.sort);
  return {
    ...source.subscribe(observer, 0),
    state,
    getSorts,
    waitForRowCount: count => waitUntil(() => getSorts()?.length === count),
  };
}

beforeEach(async () => {
  complex = await seedComplex();
  rows = await Promise.all([10, 20, 30, 40, 50].map(sort => seedArea(complex, { sort })));
});
afterEach(() => list.unsubscribe());

describe('a list with two pages', () => {
  beforeEach(async () => {
    list = await subscribeToAreas();
    await list.waitForRowCount(2);
    list.loadMore();
    await list.waitForRowCount(4);
  });

  it('appends the next page in order', () => {
    expect(list.getSorts()).toEqual([10, 20, 30, 40]);
  });

  it('reports the end after a short page', async () => {
    list.loadMore();
    await list.waitForRowCount(5);

    expect(list.state.value.hasMore).toBe(false);
  });

  it('loses no row at the page boundary when one is added before it', async () => {
    await seedArea(complex, { sort: 5 });
    await list.waitForRowCount(5);

    expect(list.getSorts()).toEqual([5, 10, 20, 30, 40]);
  });

  it('repeats no row when the one at the page boundary is deleted', async () => {
    await firestore.doc(`areas/${rows[1].id}`).delete();
    await list.waitForRowCount(3);

    expect(list.getSorts()).toEqual([10, 30, 40]);
  });

  it('updates an edited row of a later page', async () => {
    await firestore.doc(`areas/${rows[2].id}`).update({ sort: 35 });
    await waitUntil(() => list.getSorts().includes(35));

    expect(list.getSorts()).toEqual([10, 20, 35, 40]);
  });

  it('omits a malformed document', async () => {
    await firestore.doc(`areas/${rows[0].id}`).update({ name: { unexpected: true } });
    await list.waitForRowCount(3);

    expect(list.getSorts()).toEqual([20, 30, 40]);
  });
});

describe('a list that keeps displaced rows', () => {
  async function addRow(sort) {
    await seedArea(complex, { sort });
    await waitUntil(() => list.getSorts().includes(sort));
  }

  beforeEach(async () => {
    list = await subscribeToAreas({ keepsDisplacedRows: true });
    await list.waitForRowCount(2);
  });

  it('keeps the row that a new one pushes past the limit', async () => {
    await addRow(5);

    expect(list.getSorts()).toEqual([5, 10, 20]);
  });

  it('loads a whole page after the rows that it kept', async () => {
    await addRow(5);
    await addRow(4);

    list.loadMore();
    await waitUntil(() => list.getSorts().includes(30));

    expect(list.getSorts()).toEqual([4, 5, 10, 20, 30, 40]);
  });

  it('leaves no gap when more than a page arrives at once', async () => {
    const batch = firestore.batch();
    for (const sort of [1, 2, 3]) {
      batch.set(firestore.collection('areas').doc(), { ...rows[0], sort });
    }

    await batch.commit();
    await waitUntil(() => list.getSorts().includes(2));

    expect(list.getSorts()).toEqual([1, 2]);
  });

  it('drops a deleted row', async () => {
    await firestore.doc(`areas/${rows[1].id}`).delete();
    await waitUntil(() => list.getSorts().includes(30));

    expect(list.getSorts()).toEqual([10, 30]);
  });
});
