import { fireEvent } from '@testing-library/react-native/pure';
import { TextInput } from 'react-native';
import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { MAX_SKIPPED_LISTING_COUNT } from '../../src/domain/listingSearch';
import { seedBlock, seedComplex, seedResident } from '../support/builders';
import { findDocuments } from '../support/documents';
import { startFaultProxy } from '../support/faultProxy';
import { launchMarketplace } from '../support/launchMarketplace';
import { seedListing, seedListings } from '../support/marketplace';

let complex;
let seller;
let viewer;

beforeEach(async () => {
  complex = await seedComplex();
  seller = await seedResident(complex);
  viewer = await seedResident(complex);
});

describe('the grid', () => {
  it('shows only open, visible listings', async () => {
    await seedListing(seller, { title: 'Open lamp' });
    for (const overrides of [{ status: 'reserved' }, { status: 'sold' }, { hidden: true }]) {
      await seedListing(seller, overrides);
    }

    const app = await launchMarketplace(viewer);

    await app.findByText('Open lamp');
    expect(app.queryByText('Test listing')).toBeNull();
  });

  it('filters by type', async () => {
    await seedListing(seller);
    await seedListing(seller, { title: 'Spare lamp', type: 'free', priceMinor: null });
    const app = await launchMarketplace(viewer);
    await app.findByText('Test listing');

    await app.press('Free', 'radio');

    await app.waitForAbsence('Test listing');
    expect(await app.findByText('Spare lamp')).toBeOnTheScreen();
  });

  it("leaves out a blocked neighbor's listings", async () => {
    await seedListing(seller);
    await seedBlock(viewer, seller);

    const app = await launchMarketplace(viewer);

    expect(await app.findByText('No listings yet')).toBeOnTheScreen();
  });

  it('tells the seller in Mine that a listing is under review', async () => {
    await seedListing(seller, { hidden: true });
    const app = await launchMarketplace(seller);

    await app.press('Mine', 'radio');

    expect(await app.findByText('Under review')).toBeOnTheScreen();
  });

  it('requests only the thumbnail of the cover', async () => {
    await seedListing(seller, { photoUrls: ['media://cover.0', 'media://second.1'] });

    const app = await launchMarketplace(viewer);

    const images = await app.findAllByTestId('image', { includeHiddenElements: true });
    expect(images.map(image => image.props.source.cacheKey)).toEqual(['cover.0-thumbnail']);
  });
});

