import { handlePublishListing } from '../../functions/src/marketplace/publishListing';
import { reindexListing } from '../../functions/src/marketplace/reindexListing';
import { withdrawRemovedMemberListings } from '../../functions/src/marketplace/withdrawRemovedMemberListings';
import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { createId } from '../../src/domain/ids';
import { buildListingTokens } from '../../src/domain/listingSearch';
import { seedComplex, seedResident } from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { findDocuments, readDocument } from '../support/documents';
import {
  buildListingFields,
  INVALID_LISTING_CASES,
  seedListing,
  VALID_LISTING_CASES,
} from '../support/marketplace';
import { createHandlerContext, firestore } from '../support/server';

const context = createHandlerContext();
let complex;
let seller;

beforeEach(async () => {
  complex = await seedComplex({ currency: 'EUR' });
  seller = await seedResident(complex);
});

describe('publishListing', () => {
  async function publishListing({ userId }, { id = createId(), ...overrides } = {}) {
    await handlePublishListing(context, { userId, data: { id, ...buildListingFields(overrides) } });
    return readDocument(`listings/${id}`);
  }

  it("creates an open, searchable listing in the complex's currency", async () => {
    expect(await publishListing(seller, { title: 'Red chair' })).toMatchObject({
      complexId: complex.complexId,
      sellerId: seller.userId,
      currency: 'EUR',
      status: 'open',
      hidden: false,
      isRemoved: false,
      searchTokens: buildListingTokens('Red chair'),
    });
  });

  it('ignores the fields that the server owns', async () => {
    const listing = await publishListing(seller, { sellerId: 'other', currency: 'JPY' });

    expect(listing).toMatchObject({ sellerId: seller.userId, currency: 'EUR' });
  });

  it.each(VALID_LISTING_CASES)('accepts %s', async (_name, overrides) => {
    expect(await publishListing(seller, overrides)).toMatchObject(overrides);
  });

  it.each(INVALID_LISTING_CASES)('refuses %s', async (_name, overrides) => {
    await expect(publishListing(seller, overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it.each(OUTSIDER_KINDS.filter(kind => kind !== 'other-complex'))(
    'refuses a %s user',
    async kind => {
      await expect(publishListing(await seedCaller(complex, kind))).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  it("publishes in the caller's own complex, whichever the request names", async () => {
    const caller = await seedCaller(complex, 'other-complex');

    const listing = await publishListing(caller, { complexId: complex.complexId });

    expect(listing.complexId).toBe(caller.complexId);
  });

  it("refuses the id of another seller's listing", async () => {
    const { id } = await seedListing(await seedResident(complex));

    await expect(publishListing(seller, { id })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('counts a retry once toward the daily limit', async () => {
    const { id } = await publishListing(seller);

    await publishListing(seller, { id });

    const counters = await findDocuments('dailyCounters', { userId: seller.userId });
    expect(counters).toMatchObject([{ count: 1 }]);
  });

  it('refuses a listing beyond the daily limit', async () => {
    for (let index = 0; index < DAILY_LIMITS.publications; index += 1) {
      await publishListing(seller);
    }

    await expect(publishListing(seller)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Daily limit reached'),
    });
  });
});

describe('reindexListing', () => {
  function buildTitleChange(listing, title) {
    return { id: listing.id, before: { ...listing, title: 'Old' }, after: { ...listing, title } };
  }

  it('indexes the stored title when an older edit is delivered twice', async () => {
    const listing = await seedListing(seller, { title: 'Newest title', searchTokens: [] });
    const change = buildTitleChange(listing, 'Older title');

    await reindexListing(context, change);
    await reindexListing(context, change);

    const { searchTokens } = await readDocument(`listings/${listing.id}`);
    expect(searchTokens).toEqual(buildListingTokens('Newest title'));
  });

  it('does not recreate a deleted listing', async () => {
    const listing = await seedListing(seller);
    await firestore.doc(`listings/${listing.id}`).delete();

    await reindexListing(context, buildTitleChange(listing, 'New title'));

    expect(await readDocument(`listings/${listing.id}`)).toBeNull();
  });
});

describe('withdrawRemovedMemberListings', () => {
  async function deliverRemovalTwice({ userId }) {
    const change = { id: userId, before: { status: 'approved' }, after: { status: 'removed' } };
    await withdrawRemovedMemberListings(context, change);
    await withdrawRemovedMemberListings(context, change);
  }

  it.each([
    ['open', 'withdrawn'],
    ['reserved', 'withdrawn'],
    ['sold', 'sold'],
  ])('leaves a listing that was %s as %s', async (status, expected) => {
    const removedSeller = await seedResident(complex, { status: 'removed' });
    const { id } = await seedListing(removedSeller, { status });

    await deliverRemovalTwice(removedSeller);

    expect(await readDocument(`listings/${id}`)).toMatchObject({ status: expected });
  });

  it("keeps a neighbor's listing open", async () => {
    const { id } = await seedListing(seller);

    await deliverRemovalTwice(await seedResident(complex, { status: 'removed' }));

    expect(await readDocument(`listings/${id}`)).toMatchObject({ status: 'open' });
  });

  it('ignores an event that arrives after the seller was approved again', async () => {
    const { id } = await seedListing(seller);

    await deliverRemovalTwice(seller);

    expect(await readDocument(`listings/${id}`)).toMatchObject({ status: 'open' });
  });
});
