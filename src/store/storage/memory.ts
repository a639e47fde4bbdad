import type { KeyValue } from '@/store/storage/key-value';

export type MemoryStorage = KeyValue & { data: Map<string, string>; full: boolean };

/** Storage for tests and scripts. While `full` is set, every `set` throws. */
export function memoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const storage: MemoryStorage = {
    data: new Map(entries),
    full: false,
    get: async (key) => storage.data.get(key) ?? null,
    keys: async () => [...storage.data.keys()],
    remove: async (key) => void storage.data.delete(key),
    set: async (key, value) => {
      if (storage.full) throw new Error('database or disk is full');
      storage.data.set(key, value);
    },
  };
  return storage;
}
