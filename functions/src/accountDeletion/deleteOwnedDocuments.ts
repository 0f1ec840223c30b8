import type { DeletionOptions } from '../../../src/domain/accountDeletion';
import type { NotificationType } from '../../../src/domain/notification';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { ServerContext } from '../core/context';

/** A collection, and the field that holds the user's id. */
type UserField = [collectionName: string, fieldName: string];

const OWNED_DOCUMENTS: UserField[] = [
  ['announcementReads', 'userId'],
  ['blocks', 'blockerId'],
  ['blocks', 'blockedId'],
  ['conversationReads', 'userId'],
  ['deviceTokens', 'userId'],
  ['issueFollows', 'userId'],
  ['listings', 'sellerId'],
  ['lostFoundItems', 'posterId'],
  ['notificationPrefs', 'userId'],
  ['notifications', 'userId'],
  ['pushes', 'userId'],
];

const POSTS_AND_REPLIES: UserField[] = [
  ['posts', 'authorId'],
  ['replies', 'authorId'],
];

/** These quote their actor. Announcements belong to the office, so theirs stay. */
const QUOTING_NOTIFICATION_TYPES: NotificationType[] = [
  'mention',
  'reply',
  'message',
  'maintenance',
  'management',
];

/** The triggers of each collection then delete its images and replies, and correct its counts. */
export async function deleteOwnedDocuments(
  { firestore }: ServerContext,
  userId: string,
  { shouldDeletePosts }: DeletionOptions,
): Promise<void> {
  const queryByUser = ([collectionName, fieldName]: UserField) =>
    firestore.collection(collectionName).where(fieldName, '==', userId);
  const queries = [
    ...OWNED_DOCUMENTS.map(queryByUser),
    ...(shouldDeletePosts ? POSTS_AND_REPLIES.map(queryByUser) : []),
    queryByUser(['notifications', 'actorId']).where('type', 'in', QUOTING_NOTIFICATION_TYPES),
    // The title of a push can hold its actor's name. That of an urgent alert never does.
    queryByUser(['pushes', 'actorId']).where('push.isUrgent', '==', false),
  ];
  await Promise.all(queries.map(deleteMatchingDocuments));
}
