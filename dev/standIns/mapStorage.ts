import type { KeyValueStorage } from '../../src/domain/interfaces/Device';

interface StringMap {
  get(key: string): string | null | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

/** Stands in for AsyncStorage. */
export function createMapStorage(map: StringMap = new Map()): KeyValueStorage {
  return {
    getItem: async key => map.get(key) ?? null,
    setItem: async (key, value) => {
      map.set(key, value);
    },
    removeItem: async key => {
      map.delete(key);
    },
    getAllKeys: async () => [...map.keys()],
    multiGet: async keys => keys.map(key => [key, map.get(key) ?? null] as const),
    multiRemove: async keys => keys.forEach(key => map.delete(key)),
  };
}
