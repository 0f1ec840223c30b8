import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { notificationPrefs, notifications } from '../../data/collections/notifications';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type {
  Notification,
  NotificationPrefs,
  PreferenceOverrides,
} from '../../domain/notification';
import type { MemberDependencies } from '../dependencies';

/** One more than the largest number that a count badge displays. */
const UNREAD_PAGE_SIZE = 100;

export function createNotificationsService({ client, complexId, member }: MemberDependencies) {
  const { userId } = member;
  const ownNotifications = query(
    notifications.getReference(client),
    where('complexId', '==', complexId),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
  const unreadNotifications = query(ownNotifications, where('read', '==', false));

  function markRead(notificationIds: string[]): Promise<void> {
    const batch = writeBatch(client.firestore);
    for (const id of notificationIds) {
      batch.update(notifications.getDocumentReference(client, id), { read: true });
    }
    return withTimeout(batch.commit());
  }

  return {
    markRead,

    watchNotifications(): ListSource<Notification> {
      return createListSource({ collection: notifications, key: 'all', query: ownNotifications });
    },

    watchUnread(): ListSource<Notification> {
      return createListSource({
        collection: notifications,
        key: 'unread',
        query: unreadNotifications,
        pageSize: UNREAD_PAGE_SIZE,
      });
    },

    async markAllRead(): Promise<void> {
      const nextPage = query(unreadNotifications, limit(UNREAD_PAGE_SIZE));
      let page;
      do {
        page = await withTimeout(getDocsFromServer(nextPage));
        await markRead(page.docs.map(document => document.id));
      } while (page.size === UNREAD_PAGE_SIZE);
    },

    watchPreferences(): DocumentSource<NotificationPrefs> {
      return createDocumentSource(client, notificationPrefs, userId);
    },

    updatePreferences(changes: PreferenceOverrides): Promise<void> {
      const reference = notificationPrefs.getDocumentReference(client, userId);
      return withTimeout(setDoc(reference, { ...changes, complexId, userId }, { merge: true }));
    },
  };
}
