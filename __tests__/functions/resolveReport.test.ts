import {
  handleResolveReport,
  handleSetContentHidden,
} from '../../functions/src/moderation/resolveReport';
import { syncReport } from '../../functions/src/moderation/syncReport';
import { createId } from '../../src/domain/ids';
import { buildMediaUrl } from '../../src/domain/media';
import { seedComplex, seedDeviceToken, seedManager, seedResident } from '../support/builders';
import { NON_MANAGER_KINDS, seedCaller } from '../support/callers';
import { seedPost } from '../support/community';
import { seedConversation } from '../support/conversations';
import { findDocuments, readDocument, writeDocument } from '../support/documents';
import { seedConversationReport, seedReport } from '../support/moderation';
import { createHandlerContext, firestore } from '../support/server';

let complex;
let manager;
let author;
let reporter;
let post;
let report;

beforeEach(async () => {
  complex = await seedComplex();
  [manager, author, reporter] = await Promise.all([
    seedManager(complex),
    seedResident(complex),
    seedResident(complex),
  ]);
  post = await seedPost(author, { hidden: true });
  report = await seedReport(reporter, post);
});

function resolveReport({ userId }, { targetType, targetId, authorId }, decision) {
  const data = { targetType, targetId, authorId, decision };
  return handleResolveReport(createHandlerContext(), { userId, data });
}

function setPostHidden({ userId }, { id }, isHidden) {
  const data = { targetType: 'post', targetId: id, isHidden };
  return handleSetContentHidden(createHandlerContext(), { userId, data });
}

const readPost = ({ id }) => readDocument(`posts/${id}`);
const readStatus = async ({ id }) => (await readDocument(`reports/${id}`)).status;
const findAuditEntries = () => findDocuments('auditLog', { complexId: complex.complexId });

