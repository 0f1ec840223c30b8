import { orderBy, query, where } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { memberships } from '../../data/collections/accounts';
import { createListSource } from '../../data/live/listSource';
import type { ListSource } from '../../domain/interfaces/LiveSource';
import type { Membership, MembershipReview } from '../../domain/membership';
import type { MemberDependencies } from '../dependencies';

const APPLICANT_PAGE_SIZE = 100;

export function createMembersService({ client, complexId }: MemberDependencies) {
  return {
    watchApplicants(): ListSource<Membership> {
      return createListSource({
        collection: memberships,
        key: 'pending',
        query: query(
          memberships.getReference(client),
          where('complexId', '==', complexId),
          where('status', '==', 'pending'),
          orderBy('submittedAt', 'desc'),
        ),
        pageSize: APPLICANT_PAGE_SIZE,
      });
    },

    reviewMembership(review: MembershipReview): Promise<void> {
      return callFunction(client, 'reviewMembership', review);
    },
  };
}
