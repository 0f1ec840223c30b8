import { handlePostWritten } from '../../functions/src/community/postWritten';
import { handleReplyWritten } from '../../functions/src/community/replyWritten';
import {
  seedBlock,
  seedComplex,
  seedDeviceToken,
  seedPreferences,
  seedResident,
} from '../support/builders';
import { buildResolvedText, seedPost, seedReply } from '../support/community';
import { findDocuments, readDocument } from '../support/documents';
import { createHandlerContext, firestore } from '../support/server';

const HANDLERS = { posts: handlePostWritten, replies: handleReplyWritten };
const HIDDEN_EXCERPT = 'Hidden while the office reviews it.';

let context;
let author;
let sam;
let li;

beforeEach(async () => {
  context = createHandlerContext();
  const complex = await seedComplex();
  const members = await Promise.all(
    ['Ana Silva', 'Sam Ortiz', 'Li Wei'].map(displayName => seedResident(complex, { displayName })),
  );
  await Promise.all(members.map(seedDeviceToken));
  [author, sam, li] = members;
});

async function deliverTwice(collectionName, before, after) {
  const change = { id: (after ?? before).id, before, after };
  await HANDLERS[collectionName](context, change);
  await HANDLERS[collectionName](context, change);
}

async function createPost(fields) {
  const post = await seedPost(author, fields);
  await deliverTwice('posts', null, post);
  return post;
}

async function createReply(replier, post, fields) {
  const reply = await seedReply(replier, post, fields);
  await deliverTwice('replies', null, reply);
  return readDocument(`replies/${reply.id}`);
}

async function updateContent(collectionName, content, changes) {
  const path = `${collectionName}/${content.id}`;
  await firestore.doc(path).update(changes);
  await deliverTwice(collectionName, content, await readDocument(path));
}

async function deleteContent(collectionName, content) {
  await firestore.doc(`${collectionName}/${content.id}`).delete();
  await deliverTwice(collectionName, content, null);
}

function findNotifications({ userId }) {
  return findDocuments('notifications', { userId });
}

function getPushTitles({ userId }) {
  return context.pushSender.getPushes(userId).map(push => push.title);
}

async function readReplyCount(post) {
  return (await readDocument(`posts/${post.id}`)).replyCount;
}

describe('a new post', () => {
  it('sends a neighbor one push, collapsed by category, that opens the post', async () => {
    const post = await createPost({ category: 'events' });

    expect(context.pushSender.getPushes(li.userId)).toMatchObject([
      { title: 'Ana Silva posted in Events', collapseKey: 'category-events', targetId: post.id },
    ]);
  });

  it('is not listed in Notifications', async () => {
    await createPost();

    expect(await findNotifications(li)).toEqual([]);
  });

  it('sends no push for a category that is off', async () => {
    await seedPreferences(li, { categories: { events: false } });

    await createPost({ category: 'events' });

    expect(getPushTitles(li)).toEqual([]);
  });

  it('sends a mentioned neighbor only the push for the mention', async () => {
    await createPost(buildResolvedText('Hi @Sam Ortiz', sam));

    expect(getPushTitles(sam)).toEqual(['Ana Silva mentioned you']);
  });

  it('lists a mention once, with no name in its text', async () => {
    await createPost(buildResolvedText('Hi @Sam Ortiz and @Li Wei', sam, li));

    expect(await findNotifications(sam)).toMatchObject([
      { type: 'mention', text: 'Hi @you and @neighbor' },
    ]);
  });

  it('lists no mention when that preference is off', async () => {
    await seedPreferences(sam, { types: { mention: false } });

    await createPost(buildResolvedText('Hi @Sam Ortiz', sam));

    expect(await findNotifications(sam)).toEqual([]);
  });

  it('sends nothing to a neighbor who has blocked the author', async () => {
    await seedBlock(sam, author);

    await createPost(buildResolvedText('Hi @Sam Ortiz', sam));

    expect(getPushTitles(sam)).toEqual([]);
  });

  it('sends nothing if it was hidden before its event arrived', async () => {
    const post = await seedPost(author, { hidden: true });

    await deliverTwice('posts', null, { ...post, hidden: false });

    expect(context.pushSender.deliveries).toEqual([]);
  });

  it('sends nothing if it was deleted before its event arrived', async () => {
    const post = await seedPost(author);
    await deleteContent('posts', post);

    await deliverTwice('posts', null, post);

    expect(context.pushSender.deliveries).toEqual([]);
  });
});

