import type { PushMessage } from '@freguesia/core/api/notifications';
import { isMerchantNotification } from '@freguesia/core/notification-kinds';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useGateways } from '@/context/gateways';
import { COUNTER_QUERY_KEY } from '@/lib/counter/counter-queries';
import { getOrderQueryKey, ORDERS_QUERY_KEY } from '@/lib/orders/order-queries';
import { openNotification } from '@/lib/push/open-notification';
import { showToast } from '@/lib/toast';
import { getBusinessQueryKey } from './useBusiness';
import { NOTIFICATIONS_QUERY_KEY } from './useNotifications';
import { useOptionalUser } from './useUser';

function listAffectedQueryKeys({ kind, orderId, businessId }: PushMessage): QueryKey[] {
  if (kind === 'business_paused' && businessId) return [COUNTER_QUERY_KEY, getBusinessQueryKey(businessId)];
  if (isMerchantNotification(kind)) return [COUNTER_QUERY_KEY];
  return orderId ? [getOrderQueryKey(orderId), ORDERS_QUERY_KEY] : [];
}

/** Invalidating alone would keep a first fetch that is in flight, and its reply may predate the message. */
async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

function handleMessage(queryClient: QueryClient, message: PushMessage): void {
  for (const queryKey of [...listAffectedQueryKeys(message), NOTIFICATIONS_QUERY_KEY]) {
    void refreshQueries(queryClient, queryKey);
  }
  // An invitation, a payout or a suspension may affect any screen.
  if (message.kind === 'general') void queryClient.invalidateQueries();
  // The order leaves the counter's screen, so say why even when notifications are off.
  const isOrderLost = message.kind === 'order_cancelled' || message.kind === 'order_timed_out';
  if (isOrderLost && !message.read) showToast(message.body, 'danger');
}

/** Connects the push gateway to the signed-in user's queries and to navigation. Mounted once. */
export function usePush(): void {
  const { push } = useGateways();
  const queryClient = useQueryClient();
  const user = useOptionalUser();
  // Waiting for a city keeps the permission prompt from colliding with City select's location prompt.
  const isEnabled = Boolean(user?.notificationsEnabled && (user.cityId || user.memberships.length > 0));

  useEffect(() => push.setEnabled(isEnabled), [push, isEnabled]);

  useEffect(() => {
    void push.register();
    return push.onMessage(({ type, message }) => {
      if (type === 'opened') openNotification(message);
      else handleMessage(queryClient, message);
    });
  }, [push, queryClient]);
}
