import type { Query } from 'firebase-admin/firestore';
import type { Role } from '../../../src/domain/membership';
import { MAX_IN_FILTER_SIZE } from '../../../src/domain/queryLimits';
import type { ServerContext } from '../core/context';

/** Approved members of the complex. Without `userIds`, `towerIds` or `role`, all of them. */
export interface Audience {
  userIds?: string[];
  towerIds?: string[];
  role?: Role;
}

/** Selects a superset of the documents of `userIds`: exactly theirs for a few, else the complex's. */
export function queryByUserIds(
  { firestore }: ServerContext,
  collectionName: string,
  complexId: string,
  userIds?: string[],
): Query {
  const inComplex = firestore.collection(collectionName).where('complexId', '==', complexId);
  const fitsInFilter = userIds !== undefined && userIds.length <= MAX_IN_FILTER_SIZE;
  return fitsInFilter ? inComplex.where('userId', 'in', userIds) : inComplex;
}

export async function findAudienceIds(
  context: ServerContext,
  complexId: string,
  { userIds, towerIds = [], role }: Audience,
): Promise<string[]> {
  if (userIds?.length === 0) {
    return [];
  }
  let query = queryByUserIds(context, 'memberships', complexId, userIds);
  query = query.where('status', '==', 'approved');
  if (towerIds.length > 0) {
    query = query.where('towerId', 'in', towerIds);
  }
  if (role) {
    query = query.where('role', '==', role);
  }
  const memberIds = (await query.select().get()).docs.map(document => document.id);
  const requestedIds = new Set(userIds ?? memberIds);
  return memberIds.filter(memberId => requestedIds.has(memberId));
}

export async function findBlockerIds(
  { firestore }: ServerContext,
  blockedId: string,
): Promise<string[]> {
  const blocks = await firestore.collection('blocks').where('blockedId', '==', blockedId).get();
  return blocks.docs.map(block => block.get('blockerId'));
}
