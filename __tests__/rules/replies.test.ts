import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createId } from '../../src/domain/ids';
import { MAX_MENTION_COUNT } from '../../src/domain/mention';
import { POST_LIMITS } from '../../src/domain/post';
import { MINUTE_MS } from '../../src/domain/time';
import { seedComplex, seedResident } from '../support/builders';
import { buildReply, seedPost, seedReply } from '../support/community';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

const { maxReplyLength, editWindowMs } = POST_LIMITS;

function createReply(firestore, author, post, fields = {}) {
  const reply = buildReply(author, post, { createdAt: serverTimestamp(), ...fields });
  return setDoc(doc(firestore, 'replies', createId()), reply);
}

function editReply(firestore, { id }, changes = {}) {
  const edit = { text: 'Changed', editedAt: serverTimestamp(), ...changes };
  return updateDoc(doc(firestore, 'replies', id), edit);
}

async function seedNeighborReply(complex, { postFields, replyFields } = {}) {
  const neighbor = await seedResident(complex);
  return seedReply(neighbor, await seedPost(neighbor, postFields), replyFields);
}

async function readNeighborReply({ complex, firestore }, options) {
  return getDoc(doc(firestore, 'replies', (await seedNeighborReply(complex, options)).id));
}

describeAccess('reading a reply', MEMBER_KINDS, attempt => readNeighborReply(attempt));

describeAccess("reading a neighbor's hidden reply", ['manager'], attempt =>
  readNeighborReply(attempt, { replyFields: { hidden: true } }),
);

describeAccess('reading a reply to a hidden post', ['manager'], attempt =>
  readNeighborReply(attempt, { postFields: { hidden: true } }),
);

describeAccess('replying', MEMBER_KINDS, async ({ complex, caller, firestore }) =>
  createReply(firestore, caller, await seedPost(await seedResident(complex))),
);

describeAccess("editing a neighbor's reply", [], async ({ complex, firestore }) =>
  editReply(firestore, await seedNeighborReply(complex)),
);

describeAccess("deleting a neighbor's reply", [], async ({ complex, firestore }) =>
  deleteDoc(doc(firestore, 'replies', (await seedNeighborReply(complex)).id)),
);

describe('the author', () => {
  let author;
  let post;
  let firestore;

  beforeAll(async () => {
    author = await seedResident(await seedComplex());
    post = await seedPost(author);
  });
  beforeEach(() => {
    firestore = connectAs(author);
  });

  it('sends every field at its limit', async () => {
    const text = '😀'.repeat(maxReplyLength / 2);
    const mentions = Array(MAX_MENTION_COUNT).fill({ userId: 'someone', start: 0, end: 2 });

    await assertSucceeds(createReply(firestore, author, post, { text, mentions }));
  });

  it.each([
    ['another author', { authorId: 'someone' }],
    ['resolved mentions', { mentionUserIds: ['someone'] }],
    ['a hidden reply', { hidden: true }],
    ["the phone's time", { createdAt: new Date() }],
    ['an unknown field', { replyCount: 1 }],
    ['blank text', { text: ' \n ' }],
    ['text over the limit', { text: `${'😀'.repeat(maxReplyLength / 2)}a` }],
    ['a reply to a deleted post', { postId: 'deleted' }],
  ])('cannot send %s', (_title, fields) =>
    assertFails(createReply(firestore, author, post, fields)),
  );

  it('cannot reply to a hidden post', async () => {
    await assertFails(createReply(firestore, author, await seedPost(author, { hidden: true })));
  });

  it('edits a recent reply', async () => {
    await assertSucceeds(editReply(firestore, await seedReply(author, post)));
  });

  it('cannot edit after the edit window', async () => {
    const createdAt = new Date(Date.now() - editWindowMs - MINUTE_MS);

    await assertFails(editReply(firestore, await seedReply(author, post, { createdAt })));
  });

  it('cannot edit a reply to over the limit', async () => {
    const text = 'a'.repeat(maxReplyLength + 1);

    await assertFails(editReply(firestore, await seedReply(author, post), { text }));
  });

  it('cannot unhide their reply', async () => {
    const reply = await seedReply(author, post, { hidden: true });

    await assertFails(editReply(firestore, reply, { hidden: false }));
  });

  it('deletes their reply', async () => {
    await assertSucceeds(deleteDoc(doc(firestore, 'replies', (await seedReply(author, post)).id)));
  });
});
