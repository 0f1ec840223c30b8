import { object, type InferType } from 'yup';
import { defineDocument, field } from './schema';

export const pushSchema = object({
  id: field.text,
  title: field.text,
  text: field.text,
  targetType: field.text,
  targetId: field.text,
  isUrgent: field.flag,
  collapseKey: field.text,
});

/** One recipient's push. Each device acknowledges it by removing its token from `tokens`. */
export const queuedPushSchema = defineDocument({
  userId: field.text,
  actorId: field.optionalText,
  tokens: field.textList,
  push: pushSchema,
  expiresAt: field.time,
});
export type QueuedPush = InferType<typeof queuedPushSchema>;

/** The document id is the URI-encoded token, so a token belongs to one user at a time. */
export const deviceTokenSchema = defineDocument({
  userId: field.text,
  token: field.text,
  platform: field.text,
  updatedAt: field.time,
});
