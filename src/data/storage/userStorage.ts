import type { KeyValueStorage } from '../../domain/interfaces/Device';
import { ignoreStorageError, openStorageBucket, type StorageBucket } from './storageBucket';

/** Part of every key. A format change increments it and migrates the entries of older versions. */
const STORAGE_VERSION = 1;
const KEY_PREFIX = `towerhall:v${STORAGE_VERSION}:`;
const LAST_USER_ID_KEY = `${KEY_PREFIX}lastUserId`;
export const PUSH_TOKEN_KEY = `${KEY_PREFIX}pushToken`;

/** In UTF-16 code units. Android limits all of AsyncStorage to 6 MB. */
const MAX_CACHE_LENGTH = 1_000_000;

export interface UserStorage {
  /** The user's own documents and the complex. Never evicted: launch routes from it. */
  accountCache: StorageBucket;
  /** Content that only an approved member may read. */
  memberCache: StorageBucket;
  /** Drafts and unsent messages. Never evicted. */
  drafts: StorageBucket;
}

export async function openUserStorage(
  storage: KeyValueStorage,
  userId: string,
): Promise<UserStorage> {
  const userPrefix = `${KEY_PREFIX}user:${userId}:`;
  const [accountCache, memberCache, drafts] = await Promise.all([
    openStorageBucket(storage, { prefix: `${userPrefix}account:` }),
    openStorageBucket(storage, { prefix: `${userPrefix}cache:`, maxLength: MAX_CACHE_LENGTH }),
    openStorageBucket(storage, { prefix: `${userPrefix}draft:` }),
  ]);
  return { accountCache, memberCache, drafts };
}

export async function readLastUserId(storage: KeyValueStorage): Promise<string | null> {
  return (await storage.getItem(LAST_USER_ID_KEY).catch(ignoreStorageError)) ?? null;
}

export async function writeLastUserId(
  storage: KeyValueStorage,
  userId: string | null,
): Promise<void> {
  const write = userId
    ? storage.setItem(LAST_USER_ID_KEY, userId)
    : storage.removeItem(LAST_USER_ID_KEY);
  await write.catch(ignoreStorageError);
}
