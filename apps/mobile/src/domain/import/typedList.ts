import { hasReading } from './furigana';
import type { TableRow } from './rows';

const LIST_MARKER_PATTERN = /^(\d{1,4}[.．、)）](?!\d)|[-*•] )\s*/;

function removeListMarker(row: TableRow): TableRow {
  const [firstCell = '', ...otherCells] = row.cells;
  return { ...row, cells: [firstCell.replace(LIST_MARKER_PATTERN, ''), ...otherCells] };
}

/** Splits at both kinds of comma, but only if that is what separates the reading of the row. */
function splitMixedCommas(row: TableRow): TableRow {
  if (row.cells.some(hasReading)) {
    return row;
  }
  const cells = row.cells.flatMap((cell) => cell.split(/[,，]/)).map((cell) => cell.trim());
  return cells.some(hasReading) ? { ...row, cells } : row;
}

/** Aligns a word that has no kanji cell: `パン,面包` below `猫,ねこ,猫`. */
function insertOmittedKanjiCells(rows: TableRow[]): TableRow[] {
  const fullRows = rows.filter(({ cells }) => hasReading(cells[1]) && cells.length > 2);
  if (fullRows.length === 0) {
    return rows;
  }
  const fullCellCount = Math.min(...fullRows.map(({ cells }) => cells.length));
  return rows.map((row) =>
    row.cells.length === fullCellCount - 1 && hasReading(row.cells[0]) && !hasReading(row.cells[1])
      ? { ...row, cells: ['', ...row.cells] }
      : row,
  );
}

/** Removes the irregularities of a list that was typed by hand. */
export function normalizeTypedRows(rows: TableRow[]): TableRow[] {
  const markedRows = rows.filter(({ cells }) => LIST_MARKER_PATTERN.test(cells[0] ?? ''));
  const isMarkedList = markedRows.length > Math.max(1, rows.length / 2);
  const unmarkedRows = isMarkedList ? rows.map(removeListMarker) : rows;
  return insertOmittedKanjiCells(unmarkedRows.map(splitMixedCommas));
}
