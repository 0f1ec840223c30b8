import { FieldPath, Filter, type Firestore, type Query } from 'firebase-admin/firestore';
import type { Announcement } from '../../../src/domain/announcement';
import type { AuditEntry } from '../../../src/domain/audit';
import type { Conversation } from '../../../src/domain/conversation';
import { anonymizeMentions } from '../../../src/domain/mention';
import type { Post, Reply } from '../../../src/domain/post';
import type { Report } from '../../../src/domain/report';
import type { ServerContext } from '../core/context';
import { readRows } from '../core/documents';
import type { TextMask } from './contactMask';
import { rewriteDocuments } from './rewriteDocuments';

interface Anonymization {
  firestore: Firestore;
  userId: string;
  maskText: TextMask;
}

/** The fields that hold free text, by collection. */
const TEXT_FIELDS = {
  announcements: ['title', 'body', 'resolutionNote'],
  knownIssues: ['title'],
  maintenanceRequests: ['title', 'description'],
  memberships: ['rejectReason'],
  messages: ['text'],
  notifications: ['title', 'text'],
  posts: ['text'],
  replies: ['text'],
  requestEvents: ['text'],
  requestNotes: ['text'],
};

async function findIds(query: Query): Promise<string[]> {
  return (await query.select().get()).docs.map(document => document.id);
}

/** Masks the documents whose `field` equals `value`. */
function maskDocuments(
  { firestore, maskText }: Anonymization,
  collectionName: keyof typeof TEXT_FIELDS,
  field: string | FieldPath,
  value: string,
): Promise<void> {
  const query = firestore.collection(collectionName).where(field, '==', value);
  return rewriteDocuments<Record<string, string | null>>(query, row =>
    Object.fromEntries(
      TEXT_FIELDS[collectionName].flatMap(name => (row[name] ? [[name, maskText(row[name])]] : [])),
    ),
  );
}

async function anonymizePosts(
  anonymization: Anonymization,
  collectionName: 'posts' | 'replies',
): Promise<void> {
  const { firestore, userId, maskText } = anonymization;
  await maskDocuments(anonymization, collectionName, 'authorId', userId);
  await rewriteDocuments<Post | Reply>(
    firestore.collection(collectionName).where('mentionUserIds', 'array-contains', userId),
    content => {
      const { text, mentions } = anonymizeMentions(content, userId);
      const mentionUserIds = content.mentionUserIds.filter(id => id !== userId);
      return { text: maskText(text), mentions, mentionUserIds };
    },
  );
}

async function anonymizeConversations(anonymization: Anonymization): Promise<void> {
  const { firestore, userId, maskText } = anonymization;
  const query = firestore
    .collection('conversations')
    .where('participantIds', 'array-contains', userId);
  await rewriteDocuments<Conversation>(query, ({ subjectTitle, lastMessageText }) => ({
    subjectTitle: subjectTitle && maskText(subjectTitle),
    lastMessageText: lastMessageText && maskText(lastMessageText),
  }));
  for (const conversationId of await findIds(query)) {
    await maskDocuments(anonymization, 'messages', 'conversationId', conversationId);
  }
}

async function anonymizeRequests(anonymization: Anonymization): Promise<void> {
  const { firestore, userId } = anonymization;
  await maskDocuments(anonymization, 'maintenanceRequests', 'residentId', userId);
  await maskDocuments(anonymization, 'requestEvents', 'actorId', userId);
  await maskDocuments(anonymization, 'requestNotes', 'authorId', userId);
  const query = firestore.collection('maintenanceRequests').where('residentId', '==', userId);
  for (const requestId of await findIds(query)) {
    await Promise.all([
      maskDocuments(anonymization, 'requestEvents', 'requestId', requestId),
      maskDocuments(anonymization, 'requestNotes', 'requestId', requestId),
      maskDocuments(anonymization, 'notifications', 'targetId', requestId),
      maskDocuments(anonymization, 'knownIssues', FieldPath.documentId(), requestId),
    ]);
  }
}

async function anonymizeAnnouncements(anonymization: Anonymization): Promise<void> {
  const { firestore, userId, maskText } = anonymization;
  const query = firestore
    .collection('announcements')
    .where(
      Filter.or(Filter.where('authorId', '==', userId), Filter.where('resolverId', '==', userId)),
    );
  for (const { id, title, body, resolutionNote } of await readRows<Announcement>(query)) {
    // An announcement has a notification per resident, so only those that can match are read.
    if ([title, body, resolutionNote].some(text => text && maskText(text) !== text)) {
      await maskDocuments(anonymization, 'notifications', 'targetId', id);
      await maskDocuments(anonymization, 'announcements', FieldPath.documentId(), id);
    }
  }
}

/** A membership does not record who wrote its `rejectReason`, but the audit log does. */
async function anonymizeRejectReasons(anonymization: Anonymization): Promise<void> {
  const { firestore, userId } = anonymization;
  const query = firestore
    .collection('auditLog')
    .where('actorId', '==', userId)
    .where('action', 'in', ['memberRejected', 'memberRemoved']);
  for (const { subjectUserId } of await readRows<AuditEntry>(query)) {
    await maskDocuments(anonymization, 'memberships', FieldPath.documentId(), subjectUserId);
  }
}

async function anonymizeReports({ firestore, userId, maskText }: Anonymization): Promise<void> {
  const query = firestore
    .collection('reports')
    .where(
      Filter.or(Filter.where('authorId', '==', userId), Filter.where('reporterId', '==', userId)),
    );
  await rewriteDocuments<Report>(query, ({ note, evidence }) => ({
    note: maskText(note),
    evidence: {
      ...evidence,
      title: evidence.title && maskText(evidence.title),
      text: maskText(evidence.text),
      messages: evidence.messages.map(message => ({ ...message, text: maskText(message.text) })),
    },
  }));
}

/** Removes the user's name, e-mail and phone from the documents that outlive their account. */
export async function anonymizeRetainedDocuments(
  { firestore }: ServerContext,
  userId: string,
  maskText: TextMask,
): Promise<void> {
  const anonymization = { firestore, userId, maskText };
  await Promise.all([
    anonymizePosts(anonymization, 'posts'),
    anonymizePosts(anonymization, 'replies'),
    anonymizeConversations(anonymization),
    anonymizeRequests(anonymization),
    anonymizeAnnouncements(anonymization),
    anonymizeRejectReasons(anonymization),
    anonymizeReports(anonymization),
  ]);
}
