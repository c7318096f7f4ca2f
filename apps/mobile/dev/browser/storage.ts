import * as indexedDb from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '../../src/services/storage';
import { createFakeStorage } from '../fakes/storage';

export function createLocalStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  const storage: KeyValueStorage = {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    clear: () => storage.getAllKeys().forEach(storage.removeItem),
  };
  return storage;
}

/**
 * For data over the 5 MB quota of `localStorage`. IndexedDB is asynchronous, so reads are served
 * from a copy in memory.
 */
export async function loadIndexedDbStorage(): Promise<KeyValueStorage> {
  const memoryStorage = createFakeStorage(new Map(await indexedDb.entries<string, string>()));
  return {
    getItem: memoryStorage.getItem,
    getAllKeys: memoryStorage.getAllKeys,
    setItem(key, value) {
      memoryStorage.setItem(key, value);
      indexedDb.set(key, value);
    },
    removeItem(key) {
      memoryStorage.removeItem(key);
      indexedDb.del(key);
    },
    clear() {
      memoryStorage.clear();
      indexedDb.clear();
    },
  };
}

const TOKENS_KEY = 'tokens';

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
