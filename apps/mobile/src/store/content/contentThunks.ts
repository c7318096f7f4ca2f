import { fetchBooks, fetchWordPage } from '../../api/books';
import { toRequestFailure } from '../../api/errors';
import type { WordBook, WordPage } from '../../api/generated/types.gen';
import type { AppThunk } from '../types';
import { readCachedValue, writeCachedValue } from './contentCache';
import { selectIsDownloadNeeded, selectRequiredBookIds } from './contentSelectors';
import {
  type BookContent,
  bookContentLoaded,
  catalogLoaded,
  downloadChanged,
} from './contentSlice';

const CATALOG_CACHE_KEY = 'catalog';

/** Concurrent pages share the bandwidth, so more of them would time out on a slow connection. */
const CONCURRENT_PAGE_COUNT = 4;

function getBookCacheKey(bookId: string): string {
  return `books/${bookId}`;
}

export function loadCachedContent(): AppThunk {
  return (dispatch, _getState, { services: { cacheStorage } }) => {
    const catalog = readCachedValue<WordBook[]>(cacheStorage, CATALOG_CACHE_KEY);
    if (catalog === null) {
      return;
    }
    dispatch(catalogLoaded(catalog));
    for (const book of catalog) {
      const content = readCachedValue<BookContent>(cacheStorage, getBookCacheKey(book.id));
      if (content !== null) {
        dispatch(bookContentLoaded(content));
      }
    }
  };
}

export function refreshCatalog(): AppThunk<Promise<WordBook[]>> {
  return async (dispatch, getState, { api, services }) => {
    const catalog = await fetchBooks(api);
    // An equal catalog keeps its reference, so that the word indexes are not rebuilt.
    if (JSON.stringify(catalog) !== JSON.stringify(getState().content.catalog)) {
      writeCachedValue(services.cacheStorage, CATALOG_CACHE_KEY, catalog);
      dispatch(catalogLoaded(catalog));
    }
    return catalog;
  };
}

function fetchAllPages(bookId: string): AppThunk<Promise<[WordPage, ...WordPage[]]>> {
  return async (dispatch, _getState, { api }) => {
    function reportProgress(progress: number): void {
      dispatch(downloadChanged({ bookId, download: { status: 'downloading', progress } }));
    }

    reportProgress(0);
    const firstPage = await fetchWordPage(api, bookId, 1);
    const { pageCount } = firstPage;
    const laterPages: WordPage[] = [];
    for (let page = 2; page <= pageCount; page += CONCURRENT_PAGE_COUNT) {
      reportProgress((page - 1) / pageCount);
      const requests = Array.from(
        { length: Math.min(CONCURRENT_PAGE_COUNT, pageCount - page + 1) },
        (_, offset) => fetchWordPage(api, bookId, page + offset),
      );
      laterPages.push(...(await Promise.all(requests)));
    }
    return [firstPage, ...laterPages];
  };
}

/**
 * Downloads the book unless it is locked, current or already downloading. The cached words are
 * replaced only by every page of one version. A failure is stored as the book's download state.
 */
export function downloadBook(bookId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    function reportFailure(code: string): void {
      dispatch(downloadChanged({ bookId, download: { status: 'failed', code } }));
    }

    if (!selectIsDownloadNeeded(getState(), bookId)) {
      return;
    }
    try {
      const pages = await dispatch(fetchAllPages(bookId));
      const { version } = pages[0];
      const content = { bookId, version, words: pages.flatMap((page) => page.words) };
      if (pages.some((page) => page.version !== version)) {
        reportFailure('book_changed');
      } else if (writeCachedValue(services.cacheStorage, getBookCacheKey(bookId), content)) {
        dispatch(bookContentLoaded(content));
      } else {
        reportFailure('cache_write_failed');
      }
    } catch (error) {
      reportFailure(toRequestFailure(error).code);
    }
  };
}

/** Downloads the active book, the books of stored cards, and new versions of cached books. */
export function downloadRequiredBooks(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const bookId of selectRequiredBookIds(getState())) {
      await dispatch(downloadBook(bookId));
    }
  };
}
