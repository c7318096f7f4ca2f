import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PaperSummary } from '../../api/generated/types.gen';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../hooks';
import { downloadPaperCatalog, readCachedPaperCatalog } from './paperCache';

/** `data` is the cached catalog until a request succeeds. */
export function usePaperCatalogQuery(): UseQueryResult<PaperSummary[]> {
  const dispatch = useAppDispatch();
  const { cacheStorage } = useServices();
  return useQuery({
    queryKey: ['paperCatalog'],
    queryFn: () => dispatch(downloadPaperCatalog()),
    initialData: () => readCachedPaperCatalog(cacheStorage) ?? undefined,
    refetchOnReconnect: true,
  });
}
