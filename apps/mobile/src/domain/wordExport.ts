import Papa from 'papaparse';

import { WORD_FIELD_LABELS, WORD_FIELDS } from './customWord';
import { getExplanation, getGloss, type StudyWord } from './studyWord';

export type ExportedWord = StudyWord & { wrongCount?: number };

/**
 * Papa Parse's default pattern misses multi-line cells and full-width signs. Matching leading
 * apostrophes as well makes the escaping reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Starts with a byte order mark, without which Excel does not decode the file as UTF-8. */
export function formatWordsCsv(words: ExportedWord[]): string {
  const labels = WORD_FIELDS.map((field) => WORD_FIELD_LABELS[field]);
  const hasWrongCounts = words.some((word) => word.wrongCount !== undefined);
  const fields = hasWrongCounts ? [...labels, '答错次数'] : labels;
  const data = words.map((word) => [
    word.kanji,
    word.kana,
    getGloss(word),
    word.note ?? getExplanation(word),
    word.wrongCount,
  ]);
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
