import type { OrderInput } from '@freguesia/core/api/order-inputs';
import type { Order } from '@freguesia/core/api/orders';
import { PAYMENT_TIMEOUT_MS } from '@freguesia/core/durations';
import { UNPAID_STATUSES } from '@freguesia/core/order-states';
import { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { api, fetchJson } from '../api';
import { getServerNow } from '../server-time';
import { removePaidLines } from './cart';
import { cartStore, discardIfEmpty, type PlacementAttempt, saveCartState } from './cart-store';

/** Replies that prove no order exists for the key. After a 401, 429 or 5xx, an earlier send may have placed one. */
const REFUSAL_STATUSES = [400, 404, 409];

function isRefusal(error: unknown): boolean {
  return isAxiosError(error) && REFUSAL_STATUSES.some((status) => status === error.response?.status);
}

function isSameRequest(a: OrderInput, b: OrderInput): boolean {
  return (
    JSON.stringify({ ...a, replacesOrderId: undefined }) ===
    JSON.stringify({ ...b, replacesOrderId: undefined })
  );
}

function isPaid(order: Order): boolean {
  return !UNPAID_STATUSES.includes(order.status);
}

function isPayable(order: Order): boolean {
  return order.status === 'pending_payment' && new Date(order.paymentExpiresAt) > getServerNow();
}

/** If `order` was placed from the cart, takes its lines out once it is paid, or records that it failed. */
export async function recordPaymentOutcome(order: Order): Promise<void> {
  const { cart, unpaidOrder } = cartStore.get();
  if (unpaidOrder?.id !== order.id) return;
  if (order.status === 'payment_failed')
    await saveCartState({ unpaidOrder: { ...unpaidOrder, hasFailed: true } });
  if (!isPaid(order)) return;
  const remainingCart = cart?.businessId === order.businessId ? removePaidLines(cart, order.lines) : cart;
  await saveCartState({ cart: discardIfEmpty(remainingCart), unpaidOrder: null });
}

/** The saved attempt, unless an order that it placed would have expired by now. */
export function getUnresolvedAttempt(): PlacementAttempt | null {
  const { attempt } = cartStore.get();
  return attempt && Date.now() - Date.parse(attempt.sentAt) < PAYMENT_TIMEOUT_MS ? attempt : null;
}

/** Sends a saved attempt, and drops it only after a definite reply. */
export async function sendAttempt({ request, idempotencyKey }: PlacementAttempt): Promise<Order> {
  try {
    const { data: order } = await api.post<Order>('/orders', request, {
      headers: { 'Idempotency-Key': idempotencyKey },
    });
    const { id, paymentExpiresAt } = order;
    await saveCartState({ attempt: null, unpaidOrder: { id, request, paymentExpiresAt, hasFailed: false } });
    return order;
  } catch (error) {
    if (isRefusal(error)) await saveCartState({ attempt: null });
    throw error;
  }
}

/** The order that an earlier submission may have left, when this one could duplicate it. */
async function findEarlierOrder(request: OrderInput): Promise<Order | undefined> {
  const attempt = getUnresolvedAttempt();
  const { unpaidOrder } = cartStore.get();
  try {
    if (attempt?.request.businessId === request.businessId) return await sendAttempt(attempt);
    if (unpaidOrder && !unpaidOrder.hasFailed && isSameRequest(unpaidOrder.request, request))
      return await fetchJson<Order>(`/orders/${unpaidOrder.id}`);
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
  return undefined;
}

/**
 * Returns the order for `request`. An earlier order is returned instead if it was paid, or if it is identical
 * and can still be paid; any other earlier order from this cart is voided through `replacesOrderId`.
 */
export async function submitOrder(request: OrderInput): Promise<Order> {
  const earlierOrder = await findEarlierOrder(request);
  const { unpaidOrder } = cartStore.get();
  const isRepeat = unpaidOrder !== null && isSameRequest(unpaidOrder.request, request);
  if (earlierOrder && (isPaid(earlierOrder) || (isRepeat && isPayable(earlierOrder)))) return earlierOrder;

  const unpaidOrderId = unpaidOrder?.request.businessId === request.businessId ? unpaidOrder.id : null;
  // A poll clears `unpaidOrder` if the payment arrives while `earlierOrder` is being read.
  const replacesOrderId = earlierOrder?.id ?? unpaidOrderId;
  const attempt = {
    idempotencyKey: randomUUID(),
    request: { ...request, replacesOrderId },
    sentAt: new Date().toISOString(),
  };
  await saveCartState({ attempt });
  return sendAttempt(attempt);
}
