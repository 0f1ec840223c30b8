import { boolean, object, type InferType } from 'yup';
import type { Category } from './category';
import { defineDocument, field } from './schema';

export const PREFERENCE_TYPES = [
  'announcement',
  'mention',
  'reply',
  'message',
  'maintenance',
] as const;
export type PreferenceType = (typeof PREFERENCE_TYPES)[number];

/** `post` is a push only; `management` tells managers about applicants and reports. */
export const NOTIFICATION_TYPES = [
  ...PREFERENCE_TYPES,
  'urgent',
  'alertResolved',
  'post',
  'management',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export type NotificationTargetType =
  'announcement' | 'post' | 'conversation' | 'request' | 'knownIssue' | 'applicants' | 'reports';

export const notificationSchema = defineDocument({
  userId: field.text,
  type: field.oneOf(NOTIFICATION_TYPES),
  targetType: field.text,
  targetId: field.text,
  actorId: field.optionalText,
  /** Never holds a name: see `formatNotificationTitle`. */
  title: field.text,
  text: field.text,
  read: field.flag,
  createdAt: field.time,
});
export type Notification = InferType<typeof notificationSchema>;

const enabledByDefault = boolean().default(true);

export const notificationPrefsSchema = object({
  types: object({
    announcement: enabledByDefault,
    mention: enabledByDefault,
    reply: enabledByDefault,
    message: enabledByDefault,
    maintenance: enabledByDefault,
  }),
  categories: object({
    general: enabledByDefault,
    questions: enabledByDefault,
    events: enabledByDefault,
    recommendations: enabledByDefault,
    safety: enabledByDefault,
  }),
});
export type NotificationPrefs = InferType<typeof notificationPrefsSchema>;

/** The stored form: a key that is absent is on. */
export interface PreferenceOverrides {
  types?: Partial<Record<PreferenceType, boolean>>;
  categories?: Partial<Record<Category, boolean>>;
}

export interface NotificationTopic {
  type: NotificationType;
  /** Required when `type` is `post`. */
  category?: Category;
}

export function isPushEnabled(topic: NotificationTopic, prefs: PreferenceOverrides = {}): boolean {
  if (topic.type === 'urgent' || topic.type === 'alertResolved' || topic.type === 'management') {
    return true;
  }
  if (topic.type === 'post') {
    return topic.category !== undefined && prefs.categories?.[topic.category] !== false;
  }
  return prefs.types?.[topic.type] !== false;
}

export function isListedInApp(topic: NotificationTopic, prefs: PreferenceOverrides = {}): boolean {
  return topic.type === 'mention' ? isPushEnabled(topic, prefs) : topic.type !== 'post';
}

/** A neighbor's action is shown under their name, and blocking them suppresses it. */
export function isNeighborAction(type: NotificationType): boolean {
  return type === 'mention' || type === 'reply' || type === 'message' || type === 'post';
}

/** The title of a neighbor's action is a predicate, such as "mentioned you". */
export function formatNotificationTitle(
  { type, title }: Pick<Notification, 'type' | 'title'>,
  actorName: string,
): string {
  return isNeighborAction(type) ? `${actorName} ${title}` : title;
}
