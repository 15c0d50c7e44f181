import type { KeyValueStorageModule } from '../../src/types/platformModules';

const MAX_KEYS_PER_CALL = 500;

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`Call has ${keys.length} keys, expected at most ${MAX_KEYS_PER_CALL}`);
  }
}

/** AsyncStorage over `storedValues`. `getMany` omits the keys that are missing. */
export function createFakeKeyValueStorage(
  storedValues: Map<string, string>,
): KeyValueStorageModule {
  return {
    getAllKeys: async () => [...storedValues.keys()],

    async getMany(keys) {
      assertKeyCount(keys);
      const storedKeys = keys.filter(key => storedValues.has(key));
      return Object.fromEntries(storedKeys.map(key => [key, storedValues.get(key) ?? null]));
    },

    async setMany(entries) {
      assertKeyCount(Object.keys(entries));
      Object.entries(entries).forEach(([key, value]) => storedValues.set(key, value));
    },

    async removeMany(keys) {
      assertKeyCount(keys);
      keys.forEach(key => storedValues.delete(key));
    },
  };
}
