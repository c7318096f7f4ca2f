import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';

export const STORAGE_VERSION = 1;

/**
 * Keyed by the version that each migration produces. The version is written last, so a migration
 * must accept records that an interrupted run has already converted.
 */
const MIGRATIONS: MigrationManifest = {};

export async function migrateStoredState(
  state: PersistedState,
  currentVersion: number,
): Promise<PersistedState> {
  const storedVersion = state?._persist?.version ?? currentVersion;
  if (storedVersion > currentVersion) {
    throw new RangeError(`stored version must be at most ${currentVersion}, got ${storedVersion}`);
  }
  return storedVersion === currentVersion
    ? state
    : createMigrate(MIGRATIONS)(state, currentVersion);
}
