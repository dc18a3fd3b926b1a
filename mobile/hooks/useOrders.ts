import type { Order } from '@freguesia/core/api/orders';
import type { Page } from '@freguesia/core/api/pages';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchJson } from '@/lib/api';
import { ORDERS_QUERY_KEY } from '@/lib/orders/order-queries';
import { ORDER_POLL_INTERVAL_MS } from './useOrder';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const ORDER_FILTERS = ['all', 'active', 'finished'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const HISTORY_QUERY_KEY = [...ORDERS_QUERY_KEY, 'history'];

/** The customer's live orders, newest first. Polls while there are any and the screen is focused. */
export function useActiveOrders(): Order[] | undefined {
  return useQuery({
    queryKey: [...ORDERS_QUERY_KEY, 'active'],
    queryFn: ({ signal }) => fetchJson<Page<Order>>('/orders', { params: { filter: 'active' }, signal }),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.items.length ? ORDER_POLL_INTERVAL_MS : false),
  }).data?.items;
}

/** Only the few live orders are polled; the loaded pages are refetched when one of those changes. */
export function useOrderHistory(filter: OrderFilter): PagedQuery<Order> {
  const queryClient = useQueryClient();
  const activeOrders = useActiveOrders();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY }, { cancelRefetch: false });
  }, [activeOrders, queryClient]);

  return usePagedQuery<Order>({
    queryKey: HISTORY_QUERY_KEY,
    path: '/orders',
    params: { filter: filter === 'all' ? undefined : filter },
    enabled: useIsFocused(),
    meta: { persist: filter === 'all' },
  });
}
