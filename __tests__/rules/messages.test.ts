import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/conversation';
import { createId } from '../../src/domain/ids';
import { seedBlock, seedComplex, seedResident } from '../support/builders';
import { seedConversation, seedMessage } from '../support/conversations';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';
import { firestore } from '../support/server';

function createMessage(sender, conversation, fields = {}) {
  return setDoc(doc(connectAs(sender), 'messages', createId()), {
    complexId: conversation.complexId,
    conversationId: conversation.id,
    senderId: sender.userId,
    text: 'Hello',
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function listMessages(reader, { id, complexId }) {
  const filters = [where('complexId', '==', complexId), where('conversationId', '==', id)];
  return getDocs(query(collection(connectAs(reader), 'messages'), ...filters));
}

function writeRead(reader, { id, complexId }, userId = reader.userId) {
  const read = { complexId, conversationId: id, userId, readUntil: new Date() };
  return setDoc(doc(connectAs(reader), 'conversationReads', `${id}_${userId}`), read);
}

describe.each([
  ['sending a message', createMessage],
  ['reading the messages', listMessages],
  ['marking the thread read', writeRead],
])('%s', (_action, runAction) => {
  describeAccess('as a participant', MEMBER_KINDS, async ({ complex, caller }) =>
    runAction(caller, await seedConversation(await seedResident(complex), caller)),
  );

  describeAccess('as a third person', [], async ({ complex, caller }) => {
    const participants = await Promise.all([seedResident(complex), seedResident(complex)]);
    return runAction(caller, await seedConversation(...participants));
  });
});

describe('between two participants', () => {
  let sender;
  let recipient;
  let conversation;

  beforeEach(async () => {
    const complex = await seedComplex();
    [sender, recipient] = await Promise.all([seedResident(complex), seedResident(complex)]);
    conversation = await seedConversation(sender, recipient);
  });

  it.each([
    ['letters', 'a'.repeat(MAX_MESSAGE_LENGTH)],
    ['emoji', '🚲'.repeat(MAX_MESSAGE_LENGTH / 2)],
  ])('allows the maximum length in %s', async (_description, text) => {
    await assertSucceeds(createMessage(sender, conversation, { text }));
  });

  it.each([
    ['text over the maximum length', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['only whitespace', { text: ' \n ' }],
    ['another sender', { senderId: 'other' }],
    ['another complex', { complexId: 'other' }],
    ['a missing conversation', { conversationId: 'missing' }],
    ['a client time', { createdAt: new Date(0) }],
    ['an extra field', { isUrgent: true }],
  ])('denies a message with %s', async (_description, fields) => {
    await assertFails(createMessage(sender, conversation, fields));
  });

  it("denies a blocked sender's message", async () => {
    await seedBlock(recipient, sender);

    await assertFails(createMessage(sender, conversation));
  });

  it('denies a message to a neighbor whom the sender has blocked', async () => {
    await seedBlock(sender, recipient);

    await assertFails(createMessage(sender, conversation));
  });

  it.each([
    ['was removed', membership => membership.update({ status: 'removed' })],
    ['joined another complex', membership => membership.update({ complexId: 'other' })],
    ['deleted their account', membership => membership.delete()],
  ])('denies a message to a participant who %s', async (_description, endMembership) => {
    await endMembership(firestore.doc(`memberships/${recipient.userId}`));

    await assertFails(createMessage(sender, conversation));
  });

  it('allows reading the messages after a block', async () => {
    await seedBlock(recipient, sender);

    await assertSucceeds(listMessages(recipient, conversation));
  });

  it.each([
    ['editing', reference => updateDoc(reference, { text: 'Changed' })],
    ['deleting', deleteDoc],
  ])('denies the sender %s a message', async (_action, writeMessage) => {
    const { id } = await seedMessage(conversation, sender);

    await assertFails(writeMessage(doc(connectAs(sender), 'messages', id)));
  });

  it("denies writing the other participant's read", async () => {
    await assertFails(writeRead(sender, conversation, recipient.userId));
  });

  it("denies the sender's own read under the other participant's document id", async () => {
    const { id, complexId } = conversation;
    const reference = doc(connectAs(sender), 'conversationReads', `${id}_${recipient.userId}`);
    const read = { complexId, conversationId: id, userId: sender.userId, readUntil: new Date() };

    await assertFails(setDoc(reference, read));
  });

  it("denies listing the other participant's reads", async () => {
    const reads = query(
      collection(connectAs(sender), 'conversationReads'),
      where('complexId', '==', recipient.complexId),
      where('userId', '==', recipient.userId),
    );

    await assertFails(getDocs(reads));
  });
});
