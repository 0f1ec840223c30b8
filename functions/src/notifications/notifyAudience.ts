import { FieldValue } from 'firebase-admin/firestore';
import type { PushDelivery } from '../../../src/domain/interfaces/PushGateway';
import {
  formatNotificationTitle,
  isListedInApp,
  isNeighborAction,
  isPushEnabled,
  type NotificationTargetType,
  type NotificationTopic,
  type PreferenceOverrides,
} from '../../../src/domain/notification';
import { FORMER_RESIDENT_NAME, type ResidentProfile } from '../../../src/domain/resident';
import { buildExcerpt } from '../../../src/domain/text';
import { createMissingDocuments } from '../core/bulkWrites';
import type { ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { findAudienceIds, findBlockerIds, queryByUserIds, type Audience } from './recipients';

export interface NotificationEvent extends NotificationTopic {
  /** Derived from the cause. Each recipient is notified once per id, whatever the `type`. */
  id: string;
  complexId: string;
  /** Is never notified. */
  actorId: string | null;
  targetType: NotificationTargetType;
  targetId: string;
  /** Holds no name: see `formatNotificationTitle`. */
  title: string;
  text: string;
  /** Defaults to one system notification per target. */
  collapseKey?: string;
}

function getNotificationId(event: NotificationEvent, userId: string): string {
  // The user id comes first, to spread a fan-out's writes over the key range.
  return `${userId}_${event.id}`;
}

async function findRecipientIds(
  context: ServerContext,
  event: NotificationEvent,
  audience: Audience,
): Promise<string[]> {
  const [audienceIds, blockerIds] = await Promise.all([
    findAudienceIds(context, event.complexId, audience),
    event.actorId && isNeighborAction(event.type) ? findBlockerIds(context, event.actorId) : [],
  ]);
  const excludedIds = new Set([event.actorId, ...blockerIds]);
  return audienceIds.filter(userId => !excludedIds.has(userId));
}

async function loadPreferences(
  context: ServerContext,
  event: NotificationEvent,
  userIds: string[],
): Promise<Map<string, PreferenceOverrides>> {
  if (event.type === 'urgent') {
    return new Map();
  }
  const query = queryByUserIds(context, 'notificationPrefs', event.complexId, userIds);
  return new Map((await query.get()).docs.map(document => [document.id, document.data()]));
}

async function loadTokens(
  context: ServerContext,
  complexId: string,
  userIds: string[],
): Promise<Map<string, string[]>> {
  const query = queryByUserIds(context, 'deviceTokens', complexId, userIds);
  const tokensByUserId = new Map<string, string[]>();
  for (const document of (await query.select('userId', 'token').get()).docs) {
    const { userId, token } = document.data();
    tokensByUserId.set(userId, [...(tokensByUserId.get(userId) ?? []), token]);
  }
  return tokensByUserId;
}

async function buildPushTitle(context: ServerContext, event: NotificationEvent): Promise<string> {
  const actor = isNeighborAction(event.type)
    ? await readRow<ResidentProfile>(context.firestore.doc(`residentProfiles/${event.actorId}`))
    : null;
  return formatNotificationTitle(event, actor?.displayName ?? FORMER_RESIDENT_NAME);
}

async function sendPushes(
  context: ServerContext,
  event: NotificationEvent,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const { complexId, actorId, targetType, targetId } = event;
  const [tokensByUserId, title] = await Promise.all([
    loadTokens(context, complexId, userIds),
    buildPushTitle(context, event),
  ]);
  const content = {
    title,
    text: buildExcerpt(event.text),
    targetType,
    targetId,
    isUrgent: event.type === 'urgent',
    collapseKey: event.collapseKey ?? `${targetType}-${targetId}`,
  };
  const deliveries = userIds.flatMap((userId): PushDelivery[] => {
    const tokens = tokensByUserId.get(userId);
    const push = { ...content, id: getNotificationId(event, userId) };
    return tokens ? [{ complexId, userId, actorId, tokens, push }] : [];
  });
  await context.pushSender.send(deliveries);
}

function writeNotifications(
  { firestore }: ServerContext,
  event: NotificationEvent,
  userIds: string[],
): Promise<void> {
  const { complexId, type, actorId, targetType, targetId, title } = event;
  const content = { complexId, type, actorId, targetType, targetId, title };
  const text = buildExcerpt(event.text);
  return createMissingDocuments(
    firestore,
    userIds.map(userId => ({
      reference: firestore.doc(`notifications/${getNotificationId(event, userId)}`),
      data: { ...content, text, userId, read: false, createdAt: FieldValue.serverTimestamp() },
    })),
  );
}

/** Lists and pushes `event` for each member of `audience`, subject to preferences and blocks. */
export async function notifyAudience(
  context: ServerContext,
  audience: Audience,
  event: NotificationEvent,
): Promise<void> {
  const userIds = await findRecipientIds(context, event, audience);
  if (userIds.length === 0) {
    return;
  }
  const preferences = await loadPreferences(context, event, userIds);
  const pushedIds = userIds.filter(userId => isPushEnabled(event, preferences.get(userId)));
  const listedIds = userIds.filter(userId => isListedInApp(event, preferences.get(userId)));
  await Promise.all([
    sendPushes(context, event, pushedIds),
    writeNotifications(context, event, listedIds),
  ]);
}
