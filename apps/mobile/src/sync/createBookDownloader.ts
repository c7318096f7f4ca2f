import { selectRequiredBookIds } from '../store/content/contentSelectors';
import { selectBook } from '../store/content/contentSlice';
import { downloadRequiredBooks, refreshCatalog } from '../store/content/contentThunks';
import type { AppStore } from '../store/types';

/**
 * Returns a function that starts the downloads that the pulled cards and settings need. It rejects
 * when the catalog lacks one of their books and cannot be refreshed.
 */
export function createBookDownloader({ dispatch, getState }: AppStore): () => Promise<void> {
  // An unpublished book never enters the catalog, so each id causes at most one refresh.
  const checkedBookIds = new Set<string>();

  return async () => {
    const unknownBookIds = selectRequiredBookIds(getState()).filter(
      (bookId) => selectBook(getState(), bookId) === undefined && !checkedBookIds.has(bookId),
    );
    if (unknownBookIds.length > 0) {
      await dispatch(refreshCatalog());
      unknownBookIds.forEach((bookId) => checkedBookIds.add(bookId));
    }
    // Not awaited, so that a long download does not delay the next sync.
    dispatch(downloadRequiredBooks());
  };
}
