import { object, string, type InferType } from 'yup';
import { defineProfileInput } from './account';
import { defineDocument, defineRequiredText, field } from './schema';

export const MEMBERSHIP_LIMITS = { maxUnitLength: 10, maxReasonLength: 300 };

export const ROLES = ['resident', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBERSHIP_STATUSES = ['pending', 'approved', 'rejected', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const membershipSchema = defineDocument({
  userId: field.text,
  towerId: field.text,
  unit: field.text,
  role: field.oneOf(ROLES),
  status: field.oneOf(MEMBERSHIP_STATUSES),
  rejectReason: field.optionalText,
  // Copied from the user document, so that a manager's list is one query.
  displayName: field.text,
  email: field.text,
  phone: field.optionalText,
  submittedAt: field.time,
  approvedAt: field.optionalTime,
  updatedAt: field.time,
});
export type Membership = InferType<typeof membershipSchema>;

export const unitInputSchema = defineRequiredText(
  'Enter your unit.',
  MEMBERSHIP_LIMITS.maxUnitLength,
);

export function defineJoinInput(countryCode: string) {
  return defineProfileInput(countryCode).shape({
    towerId: string().required('Choose your tower.'),
    unit: unitInputSchema,
  });
}
export type JoinInput = InferType<ReturnType<typeof defineJoinInput>>;

export const reasonInputSchema = object({
  reason: defineRequiredText('Give a reason.', MEMBERSHIP_LIMITS.maxReasonLength),
});

export type MembershipReview =
  | { userId: string; decision: 'approved' }
  | { userId: string; decision: 'rejected'; reason: string };
