import { isDeepStrictEqual } from 'node:util';
import type { User } from '../../../src/domain/account';
import { getErrorCode } from '../../../src/domain/errors';
import { buildQueryFields, type Membership } from '../../../src/domain/membership';
import { foldName } from '../../../src/domain/resident';
import { buildSearchTokens } from '../../../src/domain/search';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { ServerContext } from '../core/context';
import { readRow } from '../core/documents';

export function buildResidentProfile(
  membership: Pick<Membership, 'complexId' | 'userId' | 'towerId' | 'role'>,
  user: Pick<User, 'displayName' | 'phone' | 'showPhone'>,
) {
  return {
    complexId: membership.complexId,
    userId: membership.userId,
    towerId: membership.towerId,
    role: membership.role,
    displayName: user.displayName,
    foldedName: foldName(user.displayName),
    phone: user.showPhone ? user.phone : null,
    searchTokens: buildSearchTokens(user.displayName),
  };
}

function syncDocuments({ firestore }: ServerContext, userId: string): Promise<Membership | null> {
  const membershipReference = firestore.doc(`memberships/${userId}`);
  const profileReference = firestore.doc(`residentProfiles/${userId}`);
  return firestore.runTransaction(async transaction => {
    const membership = await readRow<Membership>(membershipReference, transaction);
    const user = await readRow<User>(firestore.doc(`users/${userId}`), transaction);
    if (user && membership?.status === 'approved') {
      transaction.set(profileReference, buildResidentProfile(membership, user));
    } else {
      transaction.delete(profileReference);
    }
    if (user && membership) {
      const { displayName, phone } = user;
      const derived = { displayName, phone, ...buildQueryFields({ ...membership, displayName }) };
      // The update fires this trigger again, which then finds nothing to change.
      if (!isDeepStrictEqual(membership, { ...membership, ...derived })) {
        transaction.update(membershipReference, derived);
      }
    }
    return membership;
  });
}

async function setClaims(
  { auth }: ServerContext,
  userId: string,
  membership: Membership | null,
): Promise<void> {
  const claims = membership && {
    complexId: membership.complexId,
    role: membership.role,
    status: membership.status,
  };
  try {
    await auth.setCustomUserClaims(userId, claims);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** Derives the profile, query fields and claims from the current documents, not from the event. */
export async function syncMember(
  context: ServerContext,
  { id: userId }: { id: string },
): Promise<void> {
  const membership = await syncDocuments(context, userId);
  await setClaims(context, userId, membership);
  if (membership?.status !== 'approved') {
    await deleteMatchingDocuments(
      context.firestore.collection('deviceTokens').where('userId', '==', userId),
    );
  }
}
