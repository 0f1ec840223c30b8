import { array, object, string, type InferType } from 'yup';
import { defineDocument, defineOptionalText, field, idSchema } from './schema';

export const REPORT_LIMITS = { maxNoteLength: 300, maxMessageCount: 20 };

/** This many open reports hide content until a manager reviews it. */
export const AUTO_HIDE_REPORT_COUNT = 3;

/** The `targetId` of every notification that opens the report queue. */
export const REPORT_QUEUE_ID = 'reports';

/** The targets that neighbors see, and that can therefore be hidden. */
export const CONTENT_TYPES = ['post', 'reply', 'listing', 'lostfound'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const REPORT_TARGET_TYPES = [...CONTENT_TYPES, 'conversation'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_TARGET_NOUNS: Record<ReportTargetType, string> = {
  post: 'post',
  reply: 'reply',
  listing: 'listing',
  lostfound: 'item',
  conversation: 'conversation',
};

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'offensive',
  'privacy',
  'unsafe',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or scam',
  harassment: 'Harassment',
  offensive: 'Offensive',
  privacy: 'Private information',
  unsafe: 'Unsafe or illegal',
  other: 'Something else',
};

export const REPORT_DECISIONS = ['actioned', 'dismissed'] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

/** The target as it was when reported, copied by the server. */
const evidenceSchema = object({
  title: field.optionalText,
  /** Mentions are redacted, so that deleting an account leaves no name here. */
  text: field.text,
  mentionUserIds: field.textList,
  imageUrls: field.textList,
  messages: array(
    object({ id: field.text, senderId: field.text, text: field.text, sentAt: field.time }),
  ).default([]),
});
export type Evidence = InferType<typeof evidenceSchema>;

export const reportSchema = defineDocument({
  reporterId: field.text,
  /** The author of the content, or the other participant of the conversation. */
  authorId: field.text,
  targetType: field.oneOf(REPORT_TARGET_TYPES),
  targetId: field.text,
  /** Replies only: the post whose thread holds the target. */
  postId: field.optionalText,
  reason: field.oneOf(REPORT_REASONS),
  note: field.text,
  evidence: evidenceSchema,
  status: field.oneOf(['open', ...REPORT_DECISIONS]),
  createdAt: field.time,
});
export type Report = InferType<typeof reportSchema>;

export const reportInputSchema = object({
  reason: string<ReportReason>().oneOf(REPORT_REASONS).required('Choose a reason.'),
  note: defineOptionalText(REPORT_LIMITS.maxNoteLength),
});
export type ReportInput = InferType<typeof reportInputSchema>;

export const reportTargetSchema = object({
  targetType: field.oneOf(REPORT_TARGET_TYPES),
  targetId: idSchema,
  /** Conversations only: the messages that managers may read. */
  messageIds: array(idSchema).max(REPORT_LIMITS.maxMessageCount).default([]),
});
export type ReportTarget = InferType<typeof reportTargetSchema>;

export interface ReportReceipt {
  /** The caller had already reported the target, so nothing was written. */
  isDuplicate: boolean;
}

export interface ContentReference {
  targetType: ContentType;
  targetId: string;
}

/** What one decision covers. Two participants who report each other are two subjects. */
export type ReportSubject = Pick<Report, 'targetType' | 'targetId' | 'authorId'>;

export interface ReportGroup extends ReportSubject {
  id: string;
  postId: Report['postId'];
  reports: Report[];
}

export function buildReportId(
  { targetType, targetId }: Pick<Report, 'targetType' | 'targetId'>,
  reporterId: string,
): string {
  return `${targetType}_${targetId}_${reporterId}`;
}

/** Groups are in the order of their first report in `reports`. */
export function groupReports(reports: Report[]): ReportGroup[] {
  const groupsById = new Map<string, ReportGroup>();
  for (const report of reports) {
    const { targetType, targetId, authorId, postId } = report;
    const id = `${targetType}_${targetId}_${authorId}`;
    const group = groupsById.get(id) ?? { id, targetType, targetId, authorId, postId, reports: [] };
    group.reports.push(report);
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}
