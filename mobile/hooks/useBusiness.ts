import type { Business } from '@freguesia/core/api/businesses';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

export function getBusinessQueryKey(businessId: string | undefined): QueryKey {
  return ['business', businessId];
}

export function getBusinessQueryOptions(businessId: string | undefined): UseQueryOptions<Business> {
  return {
    queryKey: getBusinessQueryKey(businessId),
    queryFn: ({ signal }) => fetchJson<Business>(`/businesses/${businessId}`, { signal }),
    meta: { persist: true },
  };
}

/** Disabled while `businessId` is undefined. */
export function useBusiness(
  businessId: string | undefined,
  options?: { refetchInterval?: number },
): UseQueryResult<Business> {
  return useQuery({ ...getBusinessQueryOptions(businessId), enabled: businessId !== undefined, ...options });
}
