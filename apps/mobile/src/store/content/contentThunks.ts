import pLimit, { type LimitFunction } from 'p-limit';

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
  selectBook,
  selectCatalog,
} from './contentSlice';

const CATALOG_CACHE_KEY = 'catalog';

/** Concurrent pages share the bandwidth, so more of them would time out on a slow connection. */
const CONCURRENT_PAGE_COUNT = 5;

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
    if (JSON.stringify(catalog) !== JSON.stringify(selectCatalog(getState()))) {
      writeCachedValue(services.cacheStorage, CATALOG_CACHE_KEY, catalog);
      dispatch(catalogLoaded(catalog));
    }
    return catalog;
  };
}

function fetchAllPages(
  bookId: string,
  limitConcurrency: LimitFunction,
): AppThunk<Promise<[WordPage, ...WordPage[]]>> {
  return async (dispatch, _getState, { api }) => {
    let receivedPageCount = 0;

    function reportProgress(progress: number): void {
      dispatch(downloadChanged({ bookId, download: { status: 'downloading', progress } }));
    }

    async function fetchPage(pageNumber: number): Promise<WordPage> {
      const page = await limitConcurrency(fetchWordPage, api, bookId, pageNumber);
      receivedPageCount += 1;
      reportProgress(receivedPageCount / page.pageCount);
      return page;
    }

    reportProgress(0);
    const firstPage = await fetchPage(1);
    const requests = Array.from({ length: firstPage.pageCount - 1 }, (_, index) =>
      fetchPage(index + 2),
    );
    // A failure is reported only after the last page, whose progress would overwrite it.
    await Promise.allSettled(requests);
    return [firstPage, ...(await Promise.all(requests))];
  };
}

/**
 * Downloads the book unless it is locked, current or already downloading. The cached words are
 * replaced only by every page of one version. A failure is stored as the book's download state.
 */
export function downloadBook(
  bookId: string,
  limitConcurrency = pLimit(CONCURRENT_PAGE_COUNT),
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    function reportFailure(code: string): void {
      dispatch(downloadChanged({ bookId, download: { status: 'failed', code } }));
    }

    if (!selectIsDownloadNeeded(getState(), bookId)) {
      return;
    }
    try {
      const pages = await dispatch(fetchAllPages(bookId, limitConcurrency));
      const { version } = pages[0];
      const content = { bookId, version, words: pages.flatMap((page) => page.words) };
      if (pages.some((page) => page.version !== version)) {
        reportFailure('book_changed');
      } else if (writeCachedValue(services.cacheStorage, getBookCacheKey(bookId), content)) {
        dispatch(bookContentLoaded(content));
      } else {
        reportFailure('cache_write_failed');
      }
      if (version !== selectBook(getState(), bookId)?.version) {
        await dispatch(refreshCatalog());
      }
    } catch (error) {
      reportFailure(toRequestFailure(error).code);
    }
  };
}

/** Downloads the active book, the books of stored cards, and new versions of cached books. */
export function downloadRequiredBooks(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const limitConcurrency = pLimit(CONCURRENT_PAGE_COUNT);
    const bookIds = selectRequiredBookIds(getState());
    await Promise.all(bookIds.map((bookId) => dispatch(downloadBook(bookId, limitConcurrency))));
  };
}
