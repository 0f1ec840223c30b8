import type { InferType } from 'yup';
import { defineDocument, field } from './schema';

export const MAX_MESSAGE_LENGTH = 1000;

/** The unread count covers this many of a member's conversations, and as many reads. */
export const RECENT_CONVERSATION_COUNT = 100;

export const SUBJECT_TYPES = ['listing', 'lostfound'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

export const SUBJECT_COLLECTION_NAMES: Record<SubjectType, string> = {
  listing: 'listings',
  lostfound: 'lostFoundItems',
};

export interface ConversationSubject {
  subjectType: SubjectType;
  subjectId: string;
  ownerId: string;
}

export const conversationSchema = defineDocument({
  /** The initiator, then the subject's owner. */
  participantIds: field.textList,
  /** Whose list shows it: only the initiator's until the first message. */
  inboxUserIds: field.textList,
  subjectType: field.oneOf(SUBJECT_TYPES),
  subjectId: field.text,
  /** Copied at the first message, for when the subject is deleted. */
  subjectTitle: field.optionalText,
  lastSenderId: field.optionalText,
  lastMessageText: field.optionalText,
  /** The creation time until the first message. */
  lastMessageAt: field.time,
  createdAt: field.time,
});
export type Conversation = InferType<typeof conversationSchema>;

export const messageSchema = defineDocument({
  conversationId: field.text,
  senderId: field.text,
  text: field.text,
  createdAt: field.time,
});
export type Message = InferType<typeof messageSchema>;

export const conversationReadSchema = defineDocument({
  conversationId: field.text,
  userId: field.text,
  /** The creation time of the newest message that the user has seen. */
  readUntil: field.time,
});
export type ConversationRead = InferType<typeof conversationReadSchema>;

/** The subject determines the other participant, so there is one id per subject and pair. */
export function buildConversationId(
  { subjectType, subjectId }: Pick<ConversationSubject, 'subjectType' | 'subjectId'>,
  initiatorId: string,
): string {
  return `${subjectType}_${subjectId}_${initiatorId}`;
}

export function getOtherParticipantId(conversation: Conversation, userId: string): string {
  const otherId = conversation.participantIds.find(participantId => participantId !== userId);
  if (!otherId) {
    throw new Error(`No other participant: conversationId=${conversation.id}, userId=${userId}`);
  }
  return otherId;
}

/**
 * `recentReads` is newest first. When it is truncated, a conversation that predates all of it
 * counts as read, because its read may be among those that were not loaded.
 */
export function getReadUntil(conversationId: string, recentReads: ConversationRead[]): number {
  const read = recentReads.find(other => other.conversationId === conversationId);
  return (read ?? recentReads[RECENT_CONVERSATION_COUNT - 1])?.readUntil ?? 0;
}

export function hasUnreadMessage(
  { id, lastSenderId, lastMessageAt }: Conversation,
  userId: string,
  recentReads: ConversationRead[],
): boolean {
  const isIncoming = lastSenderId !== null && lastSenderId !== userId;
  return isIncoming && lastMessageAt > getReadUntil(id, recentReads);
}
