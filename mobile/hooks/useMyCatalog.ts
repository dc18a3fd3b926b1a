import type { Catalog } from '@freguesia/core/api/catalog';
import { MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getCatalogQueryOptions } from './useCatalog';
import { useMembership } from './useMyBusiness';

/** The selected business's catalog. It is polled because orders change stock and staff change availability. */
export function useMyCatalog(): UseQueryResult<Catalog> {
  return useQuery({
    ...getCatalogQueryOptions(useMembership().businessId),
    enabled: useIsFocused(),
    staleTime: 15 * SECOND_MS,
    refetchInterval: MINUTE_MS,
  });
}

interface CatalogCache {
  businessId: string;
  /** Edits the cached catalog, which saves downloading thousands of items after each change. */
  updateCatalog: (update: (catalog: Catalog) => Catalog) => Promise<void>;
  refetchCatalog: () => void;
}

export function useMyCatalogCache(): CatalogCache {
  const queryClient = useQueryClient();
  const { businessId } = useMembership();
  const { queryKey } = getCatalogQueryOptions(businessId);
  return {
    businessId,
    updateCatalog: async (update) => {
      // A reply already in flight may predate the change.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Catalog>(queryKey, (catalog) => catalog && update(catalog));
    },
    refetchCatalog: () => void queryClient.invalidateQueries({ queryKey }),
  };
}
