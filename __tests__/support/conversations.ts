import { buildConversationId } from '../../src/domain/conversation';
import { createId } from '../../src/domain/ids';
import { writeDocument } from './documents';

/**
 * A conversation that both users have in their list. `overrides` sets `subjectId`, and
 * `subjectType` for a Lost & Found item; without them the subject is a deleted listing.
 */
export function seedConversation(initiator, owner, overrides = {}) {
  const participantIds = [initiator.userId, owner.userId];
  const conversation = {
    complexId: initiator.complexId,
    participantIds,
    inboxUserIds: participantIds,
    subjectType: 'listing',
    subjectId: createId(),
    subjectTitle: 'Test subject',
    lastSenderId: null,
    lastMessageText: null,
    lastMessageAt: new Date(),
    createdAt: new Date(),
    ...overrides,
  };
  const conversationId = buildConversationId(conversation, initiator.userId);
  return writeDocument(`conversations/${conversationId}`, conversation);
}

export function seedMessage(conversation, sender, overrides = {}) {
  return writeDocument(`messages/${createId()}`, {
    complexId: conversation.complexId,
    conversationId: conversation.id,
    senderId: sender.userId,
    text: 'Test message',
    createdAt: new Date(),
    ...overrides,
  });
}
