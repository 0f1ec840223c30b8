import { handleSubmitReport } from '../../functions/src/moderation/submitReport';
import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { AUTO_HIDE_REPORT_COUNT, REPORT_LIMITS } from '../../src/domain/report';
import { getCalendarDate } from '../../src/domain/time';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { buildResolvedText, seedPost, seedReply } from '../support/community';
import { seedConversation, seedMessage } from '../support/conversations';
import { findDocuments, readDocument, writeDocument } from '../support/documents';
import { seedListing, seedLostFoundItem } from '../support/marketplace';
import { seedConversationReport, seedReport } from '../support/moderation';
import { createHandlerContext } from '../support/server';

let complex;
let author;
let reporter;

beforeEach(async () => {
  complex = await seedComplex();
  [author, reporter] = await Promise.all([seedResident(complex), seedResident(complex)]);
});

function submitReport({ userId }, target, fields = {}) {
  const data = { targetType: 'post', targetId: target.id, reason: 'spam', ...fields };
  return handleSubmitReport(createHandlerContext(), { userId, data });
}

function findReports(target) {
  return findDocuments('reports', { targetId: target.id });
}

function seedResidents(count) {
  return Promise.all(Array.from({ length: count }, () => seedResident(complex)));
}

async function seedReports(target, count, overrides) {
  const reporters = await seedResidents(count);
  await Promise.all(reporters.map(other => seedReport(other, target, overrides)));
}

describe.each([
  ['post', 'posts', () => seedPost(author, { text: 'Buy now' }), { text: 'Buy now' }],
  [
    'reply',
    'replies',
    async () => seedReply(author, await seedPost(reporter), { text: 'Rude' }),
    { text: 'Rude' },
  ],
  [
    'listing',
    'listings',
    () => seedListing(author, { title: 'Watch', description: 'Replica', tradeWish: 'Gift cards' }),
    { title: 'Watch', text: 'Replica\nGift cards', imageUrls: ['fake://cover'] },
  ],
  [
    'lostfound',
    'lostFoundItems',
    () => seedLostFoundItem(author, { title: 'Keys', locationText: 'Gym' }),
    { title: 'Keys', text: 'Gym' },
  ],
])('targetType %s', (targetType, collectionName, seedTarget, evidence) => {
  it('copies the author and the evidence from the stored content', async () => {
    const target = await seedTarget();

    await submitReport(reporter, target, { targetType, authorId: 'forged', evidence: {} });

    expect(await findReports(target)).toMatchObject([
      { reporterId: reporter.userId, authorId: author.userId, status: 'open', evidence },
    ]);
  });

  it('hides the content for review at the threshold', async () => {
    const target = await seedTarget();
    await seedReports(target, AUTO_HIDE_REPORT_COUNT - 1, { targetType, authorId: author.userId });

    await submitReport(reporter, target, { targetType });

    const content = await readDocument(`${collectionName}/${target.id}`);
    expect(content).toMatchObject({ hidden: true, isRemoved: false });
  });
});

