import type { Page } from '@freguesia/core/api/pages';
import type { Slot } from '@freguesia/core/api/slots';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

export function useSlots(businessId: string): UseQueryResult<Slot[]> {
  return useQuery({
    queryKey: ['slots', businessId],
    queryFn: async ({ signal }) =>
      (await fetchJson<Page<Slot>>(`/businesses/${businessId}/slots`, { signal })).items,
    // A cached list would offer slots that have passed or filled.
    gcTime: 0,
  });
}
