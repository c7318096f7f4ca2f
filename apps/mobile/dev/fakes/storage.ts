import type { AuthTokens, KeyValueStorage, TokenStorage } from '../../src/services/storage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** While set, `setItem` throws it. */
  writeError: Error | null;
}

export function createFakeStorage(items = new Map<string, string>()): FakeStorage {
  const storage: FakeStorage = {
    items,
    writeError: null,
    getItem: (key) => items.get(key) ?? null,
    setItem(key, value) {
      if (storage.writeError !== null) {
        throw storage.writeError;
      }
      items.set(key, value);
    },
    removeItem(key) {
      items.delete(key);
    },
    getAllKeys: () => [...items.keys()],
    clear: () => items.clear(),
  };
  return storage;
}

export interface FakeTokenStorage extends TokenStorage {
  tokens: AuthTokens | null;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const tokenStorage: FakeTokenStorage = {
    tokens: null,
    loadTokens: async () => tokenStorage.tokens,
    async saveTokens(tokens) {
      tokenStorage.tokens = tokens;
    },
    async clearTokens() {
      tokenStorage.tokens = null;
    },
  };
  return tokenStorage;
}