describe('an edit of a post', () => {
  beforeEach(async () => {
    const post = await createPost(buildResolvedText('Hi @Sam Ortiz', sam));
    await updateContent('posts', post, { text: 'Hi @Sam Ortiz, @Li Wei', editedAt: new Date() });
  });

  it('notifies the neighbor who is newly mentioned', () => {
    expect(getPushTitles(li)).toEqual(['Ana Silva posted in General', 'Ana Silva mentioned you']);
  });

  it('does not notify the neighbor who was mentioned before', async () => {
    expect(await findNotifications(sam)).toHaveLength(1);
  });
});

describe("a mention's excerpt", () => {
  let post;

  beforeEach(async () => {
    post = await createPost(buildResolvedText('Hi @Sam Ortiz, the code is 1234', sam));
  });

  it('follows an edit', async () => {
    await updateContent('posts', post, { text: 'Hi @Sam Ortiz', editedAt: new Date() });

    expect(await findNotifications(sam)).toMatchObject([{ text: 'Hi @you' }]);
  });

  it('is replaced while the post is under review', async () => {
    await updateContent('posts', post, { hidden: true });

    expect(await findNotifications(sam)).toMatchObject([{ text: HIDDEN_EXCERPT }]);
  });

  it('is restored with the post', async () => {
    await updateContent('posts', post, { hidden: true });

    await updateContent('posts', { ...post, hidden: true }, { hidden: false });

    expect(await findNotifications(sam)).toMatchObject([{ text: 'Hi @you, the code is 1234' }]);
  });
});

describe('deleting a post', () => {
  let post;

  beforeEach(async () => {
    post = await createPost(buildResolvedText('Hi @Sam Ortiz', sam));
    await createReply(li, post);
    await deleteContent('posts', post);
  });

  it('deletes its replies', async () => {
    expect(await findDocuments('replies', { postId: post.id })).toEqual([]);
  });

  it('deletes its notifications', async () => {
    expect(await findDocuments('notifications', { targetId: post.id })).toEqual([]);
  });
});

it('deletes the notifications of a post that a manager removes', async () => {
  const post = await createPost(buildResolvedText('Hi @Sam Ortiz', sam));

  await updateContent('posts', post, { hidden: true, isRemoved: true });

  expect(await findNotifications(sam)).toEqual([]);
});

describe('a reply', () => {
  let post;

  beforeEach(async () => {
    post = await seedPost(author);
  });

  it('is counted once', async () => {
    await createReply(li, post);

    expect(await readReplyCount(post)).toBe(1);
  });

  it("notifies the post's author once", async () => {
    await createReply(li, post);

    expect(await findNotifications(author)).toMatchObject([{ type: 'reply', targetId: post.id }]);
  });

  it("notifies nobody when it is by the post's author", async () => {
    await createReply(author, post);

    expect(context.pushSender.deliveries).toEqual([]);
  });

  it('notifies nobody when its post was hidden before its event arrived', async () => {
    const hiddenPost = await seedPost(author, { hidden: true });

    await createReply(li, hiddenPost, { text: 'Ask @Sam Ortiz' });

    expect(context.pushSender.deliveries).toEqual([]);
  });

  it("notifies the post's author once when it also mentions them", async () => {
    await createReply(li, post, { text: '@Ana Silva yes' });

    expect(await findNotifications(author)).toMatchObject([{ type: 'mention' }]);
  });

  it('notifies a neighbor whom its edit mentions', async () => {
    const reply = await createReply(li, post);

    await updateContent('replies', reply, { text: 'Ask @Sam Ortiz', editedAt: new Date() });

    expect(await findNotifications(sam)).toMatchObject([{ text: 'Ask @you' }]);
  });

  it('repeats no push when it is edited after its pushes have expired', async () => {
    const reply = await createReply(li, post, { text: 'Ask @Sam Ortiz' });
    context = createHandlerContext();

    await updateContent('replies', reply, { text: 'Ask @Sam Ortiz now', editedAt: new Date() });

    expect(context.pushSender.deliveries).toEqual([]);
  });

  it('is not quoted while it is under review', async () => {
    await updateContent('replies', await createReply(li, post), { hidden: true });

    expect(await findNotifications(author)).toMatchObject([{ text: HIDDEN_EXCERPT }]);
  });

  it('is not counted while it is hidden', async () => {
    await updateContent('replies', await createReply(li, post), { hidden: true });

    expect(await readReplyCount(post)).toBe(0);
  });

  it('is not counted once it is deleted', async () => {
    await deleteContent('replies', await createReply(li, post));

    expect(await readReplyCount(post)).toBe(0);
  });

  it('loses only its own notifications when it is deleted', async () => {
    await createReply(li, post, { text: 'Kept' });

    await deleteContent('replies', await createReply(li, post, { text: 'Deleted' }));

    expect(await findNotifications(author)).toMatchObject([{ text: 'Kept' }]);
  });
});
