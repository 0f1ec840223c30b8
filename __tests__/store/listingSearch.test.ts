import { createMarketplaceService } from '../../src/infrastructure/services/marketplace.service';
import { seedComplex, seedResident } from '../support/builders';
import { seedListings } from '../support/marketplace';
import { connectAs } from '../support/rules';

let smallComplexMember;
let largeComplexMember;

/** The oldest listing is the only red chair. Half of the others are red, and half are chairs. */
async function seedMarketplace(listingCount) {
  const seller = await seedResident(await seedComplex());
  const titles = Array.from({ length: listingCount - 1 }, (_, index) =>
    index % 2 === 0 ? 'Blue chair' : 'Red lamp',
  );
  await seedListings(seller, ['Red rocking chair', ...titles]);
  return seller;
}

/** Resolves to the first page, in which each row is one document read. */
function readFirstPage(member, searchText) {
  const client = { firestore: connectAs(member) };
  const dependencies = { client, complexId: member.complexId, member, device: {} };
  const source = createMarketplaceService(dependencies).watchListings('all', searchText);
  return new Promise((resolve, reject) => {
    const onValue = page => {
      subscription.unsubscribe();
      resolve(page);
    };
    const subscription = source.subscribe({ onValue, onDisconnect: () => {}, onError: reject }, 0);
  });
}

beforeAll(async () => {
  smallComplexMember = await seedMarketplace(100);
  largeComplexMember = await seedMarketplace(5000);
});

it.each([
  ['', 20],
  ['chair', 20],
  ['rocking', 1],
  ['red chair', 1],
  ['kayak', 0],
])('searches for %j by reading %i of 100 listings, and of 5,000', async (searchText, readCount) => {
  const smallPage = await readFirstPage(smallComplexMember, searchText);
  const largePage = await readFirstPage(largeComplexMember, searchText);

  expect([smallPage.rows.length, largePage.rows.length]).toEqual([readCount, readCount]);
});

it('finds the oldest of 5,000 listings by two common words, with no page left to read', async () => {
  expect(await readFirstPage(largeComplexMember, 'chair red')).toMatchObject({
    rows: [{ title: 'Red rocking chair' }],
    hasMore: false,
  });
});
