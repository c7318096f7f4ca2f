import { configureStore, isAction, type Middleware } from '@reduxjs/toolkit';
import { FLUSH, type PersistConfig, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { learnerDataCleared, rootReducer, type RootState } from '../rootReducer';
import type { AppStore, ThunkDependencies } from '../types';
import { migrateStoredState, STORAGE_VERSION } from './migrations';
import { createShardedStorage, PERSISTED_SLICE_NAMES } from './shardedStorage';
import { writeFailed } from './storageStatusSlice';

/**
 * Resolves to a rehydrated store in which every change is on disk when `dispatch` returns.
 * Rejects, without writing anything, when the stored state cannot be read or migrated.
 */
export function createPersistedStore(dependencies: ThunkDependencies): Promise<AppStore> {
  const { crashReporter, progressStorage } = dependencies.services;

  return new Promise((resolve, reject) => {
    // The typings of redux-persist omit its `deserialize` option.
    const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
      key: 'root',
      version: STORAGE_VERSION,
      migrate: migrateStoredState,
      storage: createShardedStorage(progressStorage),
      whitelist: ['records', ...PERSISTED_SLICE_NAMES],
      stateReconciler: autoMergeLevel2,
      serialize: false,
      deserialize: false,
      timeout: 0,
      writeFailHandler(error) {
        crashReporter.reportError(error);
        store.dispatch(writeFailed());
      },
    };

    const persistenceMiddleware: Middleware = () => (next) => (action) => {
      if (!isAction(action) || action.type === FLUSH) {
        return next(action);
      }
      if (action.type === REHYDRATE && 'err' in action && action.err) {
        // Passing this action on would make redux-persist overwrite the data with defaults.
        return reject(action.err);
      }
      if (learnerDataCleared.match(action)) {
        persistConfig.storage.removeItem(persistConfig.key);
      }
      const result = next(action);
      // redux-persist writes from a timer, which Android suspends in the background.
      persistor.flush();
      return result;
    };

    const store = configureStore({
      reducer: persistReducer(persistConfig, rootReducer),
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
          thunk: { extraArgument: dependencies },
          // Both development checks traverse every record on every action.
          immutableCheck: false,
          serializableCheck: false,
        }).concat(persistenceMiddleware),
    });
    // `manualPersist`, also missing from the typings, defers the first action until now.
    const persistorOptions = { enhancer: undefined, manualPersist: true };
    const persistor = persistStore(store, persistorOptions, () => resolve(store));
    persistor.persist();
  });
}
