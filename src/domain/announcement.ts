import { array, boolean, object, type InferType } from 'yup';
import type { ListValue } from './interfaces/LiveSource';
import type { Membership } from './membership';
import { MAX_IN_FILTER_SIZE } from './queryLimits';
import {
  defineDocument,
  defineImageList,
  defineOptionalText,
  defineRequiredText,
  field,
  idSchema,
} from './schema';
import { MINUTE_MS } from './time';

export const ANNOUNCEMENT_LIMITS = {
  maxTitleLength: 120,
  maxBodyLength: 5000,
  maxImageCount: 4,
  maxTowerCount: MAX_IN_FILTER_SIZE,
  maxResolutionNoteLength: 300,
};

/** A launch loads this many of a member's most recent reads. Older ones load by announcement. */
export const RECENT_READ_COUNT = 20;

/** The shortest time between two reminders of one alert. */
export const REMINDER_INTERVAL_MS = 5 * MINUTE_MS;

export const URGENCIES = ['normal', 'urgent'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const announcementSchema = defineDocument({
  authorId: field.text,
  title: field.text,
  body: field.text,
  urgency: field.oneOf(URGENCIES),
  /** Empty means every tower. */
  towerIds: field.textList,
  pinned: field.flag,
  imageUrls: field.textList,
  createdAt: field.time,
  // The server adds these after publication, so a stored announcement may lack them.
  editedAt: field.optionalTime,
  remindedAt: field.optionalTime,
  resolvedAt: field.optionalTime,
  resolverId: field.optionalText,
  resolutionNote: field.optionalText,
});
export type Announcement = InferType<typeof announcementSchema>;

export const announcementReadSchema = defineDocument({
  announcementId: field.text,
  userId: field.text,
  towerId: field.text,
  readAt: field.time,
});
export type AnnouncementRead = InferType<typeof announcementReadSchema>;

export const announcementInputSchema = object({
  title: defineRequiredText('Enter a title.', ANNOUNCEMENT_LIMITS.maxTitleLength),
  body: defineRequiredText('Write the announcement.', ANNOUNCEMENT_LIMITS.maxBodyLength),
  urgency: field.oneOf(URGENCIES),
  towerIds: array(idSchema)
    .max(ANNOUNCEMENT_LIMITS.maxTowerCount, 'Choose fewer towers, or all of them.')
    .default([]),
  pinned: boolean().default(false),
  photoUris: defineImageList(ANNOUNCEMENT_LIMITS.maxImageCount),
});
export type AnnouncementInput = InferType<typeof announcementInputSchema>;

/** The urgency and the towers cannot be corrected: they decided who was notified. */
export const correctionInputSchema = announcementInputSchema.pick(['title', 'body', 'photoUris']);
export type CorrectionInput = InferType<typeof correctionInputSchema>;

export const resolutionInputSchema = object({
  note: defineOptionalText(ANNOUNCEMENT_LIMITS.maxResolutionNoteLength),
});

export function isActiveAlert(announcement: Announcement): boolean {
  return announcement.urgency === 'urgent' && !announcement.resolvedAt;
}

export function isReminderAllowed(announcement: Announcement, now: number): boolean {
  return (
    isActiveAlert(announcement) && now >= (announcement.remindedAt ?? 0) + REMINDER_INTERVAL_MS
  );
}

type Reader = Pick<Membership, 'towerId' | 'approvedAt'>;

export function isInAudience(announcement: Announcement, towerId: string): boolean {
  return announcement.towerIds.length === 0 || announcement.towerIds.includes(towerId);
}

export function hasRead(reads: AnnouncementRead[], announcementId: string): boolean {
  return reads.some(read => read.announcementId === announcementId);
}

/**
 * Whether a read of `announcement` would be among `recentReads`, which are newest first. A read
 * follows its announcement, so only one that predates a truncated list can have a read beyond it.
 */
export function isCoveredByReads(
  announcement: Announcement,
  { rows, hasMore }: ListValue<AnnouncementRead>,
): boolean {
  // A cached list does not store `hasMore`.
  const isTruncated = hasMore || rows.length >= RECENT_READ_COUNT;
  return !isTruncated || announcement.createdAt > (rows.at(-1)?.readAt ?? Infinity);
}

/** Whether the announcement interrupts `reader` on every tab while it is unread. */
export function isAlertFor(announcement: Announcement, reader: Reader): boolean {
  return (
    isActiveAlert(announcement) &&
    isInAudience(announcement, reader.towerId) &&
    announcement.createdAt >= (reader.approvedAt ?? 0)
  );
}
