import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildConversationId } from '../../src/domain/conversation';
import { seedBlock, seedComplex, seedResident } from '../support/builders';
import { seedConversation } from '../support/conversations';
import { seedListing, seedLostFoundItem } from '../support/marketplace';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

function createConversation(initiator, subject, { id, ...fields } = {}) {
  const subjectKey = {
    subjectType: subject.sellerId ? 'listing' : 'lostfound',
    subjectId: subject.id,
  };
  const conversationId = id ?? buildConversationId(subjectKey, initiator.userId);
  return setDoc(doc(connectAs(initiator), 'conversations', conversationId), {
    ...subjectKey,
    complexId: subject.complexId,
    participantIds: [initiator.userId, subject.sellerId ?? subject.posterId],
    inboxUserIds: [initiator.userId],
    lastMessageAt: serverTimestamp(),
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function listInbox(firestore, complexId, userId) {
  const inComplex = where('complexId', '==', complexId);
  const inInbox = where('inboxUserIds', 'array-contains', userId);
  return getDocs(query(collection(firestore, 'conversations'), inComplex, inInbox));
}

describeAccess('starting a conversation', MEMBER_KINDS, async ({ complex, caller }) =>
  createConversation(caller, await seedListing(await seedResident(complex))),
);

describeAccess("listing one's conversations", MEMBER_KINDS, ({ complex, caller, firestore }) =>
  listInbox(firestore, complex.complexId, caller.userId),
);

describeAccess("listing a neighbor's conversations", [], ({ complex, firestore }) =>
  listInbox(firestore, complex.complexId, 'neighbor'),
);

describeAccess("reading two neighbors' conversation", [], async ({ complex, firestore }) => {
  const { id } = await seedConversation(await seedResident(complex), await seedResident(complex));
  return getDoc(doc(firestore, 'conversations', id));
});

describe('between two residents', () => {
  let complex;
  let initiator;
  let owner;

  beforeEach(async () => {
    complex = await seedComplex();
    [initiator, owner] = await Promise.all([seedResident(complex), seedResident(complex)]);
  });

  it('allows a conversation on a reserved listing', async () => {
    const listing = await seedListing(owner, { status: 'reserved' });

    await assertSucceeds(createConversation(initiator, listing));
  });

  it('allows a conversation on an open Lost & Found item', async () => {
    await assertSucceeds(createConversation(initiator, await seedLostFoundItem(owner)));
  });

  it.each([
    ['a sold listing', seedListing, { status: 'sold' }],
    ['a withdrawn listing', seedListing, { status: 'withdrawn' }],
    ['a hidden listing', seedListing, { hidden: true }],
    ['a resolved item', seedLostFoundItem, { status: 'resolved' }],
    ['a hidden item', seedLostFoundItem, { hidden: true }],
  ])('denies a conversation on %s', async (_description, seedSubject, fields) => {
    await assertFails(createConversation(initiator, await seedSubject(owner, fields)));
  });

  it('denies a conversation on a deleted listing', async () => {
    const listing = { id: 'deleted', complexId: complex.complexId, sellerId: owner.userId };

    await assertFails(createConversation(initiator, listing));
  });

  it("denies a conversation on another complex's listing", async () => {
    const listing = await seedListing(await seedResident(await seedComplex()));

    await assertFails(createConversation(initiator, listing, { complexId: complex.complexId }));
  });

  it("denies a conversation with a member who is not the subject's owner", async () => {
    const participantIds = [initiator.userId, (await seedResident(complex)).userId];

    await assertFails(createConversation(initiator, await seedListing(owner), { participantIds }));
  });

  it('denies a conversation with oneself', async () => {
    await assertFails(createConversation(owner, await seedListing(owner)));
  });

  it('denies a conversation with an owner who has blocked the initiator', async () => {
    await seedBlock(owner, initiator);

    await assertFails(createConversation(initiator, await seedListing(owner)));
  });

  it('denies a conversation with an owner who was removed', async () => {
    const removedOwner = await seedResident(complex, { status: 'removed' });

    await assertFails(createConversation(initiator, await seedLostFoundItem(removedOwner)));
  });

  it.each([
    ['another id', () => ({ id: 'second' })],
    ["an entry in the owner's list", () => ({ inboxUserIds: [initiator.userId, owner.userId] })],
    ['a last message', () => ({ lastMessageText: 'Hi' })],
    ['a client time', () => ({ lastMessageAt: new Date(0) })],
  ])('denies a conversation with %s', async (_description, buildFields) => {
    await assertFails(createConversation(initiator, await seedListing(owner), buildFields()));
  });

  it('allows the owner to read the conversation', async () => {
    const { id } = await seedConversation(initiator, owner);

    await assertSucceeds(getDoc(doc(connectAs(owner), 'conversations', id)));
  });

  it("denies learning that a neighbor's conversation does not exist", async () => {
    const id = buildConversationId({ subjectType: 'listing', subjectId: 'bike' }, initiator.userId);

    await assertFails(getDoc(doc(connectAs(owner), 'conversations', id)));
  });

  it.each([
    ['changing', reference => updateDoc(reference, { lastMessageText: 'Changed' })],
    ['deleting', deleteDoc],
  ])('denies a participant %s the conversation', async (_action, writeConversation) => {
    const { id } = await seedConversation(initiator, owner);

    await assertFails(writeConversation(doc(connectAs(initiator), 'conversations', id)));
  });
});
