import { buildQuestion } from '../../dev/testing/paperBuilders';
import type { PaperQuestion } from '../api/generated/types.gen';
import { hasChineseOptions, parseStem, splitQuotedSpans, splitUnderlinedSpans } from './paperText';

test('the first of several stem lines is the instruction', () => {
  expect(parseStem('选出答案。\nA：はい。\nB：いいえ。')).toEqual({
    instruction: '选出答案。',
    sentence: 'A：はい。\nB：いいえ。',
  });
});

test('a stem of one line has no instruction', () => {
  expect(parseStem('雨です。')).toEqual({ instruction: null, sentence: '雨です。' });
});

test('each part in 【】 is marked, without its brackets', () => {
  expect(splitUnderlinedSpans('【雨】と【雪】')).toEqual([
    { text: '雨', isMarked: true },
    { text: 'と', isMarked: false },
    { text: '雪', isMarked: true },
  ]);
});

test('an unclosed 【 stays plain text', () => {
  expect(splitUnderlinedSpans('【雨です')).toEqual([{ text: '【雨です', isMarked: false }]);
});

test('a quotation in 「」 is marked, with its brackets', () => {
  expect(splitQuotedSpans('写作「直す」')).toEqual([
    { text: '写作', isMarked: false },
    { text: '「直す」', isMarked: true },
  ]);
});

test.each<[string, PaperQuestion['options'], boolean]>([
  ['选出画线词语在句中的意思。', ['时间', '右', '家庭', '风'], true],
  ['选出画线词语在句中的意思。', ['在（いる的敬语）', '右', '家庭', '风'], true],
  ['选出画线词语的正确写法。', ['直', '骨', '雲', '電'], false],
  ['选出与画线词语意思最相近的一项。', ['用意', '用事', '用心', '用途'], false],
  ['画线部分是什么意思？', ['早く帰る', '遅く帰る', '休む', '欠席'], false],
])('hasChineseOptions for %s with %j is %s', (instruction, options, expected) => {
  const question = buildQuestion(1, { stem: `${instruction}\n【準備】`, options });

  expect(hasChineseOptions(question)).toBe(expected);
});
