import {
  getDocFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { conversationReads, conversations, messages } from '../../data/collections/conversations';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { createDocument, queueDocument } from '../../data/writes';
import {
  buildConversationId,
  RECENT_CONVERSATION_COUNT,
  type Conversation,
  type ConversationRead,
  type ConversationSubject,
  type Message,
} from '../../domain/conversation';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { MemberDependencies } from '../dependencies';

const MESSAGE_PAGE_SIZE = 30;

export function createConversationsService({ client, complexId, member }: MemberDependencies) {
  const { userId } = member;
  const inComplex = where('complexId', '==', complexId);

  return {
    watchConversations(): ListSource<Conversation> {
      return createListSource({
        collection: conversations,
        key: 'inbox',
        query: query(
          conversations.getReference(client),
          inComplex,
          where('inboxUserIds', 'array-contains', userId),
          orderBy('lastMessageAt', 'desc'),
        ),
        pageSize: RECENT_CONVERSATION_COUNT,
      });
    },

    watchConversation(conversationId: string): DocumentSource<Conversation> {
      return createDocumentSource(client, conversations, conversationId);
    },

    /** Newest first. */
    watchMessages(conversationId: string): ListSource<Message> {
      return createListSource({
        collection: messages,
        key: conversationId,
        query: query(
          messages.getReference(client),
          inComplex,
          where('conversationId', '==', conversationId),
          orderBy('createdAt', 'desc'),
        ),
        pageSize: MESSAGE_PAGE_SIZE,
        // Dropping the oldest message for each new one would move every row of the thread.
        keepsDisplacedRows: true,
      });
    },

    watchRecentReads(): ListSource<ConversationRead> {
      return createListSource({
        collection: conversationReads,
        key: 'recent',
        query: query(
          conversationReads.getReference(client),
          inComplex,
          where('userId', '==', userId),
          orderBy('readUntil', 'desc'),
        ),
        pageSize: RECENT_CONVERSATION_COUNT,
      });
    },

    /** Resolves to the id of the member's conversation about `subject`, creating it if necessary. */
    async ensureConversation(subject: ConversationSubject): Promise<string> {
      const conversationId = buildConversationId(subject, userId);
      const reference = conversations.getDocumentReference(client, conversationId);
      const snapshot = await withTimeout(getDocFromServer(reference));
      if (!snapshot.exists()) {
        await createDocument(reference, {
          complexId,
          participantIds: [userId, subject.ownerId],
          inboxUserIds: [userId],
          subjectType: subject.subjectType,
          subjectId: subject.subjectId,
          lastMessageAt: serverTimestamp(),
          createdAt: serverTimestamp(),
        });
      }
      return conversationId;
    },

    sendMessage(message: Pick<Message, 'id' | 'conversationId' | 'text'>): Promise<void> {
      return queueDocument(messages.getDocumentReference(client, message.id), {
        complexId,
        conversationId: message.conversationId,
        senderId: userId,
        text: message.text,
        createdAt: serverTimestamp(),
      });
    },

    markRead(conversationId: string, messageTime: number): Promise<void> {
      const readId = `${conversationId}_${userId}`;
      // Rounds up, because the conversion can lose the microseconds of a server timestamp.
      const readUntil = Timestamp.fromMillis(Math.ceil(messageTime));
      const read = { complexId, conversationId, userId, readUntil };
      return withTimeout(setDoc(conversationReads.getDocumentReference(client, readId), read));
    },
  };
}
