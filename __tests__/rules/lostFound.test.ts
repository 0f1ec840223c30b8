import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createId } from '../../src/domain/ids';
import { LOST_FOUND_LIMITS } from '../../src/domain/lostFound';
import { DAY_MS, getCalendarDate } from '../../src/domain/time';
import { seedComplex, seedResident } from '../support/builders';
import { buildLostFoundItem, seedLostFoundItem } from '../support/marketplace';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

const { maxTitleLength, maxDescriptionLength, maxLocationLength, maxPhotoCount } =
  LOST_FOUND_LIMITS;
const EASTERNMOST_TIMEZONE = 'Pacific/Kiritimati';

const VALID_CASES = Object.entries({
  'the longest title': { title: 'a'.repeat(maxTitleLength) },
  'the longest description': { description: 'a'.repeat(maxDescriptionLength) },
  'the longest location': { locationText: 'a'.repeat(maxLocationLength) },
  'the most photos': { photoUrls: Array(maxPhotoCount).fill('fake://photo') },
  'a date with leading zeros': { date: '2025-08-09' },
  'today in the easternmost zone': { date: getCalendarDate(Date.now(), EASTERNMOST_TIMEZONE) },
});

const INVALID_CASES = Object.entries({
  'a blank title': { title: ' ' },
  'a title over the limit': { title: 'a'.repeat(maxTitleLength + 1) },
  'a description over the limit': { description: 'a'.repeat(maxDescriptionLength + 1) },
  'a blank location': { locationText: ' ' },
  'a location over the limit': { locationText: 'a'.repeat(maxLocationLength + 1) },
  'too many photos': { photoUrls: Array(maxPhotoCount + 1).fill('fake://photo') },
  "another uploader's photo": { photoUrls: ['media://other-lostFoundItems-other.0'] },
  'a future date': { date: getCalendarDate(Date.now() + 2 * DAY_MS, EASTERNMOST_TIMEZONE) },
  'a date that does not exist': { date: '2025-02-30' },
  'a timestamp as the date': { date: new Date(0) },
  'an unknown kind': { kind: 'stolen' },
  'an unknown status': { status: 'closed' },
  'an unknown field': { unit: '101' },
  'hidden set': { hidden: true },
  'isRemoved set': { isRemoved: true },
  'another poster': { posterId: 'other' },
  'a client time': { createdAt: new Date(0) },
});

function createItem(firestore, poster, overrides) {
  const item = buildLostFoundItem(poster, { createdAt: serverTimestamp(), ...overrides });
  return setDoc(doc(firestore, 'lostFoundItems', createId()), item);
}

async function seedNeighborItem({ complex, firestore }, overrides) {
  const { id } = await seedLostFoundItem(await seedResident(complex), overrides);
  return doc(firestore, 'lostFoundItems', id);
}

describeAccess('creating an item', MEMBER_KINDS, ({ complex, caller, firestore }) =>
  createItem(firestore, { ...caller, complexId: complex.complexId }),
);

describeAccess('reading an item', MEMBER_KINDS, async attempt =>
  getDoc(await seedNeighborItem(attempt)),
);

describeAccess("reading a neighbor's hidden item", ['manager'], async attempt =>
  getDoc(await seedNeighborItem(attempt, { hidden: true })),
);

describeAccess("resolving a neighbor's item", [], async attempt =>
  updateDoc(await seedNeighborItem(attempt), { status: 'resolved' }),
);

describeAccess("deleting a neighbor's item", [], async attempt =>
  deleteDoc(await seedNeighborItem(attempt)),
);

describe('the poster', () => {
  let poster;

  beforeAll(async () => {
    poster = await seedResident(await seedComplex());
  });

  async function seedOwnItem(overrides) {
    const { id } = await seedLostFoundItem(poster, overrides);
    return doc(connectAs(poster), 'lostFoundItems', id);
  }

  it.each(VALID_CASES)('creates an item with %s', async (_name, overrides) => {
    await assertSucceeds(createItem(connectAs(poster), poster, overrides));
  });

  it.each(INVALID_CASES)('cannot create an item with %s', async (_name, overrides) => {
    await assertFails(createItem(connectAs(poster), poster, overrides));
  });

  it.each(INVALID_CASES)('cannot edit an item to have %s', async (_name, changes) => {
    await assertFails(updateDoc(await seedOwnItem(), changes));
  });

  it('edits their item', async () => {
    await assertSucceeds(updateDoc(await seedOwnItem(), { title: 'Changed' }));
  });

  it('resolves their item', async () => {
    await assertSucceeds(updateDoc(await seedOwnItem(), { status: 'resolved' }));
  });

  it('cannot unhide their item', async () => {
    await assertFails(updateDoc(await seedOwnItem({ hidden: true }), { hidden: false }));
  });

  it('cannot edit an item that management removed', async () => {
    const reference = await seedOwnItem({ hidden: true, isRemoved: true });

    await assertFails(updateDoc(reference, { title: 'Changed' }));
  });

  it('can retry a deletion', async () => {
    const reference = await seedOwnItem();
    await deleteDoc(reference);

    await assertSucceeds(deleteDoc(reference));
  });
});
