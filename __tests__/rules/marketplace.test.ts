import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createId } from '../../src/domain/ids';
import { LISTING_LIMITS, LISTING_STATUSES, NEXT_LISTING_STATUSES } from '../../src/domain/listing';
import { seedComplex, seedResident } from '../support/builders';
import { INVALID_LISTING_CASES, seedListing, VALID_LISTING_CASES } from '../support/marketplace';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

async function seedNeighborListing({ complex, firestore }, overrides) {
  const { id } = await seedListing(await seedResident(complex), overrides);
  return doc(firestore, 'listings', id);
}

describeAccess('reading a listing', MEMBER_KINDS, async attempt =>
  getDoc(await seedNeighborListing(attempt)),
);

describeAccess("reading a neighbor's hidden listing", ['manager'], async attempt =>
  getDoc(await seedNeighborListing(attempt, { hidden: true })),
);

describeAccess('querying visible listings', MEMBER_KINDS, ({ complex, firestore }) =>
  getDocs(
    query(
      collection(firestore, 'listings'),
      where('complexId', '==', complex.complexId),
      where('hidden', '==', false),
    ),
  ),
);

describeAccess("editing a neighbor's listing", [], async attempt =>
  updateDoc(await seedNeighborListing(attempt), { title: 'Changed' }),
);

describeAccess("marking a neighbor's listing sold", [], async attempt =>
  updateDoc(await seedNeighborListing(attempt), { status: 'sold' }),
);

describe('the seller', () => {
  let seller;

  beforeAll(async () => {
    seller = await seedResident(await seedComplex());
  });

  async function seedOwnListing(overrides, owner = seller) {
    const { id } = await seedListing(owner, overrides);
    return doc(connectAs(owner), 'listings', id);
  }

  it('reads their hidden listing', async () => {
    await assertSucceeds(getDoc(await seedOwnListing({ hidden: true })));
  });

  it('cannot create a listing without publishListing', async () => {
    const listing = (await getDoc(await seedOwnListing())).data();
    const reference = doc(connectAs(seller), 'listings', createId());

    await assertFails(setDoc(reference, { ...listing, createdAt: serverTimestamp() }));
  });

  it('cannot delete a listing', async () => {
    await assertFails(deleteDoc(await seedOwnListing()));
  });

  it.each(VALID_LISTING_CASES)('edits to %s', async (_name, changes) => {
    await assertSucceeds(updateDoc(await seedOwnListing(), changes));
  });

  it.each(INVALID_LISTING_CASES)('cannot edit to %s', async (_name, changes) => {
    await assertFails(updateDoc(await seedOwnListing(), changes));
  });

  it("cannot add another uploader's photo at the last index", async () => {
    const ownUrls = Array(LISTING_LIMITS.maxPhotoCount - 1).fill('fake://photo');
    const photoUrls = [...ownUrls, 'media://other-listings-other.0'];

    await assertFails(updateDoc(await seedOwnListing(), { photoUrls }));
  });

  it.each([
    ['hidden', false],
    ['isRemoved', true],
    ['sellerId', 'other'],
    ['complexId', 'other'],
    ['currency', 'EUR'],
    ['searchTokens', ['free']],
    ['createdAt', new Date(0)],
  ])('cannot change %s', async (fieldName, value) => {
    await assertFails(updateDoc(await seedOwnListing({ hidden: true }), { [fieldName]: value }));
  });

  it('cannot edit a listing that management removed', async () => {
    const reference = await seedOwnListing({ hidden: true, isRemoved: true });

    await assertFails(updateDoc(reference, { title: 'Changed' }));
  });

  it('cannot reopen a listing after their own removal', async () => {
    const removedSeller = await seedResident(await seedComplex(), { status: 'removed' });
    const reference = await seedOwnListing({ status: 'withdrawn' }, removedSeller);

    await assertFails(updateDoc(reference, { status: 'open' }));
  });

  describe.each(LISTING_STATUSES)('of a listing that is %s', fromStatus => {
    const allowedStatuses = [fromStatus, ...NEXT_LISTING_STATUSES[fromStatus]];
    const deniedStatuses = [...LISTING_STATUSES, 'unknown'].filter(
      status => !allowedStatuses.includes(status),
    );

    it.each(allowedStatuses)('sets it to %s', async status => {
      await assertSucceeds(updateDoc(await seedOwnListing({ status: fromStatus }), { status }));
    });

    it.each(deniedStatuses)('cannot set it to %s', async status => {
      await assertFails(updateDoc(await seedOwnListing({ status: fromStatus }), { status }));
    });
  });
});
