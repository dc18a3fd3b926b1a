import type { Order } from '@freguesia/core/api/orders';
import { isFinalStatus, REFUNDED_STATUSES } from '@freguesia/core/order-states';
import { formatDateTime, formatTime } from '../format';
import { i18n } from '../i18n';

function isAwaitingPickup({ status, mode }: Order): boolean {
  return status === 'ready' && mode === 'pickup';
}

export function getOrderHeadline(order: Order): string {
  return i18n.t(`orders.headlines.${isAwaitingPickup(order) ? 'ready_pickup' : order.status}`);
}

/** The sentence under the headline: what happens next, or why the order ended. */
export function getOrderDetail(order: Order): string | undefined {
  if (order.status === 'paid' && order.acceptExpiresAt)
    return i18n.t('orders.details.acceptBy', {
      time: formatTime(order.acceptExpiresAt, order.business.timeZone),
    });
  if (isAwaitingPickup(order)) return i18n.t('orders.details.pickupCode', { code: order.code });
  if (!REFUNDED_STATUSES.includes(order.status)) return undefined;
  if (order.rejectReason) return i18n.t('orders.details.reason', { reason: order.rejectReason });
  return i18n.t(
    order.status === 'rejected' ? 'orders.details.acceptTimeout' : 'orders.details.cancelledByYou',
  );
}

/** The scheduled or estimated time, while the customer is still waiting for it. */
export function getExpectedTime(order: Order): { label: string; time: string } | undefined {
  const instant = order.scheduledFor ?? order.estimatedAt;
  if (!instant || isFinalStatus(order.status) || isAwaitingPickup(order)) return undefined;
  return {
    label: i18n.t(`orders.times.${order.scheduledFor ? 'scheduled' : order.mode}`),
    time: formatDateTime(instant, order.business.timeZone),
  };
}

/** "Expected at 14:18", or the day and time of a scheduled order. */
export function summarizeExpectedTime(order: Order): string | undefined {
  const expectedTime = getExpectedTime(order);
  if (!expectedTime || order.scheduledFor || !order.estimatedAt) return expectedTime?.time;
  return i18n.t('orders.times.expectedAt', { time: formatTime(order.estimatedAt, order.business.timeZone) });
}

/** "1× Margherita, 2× Guaraná". The no-break space keeps each quantity with its name. */
export function summarizeLines(lines: readonly { qty: number; name: string }[]): string {
  return lines.map(({ qty, name }) => `${qty}×\u00a0${name}`).join(', ');
}
