import { hash } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { OrderInput } from '@freguesia/core/api/order-inputs';
import type { Order } from '@freguesia/core/api/orders';
import { MINUTE_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import { type Executor, runTransaction, type Transaction } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { ApiError } from '../http/errors';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { requirePaymentGateway } from '../payments/require-gateway';
import { voidPendingOrder } from '../payments/void-order';
import { checkOrder } from './check-order';
import { insertOrder } from './insert-order';
import { loadOrder, presentOrder } from './load-orders';
import { lockCustomerPlacements } from './locks';
import { reserveStock } from './stock';
import { orders } from './tables';

const PLACEMENT_RATE_LIMIT: RateLimit = { name: 'placement', maxCount: 120, windowMs: MINUTE_MS };

export interface Placement {
  customerId: string;
  idempotencyKey: string;
  input: OrderInput;
}

interface EarlierOrders {
  /** The order that this idempotency key already placed. */
  replayedOrderId: string | undefined;
  unpaidCount: number;
}

/** A union, because with OR the planner reads the customer's whole history. */
const earlierOrdersQuery = prepareQuery((executor) => {
  const columns = { id: orders.id, idempotencyKey: orders.idempotencyKey, requestHash: orders.requestHash };
  const isOwn = eq(orders.customerId, sql.placeholder('customerId'));
  const hasSameKey = eq(orders.idempotencyKey, sql.placeholder('idempotencyKey'));
  const isUnpaid = and(
    isOneOf(orders.status, ['pending_payment']),
    gt(orders.paymentExpiresAt, sql.placeholder('now')),
  );
  return executor
    .select(columns)
    .from(orders)
    .where(and(isOwn, hasSameKey))
    .unionAll(executor.select(columns).from(orders).where(and(isOwn, isUnpaid)))
    .prepare('find_earlier_orders');
});

/** The schema fixes the order of keys, so equal requests serialise alike. */
function hashInput(input: OrderInput): string {
  return hash('sha256', JSON.stringify(input), 'base64url');
}

/** Throws 409 if the idempotency key was used with another body. */
async function findEarlierOrders(
  executor: Executor,
  placement: Placement,
  now: Date,
): Promise<EarlierOrders> {
  const { customerId, idempotencyKey, input } = placement;
  const rows = await earlierOrdersQuery(executor).execute({ customerId, idempotencyKey, now });
  const replayedOrder = rows.find((row) => row.idempotencyKey === idempotencyKey);
  if (replayedOrder && replayedOrder.requestHash !== hashInput(input))
    throw new ApiError('idempotency_key_reused', 'This Idempotency-Key was used with a different body');
  return {
    replayedOrderId: replayedOrder?.id,
    unpaidCount: rows.filter((row) => row !== replayedOrder).length,
  };
}

async function findOrCreateOrder(
  context: AppContext,
  tx: Transaction,
  placement: Placement,
): Promise<string> {
  const { customerId, idempotencyKey, input } = placement;
  await lockCustomerPlacements(tx, customerId);
  const now = context.clock.now();
  const { replayedOrderId, unpaidCount } = await findEarlierOrders(tx, placement, now);
  if (replayedOrderId) return replayedOrderId;

  requirePaymentGateway(context, input.paymentMethod);
  const checkedOrder = await checkOrder(tx, customerId, input, now);
  if (unpaidCount >= LIMITS.unpaidOrdersPerCustomer)
    throw new ApiError('too_many_unpaid_orders', `The customer already has ${unpaidCount} unpaid orders`);

  const orderId = await insertOrder(tx, {
    ...input,
    ...checkedOrder,
    customerId,
    idempotencyKey,
    requestHash: hashInput(input),
    commissionBasisPoints: context.settings.commissionBasisPoints,
    createdAt: now,
  });
  await reserveStock(tx, { id: orderId, lines: checkedOrder.lines }, checkedOrder.items);
  return orderId;
}

/** Voids `replacesOrderId`, unless this request is a replay. Returns that order if it was paid after all. */
async function voidReplacedOrder(context: AppContext, placement: Placement): Promise<Order | null> {
  const { replacesOrderId } = placement.input;
  if (!replacesOrderId) return null;
  const { replayedOrderId } = await findEarlierOrders(context.db, placement, context.clock.now());
  if (replayedOrderId) return null;
  const order = await voidPendingOrder(context, placement.customerId, replacesOrderId);
  return order.status === 'payment_failed' ? null : order;
}

/** Idempotent: the same key and body return the same order, whatever has changed since. */
export async function placeOrder(context: AppContext, placement: Placement): Promise<Order> {
  await enforceRateLimit(context, PLACEMENT_RATE_LIMIT, placement.customerId);
  const paidOrder = await voidReplacedOrder(context, placement);
  if (paidOrder) return paidOrder;
  const orderId = await runTransaction(context.db, (tx) => findOrCreateOrder(context, tx, placement));
  return presentOrder(await loadOrder(context.db, orderId), 'customer');
}
