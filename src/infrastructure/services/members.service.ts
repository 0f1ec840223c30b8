import { orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { memberships } from '../../data/collections/accounts';
import { auditLog } from '../../data/collections/management';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { splitIntoChunks } from '../../domain/arrays';
import type { AuditEntry } from '../../domain/audit';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { Membership, MembershipReview, MembershipUpdate, Role } from '../../domain/membership';
import { MINUTE_MS } from '../../domain/time';
import {
  VERIFICATION_LIMITS,
  type ApplicantChecks,
  type Application,
} from '../../domain/verification';
import type { MemberDependencies } from '../dependencies';

// One more than a badge can display, so that the first page also supplies the badge's count.
const APPLICANT_PAGE_SIZE = 100;

// The check runs several reads and an Auth lookup per 30 applicants.
const CHECK_TIMEOUT_MS = MINUTE_MS;

export type MemberFilter =
  | { status: 'approved' | 'removed' }
  | { status: 'approved'; role: Role }
  | { status: 'approved'; towerId: string };

export function createMembersService({ client, complexId }: MemberDependencies) {
  const inComplex = where('complexId', '==', complexId);

  function watchMemberships(
    filter: MemberFilter | { status: 'pending' },
    searchToken: string | null,
    order: QueryConstraint,
    pageSize?: number,
  ): ListSource<Membership> {
    return createListSource({
      collection: memberships,
      key: JSON.stringify({ ...filter, searchToken }),
      query: query(
        memberships.getReference(client),
        inComplex,
        ...Object.entries(filter).map(([name, value]) => where(name, '==', value)),
        ...(searchToken ? [where('searchTokens', 'array-contains', searchToken)] : []),
        order,
      ),
      pageSize,
    });
  }

  return {
    watchApplicants(searchToken: string | null = null): ListSource<Membership> {
      const order = orderBy('submittedAt', 'desc');
      return watchMemberships({ status: 'pending' }, searchToken, order, APPLICANT_PAGE_SIZE);
    },

    watchMembers(filter: MemberFilter, searchToken: string | null): ListSource<Membership> {
      return watchMemberships(filter, searchToken, orderBy('sortName'));
    },

    watchMember(userId: string): DocumentSource<Membership> {
      return createDocumentSource(client, memberships, userId);
    },

    watchAuditLog(): ListSource<AuditEntry> {
      return createListSource({
        collection: auditLog,
        key: 'all',
        query: query(auditLog.getReference(client), inComplex, orderBy('createdAt', 'desc')),
      });
    },

    checkApplicants(userIds: string[]): Promise<ApplicantChecks> {
      const request = { userIds: userIds.slice(0, VERIFICATION_LIMITS.maxCheckedApplicantCount) };
      return callFunction(client, 'checkApplicants', request, CHECK_TIMEOUT_MS);
    },

    /** Its reads grow with the queue, so only a tap runs it. */
    checkAllApplicants(): Promise<ApplicantChecks> {
      return callFunction(client, 'checkApplicants', {}, CHECK_TIMEOUT_MS);
    },

    reviewMembership(review: MembershipReview): Promise<void> {
      return callFunction(client, 'reviewMembership', review);
    },

    /** Returns how many were approved. After a failure, the chunks before it stay approved. */
    async approveApplicants(
      applications: Application[],
      onProgress: (doneCount: number) => void,
    ): Promise<number> {
      // The queue lists the newest first. From its end, the watched page is not refilled per chunk.
      const oldestFirst = [...applications].reverse();
      let doneCount = 0;
      let approvedCount = 0;
      for (const chunk of splitIntoChunks(oldestFirst, VERIFICATION_LIMITS.approvalChunkSize)) {
        approvedCount += await callFunction<number>(client, 'approveApplicants', {
          applications: chunk.map(({ userId, towerId, unit }) => ({ userId, towerId, unit })),
        });
        doneCount += chunk.length;
        onProgress(doneCount);
      }
      return approvedCount;
    },

    updateMembership(update: MembershipUpdate): Promise<void> {
      return callFunction(client, 'updateMembership', update);
    },
  };
}
