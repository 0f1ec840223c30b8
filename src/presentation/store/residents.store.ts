import { array } from 'yup';
import { createStore, type StoreApi } from 'zustand';
import type { StorageBucket } from '../../data/storage/storageBucket';
import { residentProfileSchema, type ResidentProfile } from '../../domain/resident';
import { MINUTE_MS } from '../../domain/time';
import type { MemberServices } from '../../infrastructure/services/createServices';

const CACHE_KEY = 'residentProfiles';
const MAX_CACHED_PROFILE_COUNT = 500;
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const cacheSchema = array(residentProfileSchema).defined();

export interface ResidentsState {
  /** Null for a user who is no longer a member; absent until loaded. */
  profiles: Record<string, ResidentProfile | null>;
  /** Changes after each failed request, so that whoever still needs a profile asks again. */
  failureCount: number;
  /** Loads the profile, in one batch with the others that this render requests. */
  requestProfile(userId: string): void;
  storeProfiles(profiles: Record<string, ResidentProfile | null>): void;
}

export type ResidentsStore = StoreApi<ResidentsState>;

function readCachedProfiles(cache: StorageBucket): ResidentsState['profiles'] {
  const profiles = cache.read(CACHE_KEY);
  return cacheSchema.isValidSync(profiles, { strict: true })
    ? Object.fromEntries(profiles.map(profile => [profile.id, profile]))
    : {};
}

export function createResidentsStore(
  residents: MemberServices['residents'],
  cache: StorageBucket,
): ResidentsStore {
  const requestTimes = new Map<string, number>();
  let queuedIds: string[] = [];

  return createStore<ResidentsState>((set, get) => {
    async function fetchQueuedProfiles(): Promise<void> {
      const userIds = queuedIds;
      queuedIds = [];
      try {
        const profiles = await residents.fetchProfiles(userIds);
        const entries = userIds.map(id => [id, profiles.find(other => other.id === id) ?? null]);
        get().storeProfiles(Object.fromEntries(entries));
      } catch {
        userIds.forEach(userId => requestTimes.delete(userId));
        set({ failureCount: get().failureCount + 1 });
      }
    }

    return {
      profiles: readCachedProfiles(cache),
      failureCount: 0,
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
        const profiles = { ...get().profiles, ...changes };
        set({ profiles });
        const currentMembers = Object.values(profiles).filter(profile => profile !== null);
        cache.write(CACHE_KEY, currentMembers.slice(-MAX_CACHED_PROFILE_COUNT));
      },
    };
  });
}
