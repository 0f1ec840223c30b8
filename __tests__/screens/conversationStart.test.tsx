import { fireEvent } from '@testing-library/react-native/pure';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { seedConversation } from '../support/conversations';
import { findDocuments } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { seedBikeListing, sendMessage } from '../support/launchConversation';
import { seedListing } from '../support/marketplace';

let buyer;
let seller;
let listing;

beforeEach(async () => {
  ({ buyer, seller, listing } = await seedBikeListing());
});

async function launchInListing(member, options) {
  const app = await launchApp(member, options);
  await app.press('Marketplace', 'tab');
  await app.press(/Red bike/);
  return app;
}

describe('starting a conversation', () => {
  it('shows the first message as unread to the seller', async () => {
    const sellerApp = await launchApp(seller);
    const buyerApp = await launchInListing(buyer);

    await buyerApp.press('Message seller');
    await sendMessage(buyerApp, 'Is it available?');
    await sellerApp.press('Conversations, 1 new');

    const name = /^Unread · Maria Buyer · Red bike · Is it available\?/;
    expect(await sellerApp.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('creates one conversation however often the button is tapped', async () => {
    const app = await launchInListing(buyer);
    const button = await app.findByRole('button', { name: 'Message seller' });

    fireEvent.press(button);
    fireEvent.press(button);
    await app.findByText('Say hello');
    await app.press('Back');
    await app.press('Message seller');
    await app.findByText('Say hello');

    expect(await findDocuments('conversations', { subjectId: listing.id })).toHaveLength(1);
  });

  it("keeps an empty conversation out of the seller's list", async () => {
    const buyerApp = await launchInListing(buyer);
    await buyerApp.press('Message seller');
    await buyerApp.findByText('Say hello');

    const sellerApp = await launchApp(seller);
    await sellerApp.press('Conversations');

    expect(await sellerApp.findByText('No conversations yet')).toBeOnTheScreen();
  });
});

it('counts an unread conversation behind 25 newer ones in the header', async () => {
  await seedConversation(buyer, seller, {
    lastSenderId: buyer.userId,
    lastMessageText: 'Hello',
    lastMessageAt: new Date('2025-03-01T17:00Z'),
  });
  await Promise.all(Array.from({ length: 25 }, () => seedConversation(buyer, seller)));

  const app = await launchApp(seller);

  expect(await app.findByRole('button', { name: 'Conversations, 1 new' })).toBeOnTheScreen();
});

describe("a thread's link to its subject", () => {
  it('returns to the listing that opened the thread', async () => {
    const app = await launchInListing(buyer);
    await app.press('Message seller');

    await app.press(/^About Red bike/);
    await app.findByRole('button', { name: 'Message seller' });
    await app.press('Back');

    expect(await app.findByRole('tab', { name: 'Marketplace' })).toBeOnTheScreen();
  });

  it('keeps the thread in the stack when another listing is below it', async () => {
    const sofa = await seedListing(seller, { title: 'Blue sofa' });
    const { id } = await seedConversation(buyer, seller, { subjectId: sofa.id });
    const pushGateway = new FakePushGateway();
    const app = await launchInListing(buyer, { pushGateway });
    await app.findByRole('button', { name: 'Message seller' });
    pushGateway.emitOpen({ targetType: 'conversation', targetId: id });

    await app.press(/^About Blue sofa/);
    await app.findByRole('button', { name: 'Message seller' });
    await app.press('Back');

    expect(await app.findByRole('button', { name: /^About Blue sofa/ })).toBeOnTheScreen();
  });
});
