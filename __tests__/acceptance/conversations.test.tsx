import { fireEvent } from '@testing-library/react-native/pure';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/conversation';
import { OFFLINE_MESSAGE } from '../../src/presentation/errorMessages';
import { seedBlock, seedComplex, seedResident } from '../support/builders';
import { seedConversation, seedMessage } from '../support/conversations';
import { findDocuments } from '../support/documents';
import { launchApp, launchRegisteredApp } from '../support/launchApp';
import { seedListing } from '../support/marketplace';
import { firestore } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let buyer;
let seller;
let listing;

beforeEach(async () => {
  const complex = await seedComplex();
  buyer = await seedResident(complex, { displayName: 'Maria Buyer' });
  seller = await seedResident(complex, { displayName: 'Daniel Seller' });
  listing = await seedListing(seller, { title: 'Red bike' });
});

function seedBikeConversation() {
  return seedConversation(buyer, seller, { subjectId: listing.id, subjectTitle: 'Red bike' });
}

async function openThread(app, subject = /Red bike/) {
  await app.press(/^Conversations/);
  await app.press(subject);
  await app.findByRole('button', { name: 'Conversation options' });
  return app;
}

async function launchInThread(member) {
  return openThread(await launchApp(member));
}

async function launchInListing(member) {
  const app = await launchApp(member);
  await app.press('Marketplace', 'tab');
  await app.press(/Red bike/);
  return app;
}

async function sendMessage(app, text) {
  await app.fill('Message', text);
  await app.press('Send');
}

