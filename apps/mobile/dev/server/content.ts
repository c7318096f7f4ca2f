import type {
  Paper,
  PaperSummary,
  Word,
  WordBook,
  WordPage,
} from '../../src/api/generated/types.gen';
import { HttpError } from './http';

const WORDS_PER_PAGE = 500;

/** The server derives `wordCount` and `version`. */
export type BookWithWords = Omit<WordBook, 'wordCount' | 'version'> & { words: Word[] };

export interface Content {
  books: BookWithWords[];
  papers: Paper[];
}

export interface ContentStore {
  /** Adds `book` to the end of the catalog, or replaces it and raises its version. */
  publishBook(book: BookWithWords): void;
  publishPaper(paper: Paper): void;
  /** Removes the book or paper with this id. */
  unpublishContent(id: string): void;
  listBooks(): WordBook[];
  getBook(bookId: string): BookWithWords;
  getWordPage(bookId: string, page: number): WordPage;
  listPapers(): PaperSummary[];
  getPaper(paperId: string): Paper;
}

function getOrThrow<Value>(valuesById: Map<string, Value>, id: string): Value {
  const value = valuesById.get(id);
  if (value === undefined) {
    throw new HttpError(404, { code: 'not_found', detail: `No content has the id "${id}".` });
  }
  return value;
}

function summarizePaper({ sections, ...fields }: Paper): PaperSummary {
  return {
    ...fields,
    questionCount: sections.flatMap((section) => section.questions).length,
    timeMin: sections.reduce((sum, section) => sum + section.timeMin, 0),
  };
}

function comparePapers(first: Paper, second: Paper): number {
  return (
    second.level.localeCompare(first.level) ||
    second.year - first.year ||
    second.month - first.month ||
    first.id.localeCompare(second.id)
  );
}

export function createContentStore({ books, papers }: Content): ContentStore {
  const booksById = new Map(books.map((book) => [book.id, { ...book, version: 1 }]));
  const papersById = new Map(papers.map((paper) => [paper.id, paper]));

  return {
    publishBook(book) {
      booksById.set(book.id, { ...book, version: (booksById.get(book.id)?.version ?? 0) + 1 });
    },
    publishPaper(paper) {
      papersById.set(paper.id, paper);
    },
    unpublishContent(id) {
      booksById.delete(id);
      papersById.delete(id);
    },
    listBooks: () =>
      [...booksById.values()].map(({ words, ...fields }) => ({
        ...fields,
        wordCount: words.length,
      })),
    getBook: (bookId) => getOrThrow(booksById, bookId),
    getWordPage(bookId, page) {
      const { version, words } = getOrThrow(booksById, bookId);
      const pageCount = Math.ceil(words.length / WORDS_PER_PAGE);
      if (page > pageCount) {
        const detail = `page must be at most ${pageCount}, got ${page}.`;
        throw new HttpError(404, { code: 'not_found', detail });
      }
      const pageWords = words.slice((page - 1) * WORDS_PER_PAGE, page * WORDS_PER_PAGE);
      return { version, page, pageCount, words: pageWords };
    },
    listPapers: () => [...papersById.values()].sort(comparePapers).map(summarizePaper),
    getPaper: (paperId) => getOrThrow(papersById, paperId),
  };
}
