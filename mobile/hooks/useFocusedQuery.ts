import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

interface FocusedQueryOptions {
  params?: Record<string, string | boolean | undefined>;
  refetchInterval?: number;
}

/** Drawer screens stay mounted, so this query pauses while its screen is hidden and refetches on return. */
export function useFocusedQuery<Data>(
  scope: string,
  path: string,
  { params, refetchInterval }: FocusedQueryOptions = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [scope, path, params],
    queryFn: ({ signal }) => fetchJson<Data>(path, { params, signal }),
    enabled: useIsFocused(),
    refetchInterval,
  });
}

export function useFocusedPagedQuery<Item>(
  scope: string,
  path: string,
  options?: FocusedQueryOptions,
): PagedQuery<Item> {
  return usePagedQuery({ queryKey: [scope, path], path, enabled: useIsFocused(), ...options });
}
