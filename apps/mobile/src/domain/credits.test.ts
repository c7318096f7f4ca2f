import { mergeAttributions } from './credits';

test('a source of several books is listed once', () => {
  const attributions = [
    '词表：甲（MIT）。释义：丙（BSD）、丁（MIT）。',
    '词表：乙。释义：丙（BSD）。',
  ];

  expect(mergeAttributions(attributions)).toEqual([
    { subject: '词表', sources: ['甲（MIT）', '乙'] },
    { subject: '释义', sources: ['丙（BSD）', '丁（MIT）'] },
  ]);
});

test('a sentence without a subject is kept, after the sources', () => {
  expect(mergeAttributions(['内容经过筛选。', '词表：甲。'])).toEqual([
    { subject: '词表', sources: ['甲'] },
    { subject: '说明', sources: ['内容经过筛选'] },
  ]);
});

test('an empty attribution gives no credit', () => {
  expect(mergeAttributions([''])).toEqual([]);
});
