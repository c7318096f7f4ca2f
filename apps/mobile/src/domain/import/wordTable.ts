import type { WordDraft, WordField } from '../customWord';
import { type ColumnMapping, parseHeader } from './columns';
import { hasReading, parseSpelling } from './furigana';
import { inferMapping } from './inferMapping';
import { readRows, type TableRow } from './rows';
import { normalizeTypedRows } from './typedList';

export const MAX_IMPORT_ROW_COUNT = 2000;
const MAX_TEXT_LENGTH = 2_000_000;
const MAX_COLUMN_COUNT = 50;
/** The header must be among this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 10;
const INFERENCE_ROW_COUNT = 100;

export interface WordTable {
  /** The rows below the header. */
  rows: TableRow[];
  /** The non-empty columns, each with its first value. */
  columns: { index: number; sample: string }[];
  /** The cell count of the header, or else of the median row. */
  expectedCellCount: number;
  hasHeader: boolean;
  mapping: ColumnMapping;
}

export type TableFailure =
  | { code: 'empty' | 'tooLong' | 'tooManyRows' | 'singleColumn' }
  | { code: 'unbalancedQuotes'; lineNumber: number };

/** Rows above the header are a title, unless one of them is a word. */
function findHeaderIndex(rows: TableRow[]): number {
  const index = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(({ cells }) => parseHeader(cells) !== null || isWordRow(cells));
  return parseHeader(rows[index]?.cells ?? []) === null ? -1 : index;
}

function isWordRow(cells: string[]): boolean {
  return countValues(cells) > 1 && cells.some(hasReading);
}

export function countValues(cells: string[]): number {
  return cells.filter((cell) => cell !== '').length;
}

function listColumns(rows: TableRow[]): WordTable['columns'] {
  const cellCount = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(cellCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    index,
    sample: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
  })).filter(({ sample }) => sample !== '');
}

function getMedianCellCount(rows: TableRow[]): number {
  const cellCounts = rows.map(({ cells }) => cells.length).sort((first, second) => first - second);
  return cellCounts[Math.floor((rows.length - 1) / 2)] ?? 0;
}

/** A required field that the header does not name takes its inferred column, if that is free. */
function completeMapping(
  headerMapping: ColumnMapping,
  inferredMapping: ColumnMapping,
): ColumnMapping {
  const headerIndexes: (number | undefined)[] = Object.values(headerMapping);
  const [kana, meaningZh] = [inferredMapping.kana, inferredMapping.meaningZh].map((index) =>
    headerIndexes.includes(index) ? undefined : index,
  );
  return { kana, meaningZh, ...headerMapping };
}

function buildTable(rows: TableRow[], headerCells: string[]): WordTable {
  const columns = listColumns(rows);
  const headerMapping = parseHeader(headerCells);
  const sampleRows = rows.slice(0, INFERENCE_ROW_COUNT).map(({ cells }) => cells);
  const inferredMapping = inferMapping(
    sampleRows.some(isWordRow) ? sampleRows.filter(isWordRow) : sampleRows,
    columns.map(({ index }) => index),
  );
  return {
    rows,
    columns,
    expectedCellCount: headerMapping === null ? getMedianCellCount(rows) : headerCells.length,
    hasHeader: headerMapping !== null,
    mapping:
      headerMapping === null ? inferredMapping : completeMapping(headerMapping, inferredMapping),
  };
}

/** Parses rows that were copied from a spreadsheet, a CSV file or an Anki text export. */
export function parseWordTable(text: string): WordTable | TableFailure {
  if (text.length > MAX_TEXT_LENGTH) {
    return { code: 'tooLong' };
  }
  const allRows = readRows(text, HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1);
  const headerIndex = findHeaderIndex(allRows);
  const headerCells = allRows[headerIndex]?.cells ?? [];
  const bodyRows = allRows.slice(headerIndex + 1);
  if (bodyRows.length > MAX_IMPORT_ROW_COUNT) {
    return { code: 'tooManyRows' };
  }
  // An unclosed quote absorbs the following lines, so no later row is reliable.
  const malformedRow = allRows.find((row) => row.hasUnbalancedQuotes);
  if (malformedRow !== undefined) {
    return { code: 'unbalancedQuotes', lineNumber: malformedRow.lineNumber };
  }
  const rows = bodyRows.filter(({ cells }) => cells.join() !== headerCells.join());
  if (rows.length === 0) {
    return { code: 'empty' };
  }
  if (rows.every(({ cells }) => countValues(cells) === 1)) {
    return { code: 'singleColumn' };
  }
  return buildTable(normalizeTypedRows(rows), headerCells);
}

/** True if an unquoted delimiter has split a value of the row. */
export function hasExtraCells(cells: string[], { mapping, expectedCellCount }: WordTable): boolean {
  const mappedIndexes = Object.values(mapping);
  return cells.some(
    (cell, index) => cell !== '' && index >= expectedCellCount && !mappedIndexes.includes(index),
  );
}

/** Furigana in either the kanji cell or the kana cell supplies both fields. */
export function readDraft(cells: string[], mapping: ColumnMapping): WordDraft {
  const getCell = (field: WordField): string => cells[mapping[field] ?? -1] ?? '';
  const kanjiSpelling = parseSpelling(getCell('kanji'));
  const kanaSpelling = getCell('kana') === '' ? kanjiSpelling : parseSpelling(getCell('kana'));
  return {
    kanji: kanjiSpelling?.kanji || getCell('kanji') || (kanaSpelling?.kanji ?? ''),
    kana: kanaSpelling?.kana ?? getCell('kana'),
    meaningZh: getCell('meaningZh'),
    note: getCell('note'),
  };
}
