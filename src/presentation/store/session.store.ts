import isEqual from 'react-fast-compare';
import { createStore, type StoreApi } from 'zustand';
import { openUserStorage, readLastUserId, writeLastUserId } from '../../data/storage/userStorage';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Membership } from '../../domain/membership';
import type { Member } from '../../infrastructure/dependencies';
import type { Services } from '../../infrastructure/services/createServices';
import { createAccountSession, type AccountSession } from './accountSession';
import type { ConnectionStore } from './connection.store';
import { createMemberSession, type MemberSession } from './memberSession';

export interface SessionState {
  isLaunching: boolean;
  account: AccountSession | null;
  member: MemberSession | null;
  /** Follows the signed-in user and their membership, until the returned function is called. */
  startSession(): Unsubscribe;
  signOut(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

function toMember(membership: Membership | null): Member | null {
  if (membership?.status !== 'approved') {
    return null;
  }
  const { userId, towerId, role, approvedAt } = membership;
  return { userId, towerId, role, approvedAt };
}

export function createSessionStore(services: Services, connection: ConnectionStore): SessionStore {
  const { device } = services;

  return createStore<SessionState>((set, get) => {
    function clearMemberData({ storage }: AccountSession): void {
      storage.memberCache.clear();
      storage.drafts.clear();
      Promise.allSettled([
        device.photoPicker.clearPhotos(),
        device.files.clearSharedFiles(),
        services.push.gateway.unregister(),
      ]);
    }

    function syncMemberSession(account: AccountSession): void {
      const { value: membership } = account.membership.getState();
      const current = get().member;
      if (membership === undefined || isEqual(toMember(membership), current?.member ?? null)) {
        return;
      }
      const member = toMember(membership);
      current?.dispose();
      if (!member) {
        clearMemberData(account);
      } else if (current) {
        // The cache holds what the previous role or tower was allowed to read.
        account.storage.memberCache.clear();
      }
      set({ member: member && createMemberSession(member, services, account.storage, connection) });
    }

    function disposeSessions(): void {
      get().member?.dispose();
      get().account?.dispose();
    }

    async function switchUser(userId: string | null): Promise<void> {
      const previous = get().account;
      if (previous?.userId === userId) {
        return;
      }
      if (previous) {
        disposeSessions();
        clearMemberData(previous);
        previous.storage.accountCache.clear();
        Object.values(previous.storage).forEach(bucket => bucket.close());
      }
      writeLastUserId(device.storage, userId);
      if (!userId) {
        set({ isLaunching: false, account: null, member: null });
        return;
      }
      const storage = await openUserStorage(device.storage, userId);
      const account = createAccountSession(userId, services, storage, connection);
      set({ isLaunching: false, account, member: null });
      syncMemberSession(account);
      account.membership.subscribe(() => syncMemberSession(account));
    }

    function startSession(): Unsubscribe {
      // Auth reloads the stored user over the network before it reports them, so launch does not
      // wait for it. Switches run one at a time, in order.
      let lastSwitch = readLastUserId(device.storage).then(switchUser);
      const unsubscribe = services.auth.onUserChange(userId => {
        lastSwitch = lastSwitch.then(() => switchUser(userId));
      });
      return () => {
        unsubscribe();
        lastSwitch.then(disposeSessions);
      };
    }

    async function signOut(): Promise<void> {
      if (get().member) {
        await services.push.deleteDeviceToken();
      }
      await services.auth.signOut();
    }

    return { isLaunching: true, account: null, member: null, startSession, signOut };
  });
}
