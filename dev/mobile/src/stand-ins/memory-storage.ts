import type { KeyValueStorage } from '@tabimikan/mobile/src/platform/storage/key-value-storage';

export function createMemoryStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getString: (key) => valueByKey.get(key),
    set: (key, value) => void valueByKey.set(key, value),
    remove: (key) => void valueByKey.delete(key),
    getAllKeys: () => [...valueByKey.keys()],
  };
}
