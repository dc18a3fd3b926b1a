import type { ServedCity } from '@freguesia/core/api/discovery';
import type { Page } from '@freguesia/core/api/pages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

export function useServedCities(): UseQueryResult<Page<ServedCity>> {
  return useQuery({
    queryKey: ['served-cities'],
    queryFn: () => fetchJson<Page<ServedCity>>('/cities/served'),
  });
}
