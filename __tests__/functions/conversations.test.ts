import { processMessage } from '../../functions/src/conversations/processMessage';
import { seedComplex, seedResident } from '../support/builders';
import { seedConversation, seedMessage } from '../support/conversations';
import { findDocuments, readDocument } from '../support/documents';
import { seedListing } from '../support/marketplace';
import { createHandlerContext, firestore } from '../support/server';

let context;
let buyer;
let seller;
let listing;
let conversation;

beforeEach(async () => {
  context = createHandlerContext();
  const complex = await seedComplex();
  [buyer, seller] = await Promise.all([seedResident(complex), seedResident(complex)]);
  listing = await seedListing(seller, { title: 'Bike' });
  conversation = await seedConversation(buyer, seller, {
    subjectId: listing.id,
    subjectTitle: null,
    inboxUserIds: [buyer.userId],
    lastMessageAt: new Date(0),
  });
});

async function deliverMessage(overrides) {
  await processMessage(context, await seedMessage(conversation, buyer, overrides));
  return readDocument(`conversations/${conversation.id}`);
}

describe('processMessage', () => {
  it("adds the conversation to the recipient's list", async () => {
    const { inboxUserIds } = await deliverMessage();

    expect(inboxUserIds).toEqual([buyer.userId, seller.userId]);
  });

  it('records the last message on one line', async () => {
    const updated = await deliverMessage({ text: 'Hi!\nIs it free?', createdAt: new Date(5000) });

    expect(updated).toMatchObject({
      lastSenderId: buyer.userId,
      lastMessageText: 'Hi! Is it free?',
      lastMessageAt: 5000,
    });
  });

  it('keeps the newer message when an older event arrives late', async () => {
    await deliverMessage({ text: 'Newer', createdAt: new Date(2000) });

    const { lastMessageText } = await deliverMessage({ text: 'Older', createdAt: new Date(1000) });

    expect(lastMessageText).toBe('Newer');
  });

  it("keeps the subject's title after the subject is deleted", async () => {
    await deliverMessage();
    await firestore.doc(`listings/${listing.id}`).delete();

    const { subjectTitle } = await deliverMessage();

    expect(subjectTitle).toBe('Bike');
  });

  it('does not copy the title of a hidden subject', async () => {
    await firestore.doc(`listings/${listing.id}`).update({ hidden: true });

    const { subjectTitle } = await deliverMessage();

    expect(subjectTitle).toBeNull();
  });

  it('notifies only the recipient, once, when delivered twice', async () => {
    const message = await seedMessage(conversation, buyer);

    await processMessage(context, message);
    await processMessage(context, message);

    expect(await findDocuments('notifications', { targetId: conversation.id })).toMatchObject([
      { userId: seller.userId, type: 'message', targetType: 'conversation' },
    ]);
  });

  it('notifies the recipient of each message', async () => {
    await deliverMessage();
    await deliverMessage();

    expect(await findDocuments('notifications', { userId: seller.userId })).toHaveLength(2);
  });

  it('notifies nobody when the recipient has deleted their account', async () => {
    await firestore.doc(`memberships/${seller.userId}`).delete();

    await deliverMessage();

    expect(await findDocuments('notifications', { targetId: conversation.id })).toEqual([]);
  });
});
