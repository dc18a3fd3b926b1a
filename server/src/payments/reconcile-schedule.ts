import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import type { OrderWithPayment } from '../orders/locks';
import { getGraceDeadline } from './payment-rules';

export const POLL_INTERVAL_MS = 5 * SECOND_MS;
const MAX_PENDING_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 15 * MINUTE_MS;

/**
 * A settled charge is read again after these delays, in case a webhook was lost. A paid one may be paid
 * twice or reversed; a closed or declined one may receive a payment that was in flight.
 */
const PAID_FOLLOW_UP_DELAYS_MS = [HOUR_MS, 6 * DAY_MS, 90 * DAY_MS];
const UNPAID_FOLLOW_UP_DELAYS_MS = [
  // Every 10 seconds for 5 minutes.
  ...Array.from({ length: 30 }, (_, index) => (index + 1) * 10 * SECOND_MS),
  HOUR_MS,
  DAY_MS,
];

/** When to read the charge next, given both rows as updated by the read made at `requestedAt`. */
export function scheduleReconciliation({ order, payment }: OrderWithPayment, requestedAt: Date): Date | null {
  const backoffMs = POLL_INTERVAL_MS * 2 ** payment.retryCount;
  if (order.status === 'pending_payment') {
    const deadline = requestedAt < order.paymentExpiresAt ? order.paymentExpiresAt : getGraceDeadline(order);
    return min([deadline, addMilliseconds(requestedAt, Math.min(backoffMs, MAX_PENDING_DELAY_MS))]);
  }
  if (payment.retryCount > 0) return addMilliseconds(requestedAt, Math.min(backoffMs, MAX_DELAY_MS));

  const { settledAt } = payment;
  // The charge was never created, so no one can pay it.
  if (settledAt === null) return null;
  const delaysMs = payment.status === 'paid' ? PAID_FOLLOW_UP_DELAYS_MS : UNPAID_FOLLOW_UP_DELAYS_MS;
  return (
    delaysMs.map((delayMs) => addMilliseconds(settledAt, delayMs)).find((time) => time > requestedAt) ?? null
  );
}
