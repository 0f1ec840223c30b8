import { splitIntoChunks } from '../../src/domain/arrays';
import { createId } from '../../src/domain/ids';
import { LISTING_LIMITS } from '../../src/domain/listing';
import { buildListingTokens } from '../../src/domain/listingSearch';
import { MAX_PRICE_MINOR } from '../../src/domain/price';
import { writeDocument } from './documents';
import { firestore } from './server';

const BATCH_SIZE = 500;

/** The fields that a seller writes: a sale for $85. No request is made for its photo. */
export function buildListingFields(overrides = {}) {
  return {
    title: 'Test listing',
    description: '',
    type: 'sell',
    priceMinor: 8500,
    tradeWish: null,
    condition: 'good',
    photoUrls: ['fake://cover'],
    ...overrides,
  };
}

function buildListing({ complexId, userId }, overrides) {
  const fields = buildListingFields(overrides);
  return {
    complexId,
    sellerId: userId,
    currency: 'USD',
    status: 'open',
    hidden: false,
    isRemoved: false,
    searchTokens: buildListingTokens(fields.title),
    createdAt: new Date(),
    ...fields,
  };
}

export function seedListing(seller, { id = createId(), ...overrides } = {}) {
  return writeDocument(`listings/${id}`, buildListing(seller, overrides));
}

/** Writes one listing per title, oldest first. */
export async function seedListings(seller, titles) {
  const startTime = Date.now() - titles.length;
  const listings = titles.map((title, index) =>
    buildListing(seller, { title, createdAt: new Date(startTime + index) }),
  );
  for (const chunk of splitIntoChunks(listings, BATCH_SIZE)) {
    const batch = firestore.batch();
    chunk.forEach(listing => batch.set(firestore.doc(`listings/${createId()}`), listing));
    await batch.commit();
  }
}

export function buildLostFoundItem({ complexId, userId }, overrides = {}) {
  return {
    complexId,
    posterId: userId,
    kind: 'found',
    title: 'Test item',
    description: '',
    locationText: 'Lobby A',
    date: '2026-03-01',
    photoUrls: [],
    status: 'open',
    hidden: false,
    isRemoved: false,
    createdAt: new Date(),
    ...overrides,
  };
}

/** A found item, unless `overrides` sets `kind`. */
export function seedLostFoundItem(poster, { id = createId(), ...overrides } = {}) {
  return writeDocument(`lostFoundItems/${id}`, buildLostFoundItem(poster, overrides));
}

function buildPhotoUrls(count) {
  return Array.from({ length: count }, (_, index) => `fake://${index}`);
}

const { minTitleLength, maxTitleLength, maxDescriptionLength, maxTradeWishLength, maxPhotoCount } =
  LISTING_LIMITS;
const TRADE = { type: 'trade', priceMinor: null, tradeWish: 'A lamp' };
const FREE = { type: 'free', priceMinor: null };

/** Overrides of `buildListingFields` on which the rules and `publishListing` must agree. */
export const VALID_LISTING_CASES = Object.entries({
  'a price of zero': { priceMinor: 0 },
  'the highest price': { priceMinor: MAX_PRICE_MINOR },
  'a free item': FREE,
  'the longest trade wish': { ...TRADE, tradeWish: 'a'.repeat(maxTradeWishLength) },
  'the shortest title': { title: 'a'.repeat(minTitleLength) },
  'the longest title, in emoji': { title: '🚲'.repeat(maxTitleLength / 2) },
  'the longest description': { description: 'a'.repeat(maxDescriptionLength) },
  'the most photos': { photoUrls: buildPhotoUrls(maxPhotoCount) },
});

export const INVALID_LISTING_CASES = Object.entries({
  'a sale without a price': { priceMinor: null },
  'a negative price': { priceMinor: -1 },
  'a fractional price': { priceMinor: 19.99 },
  'a price as text': { priceMinor: '1999' },
  'a price over the limit': { priceMinor: MAX_PRICE_MINOR + 1 },
  'a sale with a trade wish': { tradeWish: 'A lamp' },
  'a trade without a wish': { ...TRADE, tradeWish: null },
  'a trade with a blank wish': { ...TRADE, tradeWish: '  ' },
  'a trade wish over the limit': { ...TRADE, tradeWish: 'a'.repeat(maxTradeWishLength + 1) },
  'a trade with a price': { ...TRADE, priceMinor: 100 },
  'a free item with a price': { ...FREE, priceMinor: 0 },
  'a free item with a trade wish': { ...FREE, tradeWish: 'A lamp' },
  'an unknown type': { ...FREE, type: 'rent' },
  'an unknown condition': { condition: 'broken' },
  'a title under the limit': { title: 'a'.repeat(minTitleLength - 1) },
  'a title over the limit': { title: 'a'.repeat(maxTitleLength + 1) },
  'a description over the limit': { description: 'a'.repeat(maxDescriptionLength + 1) },
  'no photo': { photoUrls: [] },
  'too many photos': { photoUrls: buildPhotoUrls(maxPhotoCount + 1) },
  "another uploader's photo": { photoUrls: ['media://other-listings-other.0'] },
});
