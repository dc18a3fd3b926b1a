import type { Page } from '@freguesia/core/api/pages';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

interface PagedQueryOptions {
  /** `params` is appended to it. */
  queryKey: QueryKey;
  path: string;
  params?: Record<string, string | number | boolean | null | undefined>;
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  meta?: QueryMeta;
  /** Keeps the current items on screen while those for new `params` load. */
  keepPrevious?: boolean;
}

export interface PagedQuery<Item> {
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a route that returns `{items, nextCursor}`. */
export function usePagedQuery<Item>(options: PagedQueryOptions): PagedQuery<Item> {
  return usePagedSelection(options, flattenPages<Item>);
}

/** Like `usePagedQuery`, with `select` deriving the items from the pages. Keep its identity stable. */
export function usePagedSelection<Reply extends Page<unknown>, Item>(
  { queryKey, path, params, keepPrevious, ...options }: PagedQueryOptions,
  select: (data: InfiniteData<Reply>) => Item[],
): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, params ?? {}],
    queryFn: ({ pageParam, signal }) =>
      fetchJson<Reply>(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  // Offline, the previous items would stay on screen as if they matched the new `params`.
  const items = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const { error, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  return {
    items,
    error,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    loadMore: () => {
      if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
    },
    refetch: () => query.refetch(),
  };
}
