import type { Query } from 'firebase-admin/firestore';
import { array, object } from 'yup';
import { splitIntoChunks } from '../../../src/domain/arrays';
import type { AuditEntry } from '../../../src/domain/audit';
import { getResidenceKey, type Membership } from '../../../src/domain/membership';
import { MAX_IN_FILTER_SIZE } from '../../../src/domain/queryLimits';
import type { RosterEntry } from '../../../src/domain/roster';
import { idSchema } from '../../../src/domain/schema';
import {
  getRosterStatus,
  VERIFICATION_LIMITS,
  type ApplicantCheck,
  type ApplicantChecks,
} from '../../../src/domain/verification';
import { requireManager } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { readRows, toOptionalRow } from '../core/documents';
import { parseInput } from '../core/input';
import { getRosterEntryId } from '../roster/saveRosterEntries';

const requestSchema = object({
  userIds: array(idSchema).min(1).max(VERIFICATION_LIMITS.maxCheckedApplicantCount),
});

function queryComplex(
  { firestore }: ServerContext,
  complexId: string,
  collectionName: string,
): Query {
  return firestore.collection(collectionName).where('complexId', '==', complexId);
}

/** Reads each match by its id, so that only the other applicants need a query by e-mail. */
async function findRosterEntries(
  context: ServerContext,
  complexId: string,
  applicants: Membership[],
): Promise<RosterEntry[]> {
  const roster = context.firestore.collection('roster');
  const snapshots = await context.firestore.getAll(
    ...applicants.map(applicant => roster.doc(getRosterEntryId(complexId, applicant))),
  );
  const matches = snapshots.flatMap(snapshot => toOptionalRow<RosterEntry>(snapshot) ?? []);
  const unmatchedEmails = applicants
    .filter((_applicant, index) => !snapshots[index]?.exists)
    .map(applicant => applicant.email.toLowerCase());
  if (unmatchedEmails.length === 0) {
    return matches;
  }
  const query = queryComplex(context, complexId, 'roster').where('email', 'in', unmatchedEmails);
  return [...matches, ...(await readRows<RosterEntry>(query))];
}

async function checkChunk(
  context: ServerContext,
  complexId: string,
  applicants: Membership[],
): Promise<ApplicantCheck[]> {
  const userIds = applicants.map(applicant => applicant.userId);
  const [accounts, entries, occupants, removals] = await Promise.all([
    context.auth.getUsers(userIds.map(uid => ({ uid }))),
    findRosterEntries(context, complexId, applicants),
    readRows<Membership>(
      queryComplex(context, complexId, 'memberships')
        .where('status', '==', 'approved')
        .where('residenceKey', 'in', applicants.map(getResidenceKey)),
    ),
    readRows<AuditEntry>(
      queryComplex(context, complexId, 'auditLog')
        .where('action', '==', 'memberRemoved')
        .where('subjectUserId', 'in', userIds),
    ),
  ]);
  const occupantKeys = occupants.map(getResidenceKey);

  return applicants.map(applicant => {
    const { userId, towerId, unit } = applicant;
    const email = applicant.email.toLowerCase();
    const residenceKey = getResidenceKey(applicant);
    // The address in Auth can have changed since the application.
    const isEmailVerified = accounts.users.some(
      account =>
        account.uid === userId && account.emailVerified && account.email?.toLowerCase() === email,
    );
    const listedResidences = entries
      .filter(entry => entry.email === email)
      .map(entry => ({ towerId: entry.towerId, unit: entry.unit }));
    return {
      userId,
      towerId,
      unit,
      listedResidences,
      rosterStatus: getRosterStatus(applicant, listedResidences, isEmailVerified),
      occupantCount: occupantKeys.filter(key => key === residenceKey).length,
      wasRemoved: removals.some(removal => removal.subjectUserId === userId),
    };
  });
}

/** Reads the applicants among `userIds`, or without them, the newest of the queue. */
async function readApplicants(
  context: ServerContext,
  complexId: string,
  userIds: string[] | undefined,
): Promise<Membership[]> {
  if (!userIds) {
    return readRows<Membership>(
      queryComplex(context, complexId, 'memberships')
        .where('status', '==', 'pending')
        .orderBy('submittedAt', 'desc')
        .limit(VERIFICATION_LIMITS.maxCheckedApplicantCount),
    );
  }
  const { firestore } = context;
  const snapshots = await firestore.getAll(
    ...userIds.map(id => firestore.doc(`memberships/${id}`)),
  );
  return snapshots
    .flatMap(snapshot => toOptionalRow<Membership>(snapshot) ?? [])
    .filter(membership => membership.complexId === complexId && membership.status === 'pending');
}

/** Computed on request, because Auth has no trigger for an e-mail that becomes verified. */
export async function handleCheckApplicants(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<ApplicantChecks> {
  const { complexId } = await requireManager(context, userId);
  const [applicants, firstEntry] = await Promise.all([
    readApplicants(context, complexId, parseInput(requestSchema, data).userIds),
    queryComplex(context, complexId, 'roster').limit(1).get(),
  ]);
  const chunks = splitIntoChunks(applicants, MAX_IN_FILTER_SIZE);
  const checks = await Promise.all(chunks.map(chunk => checkChunk(context, complexId, chunk)));
  return { hasRoster: !firstEntry.empty, checks: checks.flat() };
}
