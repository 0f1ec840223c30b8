import { fireEvent } from '@testing-library/react-native/pure';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/conversation';
import { OFFLINE_MESSAGE } from '../../src/presentation/errorMessages';
import { seedConversation, seedMessage } from '../support/conversations';
import { findDocuments } from '../support/documents';
import { launchApp, launchRegisteredApp } from '../support/launchApp';
import {
  launchInThread,
  openThread,
  seedBikeConversation,
  sendMessage,
} from '../support/launchConversation';
import { waitUntil } from '../support/waitUntil';

let buyer;
let seller;
let conversation;

beforeEach(async () => {
  ({ buyer, seller, conversation } = await seedBikeConversation());
});

function findMessages() {
  return findDocuments('messages', { conversationId: conversation.id });
}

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
  await app.fill('Message', 'Hello');

  app.device.network.setConnected(false);
  await app.findByText(OFFLINE_MESSAGE);

  expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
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