describe('a post', () => {
  let post;
  beforeEach(async () => {
    post = await seedPost(author);
  });

  const readHiddenFlag = async () => (await readDocument(`posts/${post.id}`)).hidden;

  it('stays visible below the threshold', async () => {
    await seedReports(post, AUTO_HIDE_REPORT_COUNT - 2);

    await submitReport(reporter, post);

    expect(await readHiddenFlag()).toBe(false);
  });

  it('is hidden by concurrent reports', async () => {
    const reporters = await seedResidents(AUTO_HIDE_REPORT_COUNT);

    await Promise.all(reporters.map(other => submitReport(other, post)));

    expect(await readHiddenFlag()).toBe(true);
  });

  it('does not count dismissed reports', async () => {
    await seedReports(post, AUTO_HIDE_REPORT_COUNT, { status: 'dismissed' });

    await submitReport(reporter, post);

    expect(await readHiddenFlag()).toBe(false);
  });

  it('keeps one report per reporter', async () => {
    await submitReport(reporter, post);

    const receipt = await submitReport(reporter, post, { reason: 'other' });

    expect(receipt).toEqual({ isDuplicate: true });
    expect(await findReports(post)).toMatchObject([{ reason: 'spam' }]);
  });

  it('does not reopen a dismissed report', async () => {
    await seedReport(reporter, post, { status: 'dismissed' });

    await submitReport(reporter, post, { messageIds: ['message'] });

    expect(await findReports(post)).toMatchObject([{ status: 'dismissed' }]);
  });

  it('refuses its author', () =>
    expect(submitReport(author, post)).rejects.toMatchObject({ code: 'invalid-argument' }));

  it.each(OUTSIDER_KINDS)('refuses a %s user', async kind => {
    const code = kind === 'other-complex' ? 'not-found' : 'permission-denied';

    const request = submitReport(await seedCaller(complex, kind), post);

    await expect(request).rejects.toMatchObject({ code });
  });

  it.each([
    ['no reason', { reason: undefined }],
    ['an unknown reason', { reason: 'boring' }],
    ['an unknown targetType', { targetType: 'announcement' }],
    ['a path as the targetId', { targetId: 'a/b' }],
    ['a note over the limit', { note: 'a'.repeat(REPORT_LIMITS.maxNoteLength + 1) }],
    ['too many messages', { messageIds: Array(REPORT_LIMITS.maxMessageCount + 1).fill('id') }],
  ])('refuses %s', (_description, fields) =>
    expect(submitReport(reporter, post, fields)).rejects.toMatchObject({
      code: 'invalid-argument',
    }),
  );

  it('refuses a report over the daily limit', async () => {
    const date = getCalendarDate(Date.now(), 'America/New_York');
    const counterPath = `dailyCounters/${reporter.userId}_reports_${date}`;
    await writeDocument(counterPath, { count: DAILY_LIMITS.reports - 1 });
    await submitReport(reporter, await seedPost(author));

    const request = submitReport(reporter, post);

    await expect(request).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});

it('refuses content that management has removed', async () => {
  const post = await seedPost(author, { hidden: true, isRemoved: true });

  await expect(submitReport(reporter, post)).rejects.toMatchObject({ code: 'failed-precondition' });
});

it('stores the id of a mentioned resident instead of the name', async () => {
  const mentioned = await seedResident(complex, { displayName: 'Li Wei' });
  const post = await seedPost(author, buildResolvedText('Ask @Li Wei why', mentioned));

  await submitReport(reporter, post);

  const evidence = { text: 'Ask @neighbor why', mentionUserIds: [mentioned.userId] };
  expect(await findReports(post)).toMatchObject([{ evidence }]);
});

describe('a conversation', () => {
  let conversation;
  let message;
  beforeEach(async () => {
    conversation = await seedConversation(reporter, author);
    message = await seedMessage(conversation, author, { text: 'Pay first' });
  });

  const reportMessages = (caller, ...messages) =>
    submitReport(caller, conversation, {
      targetType: 'conversation',
      messageIds: messages.map(({ id }) => id),
    });

  it('copies only the chosen messages', async () => {
    await seedMessage(conversation, reporter, { text: 'Private' });

    await reportMessages(reporter, message);

    const messages = [{ senderId: author.userId, text: 'Pay first' }];
    expect(await findReports(conversation)).toMatchObject([
      { authorId: author.userId, evidence: { messages } },
    ]);
  });

  it('orders the messages by time', async () => {
    const earlier = await seedMessage(conversation, reporter, { createdAt: new Date(0) });

    await reportMessages(reporter, message, earlier);

    const [{ evidence }] = await findReports(conversation);
    expect(evidence.messages.map(({ id }) => id)).toEqual([earlier.id, message.id]);
  });

  it('refuses a manager who is not a participant', async () => {
    const request = reportMessages(await seedManager(complex), message);

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses a message of another conversation', async () => {
    const otherConversation = await seedConversation(await seedResident(complex), author);

    const request = reportMessages(reporter, await seedMessage(otherConversation, author));

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });

  it('reopens a closed report for a new message', async () => {
    await seedConversationReport(reporter, conversation, [message], { status: 'dismissed' });

    await reportMessages(reporter, await seedMessage(conversation, author, { text: 'Again' }));

    expect(await findReports(conversation)).toMatchObject([
      { status: 'open', evidence: { messages: [{ text: 'Again' }] } },
    ]);
  });

  it("does not replace an open report's evidence with a new message", async () => {
    await reportMessages(reporter, message);

    await reportMessages(reporter, await seedMessage(conversation, author, { text: 'Again' }));

    expect(await findReports(conversation)).toMatchObject([
      { evidence: { messages: [{ text: 'Pay first' }] } },
    ]);
  });

  it('leaves a report closed for the same messages', async () => {
    await seedConversationReport(reporter, conversation, [message], { status: 'dismissed' });

    expect(await reportMessages(reporter, message)).toEqual({ isDuplicate: true });
  });
});
