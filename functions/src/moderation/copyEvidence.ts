import type { Transaction } from 'firebase-admin/firestore';
import type { Conversation, Message } from '../../../src/domain/conversation';
import { AppError } from '../../../src/domain/errors';
import type { Membership } from '../../../src/domain/membership';
import { redactMentions } from '../../../src/domain/mention';
import { getResolvedText } from '../../../src/domain/post';
import type { ContentReference, Evidence, Report, ReportTarget } from '../../../src/domain/report';
import { requireRow } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { getImageUrls } from '../media/storedMedia';
import { getAuthorId, getContentPath, type Content } from './content';

export type TargetCopy = Pick<Report, 'authorId' | 'postId' | 'evidence'>;

function copyText(content: Content): Pick<Evidence, 'title' | 'text' | 'mentionUserIds'> {
  if ('authorId' in content) {
    const text = redactMentions(getResolvedText(content));
    return { title: null, text, mentionUserIds: content.mentionUserIds };
  }
  const detail = 'sellerId' in content ? content.tradeWish : content.locationText;
  const text = [content.description, detail].filter(Boolean).join('\n');
  return { title: content.title, text, mentionUserIds: [] };
}

async function copyContent(
  context: ServerContext,
  transaction: Transaction,
  { complexId }: Membership,
  reference: ContentReference,
): Promise<TargetCopy> {
  const path = getContentPath(reference);
  const content = await requireRow<Content>(context, complexId, path, transaction);
  if (content.isRemoved) {
    throw new AppError(
      'failed-precondition',
      `Content is already removed: path=${path}`,
      'The office has already removed this.',
    );
  }
  return {
    authorId: getAuthorId(content),
    postId: 'postId' in content ? content.postId : null,
    evidence: { ...copyText(content), imageUrls: getImageUrls(content), messages: [] },
  };
}

async function copyMessage(
  context: ServerContext,
  complexId: string,
  conversationId: string,
  messageId: string,
): Promise<Evidence['messages'][number]> {
  const message = await requireRow<Message>(context, complexId, `messages/${messageId}`);
  if (message.conversationId !== conversationId) {
    throw new AppError(
      'not-found',
      `Message not found: messageId=${messageId}, conversationId=${conversationId}`,
    );
  }
  const { senderId, text, createdAt } = message;
  return { id: messageId, senderId, text, sentAt: createdAt };
}

async function copyConversation(
  context: ServerContext,
  { complexId, userId }: Membership,
  { targetId, messageIds }: ReportTarget,
): Promise<TargetCopy> {
  const path = `conversations/${targetId}`;
  const { participantIds } = await requireRow<Conversation>(context, complexId, path);
  const authorId = participantIds.find(participantId => participantId !== userId);
  if (!authorId || !participantIds.includes(userId)) {
    throw new AppError('not-found', `Conversation not found: path=${path}, userId=${userId}`);
  }
  const messages = await Promise.all(
    [...new Set(messageIds)].map(id => copyMessage(context, complexId, targetId, id)),
  );
  messages.sort((first, second) => first.sentAt - second.sentAt);
  const evidence = { title: null, text: '', mentionUserIds: [], imageUrls: [], messages };
  return { authorId, postId: null, evidence };
}

/** Reads the evidence from the database, so that a reporter cannot forge it. */
export function copyEvidence(
  context: ServerContext,
  transaction: Transaction,
  reporter: Membership,
  target: ReportTarget,
): Promise<TargetCopy> {
  const { targetType, targetId } = target;
  return targetType === 'conversation'
    ? copyConversation(context, reporter, target)
    : copyContent(context, transaction, reporter, { targetType, targetId });
}
