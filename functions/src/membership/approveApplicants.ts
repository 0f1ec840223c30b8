import { array, object } from 'yup';
import { residenceInputSchema, type Membership } from '../../../src/domain/membership';
import { idSchema } from '../../../src/domain/schema';
import { VERIFICATION_LIMITS } from '../../../src/domain/verification';
import { requireManager } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { toOptionalRow } from '../core/documents';
import { parseInput } from '../core/input';
import { writeReview } from './reviewMembership';

const requestSchema = object({
  applications: array(residenceInputSchema.shape({ userId: idSchema }).required())
    .required()
    .min(1)
    .max(VERIFICATION_LIMITS.approvalChunkSize),
});

/**
 * Skips an application that was rejected, deleted or edited since the manager saw it. Returns how
 * many of the applicants are now approved, so that a retry reports the same count.
 */
export async function handleApproveApplicants(
  context: ServerContext,
  { userId: managerId, data }: CallRequest,
): Promise<number> {
  const { firestore } = context;
  const manager = await requireManager(context, managerId);
  const { applications } = parseInput(requestSchema, data);
  const applicationsById = new Map(applications.map(item => [item.userId, item]));
  const references = [...applicationsById.keys()].map(id => firestore.doc(`memberships/${id}`));

  function isApprovable({ userId, status, towerId, unit }: Membership): boolean {
    const application = applicationsById.get(userId);
    return status === 'pending' && application?.towerId === towerId && application.unit === unit;
  }

  return firestore.runTransaction(async transaction => {
    const memberships = (await transaction.getAll(...references))
      .flatMap(snapshot => toOptionalRow<Membership>(snapshot) ?? [])
      .filter(membership => membership.complexId === manager.complexId);
    const approvable = memberships.filter(isApprovable);
    for (const { userId } of approvable) {
      writeReview(context, transaction, manager, { userId, decision: 'approved' });
    }
    return approvable.length + memberships.filter(({ status }) => status === 'approved').length;
  });
}
