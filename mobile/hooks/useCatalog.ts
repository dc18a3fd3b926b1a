import type { Catalog } from '@freguesia/core/api/catalog';
import { MINUTE_MS } from '@freguesia/core/durations';
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchJson } from '@/lib/api';
import { loadSavedCatalog, saveCatalog } from '@/lib/catalog-storage';
import { useUser } from './useUser';

export function getCatalogQueryOptions(businessId: string): UseQueryOptions<Catalog> {
  return {
    queryKey: ['catalog', businessId],
    queryFn: ({ signal }) => fetchJson<Catalog>(`/businesses/${businessId}/catalog`, { signal }),
    // A catalog can take megabytes of memory.
    gcTime: 15 * MINUTE_MS,
  };
}

/** Asks the server, whatever is cached. Offline it fails at once instead of waiting for the connection. */
export function fetchCurrentCatalog(queryClient: QueryClient, businessId: string): Promise<Catalog> {
  return queryClient.fetchQuery({
    ...getCatalogQueryOptions(businessId),
    networkMode: 'always',
    retry: false,
  });
}

/** A business's catalog. The copy saved on the device is shown until the server answers. */
export function useCatalog(businessId: string): UseQueryResult<Catalog> {
  const userId = useUser().id;
  const queryClient = useQueryClient();
  const query = useQuery(getCatalogQueryOptions(businessId));
  const { data: catalog, dataUpdatedAt } = query;
  const isFromServer = dataUpdatedAt > 0;

  useEffect(() => {
    const { queryKey } = getCatalogQueryOptions(businessId);
    if (queryClient.getQueryData(queryKey)) return;
    void loadSavedCatalog(userId, businessId).then((savedCatalog) => {
      if (savedCatalog && !queryClient.getQueryData(queryKey))
        queryClient.setQueryData(queryKey, savedCatalog, { updatedAt: 0 });
    });
  }, [queryClient, userId, businessId]);

  useEffect(() => {
    if (catalog && isFromServer) void saveCatalog(userId, businessId, catalog);
  }, [userId, businessId, catalog, isFromServer]);

  return query;
}
