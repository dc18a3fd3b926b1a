import type { CardSheet, Order, PixChargeReply } from '@freguesia/core/api/orders';
import { SECOND_MS } from '@freguesia/core/durations';
import { isFinalStatus } from '@freguesia/core/order-states';
import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Platform } from 'react-native';
import { api, fetchJson } from '@/lib/api';
import { openCardSheet } from '@/lib/card-sheet';
import { getApiError } from '@/lib/errors';
import { i18n } from '@/lib/i18n';
import { cacheOrder, getOrderQueryKey } from '@/lib/orders/order-queries';
import { showErrorToast, showToast } from '@/lib/toast';

export const ORDER_POLL_INTERVAL_MS = 5 * SECOND_MS;
const CARD_MUTATION_KEY = ['card-sheet'];

/** A failed payment can still gain a refund, when money arrives late. */
function isSettled({ status, refunds }: Order): boolean {
  return (
    isFinalStatus(status) &&
    status !== 'payment_failed' &&
    refunds.every((refund) => refund.status === 'done')
  );
}

/** Polls the order until it is settled. Disabled while `orderId` is undefined. */
export function useOrder(orderId: string | undefined): UseQueryResult<Order> {
  return useQuery({
    queryKey: getOrderQueryKey(orderId),
    queryFn: ({ signal }) => fetchJson<Order>(`/orders/${orderId}`, { signal }),
    enabled: orderId !== undefined,
    refetchInterval: ({ state }) => {
      const isMissing = getApiError(state.error)?.code === 'not_found';
      return isMissing || (state.data && isSettled(state.data)) ? false : ORDER_POLL_INTERVAL_MS;
    },
    meta: { persist: true },
  });
}

/** A query, because the route returns the same code when repeated. */
export function usePixCharge(orderId: string): UseQueryResult<PixChargeReply> {
  return useQuery({
    queryKey: ['pix-charge', orderId],
    queryFn: async () => (await api.post<PixChargeReply>(`/orders/${orderId}/pix`)).data,
    staleTime: Infinity,
    meta: { persist: true },
  });
}

export function useCardPayment(): { payByCard: (orderId: string) => void; isOpening: boolean } {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: CARD_MUTATION_KEY,
    mutationFn: async (orderId: string) => {
      const params = { returnTo: Platform.OS === 'web' ? 'web' : 'app' };
      const { data } = await api.post<CardSheet>(`/orders/${orderId}/card`, undefined, { params });
      await openCardSheet(data.url, orderId);
    },
    onError: showErrorToast,
    onSettled: (_data, _error, orderId) =>
      void queryClient.invalidateQueries({ queryKey: getOrderQueryKey(orderId) }),
  });
  return {
    payByCard: (orderId) => {
      if (!queryClient.isMutating({ mutationKey: CARD_MUTATION_KEY })) mutate(orderId);
    },
    isOpening: useIsMutating({ mutationKey: CARD_MUTATION_KEY }) > 0,
  };
}

export function useCancelOrder(orderId: string): UseMutationResult<Order, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      (await api.patch<Order>(`/orders/${orderId}/status`, { status: 'cancelled' })).data,
    onSuccess: (order) => cacheOrder(queryClient, order),
    onError: (error) => {
      if (getApiError(error)?.code === 'status_conflict')
        showToast(i18n.t('orders.cancel.tooLate'), 'danger');
      else showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey: getOrderQueryKey(orderId) });
    },
  });
}
