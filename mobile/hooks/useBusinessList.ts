import type { BusinessSummary } from '@freguesia/core/api/businesses';
import type { ItemMatch, ItemSearchPage } from '@freguesia/core/api/discovery';
import type { Page } from '@freguesia/core/api/pages';
import { MINUTE_MS } from '@freguesia/core/durations';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deduplicateById, filterBusinesses, type BusinessFilters } from '@/lib/business-filters';
import { BUSINESS_LIST_QUERY_KEY } from '@/lib/storefront-queries';
import { useAddresses } from './useAddresses';
import { useIsOnline } from './useIsOnline';
import { usePagedSelection, type PagedQuery } from './usePagedQuery';

export interface BusinessMatches {
  business: BusinessSummary;
  items: ItemMatch[];
}

/** The businesses of every cached list, least recently fetched first. */
function listCachedBusinesses(queryClient: QueryClient): BusinessSummary[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: BUSINESS_LIST_QUERY_KEY })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as InfiniteData<Page<BusinessSummary>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items);
}

/** A business that closes between two requests is on both pages. */
function listBusinesses({ pages }: InfiniteData<Page<BusinessSummary>>): BusinessSummary[] {
  return deduplicateById(pages.flatMap((page) => page.items));
}

/** Offline, `filters` apply to every business seen before, so that categories, search and sorting still work. */
export function useBusinessList(filters: BusinessFilters): PagedQuery<BusinessSummary> {
  const { cityId, category, searchText, sort, origin } = filters;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isOriginPending = useAddresses().isPending;
  const query = usePagedSelection(
    {
      queryKey: BUSINESS_LIST_QUERY_KEY,
      path: '/businesses',
      params: { cityId, category, q: searchText || undefined, sort, lat: origin?.lat, lng: origin?.lng },
      enabled: !isOriginPending,
      // Businesses open and close while the list is on screen.
      refetchInterval: isFocused ? MINUTE_MS : undefined,
      keepPrevious: true,
      meta: { persist: searchText === '' },
    },
    listBusinesses,
  );

  const cachedItems = useMemo(() => {
    const cached = isOnline ? [] : listCachedBusinesses(queryClient);
    const hasCity = cached.some((business) => business.cityId === filters.cityId);
    return hasCity ? filterBusinesses(cached, filters) : undefined;
  }, [isOnline, queryClient, filters]);
  return cachedItems ? { ...query, items: cachedItems } : query;
}

function groupByBusiness({ pages }: InfiniteData<ItemSearchPage>): BusinessMatches[] {
  const items = deduplicateById(pages.flatMap((page) => page.items));
  return deduplicateById(pages.flatMap((page) => page.businesses)).map((business) => ({
    business,
    items: items.filter((item) => item.businessId === business.id),
  }));
}

export function useItemSearch({
  cityId,
  category,
  searchText,
  sort,
  origin,
}: BusinessFilters): PagedQuery<BusinessMatches> {
  return usePagedSelection(
    {
      queryKey: ['item-search'],
      path: '/search',
      params: { cityId, category, q: searchText, sort, lat: origin?.lat, lng: origin?.lng },
      keepPrevious: true,
    },
    groupByBusiness,
  );
}
