import { createStore, type StoreApi } from 'zustand';
import type { StorageBucket } from '../../data/storage/storageBucket';
import { residentProfileSchema, type ResidentProfile } from '../../domain/resident';
import { castRow } from '../../domain/schema';
import { MINUTE_MS } from '../../domain/time';
import type { MemberServices } from '../../infrastructure/services/createServices';
import { getRetryDelay } from './live/liveQuery';

const CACHE_KEY = 'residentProfiles';
export const MAX_CACHED_PROFILE_COUNT = 500;
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export interface ResidentsState {
  /** Null for a user who is no longer a member; absent until loaded. */
  profiles: Record<string, ResidentProfile | null>;
  /** Loads the profile in one batch with the others that this render requests, and retries a failure. */
  requestProfile(userId: string): void;
  storeProfiles(profiles: Record<string, ResidentProfile | null>): void;
  dispose(): void;
}

export type ResidentsStore = StoreApi<ResidentsState>;

function readCachedProfiles(cache: StorageBucket): ResidentsState['profiles'] {
  const cachedRows = cache.read(CACHE_KEY);
  const rows = Array.isArray(cachedRows) ? cachedRows : [];
  const profiles = rows.flatMap(row => castRow(residentProfileSchema, row) ?? []);
  return Object.fromEntries(profiles.map(profile => [profile.id, profile]));
}

export function createResidentsStore(
  residents: MemberServices['residents'],
  cache: StorageBucket,
): ResidentsStore {
  const requestTimes = new Map<string, number>();
  let queuedIds: string[] = [];
  const failedIds = new Set<string>();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  return createStore<ResidentsState>((set, get) => {
    function retryFailedProfiles(): void {
      failedIds.forEach(userId => get().requestProfile(userId));
      failedIds.clear();
    }

    function handleFailure(userIds: string[]): void {
      for (const userId of userIds) {
        requestTimes.delete(userId);
        failedIds.add(userId);
      }
      failureCount += 1;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retryFailedProfiles, getRetryDelay(failureCount));
    }

    async function fetchQueuedProfiles(): Promise<void> {
      const userIds = queuedIds;
      queuedIds = [];
      const profiles = await residents.fetchProfiles(userIds).catch(() => null);
      if (isDisposed) {
        return;
      }
      if (!profiles) {
        handleFailure(userIds);
        return;
      }
      failureCount = 0;
      const entries = userIds.map(id => [id, profiles.find(other => other.id === id) ?? null]);
      get().storeProfiles(Object.fromEntries(entries));
    }

    return {
      profiles: readCachedProfiles(cache),
      requestProfile: userId => {
        if (Date.now() - (requestTimes.get(userId) ?? 0) < REFRESH_INTERVAL_MS) {
          return;
        }
        requestTimes.set(userId, Date.now());
        if (queuedIds.push(userId) === 1) {
          queueMicrotask(fetchQueuedProfiles);
        }
      },
      storeProfiles: changes => {
        // The cache keeps the last entries, so a reloaded profile moves to the end.
        const otherEntries = Object.entries(get().profiles).filter(([id]) => !(id in changes));
        const profiles = { ...Object.fromEntries(otherEntries), ...changes };
        set({ profiles });
        const currentMembers = Object.values(profiles).filter(profile => profile !== null);
        cache.write(CACHE_KEY, currentMembers.slice(-MAX_CACHED_PROFILE_COUNT));
      },
      dispose: () => {
        isDisposed = true;
        clearTimeout(retryTimer);
      },
    };
  });
}
