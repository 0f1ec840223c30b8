import { seedComplex, seedResident } from '../support/builders';
import { seedConversation, seedMessage } from '../support/conversations';
import { findDocuments, readDocument } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { launchMarketplace } from '../support/launchMarketplace';
import { seedListing } from '../support/marketplace';
import { waitUntil } from '../support/waitUntil';

const MESSAGE_SELLER = { name: 'Message seller' };

let complex;
let seller;
let buyer;

beforeEach(async () => {
  complex = await seedComplex();
  seller = await seedResident(complex, { displayName: 'Daniel Okafor' });
  buyer = await seedResident(complex, { displayName: 'María García' });
});

async function openListing(member) {
  const app = await launchMarketplace(member);
  await app.press(/^Test listing/);
  return app;
}

async function fillListing(app, price) {
  await app.press('List an item');
  await app.press('Add photo from library');
  await app.findByRole('button', { name: 'Remove photo 1' });
  await app.fill('Title', 'Two-seat sofa');
  await app.press('Sell', 'radio');
  await app.fill('Price', price);
}

describe('check 7: sell listing validation', () => {
  it('shows a price error and saves nothing when the price is empty', async () => {
    const app = await launchMarketplace(seller);
    await fillListing(app, '');

    await app.press('Publish listing');

    expect(await app.findByText('Enter a price, or choose Free.')).toBeOnTheScreen();
    expect(await findDocuments('listings', { sellerId: seller.userId })).toEqual([]);
    expect(await findDocuments('media', { uploaderId: seller.userId })).toEqual([]);
  });
});

describe('check 8: sold listing', () => {
  let listing;

  beforeEach(async () => {
    listing = await seedListing(seller);
    const conversation = await seedConversation(buyer, seller, { subjectId: listing.id });
    await seedMessage(conversation, buyer, { text: 'Is it still available?' });
  });

  async function markListingSold() {
    const sellerApp = await openListing(seller);
    await sellerApp.press('Mark as sold');
    await sellerApp.findByText('Marked as sold');
  }

  it('removes "Message seller" for other users', async () => {
    const app = await openListing(await seedResident(complex));
    await app.findByRole('button', MESSAGE_SELLER);

    await markListingSold();

    await app.findByText('This item has found a new home.');
    expect(app.queryByRole('button', MESSAGE_SELLER)).toBeNull();
  });

  it('still opens the existing thread', async () => {
    await markListingSold();
    const app = await launchApp(buyer);

    await app.press(/^Conversations/);
    await app.press(/Daniel Okafor/);

    await app.findByRole('button', { name: 'Send' });
    expect(await app.findByText('Is it still available?')).toBeOnTheScreen();
  });
});

it("adds a published listing to a neighbor's open grid", async () => {
  const buyerApp = await launchMarketplace(buyer);
  await buyerApp.findByText('No listings yet');
  const sellerApp = await launchMarketplace(seller);

  await fillListing(sellerApp, '$1,200.5');
  await sellerApp.press('Publish listing');

  const card = await buyerApp.findByRole('button', { name: /^Two-seat sofa · \$1,200\.50/ });
  expect(card).toBeOnTheScreen();
});

it('sends a message to the seller about the listing', async () => {
  const { id } = await seedListing(seller);
  const app = await openListing(buyer);

  await app.press('Message seller');
  await app.fill('Message', 'Can I see it tonight?');
  await app.press('Send');

  await waitUntil(async () => (await findDocuments('messages', { senderId: buyer.userId })).length);
  const [conversation] = await findDocuments('conversations', { subjectId: id });
  expect(conversation.participantIds).toEqual(
    expect.arrayContaining([buyer.userId, seller.userId]),
  );
});

it('finds a listing by its edited title', async () => {
  await seedListing(seller);
  const buyerApp = await launchMarketplace(buyer);
  await buyerApp.fill('Search listings', 'CAFE table');
  await buyerApp.findByText(/^No results/);
  const sellerApp = await openListing(seller);

  await sellerApp.press('Options');
  await sellerApp.press('Edit listing');
  await sellerApp.fill('Title', 'Café table');
  await sellerApp.press('Save changes');

  expect(await buyerApp.findByText('Café table')).toBeOnTheScreen();
});

it('reports a listing to the office', async () => {
  const { id } = await seedListing(seller);
  const app = await openListing(buyer);

  await app.press('Report or block');
  await app.press('Report');
  await app.press('Spam or scam', 'radio');
  await app.press('Send report');

  await app.findByText('Report sent to the office');
  expect(await findDocuments('reports', { targetId: id })).toMatchObject([
    { targetType: 'listing', reporterId: buyer.userId },
  ]);
});

it.each([
  ['open', 'reserved', ['Reserve']],
  ['sold', 'open', ['Reopen']],
  ['reserved', 'withdrawn', ['Options', 'Withdraw listing', 'Withdraw']],
])('lets the seller change a listing from %s to %s', async (fromStatus, toStatus, labels) => {
  const { id } = await seedListing(seller, { status: fromStatus });
  const app = await launchMarketplace(seller);
  await app.press('Mine', 'radio');
  await app.press(/^Test listing/);

  for (const label of labels) {
    await app.press(label);
  }

  const { status } = await waitUntil(async () => {
    const listing = await readDocument(`listings/${id}`);
    return listing.status !== fromStatus && listing;
  });
  expect(status).toBe(toStatus);
});
