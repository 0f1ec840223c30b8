import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { seedBlock } from '../support/builders';
import { findDocuments } from '../support/documents';
import {
  launchInThread,
  openThread,
  seedBikeConversation,
  sendMessage,
} from '../support/launchConversation';
import { firestore } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let buyer;
let seller;
let conversation;
let app;

beforeEach(async () => {
  ({ buyer, seller, conversation } = await seedBikeConversation());
  app = await launchInThread(buyer);
});

function findMessages() {
  return findDocuments('messages', { conversationId: conversation.id });
}

async function sendRefusedMessages(texts) {
  const block = await seedBlock(seller, buyer);
  for (const text of texts) {
    await sendMessage(app, text);
    await app.findByRole('button', { name: `Retry sending: ${text}` });
  }
  return block;
}

describe('a message that is not sent', () => {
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
