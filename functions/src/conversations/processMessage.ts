import {
  getOtherParticipantId,
  SUBJECT_COLLECTION_NAMES,
  type Conversation,
  type Message,
} from '../../../src/domain/conversation';
import { buildExcerpt } from '../../../src/domain/text';
import type { ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { notifyAudience } from '../notifications/notifyAudience';

async function readSubjectTitle(
  { firestore }: ServerContext,
  { subjectType, subjectId }: Conversation,
): Promise<string | null> {
  const reference = firestore.collection(SUBJECT_COLLECTION_NAMES[subjectType]).doc(subjectId);
  const subject = await readRow<{ title: string; hidden: boolean }>(reference);
  return subject && !subject.hidden ? subject.title : null;
}

async function updateLastMessage(
  context: ServerContext,
  conversation: Conversation,
  message: Message,
): Promise<void> {
  const reference = context.firestore.doc(`conversations/${conversation.id}`);
  const subjectTitle = conversation.subjectTitle ?? (await readSubjectTitle(context, conversation));
  await context.firestore.runTransaction(async transaction => {
    const current = await readRow<Conversation>(reference, transaction);
    // The event of an older message can arrive after that of a newer one.
    if (current && current.lastMessageAt <= message.createdAt) {
      transaction.update(reference, {
        inboxUserIds: current.participantIds,
        subjectTitle,
        lastSenderId: message.senderId,
        lastMessageText: buildExcerpt(message.text),
        lastMessageAt: new Date(message.createdAt),
      });
    }
  });
}

function notifyRecipient(
  context: ServerContext,
  conversation: Conversation,
  message: Message,
): Promise<void> {
  return notifyAudience(
    context,
    { userIds: [getOtherParticipantId(conversation, message.senderId)] },
    {
      id: `message-${message.id}`,
      type: 'message',
      complexId: message.complexId,
      actorId: message.senderId,
      targetType: 'conversation',
      targetId: conversation.id,
      title: 'sent you a message',
      text: message.text,
    },
  );
}

/** Updates the conversation's row and notifies the recipient. An open thread waits for neither. */
export async function processMessage(context: ServerContext, message: Message): Promise<void> {
  const reference = context.firestore.doc(`conversations/${message.conversationId}`);
  const conversation = await readRow<Conversation>(reference);
  if (conversation) {
    await Promise.all([
      updateLastMessage(context, conversation, message),
      notifyRecipient(context, conversation, message),
    ]);
  }
}
