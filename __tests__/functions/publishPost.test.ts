import { handlePublishPost } from '../../functions/src/community/publishPost';
import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { createId } from '../../src/domain/ids';
import { MAX_MENTION_COUNT } from '../../src/domain/mention';
import { POST_LIMITS } from '../../src/domain/post';
import { seedComplex, seedResident } from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { buildMention, seedPost, seedPublicationCount } from '../support/community';
import { findDocuments, readDocument } from '../support/documents';
import { createHandlerContext } from '../support/server';

let complex;
let author;

beforeEach(async () => {
  complex = await seedComplex();
  author = await seedResident(complex);
});

async function publishPost(fields = {}, { userId } = author) {
  const data = { postId: createId(), text: 'Hello', category: 'general', ...fields };
  await handlePublishPost(createHandlerContext(), { userId, data });
  return readDocument(`posts/${data.postId}`);
}

function findPosts() {
  return findDocuments('posts', { complexId: complex.complexId });
}

it.each(OUTSIDER_KINDS)('adds no post to the complex for a %s user', async kind => {
  const caller = await seedCaller(complex, kind);

  await Promise.allSettled([publishPost({ complexId: complex.complexId }, caller)]);

  expect(await findPosts()).toEqual([]);
});

it.each(['👩🏽‍🚒', 'مرحبا بالجيران', 'o'.repeat(300), '<b>hi</b>'])(
  'stores text as typed: %#',
  async text => expect((await publishPost({ text })).text).toBe(text),
);

it("ignores a caller's author and count", async () => {
  const post = await publishPost({ authorId: 'someone', replyCount: 9 });

  expect(post).toMatchObject({ authorId: author.userId, replyCount: 0 });
});

it.each([
  ['blank text', { text: ' \n ' }],
  ['text of the wrong type', { text: {} }],
  ['text over the limit', { text: 'a'.repeat(POST_LIMITS.maxTextLength + 1) }],
  ['an unknown category', { category: 'gossip' }],
  ['a malformed mention', { mentions: [null] }],
  ['too many images', { photoUris: Array(POST_LIMITS.maxImageCount + 1).fill('fake://image') }],
  ["another user's image", { photoUris: ['media://someone-posts-other.0'] }],
])('refuses %s', (_title, fields) =>
  expect(publishPost(fields)).rejects.toMatchObject({ code: 'invalid-argument' }),
);

it("refuses the id of a neighbor's post", async () => {
  const { id: postId } = await seedPost(await seedResident(complex));

  await expect(publishPost({ postId })).rejects.toMatchObject({ code: 'permission-denied' });
});

describe('the daily limit', () => {
  it('refuses the post after the last one allowed', async () => {
    await seedPublicationCount(author, DAILY_LIMITS.publications - 1);
    await publishPost();

    await expect(publishPost()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  it('accepts a retry of the last post allowed, and stores it once', async () => {
    await seedPublicationCount(author, DAILY_LIMITS.publications - 1);
    const post = await publishPost();

    await publishPost({ postId: post.id });

    expect(await findPosts()).toEqual([post]);
  });

  // At any time, the date in at least one of these time zones differs from the UTC date.
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    "counts by the complex's calendar day in %s",
    async timezone => {
      const resident = await seedResident(await seedComplex({ timezone }));
      await seedPublicationCount(resident, DAILY_LIMITS.publications);

      await expect(publishPost({}, resident)).rejects.toMatchObject({ code: 'resource-exhausted' });
    },
  );

  it('holds for concurrent requests', async () => {
    await seedPublicationCount(author, DAILY_LIMITS.publications - 2);

    await Promise.allSettled(Array.from({ length: 4 }, () => publishPost()));

    expect(await findPosts()).toHaveLength(2);
  });
});

describe('mentions', () => {
  const text = 'Thanks @Sam Ortiz!';
  const seedSam = (fields, target = complex) =>
    seedResident(target, { displayName: 'Sam Ortiz', ...fields });

  it('resolves the namesake who was picked', async () => {
    await seedSam();
    const secondSam = await seedSam();

    const post = await publishPost({ text, mentions: [buildMention(text, secondSam)] });

    expect(post.mentionUserIds).toEqual([secondSam.userId]);
  });

  it('resolves a typed name, ignoring case and accents', async () => {
    const { userId } = await seedResident(complex, { displayName: 'Renée Dubois' });

    const post = await publishPost({ text: "It is @renee dubois's turn" });

    expect(post.mentions).toEqual([{ userId, start: 6, end: 19 }]);
  });

  it.each([
    ['李明', '谢谢@李明帮忙'],
    ['田中 花子', '＠田中　花子さん、ありがとう'],
    ['김민수', '@김민수님 감사합니다'],
    ['Sam Ortiz', '@Sam Ortiz你好'],
  ])('resolves %s with no space after the name in %j', async (displayName, unspacedText) => {
    const { userId } = await seedResident(complex, { displayName });

    expect((await publishPost({ text: unspacedText })).mentionUserIds).toEqual([userId]);
  });

  it('finds no mention in a longer Latin word', async () => {
    await seedSam({ displayName: 'Sam' });

    expect((await publishPost({ text: '@Samantha' })).mentions).toEqual([]);
  });

  it('prefers the longest typed name', async () => {
    await seedSam({ displayName: 'Sam' });
    const sam = await seedSam();

    expect((await publishPost({ text })).mentionUserIds).toEqual([sam.userId]);
  });

  it('leaves a typed name that two residents share as plain text', async () => {
    await Promise.all([seedSam(), seedSam()]);

    expect((await publishPost({ text })).mentions).toEqual([]);
  });

  it('finds no mention in an e-mail address', async () => {
    await seedSam({ displayName: 'Example' });

    expect((await publishPost({ text: 'write to sam@example.com' })).mentions).toEqual([]);
  });

  it('finds no mention in a run of punctuation', async () => {
    expect((await publishPost({ text: `@${'!'.repeat(50)}` })).mentions).toEqual([]);
  });

  it.each(OUTSIDER_KINDS)('leaves a %s user as plain text', async kind => {
    const outsider = await seedCaller(complex, kind);
    const outsiderText = `@${outsider.displayName}`;

    const mentions = [buildMention(outsiderText, outsider)];

    expect((await publishPost({ text: outsiderText, mentions })).mentions).toEqual([]);
  });

  it('resolves only the first ones of too many', async () => {
    const names = Array.from({ length: MAX_MENTION_COUNT + 1 }, (_, index) => `Neighbor ${index}`);
    const members = await Promise.all(names.map(displayName => seedSam({ displayName })));

    const post = await publishPost({ text: names.map(name => `@${name}`).join(' ') });

    expect(post.mentionUserIds).toEqual(members.slice(0, -1).map(member => member.userId));
  });
});
