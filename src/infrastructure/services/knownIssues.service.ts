import { deleteDoc, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { issueFollows, knownIssues } from '../../data/collections/maintenance';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { createDocument } from '../../data/writes';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { IssueFollow, KnownIssue } from '../../domain/knownIssue';
import { OPEN_STATUSES } from '../../domain/requestStatus';
import type { MemberDependencies } from '../dependencies';

/** The app loads this many of a member's most recent follows. */
const RECENT_FOLLOW_COUNT = 100;

export function createKnownIssuesService({ client, complexId, member }: MemberDependencies) {
  const { userId } = member;
  const inComplex = where('complexId', '==', complexId);
  const getFollowReference = (knownIssueId: string) =>
    issueFollows.getDocumentReference(client, `${knownIssueId}_${userId}`);

  return {
    /** Without `areaId`, those of every area. */
    watchOpenIssues(areaId?: string): ListSource<KnownIssue> {
      return createListSource({
        collection: knownIssues,
        key: `open&area=${areaId}`,
        query: query(
          knownIssues.getReference(client),
          inComplex,
          ...(areaId ? [where('areaId', '==', areaId)] : []),
          where('status', 'in', OPEN_STATUSES),
          orderBy('createdAt', 'desc'),
        ),
      });
    },

    watchKnownIssue(knownIssueId: string): DocumentSource<KnownIssue> {
      return createDocumentSource(client, knownIssues, knownIssueId);
    },

    watchOwnFollows(): ListSource<IssueFollow> {
      return createListSource({
        collection: issueFollows,
        key: 'own',
        query: query(
          issueFollows.getReference(client),
          inComplex,
          where('userId', '==', userId),
          orderBy('createdAt', 'desc'),
        ),
        pageSize: RECENT_FOLLOW_COUNT,
      });
    },

    followIssue(knownIssueId: string): Promise<void> {
      const follow = { complexId, knownIssueId, userId, createdAt: serverTimestamp() };
      return createDocument(getFollowReference(knownIssueId), follow);
    },

    unfollowIssue(knownIssueId: string): Promise<void> {
      return withTimeout(deleteDoc(getFollowReference(knownIssueId)));
    },

    shareRequest(requestId: string, title: string): Promise<void> {
      return callFunction(client, 'shareRequest', { requestId, title });
    },

    unshareRequest(requestId: string): Promise<void> {
      return callFunction(client, 'unshareRequest', { requestId });
    },
  };
}
