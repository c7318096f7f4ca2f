import { useEffect } from 'react';

import type { Word, WordBook } from '../../api/generated/types.gen';
import { useServices } from '../../services/ServicesContext';
import { selectIsBookLocked } from '../../store/content/contentSelectors';
import {
  type BookDownload,
  selectBook,
  selectBookContent,
  selectBookDownload,
} from '../../store/content/contentSlice';
import { downloadBook } from '../../store/content/contentThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

type ListedBookState = BookDownload | { status: 'locked' } | { status: 'ready'; words: Word[] };

export type BookState = { status: 'unlisted' } | (ListedBookState & { book: WordBook });

/**
 * Downloads the book when it is missing or outdated, and reports whether it can be studied. A
 * cached version stays `ready` while its successor downloads.
 */
export function useBookState(bookId: string): BookState {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const book = useAppSelector((state) => selectBook(state, bookId));
  const isLocked = useAppSelector((state) => selectIsBookLocked(state, bookId));
  const content = useAppSelector((state) => selectBookContent(state, bookId));
  const download = useAppSelector((state) => selectBookDownload(state, bookId));

  useEffect(() => {
    dispatch(downloadBook(bookId));
    return network.subscribe((isOnline) => isOnline && dispatch(downloadBook(bookId)));
  }, [book, bookId, dispatch, isLocked, network]);

  if (book === undefined) {
    return { status: 'unlisted' };
  }
  if (isLocked) {
    return { status: 'locked', book };
  }
  if (content !== undefined) {
    return { status: 'ready', book, words: content.words };
  }
  return { ...(download ?? { status: 'downloading', progress: 0 }), book };
}