function findMessages() {
  return findDocuments('messages', { complexId: buyer.complexId });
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

describe('a thread', () => {
  let conversation;

  beforeEach(async () => {
    conversation = await seedBikeConversation();
  });

  it('shows a message live, without a banner', async () => {
    const sellerApp = await openThread(await launchRegisteredApp(seller));

    await sendMessage(await launchInThread(buyer), 'Hello <b>there</b>');
    await waitUntil(async () => {
      const [push] = await findDocuments('pushes', { userId: seller.userId });
      return push?.tokens.length === 0;
    });

    expect(await sellerApp.findByLabelText(/^They wrote: Hello <b>there<\/b>/)).toBeOnTheScreen();
    expect(sellerApp.queryByText('Maria Buyer sent you a message')).toBeNull();
  });

  it('is no longer unread once it has been opened', async () => {
    await seedMessage(conversation, buyer, { text: 'Hello' });
    const app = await launchApp(seller);

    await app.press('Conversations, 1 new');
    await app.press(/^Unread/);
    await app.findByLabelText(/^They wrote: Hello/);
    await app.press('Back');

    expect(await app.findByRole('button', { name: /^Maria Buyer · Red bike/ })).toBeOnTheScreen();
  });

  it('names each day once', async () => {
    await seedMessage(conversation, buyer, { createdAt: new Date('2025-03-01T17:00Z') });
    await seedMessage(conversation, seller, { createdAt: new Date('2025-03-02T03:00Z') });
    await seedMessage(conversation, buyer, { createdAt: new Date('2025-03-02T17:00Z') });

    const app = await launchInThread(buyer);
    // The list renders from the newest message to the oldest.
    await waitUntil(() => app.queryAllByLabelText(/ wrote: /).length === 3);

    expect(app.getAllByText('Mar 1, 2025')).toHaveLength(1);
    expect(app.getAllByText('Mar 2, 2025')).toHaveLength(1);
  });

  it('sends one message for a double tap', async () => {
    const app = await launchInThread(buyer);
    await app.fill('Message', 'First');
    const button = await app.findByRole('button', { name: 'Send', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);
    await sendMessage(app, 'Second');
    await app.findByLabelText(/^You wrote: Second, \d/);

    expect(await findMessages()).toHaveLength(2);
  });

  it('refuses a message over the maximum length', async () => {
    const app = await launchInThread(buyer);

    await sendMessage(app, 'a'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(app.getByText(`Use ${MAX_MESSAGE_LENGTH} characters or fewer.`)).toBeOnTheScreen();
    expect(app.queryByLabelText(/^You wrote/)).toBeNull();
  });

  it('blocks sending while offline and keeps the text', async () => {
    const app = await launchInThread(buyer);
    app.device.network.setConnected(false);
    await app.findByText(OFFLINE_MESSAGE);

    await sendMessage(app, 'Hello');

    expect(app.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it('keeps a separate draft for each conversation', async () => {
    await seedConversation(buyer, seller, { subjectTitle: 'Blue sofa' });
    const app = await launchInThread(buyer);
    await app.fill('Message', 'About the bike');

    await app.press('Back');
    await app.press(/Blue sofa/);
    expect(await app.findByLabelText('Message')).toHaveDisplayValue('');
    await app.press('Back');
    await app.press(/Red bike/);

    expect(await app.findByLabelText('Message')).toHaveDisplayValue('About the bike');
  });
});

describe('a message that is not sent', () => {
  let app;
  let conversation;

  beforeEach(async () => {
    conversation = await seedBikeConversation();
    app = await launchInThread(buyer);
  });

  async function sendRefusedMessages(texts) {
    const block = await seedBlock(seller, buyer);
    for (const text of texts) {
      await sendMessage(app, text);
      await app.findByRole('button', { name: `Retry sending: ${text}` });
    }
    return block;
  }

  it('is pending while the server does not answer', async () => {
    await disableNetwork(app.client.firestore);

    await sendMessage(app, 'Hello');

    expect(await app.findByLabelText('You wrote: Hello, Sending…')).toBeOnTheScreen();
    await enableNetwork(app.client.firestore);
    await app.findByLabelText(/^You wrote: Hello, \d/);
  });

  it('survives a restart, and is retried in order', async () => {
    const block = await sendRefusedMessages(['First', 'Second']);
    await firestore.doc(`blocks/${block.id}`).delete();

    app = await openThread(await app.restart());
    await app.press('Retry sending: Second');
    const messages = await waitUntil(async () => {
      const rows = await findMessages();
      return rows.length === 2 && rows.sort((left, right) => left.createdAt - right.createdAt);
    });

    expect(messages.map(message => message.text)).toEqual(['First', 'Second']);
  });

  it('ends as one message and one notification when its acknowledgement is lost', async () => {
    await sendMessage(app, 'Hello');
    const { storedEntries } = app.device;
    const [outboxKey, pendingOutbox] = [...storedEntries].find(
      ([key, json]) => key.endsWith(':outbox') && json.includes('pending'),
    );
    await app.findByLabelText(/^You wrote: Hello, \d/);
    await app.press('Back');
    await app.findByRole('button', { name: /You: Hello/ });

    // The device holds what it would if the app had quit before the acknowledgement.
    storedEntries.set(outboxKey, pendingOutbox);
    app = await app.restart();
    await waitUntil(() => storedEntries.get(outboxKey) === '[]');

    expect(await findMessages()).toHaveLength(1);
    expect(await findDocuments('notifications', { targetId: conversation.id })).toHaveLength(1);
  });

  it('can be deleted after a refusal', async () => {
    await sendRefusedMessages(['Hello']);

    await app.press('Delete unsent messages');
    await app.press('Delete');

    expect(await app.findByText('Say hello')).toBeOnTheScreen();
  });
});

describe('safety', () => {
  let conversation;

  beforeEach(async () => {
    conversation = await seedBikeConversation();
    await seedMessage(conversation, seller, { text: 'Pay me first' });
  });

  it.each([
    ['withdrawn', reference => reference.update({ status: 'withdrawn' }), /Withdrawn$/],
    ['deleted', reference => reference.delete(), /No longer available$/],
  ])('continues a thread whose listing is %s', async (_state, changeListing, subjectLabel) => {
    await changeListing(firestore.doc(`listings/${listing.id}`));
    const app = await launchInThread(buyer);

    await sendMessage(app, 'Still there?');

    expect(await app.findByLabelText(/^You wrote: Still there\?, \d/)).toBeOnTheScreen();
    expect(await app.findByRole('button', { name: subjectLabel })).toBeOnTheScreen();
  });

  it("keeps a thread readable after the other person's account is gone", async () => {
    await firestore.doc(`memberships/${seller.userId}`).delete();
    await firestore.doc(`residentProfiles/${seller.userId}`).delete();

    const app = await openThread(await launchApp(buyer), /Former resident/);

    expect(await app.findByLabelText(/^They wrote: Pay me first/)).toBeOnTheScreen();
    expect(app.queryByLabelText('Message')).toBeNull();
  });

  it("stops a blocked participant's messages", async () => {
    const buyerApp = await launchInThread(buyer);
    const sellerApp = await launchInThread(seller);
    await buyerApp.press('Conversation options');
    await buyerApp.press(/^Block/);
    await buyerApp.press('Block neighbor');
    await buyerApp.findByText('Neighbor blocked');

    await sendMessage(sellerApp, 'Hello?');

    expect(await sellerApp.findByText("This couldn't be delivered.")).toBeOnTheScreen();
    expect(await findMessages()).toHaveLength(1);
  });

  it('attaches only the chosen messages to a report', async () => {
    await seedMessage(conversation, buyer, { text: 'My door code is private' });
    const app = await launchInThread(buyer);

    await app.press('Conversation options');
    await app.press(/^Report/);
    await app.press(/Pay me first/, 'checkbox');
    await app.press('Continue with 1 message');
    await app.press('Spam or scam', 'radio');
    await app.press('Send report');
    await app.findByText('Report sent to the office');

    const [report] = await findDocuments('reports', { targetId: conversation.id });
    expect(report.evidence.messages.map(message => message.text)).toEqual(['Pay me first']);
  });
});
