import type { Paper, PaperSummary } from '../../api/generated/types.gen';
import { fetchPaper, fetchPaperCatalog } from '../../api/papers';
import type { KeyValueStorage } from '../../services/storage';
import { readCachedValue, writeCachedValue } from '../content/contentCache';
import { sendPremiumRequest } from '../premium/sendPremiumRequest';
import type { AppThunk } from '../types';
import { selectDraft } from './paperSelectors';

const CATALOG_CACHE_KEY = 'paper-catalog';

function getPaperCacheKey(paperId: string): string {
  return `papers/${paperId}`;
}

export function readCachedPaperCatalog(cacheStorage: KeyValueStorage): PaperSummary[] | null {
  return readCachedValue(cacheStorage, CATALOG_CACHE_KEY);
}

export function readCachedPaper(cacheStorage: KeyValueStorage, paperId: string): Paper | null {
  return readCachedValue(cacheStorage, getPaperCacheKey(paperId));
}

export function downloadPaperCatalog(): AppThunk<Promise<PaperSummary[]>> {
  return async (_dispatch, _getState, { api, services }) => {
    const catalog = await fetchPaperCatalog(api);
    writeCachedValue(services.cacheStorage, CATALOG_CACHE_KEY, catalog);
    return catalog;
  };
}

/**
 * Resolves to the cached paper, or to null when it could not be stored. The cached copy is not
 * replaced while it has a draft, so an attempt ends on the version that it started on.
 */
export function downloadPaper(paperId: string): AppThunk<Promise<Paper | null>> {
  return async (dispatch, getState, { services: { cacheStorage } }) => {
    const paper = await dispatch(sendPremiumRequest((api) => fetchPaper(api, paperId)));
    const cachedPaper = readCachedPaper(cacheStorage, paperId);
    if (cachedPaper !== null && selectDraft(getState(), paperId) !== undefined) {
      return cachedPaper;
    }
    return writeCachedValue(cacheStorage, getPaperCacheKey(paperId), paper) ? paper : cachedPaper;
  };
}
