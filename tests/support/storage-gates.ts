import { memoryStorage, type MemoryStorage } from '@/store/storage/memory';

/** Storage in which `gate` runs before each read or write takes effect, to delay it or to make it fail. */
export function gatedStorage(
  gate: (call: 'get' | 'set' | 'remove', key: string) => unknown,
  entries?: Iterable<[string, string]>,
): MemoryStorage {
  const storage = memoryStorage(entries);
  const { get, set, remove } = storage;
  storage.set = async (key, value) => {
    await gate('set', key);
    return set(key, value);
  };
  storage.remove = async (key) => {
    await gate('remove', key);
    return remove(key);
  };
  storage.get = async (key) => {
    const value = await get(key);
    await gate('get', key);
    return value;
  };
  return storage;
}

export const delay = (ms: number): Promise<void> => new Promise((done) => setTimeout(done, ms));
