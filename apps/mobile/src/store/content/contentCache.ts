import type { KeyValueStorage } from '../../services/storage';

/** Values are validated when they are downloaded. An unreadable one is downloaded again. */
export function readCachedValue<Value>(storage: KeyValueStorage, key: string): Value | null {
  try {
    return JSON.parse(storage.getItem(key) ?? 'null');
  } catch {
    return null;
  }
}

/** Returns false when `storage.setItem` throws, which in practice means a full disk. */
export function writeCachedValue(storage: KeyValueStorage, key: string, value: unknown): boolean {
  try {
    storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
