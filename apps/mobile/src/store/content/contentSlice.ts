import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Word, WordBook } from '../../api/generated/types.gen';

/** Every word of one version of a book. */
export interface BookContent {
  bookId: string;
  version: number;
  words: Word[];
}

export type BookDownload =
  { status: 'downloading'; progress: number } | { status: 'failed'; code: string };

interface ContentState {
  /** Null until the first successful request. */
  catalog: WordBook[] | null;
  contentByBookId: Record<string, BookContent>;
  downloadsByBookId: Record<string, BookDownload>;
}

const initialState: ContentState = { catalog: null, contentByBookId: {}, downloadsByBookId: {} };

const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    catalogLoaded(state, action: PayloadAction<WordBook[]>) {
      state.catalog = action.payload;
    },
    bookContentLoaded(state, { payload: content }: PayloadAction<BookContent>) {
      // A shallow freeze stops Immer from traversing every word.
      state.contentByBookId[content.bookId] = freeze(content);
      delete state.downloadsByBookId[content.bookId];
    },
    downloadChanged(state, action: PayloadAction<{ bookId: string; download: BookDownload }>) {
      state.downloadsByBookId[action.payload.bookId] = action.payload.download;
    },
  },
  selectors: {
    selectCatalog: (state) => state.catalog,
    selectContentByBookId: (state) => state.contentByBookId,
    selectBook: (state, bookId: string | null) => state.catalog?.find(({ id }) => id === bookId),
    selectBookContent: (state, bookId: string) => state.contentByBookId[bookId],
    selectBookDownload: (state, bookId: string) => state.downloadsByBookId[bookId],
  },
});

export const contentReducer = contentSlice.reducer;
export const { catalogLoaded, bookContentLoaded, downloadChanged } = contentSlice.actions;
export const {
  selectCatalog,
  selectContentByBookId,
  selectBook,
  selectBookContent,
  selectBookDownload,
} = contentSlice.selectors;
