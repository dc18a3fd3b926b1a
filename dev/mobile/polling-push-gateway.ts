import type { PushMessage } from '@freguesia/core/api/notifications';
import type { Order } from '@freguesia/core/api/orders';
import type { Page } from '@freguesia/core/api/pages';
import { SECOND_MS } from '@freguesia/core/durations';
import type { OrderStatus } from '@freguesia/core/order-states';
import { QueryObserver } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { createPushGateway, type Notifier, type PushGateway } from '@/lib/push/push-gateway';
import { getServerNow } from '@/lib/server-time';
import { sessionStore } from '@/lib/session';

function createStatusMessage(order: Order): PushMessage {
  return {
    id: `${order.id}:${order.status}`,
    userId: order.customerId ?? '',
    orderId: order.id,
    businessId: order.businessId,
    kind: order.status,
    title: i18n.t(`common.orderStatuses.${order.status}`),
    body: i18n.t('orders.orderCode', { code: order.code }),
    sentAt: getServerNow().toISOString(),
    read: false,
    isSilent: false,
  };
}

function watchOrderStatuses(listener: (message: PushMessage) => void, intervalMs: number): () => void {
  const statusesByOrderId = new Map<string, OrderStatus>();
  const observer = new QueryObserver(sessionStore.get().queryClient, {
    queryKey: ['polled-orders'],
    queryFn: ({ signal }) => fetchJson<Page<Order>>('/orders', { signal }),
    refetchInterval: intervalMs,
  });
  return observer.subscribe(({ data }) => {
    for (const order of data?.items ?? []) {
      const previousStatus = statusesByOrderId.get(order.id) ?? order.status;
      statusesByOrderId.set(order.id, order.status);
      if (previousStatus !== order.status) listener(createStatusMessage(order));
    }
  });
}

/** A gateway that needs no dispatch: it polls the customer's orders and notifies of each status change. */
export function createPollingPushGateway(notifier: Notifier, intervalMs = 5 * SECOND_MS): PushGateway {
  return createPushGateway(
    { register: async () => null, subscribe: (listener) => watchOrderStatuses(listener, intervalMs) },
    notifier,
  );
}
