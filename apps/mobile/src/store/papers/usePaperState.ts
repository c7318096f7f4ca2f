import { useQuery } from '@tanstack/react-query';

import { toRequestFailure } from '../../api/errors';
import type { Paper } from '../../api/generated/types.gen';
import { useServices } from '../../services/ServicesContext';
import { selectUser } from '../account/accountSlice';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectIsPremium } from '../premium/premiumSlice';
import { downloadPaper, readCachedPaper } from './paperCache';

export type UnavailablePaperState =
  | { status: 'signedOut' }
  | { status: 'locked' }
  | { status: 'loading' }
  | { status: 'failed'; code: string; retryDownload: () => void };

type PaperState = UnavailablePaperState | { status: 'ready'; paper: Paper };

/**
 * Downloads the paper unless it is cached. With `checksForUpdate`, a cached paper is downloaded
 * again, and stays `ready` whether or not that succeeds.
 */
export function usePaperState(paperId: string, { checksForUpdate = false } = {}): PaperState {
  const dispatch = useAppDispatch();
  const { cacheStorage } = useServices();
  const isPremium = useAppSelector(selectIsPremium);
  const isSignedIn = useAppSelector(selectUser) !== null;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['paper', paperId],
    queryFn: () => dispatch(downloadPaper(paperId)),
    initialData: () => readCachedPaper(cacheStorage, paperId) ?? undefined,
    staleTime: checksForUpdate ? 0 : Infinity,
    refetchOnReconnect: true,
    enabled: isPremium,
  });

  if (!isPremium) {
    return { status: isSignedIn ? 'locked' : 'signedOut' };
  }
  if (data) {
    return { status: 'ready', paper: data };
  }
  if (isFetching) {
    return { status: 'loading' };
  }
  const code = error === null ? 'cache_write_failed' : toRequestFailure(error).code;
  return { status: 'failed', code, retryDownload: refetch };
}
