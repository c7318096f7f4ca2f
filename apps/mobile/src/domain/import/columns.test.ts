import { assignColumn } from './columns';

const mapping = { kanji: 0, kana: 1, meaningZh: 2 };

test('assigning a used column swaps the two fields', () => {
  expect(assignColumn(mapping, 'meaningZh', 0)).toEqual({ kanji: 2, kana: 1, meaningZh: 0 });
});

test('assigning a free column changes no other field', () => {
  expect(assignColumn(mapping, 'meaningZh', 3)).toEqual({ kanji: 0, kana: 1, meaningZh: 3 });
});

test('removing a column gives it to no other field', () => {
  expect(assignColumn(mapping, 'kanji', undefined)).toEqual({ kana: 1, meaningZh: 2 });
});
