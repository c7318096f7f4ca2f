import { buildCard, buildWord, buildWords } from '../../../dev/testing/builders';
import type { Card } from '../../api/generated/types.gen';
import { createCollection, listRecords, memoizeByShard, upsertRecords } from './collection';

const card = buildCard(buildWord());
const cards = buildWords(1000).map((word) => buildCard(word));
const collection = upsertRecords(createCollection<Card>(), cards);

function filterByStage(shard: Card[], stage: number) {
  return shard.filter((record) => record.stage === stage);
}

describe('upsertRecords', () => {
  test('replaces many records of one shard and keeps the others', () => {
    const edits = cards.slice(0, 600).map((record) => ({ ...record, stage: 5 }));

    const records = listRecords(upsertRecords(collection, edits));

    expect(filterByStage(records, 5)).toHaveLength(600);
    expect(records).toHaveLength(1000);
  });

  test('keeps the last of two records with one id', () => {
    const edit = { ...card, stage: 5 };

    expect(listRecords(upsertRecords(createCollection<Card>(), [card, edit]))).toEqual([edit]);
  });
});

describe('memoizeByShard', () => {
  test('recomputes only the changed shard', () => {
    const listResults = jest.fn(filterByStage);
    const listByStage = memoizeByShard(listResults);
    listByStage(collection, 1);
    listResults.mockClear();

    expect(listByStage(upsertRecords(collection, [card]), 1)).toHaveLength(1001);
    expect(listResults).toHaveBeenCalledTimes(1);
  });

  test('recomputes for other arguments', () => {
    const listByStage = memoizeByShard(filterByStage);
    listByStage(collection, 1);

    expect(listByStage(collection, 2)).toEqual([]);
  });
});
