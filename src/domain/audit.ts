import type { InferType } from 'yup';
import { defineDocument, field } from './schema';

export const AUDIT_ACTIONS = [
  'memberApproved',
  'memberRejected',
  'memberMoved',
  'memberRemoved',
  'managerAdded',
  'managerRemoved',
  'contentHidden',
  'contentRestored',
  'reportsDismissed',
  'conversationReportHandled',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Holds ids only, so that deleting an account leaves no name in the log. */
export const auditEntrySchema = defineDocument({
  action: field.oneOf(AUDIT_ACTIONS),
  actorId: field.text,
  /** The member concerned, or the author of the moderated content. */
  subjectUserId: field.text,
  /** Moderation only: the reported content. */
  targetType: field.optionalText,
  targetId: field.optionalText,
  createdAt: field.time,
});
export type AuditEntry = InferType<typeof auditEntrySchema>;
