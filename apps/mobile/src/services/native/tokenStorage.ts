import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { z } from 'zod';

import type { AuthTokens, KeyValueStorage, TokenStorage } from '../storage';
import { createTaskQueue } from './taskQueue';

const SERVICE = 'com.kotoha.app.tokens';
const INSTALL_MARKER_KEY = 'hasSavedTokens';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

function parseTokens(json: string): AuthTokens | null {
  try {
    return tokensSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

async function deleteTokens(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

/** The iOS keychain survives an uninstall; a marker in `installationStorage` does not. */
export function createTokenStorage(installationStorage: KeyValueStorage): TokenStorage {
  // A slow write must not restore tokens that a later call has cleared.
  const enqueue = createTaskQueue();

  async function readTokens(): Promise<AuthTokens | null> {
    if (installationStorage.getItem(INSTALL_MARKER_KEY) === null) {
      await deleteTokens();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? parseTokens(credentials.password) : null;
  }

  async function writeTokens(tokens: AuthTokens): Promise<void> {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      // Readable for a sync on the lock screen, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    installationStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }

  return {
    loadTokens: () => enqueue(readTokens),
    saveTokens: (tokens) => enqueue(() => writeTokens(tokens)),
    clearTokens: () => enqueue(deleteTokens),
  };
}
