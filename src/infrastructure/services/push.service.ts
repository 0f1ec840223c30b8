import { deleteDoc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { deviceTokens } from '../../data/collections/notifications';
import { withTimeout } from '../../data/timeout';
import type { Push } from '../../domain/interfaces/PushGateway';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Dependencies } from '../dependencies';

const REGISTRATION_RETRY_DELAY_MS = 10_000;
const MAX_REGISTRATION_ATTEMPT_COUNT = 3;
const MAX_CLOCK_ERROR_MS = 15_000;
const DELETION_TIMEOUT_MS = 2_000;

export function createPushService({ client, complexId, device, pushGateway }: Dependencies) {
  async function getTokenReference() {
    const token = await pushGateway.register();
    const reference = deviceTokens.getDocumentReference(client, encodeURIComponent(token));
    return { token, reference };
  }

  /**
   * Has no timeout: offline, it completes when the connection returns. The stored timestamp also
   * sets the clock, but only after a quick round trip, so a slow one is repeated.
   */
  async function registerDevice(userId: string, attemptCount = 1): Promise<void> {
    const { token, reference } = await getTokenReference();
    const { platform } = device;
    const startTime = Date.now();
    await setDoc(reference, { complexId, userId, token, platform, updatedAt: serverTimestamp() });
    const deviceToken = deviceTokens.parseSnapshot(await getDoc(reference));
    if (deviceToken && Date.now() - startTime < MAX_CLOCK_ERROR_MS) {
      client.clock.synchronize(deviceToken.updatedAt);
    } else if (attemptCount < MAX_REGISTRATION_ATTEMPT_COUNT) {
      await registerDevice(userId, attemptCount + 1);
    }
  }

  async function requestPermissionOnce(): Promise<void> {
    if ((await pushGateway.permissionState()) === 'undetermined') {
      await pushGateway.requestPermission();
    }
  }

  return {
    gateway: pushGateway,

    /** Registers the device whatever the permission, since in-app banners need none. */
    startReceiving(userId: string, listener: (push: Push) => void): Unsubscribe {
      let isStopped = false;
      let stopCurrentStep: Unsubscribe = () => {};

      async function registerAndListen(): Promise<void> {
        try {
          await registerDevice(userId);
          if (!isStopped) {
            stopCurrentStep = pushGateway.onReceive(listener);
          }
        } catch {
          if (!isStopped) {
            const timer = setTimeout(registerAndListen, REGISTRATION_RETRY_DELAY_MS);
            stopCurrentStep = () => clearTimeout(timer);
          }
        }
      }

      requestPermissionOnce();
      registerAndListen();
      return () => {
        isStopped = true;
        stopCurrentStep();
      };
    },

    /** Best effort: offline, the document remains, but the gateway invalidates its token. */
    async deleteDeviceToken(): Promise<void> {
      const deletion = getTokenReference().then(({ reference }) => deleteDoc(reference));
      await withTimeout(deletion, DELETION_TIMEOUT_MS).catch(() => {});
    },
  };
}
