import type { Favorite, FavoriteState } from '@freguesia/core/api/favorites';
import { useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { api, fetchJson } from '@/lib/api';
import { FAVORITES_QUERY_KEY } from '@/lib/storefront-queries';
import { showErrorToast } from '@/lib/toast';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

function getFavoriteQueryKey(businessId: string): QueryKey {
  return ['favorite', businessId];
}

/** Refetches whenever `enabled` turns true. */
export function useFavorites(enabled: boolean): PagedQuery<Favorite> {
  return usePagedQuery({
    queryKey: FAVORITES_QUERY_KEY,
    path: '/favorites',
    enabled,
    meta: { persist: true },
  });
}

export function useIsFavorite(businessId: string): boolean {
  const { data } = useQuery({
    queryKey: getFavoriteQueryKey(businessId),
    queryFn: ({ signal }) => fetchJson<FavoriteState>(`/favorites/${businessId}`, { signal }),
    meta: { persist: true },
  });
  return data?.isFavorite ?? false;
}

/** Shows each toggle at once, and returns to `isSaved`, the confirmed state, if it fails. */
export function useFavoriteToggle(
  businessId: string,
  isSaved: boolean,
): FavoriteState & { toggle: () => void } {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (isFavorite: boolean) =>
      api(`/favorites/${businessId}`, { method: isFavorite ? 'PUT' : 'DELETE' }),
    // Sends rapid toggles in order, so that the last one wins.
    scope: { id: `favorite-${businessId}` },
    onSuccess: async (_reply, isFavorite) => {
      const queryKey = getFavoriteQueryKey(businessId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<FavoriteState>(queryKey, { isFavorite });
      await queryClient.invalidateQueries({ queryKey: FAVORITES_QUERY_KEY });
    },
    onError: showErrorToast,
  });
  const isFavorite = mutation.isPending ? mutation.variables : isSaved;
  return { isFavorite, toggle: () => mutation.mutate(!isFavorite) };
}
