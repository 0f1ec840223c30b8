import type { ServerContext } from '../../functions/src/core/context';
import { buildResidentProfile } from '../../functions/src/membership/syncMember';
import { buildQueryFields, type Membership } from '../../src/domain/membership';
import { DAY_MS } from '../../src/domain/time';

export type MemberFields = Pick<
  Membership,
  'complexId' | 'userId' | 'displayName' | 'email' | 'towerId' | 'unit'
> &
  Partial<Pick<Membership, 'role' | 'status' | 'rejectReason' | 'phone'>> & {
    showPhone?: boolean;
    submittedAt?: Date;
  };

/** Returns, by path, the documents that joining and being reviewed would have produced. */
export function buildMemberDocuments(fields: MemberFields): Record<string, object> {
  const { showPhone = false, submittedAt = new Date(Date.now() - 120 * DAY_MS), ...rest } = fields;
  const membership = {
    role: 'resident' as const,
    status: 'approved' as const,
    rejectReason: null,
    phone: null,
    ...rest,
  };
  const { complexId, userId, displayName, email, phone } = membership;
  const user = { complexId, displayName, email, phone, showPhone, createdAt: submittedAt };
  const isApproved = membership.status === 'approved';
  const approvedAt = isApproved ? submittedAt : null;
  return {
    [`users/${userId}`]: user,
    [`memberships/${userId}`]: {
      ...membership,
      ...buildQueryFields(membership),
      submittedAt,
      approvedAt,
      updatedAt: submittedAt,
    },
    ...(isApproved && { [`residentProfiles/${userId}`]: buildResidentProfile(membership, user) }),
  };
}

export async function writeMember(
  { firestore }: ServerContext,
  fields: MemberFields,
): Promise<void> {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(buildMemberDocuments(fields))) {
    batch.set(firestore.doc(path), data);
  }
  await batch.commit();
}
