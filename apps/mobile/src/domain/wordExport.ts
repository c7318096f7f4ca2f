import Papa from 'papaparse';

import { getExplanation, getGloss, type StudyWord } from './studyWord';

export type ExportedWord = StudyWord & { wrongCount?: number };

/**
 * Papa Parse's default pattern misses multi-line cells and full-width signs. Matching leading
 * apostrophes as well makes the escaping reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Starts with a byte order mark, without which Excel does not decode the file as UTF-8. */
export function formatWordsCsv(words: ExportedWord[]): string {
  const hasWrongCounts = words.some((word) => word.wrongCount !== undefined);
  const fields = ['汉字', '假名', '释义', '笔记', ...(hasWrongCounts ? ['答错次数'] : [])];
  const data = words.map((word) => [
    word.kanji,
    word.kana,
    getGloss(word),
    word.note ?? getExplanation(word),
    word.wrongCount,
  ]);
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
