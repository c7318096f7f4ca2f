import { getDuplicateKey, type WordContent } from '../../domain/customWord';
import {
  countValues,
  hasExtraCells,
  readDraft,
  type WordTable,
} from '../../domain/import/wordTable';
import { customWordSchema } from './customWordSchema';

interface NewRow {
  status: 'new';
  lineNumber: number;
  word: WordContent;
}

interface DuplicateRow {
  status: 'duplicate';
  lineNumber: number;
  word: WordContent;
  reason: string;
}

interface InvalidRow {
  status: 'invalid';
  lineNumber: number;
  cells: string[];
  reason: string;
}

export type PreviewRow = NewRow | DuplicateRow | InvalidRow;

export interface ImportPreview {
  newRows: NewRow[];
  duplicateRows: DuplicateRow[];
  invalidRows: InvalidRow[];
}

function validateRow(cells: string[], table: WordTable): WordContent | { reason: string } {
  if (countValues(cells) === 1) {
    return { reason: '只有一列，至少需要假名和释义' };
  }
  if (hasExtraCells(cells, table)) {
    return { reason: '列数太多，释义里的逗号请改成分号' };
  }
  const result = customWordSchema.safeParse(readDraft(cells, table.mapping));
  return result.success
    ? result.data
    : { reason: result.error.issues.map((issue) => issue.message).join('；') };
}

/** Classifies every row of `table`. `existingKeys` has the duplicate key of each stored word. */
export function buildImportPreview(
  table: WordTable,
  existingKeys: ReadonlySet<string>,
): ImportPreview {
  const preview: ImportPreview = { newRows: [], duplicateRows: [], invalidRows: [] };
  const lineNumbersByKey = new Map<string, number>();

  for (const { lineNumber, cells } of table.rows) {
    const result = validateRow(cells, table);
    if ('reason' in result) {
      preview.invalidRows.push({ status: 'invalid', lineNumber, cells, reason: result.reason });
      continue;
    }
    const key = getDuplicateKey(result);
    if (existingKeys.has(key) || lineNumbersByKey.has(key)) {
      const reason = existingKeys.has(key) ? '已添加过' : `同第 ${lineNumbersByKey.get(key)} 行`;
      preview.duplicateRows.push({ status: 'duplicate', lineNumber, word: result, reason });
    } else {
      lineNumbersByKey.set(key, lineNumber);
      preview.newRows.push({ status: 'new', lineNumber, word: result });
    }
  }
  return preview;
}
