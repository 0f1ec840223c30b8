import type { KeyValueStorage } from '../../domain/interfaces/Device';

/** JSON values under one key prefix, mirrored in memory so that reads are synchronous. */
export interface StorageBucket {
  /** Returns undefined for a missing or corrupt entry. */
  read(key: string): unknown;
  /** Resolves to false if the device could not store the value. It stays readable in memory. */
  write(key: string, value: unknown): Promise<boolean>;
  remove(key: string): void;
  /** Removes every entry. */
  clear(): void;
  /** Ignores later writes, such as a response that arrives after sign-out. */
  close(): void;
}

export interface BucketOptions {
  prefix: string;
  /** Past this total length, the least recently written entries are evicted. */
  maxLength?: number;
}

export function ignoreStorageError(): undefined {
  return undefined;
}

async function loadEntries(storage: KeyValueStorage, prefix: string): Promise<Map<string, string>> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const entries = await storage.multiGet(keys);
  return new Map(entries.map(([key, json]) => [key.slice(prefix.length), json ?? '']));
}

export async function openStorageBucket(
  storage: KeyValueStorage,
  { prefix, maxLength = Infinity }: BucketOptions,
): Promise<StorageBucket> {
  const entries = await loadEntries(storage, prefix).catch(() => new Map<string, string>());
  let isClosed = false;

  function removeEntry(key: string): void {
    entries.delete(key);
    storage.removeItem(prefix + key).catch(ignoreStorageError);
  }

  function evictOldestEntries(): void {
    let totalLength = [...entries.values()].reduce((sum, json) => sum + json.length, 0);
    for (const [key, json] of entries) {
      if (totalLength <= maxLength) {
        return;
      }
      totalLength -= json.length;
      removeEntry(key);
    }
  }

  return {
    read: key => {
      const json = entries.get(key);
      try {
        return json ? JSON.parse(json) : undefined;
      } catch {
        return undefined;
      }
    },
    write: async (key, value) => {
      if (isClosed) {
        return false;
      }
      const json = JSON.stringify(value);
      entries.delete(key);
      entries.set(key, json);
      const write = storage.setItem(prefix + key, json);
      evictOldestEntries();
      return write.then(
        () => true,
        () => false,
      );
    },
    remove: removeEntry,
    clear: () => [...entries.keys()].forEach(removeEntry),
    close: () => {
      isClosed = true;
    },
  };
}
