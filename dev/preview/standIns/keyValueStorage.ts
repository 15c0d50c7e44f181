import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorageModule } from '../../../src/types/platformModules';

/** The limit of SQLite on older Android versions. */
const MAX_KEYS_PER_CALL = 999;

/** In a browser, the library stores this in IndexedDB. */
const storage = createAsyncStorage('roundout');

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`Key count is ${keys.length}, expected at most ${MAX_KEYS_PER_CALL}`);
  }
}

export const keyValueStorage: KeyValueStorageModule = {
  getAllKeys: () => storage.getAllKeys(),

  async getMany(keys) {
    assertKeyCount(keys);
    return storage.getMany(keys);
  },

  async removeMany(keys) {
    assertKeyCount(keys);
    await storage.removeMany(keys);
  },

  async setMany(entries) {
    assertKeyCount(Object.keys(entries));
    await storage.setMany(entries);
  },
};

export function eraseKeyValueStorage(): Promise<void> {
  return storage.clear();
}
