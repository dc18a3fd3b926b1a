import type { BusinessOrderFilter } from '@freguesia/core/api/counter';
import type { LineAdjustment, StatusChange } from '@freguesia/core/api/order-inputs';
import type { Order } from '@freguesia/core/api/orders';
import type { Page } from '@freguesia/core/api/pages';
import { SECOND_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, fetchJson } from '@/lib/api';
import { getConflictMessage } from '@/lib/counter/conflict-message';
import { COUNTER_POLL_INTERVAL_MS, COUNTER_QUERY_KEY } from '@/lib/counter/counter-queries';
import { getApiError } from '@/lib/errors';
import { i18n } from '@/lib/i18n';
import { getServerNow } from '@/lib/server-time';
import { showErrorToast, showToast } from '@/lib/toast';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** For the agenda and finished orders, where nothing is urgent. */
const SLOW_POLL_INTERVAL_MS = 15 * SECOND_MS;
/** The next step's button replaces the one just pressed, and steps cannot be undone. */
const DOUBLE_TAP_GUARD_MS = 400;

function getListQueryKey(businessId: string, filter: BusinessOrderFilter): QueryKey {
  return [...COUNTER_QUERY_KEY, 'orders', businessId, filter];
}

function getDetailQueryKey(orderId: string): QueryKey {
  return [...COUNTER_QUERY_KEY, 'order', orderId];
}

/** Polls while the screen is focused. Active orders are loaded in full, so that none is left on a later page. */
export function useBusinessOrders(businessId: string, filter: BusinessOrderFilter): PagedQuery<Order> {
  const isActive = filter === 'active';
  const query = usePagedQuery<Order>({
    queryKey: getListQueryKey(businessId, filter),
    path: `/businesses/${businessId}/orders`,
    params: { filter, limit: isActive ? LIMITS.maxPageSize : undefined },
    refetchInterval: isActive ? COUNTER_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
  useEffect(() => {
    if (isActive && !query.error) query.loadMore();
  }, [isActive, query]);
  return query;
}

export function useBusinessOrder(orderId: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: getDetailQueryKey(orderId),
    queryFn: ({ signal }) => fetchJson<Order>(`/orders/${orderId}`, { signal }),
    refetchInterval: (query) =>
      getApiError(query.state.error)?.code !== 'not_found' && COUNTER_POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
}

/** Shows the order that the server returned at once, in place of any poll that started before the change. */
async function cacheBusinessOrder(queryClient: QueryClient, order: Order): Promise<void> {
  await queryClient.cancelQueries({ queryKey: COUNTER_QUERY_KEY });
  queryClient.setQueryData(getDetailQueryKey(order.id), order);
  queryClient.setQueriesData<InfiniteData<Page<Order>>>(
    { queryKey: getListQueryKey(order.businessId, 'active') },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === order.id ? order : item)),
        })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: COUNTER_QUERY_KEY });
}

async function handleOrderError(queryClient: QueryClient, error: unknown): Promise<void> {
  const apiError = getApiError(error);
  if (apiError?.code !== 'status_conflict') return showErrorToast(error);
  const currentOrder = apiError.order as Order;
  showToast(getConflictMessage(currentOrder), 'danger');
  await cacheBusinessOrder(queryClient, currentOrder);
}

export function useChangeOrderStatus(orderId: string): UseMutationResult<Order, Error, StatusChange> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (change) => (await api.patch<Order>(`/orders/${orderId}/status`, change)).data,
    onSuccess: async (order) => {
      const { code, status } = order;
      if (order.prepareAt && new Date(order.prepareAt) > getServerNow())
        showToast(i18n.t('counter.movedToAgenda', { code }));
      if (status === 'rejected' || status === 'cancelled')
        showToast(i18n.t(`counter.${status}.done`, { code }), 'info');
      await cacheBusinessOrder(queryClient, order);
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_GUARD_MS));
    },
    onError: (error) => handleOrderError(queryClient, error),
  });
}

export function useAdjustOrderLine(orderId: string): UseMutationResult<Order, Error, LineAdjustment> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (adjustment) =>
      (await api.post<Order>(`/orders/${orderId}/adjustments`, adjustment)).data,
    onSuccess: (order) => {
      showToast(i18n.t('counter.missing.done'));
      return cacheBusinessOrder(queryClient, order);
    },
    onError: (error) => {
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey: COUNTER_QUERY_KEY });
    },
  });
}
