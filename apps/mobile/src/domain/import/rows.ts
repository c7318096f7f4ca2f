import Papa from 'papaparse';

import { unescapeFormula } from '../wordExport';
import { containsHtml, convertHtmlToText, readAnkiDirectives, removeSoundTags } from './anki';
import { parseHeader } from './columns';
import { hasReading } from './furigana';

/** In order of preference. */
const DELIMITERS = ['\t', ',', '，', ';', '|'];
const DELIMITER_SAMPLE_LENGTH = 10_000;
const DELIMITER_SAMPLE_ROW_COUNT = 50;

export interface TableRow {
  /** The line of the pasted text on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
  hasUnbalancedQuotes: boolean;
}

/** Ranks a delimiter by `rows`, its result: a header decides, then the count of readings. */
function scoreDelimiter(rows: string[][]): number {
  const splitRows = rows.filter((cells) => cells.length > 1);
  if (splitRows.some((cells) => parseHeader(cells) !== null)) {
    return Infinity;
  }
  const wordRows = splitRows.filter((cells) =>
    cells.some((cell) => hasReading(decodeCell(cell, true))),
  );
  return splitRows.length === 0 ? -1 : wordRows.length;
}

/** Papa Parse's own detection compares cell counts, so it splits at the commas inside meanings. */
function detectDelimiter(text: string, declaredDelimiter?: string): string | undefined {
  const delimiters = declaredDelimiter ? [declaredDelimiter, ...DELIMITERS] : DELIMITERS;
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = delimiters.map((delimiter) =>
    scoreDelimiter(
      Papa.parse<string[]>(sample, { delimiter, preview: DELIMITER_SAMPLE_ROW_COUNT }).data,
    ),
  );
  return delimiters[scores.indexOf(Math.max(...scores))];
}

/** Papa Parse recognises a quoted cell only directly after the delimiter, so not in `a, "b,c"`. */
function removeSpacesBeforeQuotes(text: string): string {
  return text.replace(/, +("[^"]*")|"[^"]*"/g, (match, quotedCell?: string) =>
    quotedCell === undefined ? match : `,${quotedCell}`,
  );
}

function decodeCell(cell: string, isHtml: boolean): string {
  return unescapeFormula(removeSoundTags(isHtml ? convertHtmlToText(cell) : cell));
}

/** The first `maxRowCount` non-empty rows of `text`, with each cell as plain text. */
export function readRows(text: string, maxRowCount: number): TableRow[] {
  const { body, metadataIndexes, ...directives } = readAnkiDirectives(
    text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n'),
  );
  const delimiter = detectDelimiter(body, directives.delimiter);
  // Older versions of Anki write tab-separated HTML without directives.
  const isHtml = directives.isHtml ?? (delimiter === '\t' && containsHtml(body));
  const rows: TableRow[] = [];
  let lineNumber = 1;

  Papa.parse<string[]>(removeSpacesBeforeQuotes(body), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const cells = data.map((cell, index) =>
        metadataIndexes.includes(index) ? '' : decodeCell(cell, isHtml),
      );
      if (cells.some((cell) => cell !== '')) {
        rows.push({ lineNumber, cells, hasUnbalancedQuotes: errors.length > 0 });
      }
      lineNumber += data.join('').split('\n').length;
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}
