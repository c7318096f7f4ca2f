import { weakMapMemoize } from '@reduxjs/toolkit';

import { type CollectionRecord, getRecordId } from '../../domain/records';

/** Part of the stored format, as is `getShardIndex`: changing either needs a migration. */
const SHARD_COUNT = 512;

/**
 * Records partitioned by a hash of their id. Each shard has its own storage key, so one change
 * copies and rewrites one shard instead of the whole collection.
 */
export type Collection<Value> = Value[][];

export function createCollection<Value>(): Collection<Value> {
  return Array.from({ length: SHARD_COUNT }, () => []);
}

function getShardIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return hash % SHARD_COUNT;
}

export function findRecord<Value extends CollectionRecord>(
  collection: Collection<Value>,
  id: string,
): Value | undefined {
  return collection[getShardIndex(id)]?.find((record) => getRecordId(record) === id);
}

/** The order is arbitrary. `concat` is several times faster than `flat` on 20,000 records. */
export function listRecords<Value>(collection: Collection<Value>): Value[] {
  return new Array<Value>().concat(...collection);
}

/**
 * Extends `listResults` from one shard to a collection. Each shard's results are cached, so a
 * change repeats the work for one shard instead of every record.
 */
export function memoizeByShard<Value, Args extends unknown[], Result>(
  listResults: (shard: Value[], ...args: Args) => Result[],
): (collection: Collection<Value>, ...args: Args) => Result[] {
  const listCachedResults = weakMapMemoize(listResults);
  return (collection, ...args) =>
    listRecords(collection.map((shard) => listCachedResults(shard, ...args)));
}

export function upsertRecords<Value extends CollectionRecord>(
  collection: Collection<Value>,
  records: Value[] = [],
): Collection<Value> {
  if (records.length === 0) {
    return collection;
  }
  // Grouping copies each shard once, however many of its records change.
  const changesByShard = new Map<number, Map<string, Value>>();
  for (const record of records) {
    const id = getRecordId(record);
    const shardIndex = getShardIndex(id);
    const changesById = changesByShard.get(shardIndex) ?? new Map<string, Value>();
    changesByShard.set(shardIndex, changesById.set(id, record));
  }
  const shards = collection.slice();
  changesByShard.forEach((changesById, shardIndex) => {
    shards[shardIndex] = (shards[shardIndex] ?? [])
      .filter((record) => !changesById.has(getRecordId(record)))
      .concat([...changesById.values()]);
  });
  return shards;
}

export function removeRecords<Value extends CollectionRecord>(
  collection: Collection<Value>,
  ids: string[] = [],
): Collection<Value> {
  if (ids.length === 0) {
    return collection;
  }
  const shards = collection.slice();
  for (const id of ids) {
    const shardIndex = getShardIndex(id);
    shards[shardIndex] = (shards[shardIndex] ?? []).filter((record) => getRecordId(record) !== id);
  }
  return shards;
}
