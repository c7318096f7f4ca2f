import { KANA_PATTERN } from '../kana';
import type { ColumnMapping } from './columns';
import { hasReading, isPlausibleSpelling, parseSpelling } from './furigana';

const CJK_PATTERN = /[ぁ-ゖァ-ヺ一-鿿]/;
const LESSON_PATTERN = /^第.{1,5}[课課]$/;
const PART_OF_SPEECH_PATTERN =
  /^[[【（(]?([一二三五][类段]|[イナいな])?(名|[自他]?[动動]|[自他][一五サカ]|形容?[动動]?|副|代|助|连体?|接续?|感?叹|数量?)[词詞]?([^ぁ-ゖ一-鿿].{0,8})?$/;

/** Punctuation, the Unicode ranges of simplified radicals, and other frequent Simplified forms. */
const CHINESE_ONLY_PATTERN =
  /[，；、。,;纟-缵见-觑讠-谶贝-赣车-辚钅-镶门-阛页-颧饣-馕马-骧鱼-鳤鸟-鹴们这个为么东乐书买卖亲从你发变吃吗头对开时爱电现经习动华图场飞风气长过还进远运边应样樱]/;

interface Cell {
  text: string;
  row: string[];
}

interface Column {
  index: number;
  /** The non-empty cells. */
  cells: Cell[];
}

/** The count of cells that satisfy `predicate`, minus the count of those that do not. */
function scoreColumn({ cells }: Column, predicate: (cell: Cell) => boolean): number {
  return 2 * cells.filter(predicate).length - cells.length;
}

function matchesMostCells(column: Column, pattern: RegExp): boolean {
  return scoreColumn(column, ({ text }) => pattern.test(text)) > 0;
}

function isChinese(column: Column): boolean {
  return !matchesMostCells(column, KANA_PATTERN);
}

function findKanaColumn(columns: Column[]): Column | undefined {
  const isReading = ({ text }: Cell): boolean => hasReading(text);
  const candidates = columns.filter(({ cells }) => cells.some(isReading));
  const scores = candidates.map((column) => scoreColumn(column, isReading));
  return candidates[scores.indexOf(Math.max(...scores))];
}

function isSpellingOf(text: string, readingText = ''): boolean {
  const reading = parseSpelling(readingText);
  if (reading?.kanji) {
    return text === reading.kanji;
  }
  const isPlausible = reading === null || isPlausibleSpelling({ kanji: text, kana: reading.kana });
  return hasReading(text) || (isPlausible && !CHINESE_ONLY_PATTERN.test(text));
}

/**
 * Kana in a column that fits the readings prove that it is Japanese. A column of Han characters
 * alone can equally be the meaning, so it is chosen only if another column remains for that.
 */
function findKanjiColumn(columns: Column[], kanaIndex: number): Column | undefined {
  const isSpelling = ({ text, row }: Cell): boolean => isSpellingOf(text, row[kanaIndex]);
  const candidates = columns.filter((column) => scoreColumn(column, isSpelling) > 0);
  const japaneseColumn = candidates.find(({ cells }) =>
    cells.some((cell) => KANA_PATTERN.test(cell.text) && isSpelling(cell)),
  );
  const hanColumns = candidates.filter((column) =>
    columns.some(
      (other) =>
        other !== column && isChinese(other) && 2 * other.cells.length > column.cells.length,
    ),
  );
  return (
    japaneseColumn ??
    hanColumns.find(({ index }) => index === kanaIndex - 1) ??
    hanColumns.find(({ cells }) => cells.every(isSpelling))
  );
}

/** Infers the mapping from the cells. Numbers, romaji, lessons and parts of speech get no field. */
export function inferMapping(rows: string[][], columnIndexes: number[]): ColumnMapping {
  const columns = columnIndexes.map((index) => ({
    index,
    cells: rows.map((row) => ({ text: row[index] ?? '', row })).filter(({ text }) => text !== ''),
  }));
  const kana = findKanaColumn(columns);
  const textColumns = columns.filter(
    (column) =>
      column !== kana &&
      matchesMostCells(column, CJK_PATTERN) &&
      !matchesMostCells(column, LESSON_PATTERN) &&
      !matchesMostCells(column, PART_OF_SPEECH_PATTERN),
  );
  const kanji = findKanjiColumn(textColumns, kana?.index ?? Infinity);
  const otherColumns = textColumns.filter((column) => column !== kanji);
  const meaning = otherColumns.find(isChinese) ?? otherColumns[0];
  const note = otherColumns.find((column) => column !== meaning);
  return { kanji: kanji?.index, kana: kana?.index, meaningZh: meaning?.index, note: note?.index };
}
