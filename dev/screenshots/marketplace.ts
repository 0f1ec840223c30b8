import type { Listing } from '../../src/domain/listing';
import { buildListingTokens, MAX_SKIPPED_LISTING_COUNT } from '../../src/domain/listingSearch';
import { connectToEmulators, withoutTriggers } from '../emulatorServer';
import { getHoursAgo } from '../seed/demoContext';
import { TEST_LOGINS } from '../testLogins';
import type { Scene } from './scene';

async function updateListing(listingId: string, changes: Partial<Listing>): Promise<void> {
  const { firestore } = connectToEmulators();
  await firestore.doc(`listings/${listingId}`).update(changes);
  await firestore.terminate();
}

/** Adds copies of a sold listing, newest first. Only their seller sees them, under Mine. */
async function addSoldListings(titles: string[]): Promise<void> {
  const { firestore } = connectToEmulators();
  const original = (await firestore.doc('listings/skates').get()).data();
  const batch = firestore.batch();
  titles.forEach((title, index) => {
    const searchTokens = buildListingTokens(title);
    const copy = { ...original, title, searchTokens, createdAt: getHoursAgo(400 + index) };
    batch.create(firestore.collection('listings').doc(), copy);
  });
  await withoutTriggers(async () => {
    await batch.commit();
  });
  await firestore.terminate();
}

export const marketplaceScenes: Scene[] = [
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      await phone.press('Marketplace', 'tab');
      await phone.waitForText('Film camera');
      await capture('grid');
      await phone.press(/^Film camera/);
      await phone.getControl(/^Call/).waitFor();
      await capture('detail');
      await phone.press('Report or block');
      await capture('report-or-block');
      await phone.press('Close sheet');
      await phone.press('Back');
      await phone.press(/^Electric guitar/);
      await capture('detail-trade');
      await phone.press('Back');
      await phone.fill('Search listings', 'digital piano');
      await phone.getControl(/^Film camera/).waitFor({ state: 'hidden' });
      await capture('search');
      await phone.press(/^Concert-grade/);
      await capture('detail-long');
      await phone.press('Back');
      await phone.fill('Search listings', 'kayak');
      await phone.waitForText('No results');
      await capture('no-results');
      await phone.press('Show all listings');
      await phone.press('Mine', 'radio');
      await phone.waitForText('Roller skates');
      await capture('mine');
      await phone.press(/^Roller skates/);
      await capture('own-sold');
      await phone.press('Back');
      await phone.press(/^Two-seat sofa/);
      await capture('own-open');
      await phone.press('Options');
      await phone.press('Withdraw listing');
      await capture('withdraw');
      await phone.press('Cancel');
      await phone.press('Options');
      await phone.press('Edit listing');
      await capture('edit');
    },
  },
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await phone.press('Marketplace', 'tab');
      await phone.press('Mine', 'radio');
      await phone.waitForText("You haven't listed anything");
      await capture('empty');
      await phone.press('List an item');
      await phone.press('Publish listing');
      await capture('form-errors');
      await phone.addPhoto('chair');
      await phone.addPhoto('wood');
      await phone.fill('Title', 'Oak dining chair');
      await phone.fill('Price', '1200.5');
      await phone.getControl('Remove photo 2').waitFor();
      await capture('form');
      await phone.press('Trade', 'radio');
      await phone.setOffline(true);
      await capture('form-offline');
    },
  },
  {
    email: 'sam@example.com',
    run: async (phone, capture) => {
      await phone.press('Marketplace', 'tab');
      await phone.press('Mine', 'radio');
      await phone.press(/^Leftover firecrackers/);
      await capture('own-removed');
      await phone.press('Back');
      // An unanswered request keeps the next filter loading.
      await phone.page.route('**/Listen/channel**', () => {});
      await phone.press('Free', 'radio');
      await capture('loading');
    },
  },
  {
    email: 'daniel@example.com',
    run: async (phone, capture) => {
      await phone.press('Marketplace', 'tab');
      await phone.press('Mine', 'radio');
      await phone.press(/^Kids' bike/);
      await capture('own-reserved');
      await phone.press('Back');
      await phone.press('All', 'radio');
      await phone.press(/^Giant teddy bear/);
      await updateListing('teddy', { status: 'sold' });
      await phone.waitForText('This item has found a new home.');
      await capture('detail-sold');
      await updateListing('teddy', { hidden: true });
      await phone.waitForText('No longer available');
      await capture('detail-unavailable');
      await updateListing('teddy', { status: 'open', hidden: false });
    },
  },
  {
    email: TEST_LOGINS.resident.email,
    run: async (phone, capture) => {
      const mismatches = Array(2 * MAX_SKIPPED_LISTING_COUNT).fill('Skates, size 9');
      await addSoldListings(['Skates, size 7', ...mismatches]);
      await phone.press('Marketplace', 'tab');
      await phone.press('Mine', 'radio');
      await phone.fill('Search listings', 'skates 5');
      await phone.waitForText('No recent matches');
      await capture('search-paused-empty');
      await phone.fill('Search listings', 'skates 7');
      await phone.waitForText('Skates, size 7');
      await phone.waitForText('Search older listings');
      await capture('search-paused');
    },
  },
];
