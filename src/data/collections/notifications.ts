import { notificationPrefsSchema, notificationSchema } from '../../domain/notification';
import { deviceTokenSchema, queuedPushSchema } from '../../domain/push';
import { defineCollection } from '../collection';

export const notifications = defineCollection('notifications', notificationSchema);
export const notificationPrefs = defineCollection('notificationPrefs', notificationPrefsSchema);
export const deviceTokens = defineCollection('deviceTokens', deviceTokenSchema);
export const pushes = defineCollection('pushes', queuedPushSchema);
