import type { Storage } from 'redux-persist';

import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import type { KeyValueStorage } from '../../services/storage';
import { type Collection, createCollection } from '../records/collection';

/**
 * Written in this order, after the records. Keys are not written atomically, so a value that
 * depends on others comes after them: the pull cursor in `sync`, and the version in `_persist`.
 */
export const PERSISTED_SLICE_NAMES = [
  'settings',
  'preferences',
  'focus',
  'papers',
  'premium',
  'account',
  'sync',
  '_persist',
] as const;

type StoredState = Partial<Record<(typeof PERSISTED_SLICE_NAMES)[number], unknown>> & {
  records: Partial<Record<CollectionName, Collection<unknown>>>;
};

function getShardKey(name: CollectionName, shardIndex: number): string {
  return `${name}/${shardIndex}`;
}

function readShard(storage: KeyValueStorage, key: string): unknown[] {
  const shard: unknown = JSON.parse(storage.getItem(key) ?? '[]');
  if (!Array.isArray(shard)) {
    throw new TypeError(`storage key ${key} must hold an array, got ${typeof shard}`);
  }
  return shard;
}

function readState(storage: KeyValueStorage): StoredState {
  const state: StoredState = { records: {} };
  for (const name of COLLECTION_NAMES) {
    state.records[name] = createCollection().map((_, shardIndex) =>
      readShard(storage, getShardKey(name, shardIndex)),
    );
  }
  for (const name of PERSISTED_SLICE_NAMES) {
    const json = storage.getItem(name);
    if (json !== null) {
      state[name] = JSON.parse(json);
    }
  }
  return state;
}

function writeChanges(storage: KeyValueStorage, state: StoredState, previous: StoredState): void {
  for (const name of COLLECTION_NAMES) {
    const previousShards = previous.records[name];
    if (state.records[name] === previousShards) {
      continue;
    }
    state.records[name]?.forEach((shard, shardIndex) => {
      if (shard === previousShards?.[shardIndex]) {
        return;
      }
      if (shard.length === 0) {
        storage.removeItem(getShardKey(name, shardIndex));
      } else {
        storage.setItem(getShardKey(name, shardIndex), JSON.stringify(shard));
      }
    });
  }
  for (const name of PERSISTED_SLICE_NAMES) {
    if (state[name] !== previous[name]) {
      storage.setItem(name, JSON.stringify(state[name]));
    }
  }
}

/**
 * Adapts `storage` for redux-persist, which would otherwise rewrite the whole state under one key.
 * Each slice and each shard is one JSON value, written only when its reference has changed.
 */
export function createShardedStorage(storage: KeyValueStorage): Storage {
  let writtenState: StoredState = { records: {} };
  return {
    async getItem() {
      writtenState = readState(storage);
      return writtenState;
    },
    async setItem(_key: string, state: StoredState) {
      // A throw leaves `writtenState` unchanged, so the next write repeats the failed one.
      writeChanges(storage, state, writtenState);
      writtenState = { ...state };
    },
    async removeItem() {
      storage.clear();
      writtenState = { records: {} };
    },
  };
}
