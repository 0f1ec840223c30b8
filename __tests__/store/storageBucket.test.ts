import { createMapStorage } from '../../dev/standIns/mapStorage';
import { openStorageBucket } from '../../src/data/storage/storageBucket';
import { openUserStorage } from '../../src/data/storage/userStorage';

const OPTIONS = { prefix: 'test:' };
const rejectCall = () => Promise.reject(new Error('database or disk is full'));

it('reads a value that was written before it was opened', async () => {
  const storage = createMapStorage();
  await (await openStorageBucket(storage, OPTIONS)).write('key', { count: 1 });

  expect((await openStorageBucket(storage, OPTIONS)).read('key')).toEqual({ count: 1 });
});

it('reads a corrupt entry as missing', async () => {
  const bucket = await openStorageBucket(createMapStorage(new Map([['test:key', '{"a']])), OPTIONS);

  expect(bucket.read('key')).toBeUndefined();
});

it('opens empty when the storage cannot be read', async () => {
  const bucket = await openStorageBucket(
    { ...createMapStorage(), getAllKeys: rejectCall },
    OPTIONS,
  );

  expect(bucket.read('key')).toBeUndefined();
});

it('reports a write that the storage refused', async () => {
  const bucket = await openStorageBucket({ ...createMapStorage(), setItem: rejectCall }, OPTIONS);

  expect(await bucket.write('key', 1)).toBe(false);
});

it('evicts the least recently written entry past maxLength', async () => {
  const entries = new Map();
  const bucket = await openStorageBucket(createMapStorage(entries), { ...OPTIONS, maxLength: 8 });

  for (const key of ['first', 'second', 'first', 'third']) {
    await bucket.write(key, 1234);
  }

  expect([...entries.keys()]).toEqual(['test:first', 'test:third']);
});

it('ignores a write after it is closed', async () => {
  const entries = new Map();
  const bucket = await openStorageBucket(createMapStorage(entries), OPTIONS);

  bucket.close();
  await bucket.write('key', 1);

  expect(entries.size).toBe(0);
});

it("does not expose one user's entries to another", async () => {
  const storage = createMapStorage();
  await (await openUserStorage(storage, 'first')).drafts.write('key', 1);

  expect((await openUserStorage(storage, 'second')).drafts.read('key')).toBeUndefined();
});

it('opens entries of storage version 1', async () => {
  const entries = new Map([['towerhall:v1:user:first:draft:key', '{"values":{"text":"Hello"}}']]);

  const { drafts } = await openUserStorage(createMapStorage(entries), 'first');

  expect(drafts.read('key')).toEqual({ values: { text: 'Hello' } });
});
