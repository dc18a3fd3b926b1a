import type { Business } from '@freguesia/core/api/businesses';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

export function getBusinessQueryKey(businessId: string | undefined): QueryKey {
  return ['business', businessId];
}

/** Disabled while `businessId` is undefined. */
export function useBusiness(
  businessId: string | undefined,
  options?: { refetchInterval?: number },
): UseQueryResult<Business> {
  return useQuery({
    queryKey: getBusinessQueryKey(businessId),
    queryFn: ({ signal }) => fetchJson<Business>(`/businesses/${businessId}`, { signal }),
    enabled: businessId !== undefined,
    meta: { persist: true },
    ...options,
  });
}
