import type { Config } from '@freguesia/core/api/config';
import { MINUTE_MS } from '@freguesia/core/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

export const CONFIG_QUERY_KEY = ['config'];

export function useConfig(): UseQueryResult<Config> {
  return useQuery({
    queryKey: CONFIG_QUERY_KEY,
    queryFn: () => fetchJson<Config>('/config'),
    staleTime: MINUTE_MS,
    meta: { persist: true },
  });
}

/** E-mail is always on offer; phone codes need an SMS gateway. */
export function useCanSendSms(): boolean {
  return useConfig().data?.signInMethods.includes('phone') ?? false;
}
