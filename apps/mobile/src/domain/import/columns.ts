import { WORD_FIELDS, type WordField } from '../customWord';

/** The column index of each field that has a column. */
export type ColumnMapping = Partial<Record<WordField, number>>;

/** An earlier name takes precedence when a header has several. */
const HEADER_NAMES: Record<WordField, string> = {
  kanji:
    '汉字 漢字 kanji 写法 表记 表記 单词 單詞 単語 词汇 日语 日文 日本語 word expression japanese',
  kana: '假名 仮名 kana かな 读音 讀音 读法 読み 読み方 よみ ふりがな 平假名 注音 发音 reading furigana',
  meaningZh:
    '释义 釋義 中文释义 中文意思 词义 意思 含义 中文 汉语 翻译 解释 意味 中国語 meaning meaningzh chinese definition',
  note: '笔记 筆記 备注 備註 備考 メモ note notes 例句 例文 example',
};

/** Null unless `cells` name at least two fields. */
export function parseHeader(cells: string[]): ColumnMapping | null {
  const names = cells.map((cell) =>
    cell
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\([^()]*\)|[\s_*:-]/g, ''),
  );
  const mapping: ColumnMapping = {};
  for (const field of WORD_FIELDS) {
    const name = HEADER_NAMES[field].split(' ').find((candidate) => names.includes(candidate));
    if (name !== undefined) {
      mapping[field] = names.indexOf(name);
    }
  }
  return Object.keys(mapping).length >= 2 ? mapping : null;
}

/** A field that had `columnIndex` gets the previous column of `field`. */
export function assignColumn(
  mapping: ColumnMapping,
  field: WordField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherField = WORD_FIELDS.find((candidate) => mapping[candidate] === columnIndex);
  return otherField === undefined || columnIndex === undefined
    ? { ...mapping, [field]: columnIndex }
    : { ...mapping, [otherField]: mapping[field], [field]: columnIndex };
}
