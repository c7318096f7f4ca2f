import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../storage';

/** `id` names the file on disk; changing it orphans the stored data. */
export function createKeyValueStorage(id: string): KeyValueStorage {
  // The default strategy discards the whole file after a checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    clear() {
      mmkv.clearAll();
      mmkv.trim();
    },
  };
}
