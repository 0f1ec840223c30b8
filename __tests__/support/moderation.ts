import { buildReportId } from '../../src/domain/report';
import { writeDocument } from './documents';

/** An open report on `post`, unless `overrides` sets another target or `status`. */
export function seedReport({ complexId, userId }, post, { evidence, ...overrides } = {}) {
  const report = {
    complexId,
    reporterId: userId,
    authorId: post.authorId,
    targetType: 'post',
    targetId: post.id,
    postId: null,
    reason: 'spam',
    note: '',
    status: 'open',
    createdAt: new Date(),
    evidence: {
      title: null,
      text: post.text ?? '',
      mentionUserIds: [],
      imageUrls: post.imageUrls ?? [],
      messages: [],
      ...evidence,
    },
    ...overrides,
  };
  return writeDocument(`reports/${buildReportId(report, userId)}`, report);
}

/** An open report on the other participant of `conversation`, with `messages` attached. */
export function seedConversationReport(reporter, conversation, messages, overrides = {}) {
  const authorId = conversation.participantIds.find(userId => userId !== reporter.userId);
  const copies = messages.map(({ id, senderId, text, createdAt }) => ({
    id,
    senderId,
    text,
    sentAt: createdAt,
  }));
  return seedReport(
    reporter,
    { id: conversation.id, authorId },
    { targetType: 'conversation', evidence: { messages: copies }, ...overrides },
  );
}
