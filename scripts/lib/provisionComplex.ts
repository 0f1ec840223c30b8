import type { UserRecord } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { array, object, string, type InferType } from 'yup';
import type { ServerContext } from '../../functions/src/core/context';
import { readRow, readRows } from '../../functions/src/core/documents';
import { syncMember } from '../../functions/src/membership/syncMember';
import { displayNameInputSchema, emailInputSchema } from '../../src/domain/account';
import { getErrorCode } from '../../src/domain/errors';
import type { Membership } from '../../src/domain/membership';
import { definePhoneInput } from '../../src/domain/phoneNumber';
import { PROPERTY_LIMITS, type Tower } from '../../src/domain/property';
import { idSchema } from '../../src/domain/schema';
import { foldText } from '../../src/domain/search';
import { UsageError } from './command';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const provisioningSchema = object({
  id: idSchema,
  name: string().trim().required(),
  timezone: string().required().test('timezone', 'Expected an IANA time zone.', isTimeZone),
  currency: string()
    .uppercase()
    .required()
    .oneOf(Intl.supportedValuesOf('currency'), 'Expected an ISO 4217 code, such as USD.'),
  country: string()
    .uppercase()
    .required()
    .test('country', 'Expected an ISO 3166 code, such as US.', code => isSupportedCountry(code)),
  'office-phone': string()
    .required()
    .when('country', ([country]) => definePhoneInput(country).required()),
  tower: array(string().trim().required().max(PROPERTY_LIMITS.maxNameLength))
    .required()
    .test(
      'unique',
      'Expected distinct tower names.',
      (names = []) => new Set(names.map(foldText)).size === names.length,
    ),
  'manager-email': emailInputSchema,
  'manager-name': displayNameInputSchema,
});

export type ProvisioningInput = InferType<typeof provisioningSchema>;

async function createComplexOnce(
  { firestore }: ServerContext,
  input: ProvisioningInput,
): Promise<boolean> {
  const complexId = input.id;
  const reference = firestore.doc(`complexes/${complexId}`);
  if ((await reference.get()).exists) {
    return false;
  }
  const batch = firestore.batch();
  batch.create(reference, {
    complexId,
    name: input.name,
    timezone: input.timezone,
    currency: input.currency,
    countryCode: input.country,
    officePhone: input['office-phone'],
    emergencyPhone: null,
    officeHours: null,
  });
  input.tower.forEach((name, sort) =>
    batch.create(firestore.collection('towers').doc(), { complexId, name, sort }),
  );
  await batch.commit();
  return true;
}

async function findOrCreateAccount({ auth }: ServerContext, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
    // It has no password, so only the holder of the reset link can sign in.
    return auth.createUser({ email, emailVerified: true });
  }
}

async function appointManager(
  context: ServerContext,
  account: UserRecord,
  input: ProvisioningInput,
): Promise<void> {
  const { firestore } = context;
  const { id: complexId, 'manager-name': displayName, 'manager-email': email } = input;
  const userId = account.uid;
  const reference = firestore.doc(`memberships/${userId}`);
  const membership = await readRow<Membership>(reference);
  if (membership && membership.complexId !== complexId) {
    throw new UsageError(`${email} belongs to another complex: complexId=${membership.complexId}`);
  }
  const now = FieldValue.serverTimestamp();
  const appointment = { role: 'manager', status: 'approved', rejectReason: null, updatedAt: now };

  if (!membership) {
    const towersQuery = firestore.collection('towers').where('complexId', '==', complexId);
    const [firstTower] = await readRows<Tower>(towersQuery.orderBy('sort').limit(1));
    const contact = { complexId, displayName, email, phone: null };
    const residence = { userId, towerId: firstTower?.id, unit: 'Office' };
    await firestore
      .batch()
      .set(firestore.doc(`users/${userId}`), { ...contact, showPhone: false, createdAt: now })
      .set(reference, {
        ...contact,
        ...residence,
        ...appointment,
        submittedAt: now,
        approvedAt: now,
      })
      .commit();
  } else if (membership.status !== 'approved') {
    await reference.update({ ...appointment, approvedAt: now });
  } else if (membership.role !== 'manager') {
    await reference.update(appointment);
  }
  await syncMember(context, { id: userId });
}

/** Leaves an existing complex and its towers unchanged, and makes sure that the manager is one. */
export async function provisionComplex(
  context: ServerContext,
  input: ProvisioningInput,
): Promise<{ isNewComplex: boolean; passwordLink: string | null }> {
  const email = input['manager-email'];
  const account = await findOrCreateAccount(context, email);
  if (!account.emailVerified) {
    // Anyone can sign up with an address that is not theirs.
    throw new UsageError(
      `${email} has an unverified account. Verify or delete it, then run again.`,
    );
  }
  const isNewComplex = await createComplexOnce(context, input);
  await appointManager(context, account, input);
  const canSignIn = account.providerData.length > 0;
  const passwordLink = canSignIn ? null : await context.auth.generatePasswordResetLink(email);
  return { isNewComplex, passwordLink };
}
