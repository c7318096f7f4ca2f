import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import type { Content } from '../dev/server/content';
import type { Paper, Word } from '../src/api/generated/types.gen';
import { zPaper, zWord, zWordBook } from '../src/api/generated/zod.gen';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../../server/dev/sample_content');

const zCoverLine = z.string().nullable().default(null);
const zCatalog = z.object({
  books: zWordBook
    .omit({ wordCount: true, version: true })
    .extend({ series: zCoverLine, level: zCoverLine })
    .array(),
});

type WordRow = Partial<Record<string, string>>;

/** Equals `Word.build_default_id` on the server; the contract suite compares the two. */
function calculateIdSuffix({ kanji = '', kana }: WordRow): string {
  return createHash('sha256').update(`${kanji}\t${kana}`).digest('hex').slice(0, 12);
}

function readWords(directory: string, bookId: string): Word[] {
  const csv = readFileSync(path.join(directory, `${bookId}.csv`), 'utf8');
  const rows = Papa.parse<WordRow>(csv, { header: true, skipEmptyLines: true }).data;
  return rows.map((row, index) =>
    zWord.parse({
      id: `${bookId}:${row.id || calculateIdSuffix(row)}`,
      bookId,
      kanji: row.kanji || null,
      kana: row.kana,
      meaningZh: row.meaning_zh,
      pos: row.pos,
      exampleJa: row.example_ja || null,
      exampleZh: row.example_zh || null,
      order: index + 1,
      lesson: row.lesson ? Number(row.lesson) : null,
      pitchAccent: row.pitch_accent ? Number(row.pitch_accent) : null,
      // The server derives it with OpenCC.
      searchKey: null,
    }),
  );
}

function readPapers(directory: string): Paper[] {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .map((json) => zPaper.parse(JSON.parse(json)));
}

/** Reads a directory of editor files whose books are CSV, as `publish_content` would. */
export function readContentDirectory(directory: string): Content {
  const toml = readFileSync(path.join(directory, 'catalog.toml'), 'utf8');
  const { books } = zCatalog.parse(parseToml(toml));
  return {
    books: books.map((book) => ({ ...book, words: readWords(directory, book.id) })),
    papers: readPapers(path.join(directory, 'papers')),
  };
}
