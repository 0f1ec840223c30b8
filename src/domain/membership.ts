import { object, string, type InferType } from 'yup';
import { defineDocument, defineRequiredText, field } from './schema';
import { buildSearchTokens, foldText, getQueryToken, matchesQuery } from './search';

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
  /** The reason for a rejection or a removal. */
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

export const reasonInputSchema = object({
  reason: defineRequiredText('Give a reason.', MEMBERSHIP_LIMITS.maxReasonLength),
});

export type MembershipReview =
  | { userId: string; decision: 'approved' }
  | { userId: string; decision: 'rejected'; reason: string };

export const residenceInputSchema = object({
  towerId: string().required('Choose a tower.'),
  unit: defineRequiredText('Enter the unit.', MEMBERSHIP_LIMITS.maxUnitLength),
});
export type Residence = InferType<typeof residenceInputSchema>;

export type MembershipUpdate = { userId: string } & (
  | ({ kind: 'residence' } & Residence)
  | { kind: 'role'; role: Role }
  | { kind: 'removal'; reason: string }
);

/** Equal for spellings of one unit, such as "12B", "12-b" and "Apt 12 B". Leading zeros count. */
export function getResidenceKey({ towerId, unit }: Residence): string {
  const bareUnit = foldText(unit).replace(/^\s*(unit|apt|apartment)(?=[\s.#\d])/, '');
  return [towerId, ...(bareUnit.match(/\p{L}+|\p{N}+/gu) ?? [unit])].join(' ');
}

// A unit such as "Office" or "Apt 4" needs no "Unit" before it.
const NAMED_UNIT_PATTERN = /^\p{L}{3}/u;

export function formatUnit(unit: string): string {
  return NAMED_UNIT_PATTERN.test(unit) ? unit : `Unit ${unit}`;
}

type SearchableMember = Pick<Membership, 'displayName' | 'email' | 'towerId' | 'unit'>;

// Most addresses share a few domains, so a domain token would select most members.
function removeEmailDomains(text: string): string {
  return text.replace(/@\S*/g, '');
}

function getSearchText({ displayName, email, unit }: SearchableMember): string {
  return `${displayName} ${unit} ${removeEmailDomains(email)}`;
}

/** The fields that the server derives and stores on a membership, for the managers' queries. */
export function buildQueryFields(member: SearchableMember) {
  return {
    sortName: foldText(member.displayName),
    residenceKey: getResidenceKey(member),
    searchTokens: buildSearchTokens(getSearchText(member)),
  };
}

export function getMemberQueryToken(query: string): string | null {
  return getQueryToken(removeEmailDomains(query));
}

export function matchesMemberQuery(member: SearchableMember, query: string): boolean {
  return matchesQuery(getSearchText(member), removeEmailDomains(query));
}
