import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WordBook } from '../../api/generated/types.gen';
import { MINUTE_MS } from '../../domain/time';
import { useAppDispatch } from '../hooks';
import { downloadRequiredBooks, refreshCatalog } from './contentThunks';

/**
 * Keeps the catalog and the downloaded books current, and reports the state of that request. Read
 * the books with `selectCatalog`, which also has them offline.
 */
export function useCatalogQuery(): Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'> {
  const dispatch = useAppDispatch();
  return useQuery<WordBook[]>({
    queryKey: ['books'],
    staleTime: MINUTE_MS,
    refetchOnReconnect: 'always',
    // By default, a caller that reads no field also renders when the query becomes stale.
    notifyOnChangeProps: ['error', 'isFetching'],
    async queryFn() {
      const catalog = await dispatch(refreshCatalog());
      dispatch(downloadRequiredBooks());
      return catalog;
    },
  });
}
