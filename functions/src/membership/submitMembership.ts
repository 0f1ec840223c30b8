import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';
import { AppError } from '../../../src/domain/errors';
import type { Membership } from '../../../src/domain/membership';
import type { Complex, Tower } from '../../../src/domain/property';
import { idSchema } from '../../../src/domain/schema';
import { defineApplicationInput } from '../../../src/domain/terms';
import { requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { consumeDailyLimit } from '../core/dailyLimit';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';

const locationSchema = object({ complexId: idSchema, towerId: idSchema });

/** Creates or replaces the caller's application. An approved member cannot apply. */
export async function handleSubmitMembership(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { firestore, auth } = context;
  const { complexId, towerId } = parseInput(locationSchema, data);
  const complex = await requireRow<Complex>(context, complexId, `complexes/${complexId}`);
  const application = parseInput(defineApplicationInput(complex.countryCode), data);
  const { displayName, unit, phone, acceptedTermsVersion } = application;
  const { email = '' } = await auth.getUser(userId);
  const contact = { complexId, displayName, email, phone: phone || null };
  const userReference = firestore.doc(`users/${userId}`);
  const membershipReference = firestore.doc(`memberships/${userId}`);

  await firestore.runTransaction(async transaction => {
    await requireRow<Tower>(context, complexId, `towers/${towerId}`, transaction);
    const membership = await readRow<Membership>(membershipReference, transaction);
    const user = await transaction.get(userReference);
    if (membership?.status === 'approved') {
      throw new AppError(
        'failed-precondition',
        `Membership is already approved: userId=${userId}`,
        "You're already a member.",
      );
    }
    await consumeDailyLimit(context, transaction, { userId, complexId }, 'applications');

    const now = FieldValue.serverTimestamp();
    const userDefaults = user.exists ? {} : { showPhone: false, createdAt: now };
    const acceptance = { acceptedTermsVersion, acceptedTermsAt: now };
    transaction.set(userReference, { ...contact, ...acceptance, ...userDefaults }, { merge: true });
    transaction.set(membershipReference, {
      ...contact,
      userId,
      towerId,
      unit,
      role: 'resident',
      status: 'pending',
      rejectReason: null,
      submittedAt: now,
      approvedAt: null,
      updatedAt: now,
    });
  });
}
