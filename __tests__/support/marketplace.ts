import { splitIntoChunks } from '../../src/domain/arrays';
import { createId } from '../../src/domain/ids';
import { buildListingTokens } from '../../src/domain/listingSearch';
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
