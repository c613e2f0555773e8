import type { KeyValueStorage } from '@ringbook/phone/services/keyValueStorage';

export function createMemoryStorage(entries: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
  };
}
