import { buildWord } from '../../dev/testing/builders';
import { formatWordsCsv } from './wordExport';

test('writes a byte order mark, a header and CRLF line ends', () => {
  const words = [buildWord({ kanji: '猫' }), { ...buildWord(), note: '宠物' }];

  expect(formatWordsCsv(words)).toBe('\ufeff汉字,假名,释义,笔记\r\n猫,ねこ,猫,\r\n,ねこ,猫,宠物');
});

test('adds a column for wrong counts', () => {
  expect(formatWordsCsv([{ ...buildWord(), wrongCount: 3 }])).toBe(
    '\ufeff汉字,假名,释义,笔记,答错次数\r\n,ねこ,猫,,3',
  );
});

test('writes the explanation of a grammar point as its note', () => {
  const word = buildWord({ kana: 'ばかり', meaningZh: '刚刚\n接在た形之后' });

  expect(formatWordsCsv([word])).toContain(',ばかり,刚刚,接在た形之后');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+1\n第二行'])(
  'escapes the formula %j',
  (note) => {
    expect(formatWordsCsv([{ ...buildWord(), note }])).toContain(`,猫,"'${note}"`);
  },
);