describe('a search', () => {
  /** Each has the token that "tv stand" is looked up by, and none matches. */
  const buildMismatches = count => Array(count).fill('Music stand');

  async function searchListings(titles) {
    await seedListings(seller, titles);
    const app = await launchMarketplace(viewer);
    await app.fill('Search listings', 'tv stand');
    return app;
  }

  it('pages past listings that share the indexed token but do not match', async () => {
    const app = await searchListings(['Old TV stand', ...buildMismatches(50), 'New TV stand']);

    expect(await app.findByText('Old TV stand')).toBeOnTheScreen();
  });

  it('pauses at its read limit instead of reporting no results', async () => {
    const app = await searchListings(['TV stand', ...buildMismatches(MAX_SKIPPED_LISTING_COUNT)]);

    expect(await app.findByText('No recent matches')).toBeOnTheScreen();
  });

  it('reaches a match beyond its read limit when it is resumed', async () => {
    const mismatches = buildMismatches(MAX_SKIPPED_LISTING_COUNT + 40);
    const app = await searchListings(['Old TV stand', ...mismatches, 'New TV stand']);
    await app.findByText('New TV stand');

    await app.press('Search older listings');

    expect(await app.findByText('Old TV stand')).toBeOnTheScreen();
  });

  it('reports no results once it has read every candidate', async () => {
    const app = await searchListings(buildMismatches(MAX_SKIPPED_LISTING_COUNT + 1));

    await app.press('Search older listings');

    expect(await app.findByText('No results for “tv stand”')).toBeOnTheScreen();
  });

  it('does not report no results offline when a match may follow the cached page', async () => {
    await seedListings(seller, ['TV stand', ...buildMismatches(20)]);
    const proxy = await startFaultProxy();
    const app = await launchMarketplace(viewer, { ports: proxy.ports });
    await app.fill('Search listings', 'tv stand');
    await app.findByText('TV stand');
    proxy.cutConnection();

    const restarted = await app.restart();
    await restarted.press('Marketplace', 'tab');
    await restarted.fill('Search listings', 'tv stand');

    expect(await restarted.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  async function openSellerListing(overrides) {
    await seedListing(await seedResident(complex, { phone: '+12025550178', ...overrides }));
    const app = await launchMarketplace(viewer);
    await app.press(/^Test listing/);
    await app.findByText('Verified');
    return app;
  }

  it('shows neither the unit nor an unshown phone number', async () => {
    const app = await openSellerListing({ unit: '1411', showPhone: false });

    expect(app.queryByText(/1411|555-0178/)).toBeNull();
  });

  it('advises trading in a common area', async () => {
    const app = await openSellerListing();

    expect(app.getByText(/^Meet in a common area/)).toBeOnTheScreen();
  });

  it('offers to call a seller who shows their phone number', async () => {
    const app = await openSellerListing({ showPhone: true });

    expect(app.getByRole('button', { name: 'Call (202) 555-0178' })).toBeOnTheScreen();
  });

  it.each([
    ['Traded', { type: 'trade', priceMinor: null, tradeWish: 'A kettle' }, 'Mark as traded'],
    ['Given away', { type: 'free', priceMinor: null }, 'Mark as given away'],
  ])('says %s where a sale says Sold', async (expectedBadge, overrides, buttonLabel) => {
    await seedListing(seller, overrides);
    const app = await launchMarketplace(seller);
    await app.press(/^Test listing/);

    await app.press(buttonLabel);

    expect(await app.findByText(expectedBadge)).toBeOnTheScreen();
  });

  it('does not offer sellers a call to their own number', async () => {
    const owner = await seedResident(complex, { phone: '+12025550178', showPhone: true });
    await seedListing(owner);
    const app = await launchMarketplace(owner);

    await app.press(/^Test listing/);
    await app.findByText('Neighbors can see your number');

    expect(app.queryByRole('button', { name: /^Call/ })).toBeNull();
  });
});

describe('the form', () => {
  async function openFilledForm(member, mediaStore = new FakeMediaStore()) {
    const app = await launchMarketplace(member, { mediaStore });
    await app.press('List an item');
    await app.press('Add photo from library');
    await app.findByRole('button', { name: 'Remove photo 1' });
    await app.fill('Title', 'Desk lamp');
    await app.fill('Price', '3000');
    return app;
  }

  async function publishListing(app) {
    await app.press('Publish listing');
    await app.findByText('Listing published');
    return findDocuments('listings', { sellerId: seller.userId });
  }

  it("previews the price in the complex's currency", async () => {
    const app = await openFilledForm(await seedResident(await seedComplex({ currency: 'JPY' })));

    expect(await app.findByText('Neighbors will see ¥3,000')).toBeOnTheScreen();
  });

  it('drops a typed price when the type changes to trade', async () => {
    const app = await openFilledForm(seller);

    await app.press('Trade', 'radio');
    await app.fill('Wanted in return', ' A kettle ');

    expect(await publishListing(app)).toMatchObject([{ priceMinor: null, tradeWish: 'A kettle' }]);
  });

  it.each([
    ['Sell', 'Price'],
    ['Trade', 'Wanted in return'],
    ['Free', 'Description'],
  ])('with type %s, moves from the title to %s on the return key', async (type, expectedLabel) => {
    const app = await openFilledForm(seller);
    await app.press(type, 'radio');
    await app.findByRole('radio', { name: type, checked: true });

    fireEvent(app.getByLabelText('Title'), 'submitEditing');

    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe(expectedLabel);
  });

  it('saves the chosen cover first', async () => {
    const mediaStore = new FakeMediaStore();
    const app = await openFilledForm(seller, mediaStore);
    await app.press('Add photo from library');

    await app.press('Use photo 2 as the cover', 'radio');

    const [, secondUri] = app.device.photoPicker.base64ByUri.keys();
    const [listing] = await publishListing(app);
    expect(mediaStore.localUrisByUrl.get(listing.photoUrls[0])).toBe(secondUri);
  });

  it('publishes once when a failed upload is retried', async () => {
    const mediaStore = new FakeMediaStore();
    mediaStore.failureCount = 1;
    const app = await openFilledForm(seller, mediaStore);

    await app.press('Publish listing');
    await app.findByText(/^A photo didn't upload/);

    expect(await publishListing(app)).toHaveLength(1);
  });
});
