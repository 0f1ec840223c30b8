import { arrayRemove, onSnapshot, query, updateDoc, where } from 'firebase/firestore';
import { AppState } from 'react-native';
import { pushes } from '../../data/collections/notifications';
import type { FirebaseClient } from '../../data/firebaseClient';
import { ignoreStorageError } from '../../data/storage/storageBucket';
import { PUSH_TOKEN_KEY } from '../../data/storage/userStorage';
import { createId } from '../../domain/ids';
import type { Device } from '../../domain/interfaces/Device';
import type { Push, PushGateway } from '../../domain/interfaces/PushGateway';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { QueuedPush } from '../../domain/push';

const RESUBSCRIBE_DELAY_MS = 10_000;

/** Receives pushes through a Firestore listener, so it works until the OS suspends the app. */
export function createFirestorePushGateway(
  client: FirebaseClient,
  { storage, notifier }: Pick<Device, 'storage' | 'notifier'>,
): PushGateway {
  let token: string | null = null;

  async function registerDevice(): Promise<string> {
    token ??= (await storage.getItem(PUSH_TOKEN_KEY).catch(ignoreStorageError)) ?? createId();
    await storage.setItem(PUSH_TOKEN_KEY, token).catch(ignoreStorageError);
    return token;
  }

  async function unregisterDevice(): Promise<void> {
    token = null;
    await storage.removeItem(PUSH_TOKEN_KEY).catch(ignoreStorageError);
    await notifier.clearNotifications();
  }

  async function deliverPush(queued: QueuedPush, listener: (push: Push) => void): Promise<void> {
    const reference = pushes.getDocumentReference(client, queued.id);
    const acknowledgement = updateDoc(reference, { tokens: arrayRemove(token) });
    // The TTL policy deletes documents up to a day after they expire.
    const isExpired = queued.expiresAt <= client.clock.getNow();
    if (isExpired) {
      return acknowledgement;
    }
    const isBackground = AppState.currentState === 'background';
    const display = isBackground ? notifier.showNotification(queued.push) : listener(queued.push);
    await Promise.all([acknowledgement, display]);
  }

  function onReceive(listener: (push: Push) => void): Unsubscribe {
    const userId = client.auth.currentUser?.uid;
    if (!token || !userId) {
      throw new Error('onReceive requires a signed-in user and a prior call to register');
    }
    const ownPushes = query(
      pushes.getReference(client),
      where('userId', '==', userId),
      where('tokens', 'array-contains', token),
    );
    const deliveredIds = new Set<string>();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function listenToPushes(): Unsubscribe {
      return onSnapshot(
        ownPushes,
        snapshot => {
          for (const document of snapshot.docs) {
            const queued = pushes.parseSnapshot(document);
            if (queued && !deliveredIds.has(queued.id)) {
              deliveredIds.add(queued.id);
              // An unacknowledged push is delivered again at the next launch, or expires.
              deliverPush(queued, listener).catch(() => {});
            }
          }
        },
        () => {
          retryTimer = setTimeout(() => (unsubscribe = listenToPushes()), RESUBSCRIBE_DELAY_MS);
        },
      );
    }

    let unsubscribe = listenToPushes();
    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return {
    register: registerDevice,
    unregister: unregisterDevice,
    onReceive,
    onOpen: listener => notifier.onOpen(listener),
    permissionState: () => notifier.getPermissionState(),
    requestPermission: () => notifier.requestPermission(),
  };
}
