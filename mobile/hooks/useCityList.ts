import type * as cityList from '@freguesia/core/cities';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** The bundled list of cities, loaded on demand: a static import would add 85 KB to the web's first screen. */
export function useCityList(): UseQueryResult<typeof cityList> {
  return useQuery({
    queryKey: ['city-list'],
    queryFn: async () => await import('@freguesia/core/cities'),
    networkMode: 'offlineFirst',
    staleTime: 'static',
    structuralSharing: false,
  });
}