describe('resolveReport', () => {
  it.each([
    ['actioned', { hidden: true, isRemoved: true }],
    ['dismissed', { hidden: false, isRemoved: false }],
  ])('sets the visibility of the content for the decision %s', async (decision, visibility) => {
    await resolveReport(manager, report, decision);

    expect(await readPost(post)).toMatchObject(visibility);
  });

  it('closes every open report on the target', async () => {
    const otherReport = await seedReport(manager, post);

    await resolveReport(manager, report, 'dismissed');

    expect(await readStatus(otherReport)).toBe('dismissed');
  });

  it('keeps the decision on a report that is already closed', async () => {
    const closedReport = await seedReport(manager, post, { status: 'dismissed' });

    await resolveReport(manager, report, 'actioned');

    expect(await readStatus(closedReport)).toBe('dismissed');
  });

  it.each([
    ['actioned', 'contentHidden'],
    ['dismissed', 'reportsDismissed'],
  ])('logs a retried decision %s once', async (decision, action) => {
    await resolveReport(manager, report, decision);
    await resolveReport(manager, report, decision);

    expect(await findAuditEntries()).toMatchObject([
      { action, actorId: manager.userId, subjectUserId: author.userId, targetId: post.id },
    ]);
  });

  it("refuses to reverse another manager's decision", async () => {
    await resolveReport(await seedManager(complex), report, 'actioned');

    const request = resolveReport(manager, report, 'dismissed');

    await expect(request).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it('closes a report on deleted content', async () => {
    await firestore.doc(`posts/${post.id}`).delete();

    await resolveReport(manager, report, 'actioned');

    expect(await readStatus(report)).toBe('actioned');
  });

  it("does not hide another complex's post that reuses the id of a deleted one", async () => {
    const { complexId } = await seedComplex();
    await firestore.doc(`posts/${post.id}`).update({ complexId, hidden: false });

    await resolveReport(manager, report, 'actioned');

    expect(await readPost(post)).toMatchObject({ hidden: false, isRemoved: false });
  });

  it("leaves the other participant's report on a conversation open", async () => {
    const conversation = await seedConversation(reporter, author);
    const firstReport = await seedConversationReport(reporter, conversation, []);
    const secondReport = await seedConversationReport(author, conversation, []);

    await resolveReport(manager, firstReport, 'actioned');

    expect(await readStatus(firstReport)).toBe('actioned');
    expect(await readStatus(secondReport)).toBe('open');
  });

  it.each(NON_MANAGER_KINDS)('refuses a %s user', async kind => {
    const code = kind === 'other-complex' ? 'failed-precondition' : 'permission-denied';

    const request = resolveReport(await seedCaller(complex, kind), report, 'dismissed');

    await expect(request).rejects.toMatchObject({ code });
  });
});

describe('setContentHidden', () => {
  it('removes content that nobody reported', async () => {
    const unreportedPost = await seedPost(author);

    await setPostHidden(manager, unreportedPost, true);

    expect(await readPost(unreportedPost)).toMatchObject({ hidden: true, isRemoved: true });
  });

  it('restores removed content', async () => {
    const removedPost = await seedPost(author, { hidden: true, isRemoved: true });

    await setPostHidden(manager, removedPost, false);

    expect(await readPost(removedPost)).toMatchObject({ hidden: false, isRemoved: false });
  });

  it.each([
    [true, 'actioned'],
    [false, 'dismissed'],
  ])('closes open reports for isHidden=%s', async (isHidden, status) => {
    await setPostHidden(manager, post, isHidden);

    expect(await readStatus(report)).toBe(status);
  });

  it.each([
    [true, 'contentHidden'],
    [false, 'contentRestored'],
  ])('logs a retried isHidden=%s once', async (isHidden, action) => {
    await setPostHidden(manager, post, isHidden);
    await setPostHidden(manager, post, isHidden);

    expect(await findAuditEntries()).toMatchObject([{ action, subjectUserId: author.userId }]);
  });

  it.each(NON_MANAGER_KINDS)('refuses a %s user', async kind => {
    const code = kind === 'other-complex' ? 'not-found' : 'permission-denied';

    const request = setPostHidden(await seedCaller(complex, kind), post, false);

    await expect(request).rejects.toMatchObject({ code });
  });
});

describe('syncReport', () => {
  async function deliverTwice(before, after) {
    const context = createHandlerContext();
    await syncReport(context, { id: after.id, before, after });
    await syncReport(context, { id: after.id, before, after });
    return context;
  }

  const findNotifications = () => findDocuments('notifications', { complexId: complex.complexId });

  it('notifies only the managers of a new report, once', async () => {
    await seedDeviceToken(manager);

    const { pushSender } = await deliverTwice(null, report);

    expect(await findNotifications()).toMatchObject([
      { userId: manager.userId, targetType: 'reports' },
    ]);
    expect(pushSender.deliveries).toHaveLength(1);
  });

  it('notifies the managers again of a reopened report', async () => {
    await deliverTwice(null, report);

    await deliverTwice(
      { ...report, status: 'dismissed' },
      { ...report, createdAt: report.createdAt + 1 },
    );

    expect(await findNotifications()).toHaveLength(2);
  });

  it('notifies nobody of a decision', async () => {
    await deliverTwice(report, { ...report, status: 'dismissed' });

    expect(await findNotifications()).toEqual([]);
  });

  it("deletes a deleted post's image when its report closes", async () => {
    const [parentId, mediaId] = [createId(), createId()];
    await writeDocument(`media/${mediaId}`, { kind: 'posts', parentId, expiresAt: null });
    const deletedPost = { ...post, id: parentId, imageUrls: [buildMediaUrl(mediaId)] };
    const closedReport = await seedReport(reporter, deletedPost, { status: 'actioned' });

    await deliverTwice({ ...closedReport, status: 'open' }, closedReport);

    expect(await readDocument(`media/${mediaId}`)).toBeNull();
  });
});
