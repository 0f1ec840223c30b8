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
import { CATEGORIES } from '../../src/domain/category';
import { createId } from '../../src/domain/ids';
import { MAX_MENTION_COUNT } from '../../src/domain/mention';
import { POST_LIMITS } from '../../src/domain/post';
import { MINUTE_MS } from '../../src/domain/time';
import { seedComplex, seedResident } from '../support/builders';
import { buildPost, seedPost } from '../support/community';
import { connectAs, describeAccess, MEMBER_KINDS } from '../support/rules';

const { maxTextLength, maxImageCount, editWindowMs } = POST_LIMITS;
const MENTION = { userId: 'someone', start: 0, end: 2 };

async function seedNeighborPost(complex, fields) {
  return seedPost(await seedResident(complex), fields);
}

function editPost(firestore, { id }, changes = {}) {
  const edit = { text: 'Changed', editedAt: serverTimestamp(), ...changes };
  return updateDoc(doc(firestore, 'posts', id), edit);
}

describeAccess('reading a post', MEMBER_KINDS, async ({ complex, firestore }) =>
  getDoc(doc(firestore, 'posts', (await seedNeighborPost(complex)).id)),
);

describeAccess("reading a neighbor's hidden post", ['manager'], async ({ complex, firestore }) =>
  getDoc(doc(firestore, 'posts', (await seedNeighborPost(complex, { hidden: true })).id)),
);

describeAccess('listing posts, hidden ones included', ['manager'], ({ complex, firestore }) =>
  getDocs(query(collection(firestore, 'posts'), where('complexId', '==', complex.complexId))),
);

describeAccess('creating a post directly', [], ({ caller, firestore }) =>
  setDoc(doc(firestore, 'posts', createId()), buildPost(caller, { createdAt: serverTimestamp() })),
);

describeAccess("editing a neighbor's post", [], async ({ complex, firestore }) =>
  editPost(firestore, await seedNeighborPost(complex)),
);

describeAccess("deleting a neighbor's post", [], async ({ complex, firestore }) =>
  deleteDoc(doc(firestore, 'posts', (await seedNeighborPost(complex)).id)),
);

describe('the author', () => {
  let author;
  let firestore;

  beforeAll(async () => {
    author = await seedResident(await seedComplex());
  });
  beforeEach(() => {
    firestore = connectAs(author);
  });

  it('reads their hidden post', async () => {
    const { id } = await seedPost(author, { hidden: true });

    await assertSucceeds(getDoc(doc(firestore, 'posts', id)));
  });

  it('cannot unhide their post', async () => {
    await assertFails(
      editPost(firestore, await seedPost(author, { hidden: true }), { hidden: false }),
    );
  });

  it('cannot edit their hidden post', async () => {
    await assertFails(editPost(firestore, await seedPost(author, { hidden: true })));
  });

  it('edits just before the edit window ends', async () => {
    const createdAt = new Date(Date.now() - editWindowMs + MINUTE_MS);

    await assertSucceeds(editPost(firestore, await seedPost(author, { createdAt })));
  });

  it('cannot edit after the edit window', async () => {
    const createdAt = new Date(Date.now() - editWindowMs - MINUTE_MS);

    await assertFails(editPost(firestore, await seedPost(author, { createdAt })));
  });

  it('deletes after the edit window', async () => {
    const { id } = await seedPost(author, { createdAt: new Date(0) });

    await assertSucceeds(deleteDoc(doc(firestore, 'posts', id)));
  });

  it('can retry a deletion that has committed', () =>
    assertSucceeds(deleteDoc(doc(firestore, 'posts', createId()))));

  it.each([
    ...CATEGORIES.map(category => [`the category ${category}`, { category }]),
    [
      'every field at its limit',
      {
        text: '😀'.repeat(maxTextLength / 2),
        mentions: Array(MAX_MENTION_COUNT).fill(MENTION),
        imageUrls: Array(maxImageCount).fill('fake://image'),
      },
    ],
  ])('saves %s', async (_title, changes) => {
    await assertSucceeds(editPost(firestore, await seedPost(author), changes));
  });

  it.each([
    ['a reply count', { replyCount: 99 }],
    ['another author', { authorId: 'someone' }],
    ['resolved mentions', { mentionUserIds: ['someone'] }],
    ['a new creation time', { createdAt: serverTimestamp() }],
    ['an edit without its mark', { editedAt: null }],
    ['blank text', { text: ' \n ' }],
    ['text over the limit', { text: `${'😀'.repeat(maxTextLength / 2)}a` }],
    ['an unknown category', { category: 'gossip' }],
    ['too many mentions', { mentions: Array(MAX_MENTION_COUNT + 1).fill(MENTION) }],
    ['a malformed mention', { mentions: [{ ...MENTION, start: '0' }] }],
    ['too many images', { imageUrls: Array(maxImageCount + 1).fill('fake://image') }],
    ["another user's image", { imageUrls: ['media://someone-posts-other.0'] }],
  ])('cannot save %s', async (_title, changes) => {
    await assertFails(editPost(firestore, await seedPost(author), changes));
  });
});
