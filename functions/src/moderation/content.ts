import type { Query } from 'firebase-admin/firestore';
import type { Listing } from '../../../src/domain/listing';
import type { LostFoundItem } from '../../../src/domain/lostFound';
import type { Post, Reply } from '../../../src/domain/post';
import type { ContentReference, ContentType, ReportSubject } from '../../../src/domain/report';
import type { ServerContext } from '../core/context';

export const CONTENT_COLLECTIONS = {
  post: 'posts',
  reply: 'replies',
  listing: 'listings',
  lostfound: 'lostFoundItems',
} as const satisfies Record<ContentType, string>;

export type Content = Post | Reply | Listing | LostFoundItem;

export function getContentPath({ targetType, targetId }: ContentReference): string {
  return `${CONTENT_COLLECTIONS[targetType]}/${targetId}`;
}

export function getAuthorId(content: Content): string {
  if ('sellerId' in content) {
    return content.sellerId;
  }
  return 'posterId' in content ? content.posterId : content.authorId;
}

export function queryReports(
  { firestore }: ServerContext,
  complexId: string,
  subject: ReportSubject,
): Query {
  return firestore
    .collection('reports')
    .where('complexId', '==', complexId)
    .where('targetType', '==', subject.targetType)
    .where('targetId', '==', subject.targetId)
    .where('authorId', '==', subject.authorId);
}
