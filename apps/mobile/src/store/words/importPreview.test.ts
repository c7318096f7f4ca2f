import fc from 'fast-check';

import { buildCustomWord, buildWord } from '../../../dev/testing/builders';
import { getDuplicateKey } from '../../domain/customWord';
import { parseWordTable, type WordTable } from '../../domain/import/wordTable';
import { convertCustomWord } from '../../domain/studyWord';
import { formatWordsCsv } from '../../domain/wordExport';
import { customWordSchema } from './customWordSchema';
import { buildImportPreview } from './importPreview';

const HEADER = '汉字,假名,释义';

function previewImport(text: string, existingKeys = new Set<string>()) {
  return buildImportPreview(parseWordTable(text) as WordTable, existingKeys);
}

test.each([
  ['猫,,猫', '请填写假名'],
  ['猫,neko,猫', '假名只能包含平假名或片假名'],
  ['猫,ねこ,', '请填写释义'],
  ['猫,neko,', '假名只能包含平假名或片假名；请填写释义'],
  [`猫,ねこ,${'猫'.repeat(201)}`, '释义最多 200 个字'],
  ['猫 ねこ 猫', '只有一列，至少需要假名和释义'],
  ['約束,やくそく,约定,承诺', '列数太多，释义里的逗号请改成分号'],
])('invalid row %# has its reason and line number', (row, reason) => {
  const { invalidRows } = previewImport(`${HEADER}\n桜,さくら,樱花\n${row}`);

  expect(invalidRows).toMatchObject([{ lineNumber: 3, reason }]);
});

test('a row with more cells than the others is invalid without a header too', () => {
  const text = '桜，さくら，樱花\n猫，ねこ，猫\n約束，やくそく，约定，承诺，约会';

  expect(previewImport(text).invalidRows).toMatchObject([{ lineNumber: 3 }]);
});

test('a stored word is a duplicate', () => {
  const existingKeys = new Set([getDuplicateKey(buildCustomWord({ kanji: '桜' }))]);

  expect(previewImport('桜,さくら,樱', existingKeys)).toMatchObject({
    newRows: [],
    duplicateRows: [{ reason: '已添加过' }],
  });
});

test('a repeated row refers to its first line', () => {
  const { duplicateRows } = previewImport('猫,ねこ,猫\n桜,さくら,樱花\n猫,ねこ,小猫');

  expect(duplicateRows).toMatchObject([{ lineNumber: 3, reason: '同第 1 行' }]);
});

test.each(['はし,桥\nはし,筷子', '上手,じょうず,擅长\n上手,うわて,高明'])(
  'the two words of %j are not duplicates',
  (text) => {
    expect(previewImport(text).newRows).toHaveLength(2);
  },
);

test('an export of wrong words imports without its counts', () => {
  const csv = formatWordsCsv([{ ...buildWord({ kanji: '猫' }), wrongCount: 3 }]);

  expect(previewImport(csv).newRows).toMatchObject([
    { word: { kanji: '猫', kana: 'ねこ', meaningZh: '猫', note: null } },
  ]);
});

test('any valid word is unchanged by an export and an import', () => {
  const unit = fc.constantFrom(
    ...'猫ねa1 ,，;|"\'=+-@#\t\n',
    '<b>',
    '</b>',
    '&nbsp;',
    '#html:true',
  );
  const text = fc.string({ unit, maxLength: 4 });
  const drafts = fc.record({ kanji: text, kana: fc.constant('ねこ'), meaningZh: text, note: text });

  fc.assert(
    fc.property(drafts, (draft) => {
      const { data: content } = customWordSchema.safeParse(draft);
      fc.pre(content !== undefined);
      const csv = formatWordsCsv([convertCustomWord(buildCustomWord(content))]);

      expect(previewImport(csv).newRows).toMatchObject([{ word: content }]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
