import type { User } from '../../../src/domain/account';
import { deletionOptionsSchema, MAX_SIGN_IN_AGE_MS } from '../../../src/domain/accountDeletion';
import { AppError } from '../../../src/domain/errors';
import type { Membership } from '../../../src/domain/membership';
import type { Complex } from '../../../src/domain/property';
import { idSchema } from '../../../src/domain/schema';
import { requireRow } from '../core/authorization';
import type { AuthenticatedRequest, ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';
import { requireAnotherManager } from '../membership/requireAnotherManager';
import { anonymizeRetainedDocuments } from './anonymizeRetainedDocuments';
import { createContactMask } from './contactMask';
import { deleteOwnedDocuments } from './deleteOwnedDocuments';

const requestSchema = deletionOptionsSchema.shape({ complexId: idSchema });

/** The app reauthenticates before every attempt, so this does not obstruct a retry. */
function requireRecentSignIn({ userId, signedInAt }: AuthenticatedRequest): void {
  const isRecent = Date.now() - signedInAt <= MAX_SIGN_IN_AGE_MS;
  if (!isRecent) {
    throw new AppError(
      'unauthenticated',
      `Recent sign-in required: userId=${userId}, signedInAt=${signedInAt}`,
      "Please confirm it's you again to delete your account.",
    );
  }
}

/** Ends the user's access, so that they write nothing while the rest is deleted. */
async function deleteMembership(
  context: ServerContext,
  userId: string,
  requestedComplexId: string,
): Promise<void> {
  const { firestore, auth } = context;
  const { email = '', emailVerified } = await auth.getUser(userId);
  const reference = firestore.doc(`memberships/${userId}`);

  await firestore.runTransaction(async transaction => {
    const membership = await readRow<Membership>(reference, transaction);
    if (membership) {
      await requireAnotherManager(context, transaction, membership);
    }
    // Anyone can sign up with a neighbor's address, which must not delete that neighbor's row.
    const wasApproved = membership?.status === 'approved' || membership?.status === 'removed';
    if (emailVerified || wasApproved) {
      const rosterRows = await transaction.get(
        firestore
          .collection('roster')
          .where('complexId', '==', membership?.complexId ?? requestedComplexId)
          .where('email', '==', email.toLowerCase()),
      );
      rosterRows.forEach(row => transaction.delete(row.ref));
    }
    transaction.delete(reference);
    transaction.delete(firestore.doc(`residentProfiles/${userId}`));
  });
}

/** Deletes the caller's data, and is safe to repeat. The app then deletes the Auth user. */
export async function handleDeleteAccount(
  context: ServerContext,
  request: AuthenticatedRequest,
): Promise<void> {
  requireRecentSignIn(request);
  const { userId, data } = request;
  const { complexId, ...options } = parseInput(requestSchema, data);
  await deleteMembership(context, userId, complexId);

  const userReference = context.firestore.doc(`users/${userId}`);
  const user = await readRow<User>(userReference);
  if (!user) {
    return;
  }
  const complex = await requireRow<Complex>(context, user.complexId, `complexes/${user.complexId}`);
  await deleteOwnedDocuments(context, userId, options);
  await anonymizeRetainedDocuments(context, userId, createContactMask(user, complex.countryCode));
  // Deleted last, because a retry needs its name, e-mail and phone to build the mask.
  await userReference.delete();
}
