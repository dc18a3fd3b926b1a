import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';
import type { PaymentFailure } from '@freguesia/core/api/orders';
import { ACCEPT_TIMEOUT_MS } from '@freguesia/core/durations';
import {
  COMPLETED_STATUSES,
  findTransition,
  isFinalStatus,
  type OrderActor,
  type OrderStatus,
} from '@freguesia/core/order-states';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import { getOnlyRow, prepareQuery } from '../database/queries';
import { createFieldError } from '../http/errors';
import { postOrderEntries } from '../ledger/post-order-entries';
import { createOrderNotifications } from '../notifications/order-notifications';
import { refundAppliedCapture } from '../refunds/create-refund';
import { releaseStock } from './stock';
import { type OrderRow, orders } from './tables';
import { incrementTimeoutCount, resetTimeoutCount } from './timeout-count';

export interface OrderStep {
  status: OrderStatus;
  actor: OrderActor;
  /** The merchant or operator who takes the step. */
  actorUserId?: string;
  reason?: string | null;
  estimateMinutes?: number;
  paymentFailure?: PaymentFailure;
}

export interface TransitionResult {
  /** `repeated`: the same actor had just taken this step, so nothing changed. */
  outcome: 'applied' | 'repeated' | 'refused';
  order: OrderRow;
}

export const ACCEPT_TIMEOUT_STEP: OrderStep = { status: 'rejected', actor: 'system' };

const updateOrderQuery = prepareQuery((executor) =>
  executor
    .update(orders)
    .set({
      ...createPlaceholders(['status', 'statusHistory', 'rejectReason', 'paymentFailure']),
      ...createPlaceholders(['paidAt', 'acceptExpiresAt', 'estimatedAt', 'prepareAt', 'completedAt']),
    })
    .where(eq(orders.id, sql.placeholder('id')))
    .prepare('update_order_status'),
);

const prepMinutesQuery = prepareQuery((executor) =>
  executor
    .select({ prepMinutes: businesses.prepMinutes })
    .from(businesses)
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .prepare('read_prep_minutes'),
);

function isAcceptOverdue(order: OrderRow, now: Date): boolean {
  return order.status === 'paid' && order.acceptExpiresAt !== null && order.acceptExpiresAt <= now;
}

async function readPrepMinutes(tx: Transaction, businessId: string): Promise<number> {
  return getOnlyRow(await prepMinutesQuery(tx).execute({ businessId })).prepMinutes;
}

/** The columns that entering `step.status` sets. */
async function buildStatusFields(
  tx: Transaction,
  order: OrderRow,
  step: OrderStep,
  now: Date,
): Promise<Partial<OrderRow>> {
  if (step.status === 'paid')
    return { paidAt: now, acceptExpiresAt: addMilliseconds(now, ACCEPT_TIMEOUT_MS) };
  if (step.status === 'payment_failed') return { paymentFailure: step.paymentFailure ?? null };
  if (step.status === 'accepted') {
    const estimateMinutes = step.estimateMinutes ?? (await readPrepMinutes(tx, order.businessId));
    return order.scheduledFor
      ? { estimatedAt: order.scheduledFor, prepareAt: addMinutes(order.scheduledFor, -estimateMinutes) }
      : { estimatedAt: addMinutes(now, estimateMinutes) };
  }
  return COMPLETED_STATUSES.includes(step.status) ? { completedAt: now } : {};
}

async function applySideEffects(
  context: AppContext,
  tx: Transaction,
  order: OrderRow,
  actor: OrderActor,
  now: Date,
): Promise<void> {
  const { status } = order;
  const isRefunded = status === 'rejected' || status === 'cancelled';
  if (isRefunded)
    await refundAppliedCapture(tx, order, { reason: status, maxAmountCents: order.totalCents }, now);
  if (isRefunded || status === 'payment_failed') await releaseStock(tx, order);
  if (status === 'rejected' && actor === 'system') await incrementTimeoutCount(context, tx, order.businessId);
  else if (status === 'rejected' || status === 'accepted') await resetTimeoutCount(tx, order.businessId);
  if (status === 'paid' || isFinalStatus(status)) await postOrderEntries(tx, order, now);
  await createOrderNotifications(context, tx, order);
}

/**
 * The only way in which an order changes status. `order` must come from `lockOrder` in `tx`, so status,
 * history, refund, stock, ledger and notifications commit together, and concurrent steps are serialised.
 * A step on an order past its accept deadline is refused, and applies the timeout instead: commit it.
 */
export async function transitionOrder(
  context: AppContext,
  tx: Transaction,
  order: OrderRow,
  step: OrderStep,
): Promise<TransitionResult> {
  const { status, actor, actorUserId, reason = null } = step;
  const now = context.clock.now();
  if (actor !== 'system' && isAcceptOverdue(order, now))
    return { ...(await transitionOrder(context, tx, order, ACCEPT_TIMEOUT_STEP)), outcome: 'refused' };
  if (order.status === status && order.statusHistory.at(-1)?.actor === actor)
    return { outcome: 'repeated', order };

  const transition = findTransition(order, status, actor);
  if (!transition) return { outcome: 'refused', order };
  if (transition.requiresReason && !reason)
    throw createFieldError('reason', `Required when status is ${status}`);

  const updatedOrder: OrderRow = {
    ...order,
    prepareAt: null,
    ...(await buildStatusFields(tx, order, step, now)),
    status,
    statusHistory: [...order.statusHistory, { status, at: now.toISOString(), actor, actorUserId }],
    rejectReason: transition.requiresReason ? reason : null,
  };
  await updateOrderQuery(tx).execute({
    ...updatedOrder,
    statusHistory: JSON.stringify(updatedOrder.statusHistory),
  });
  await applySideEffects(context, tx, updatedOrder, actor, now);
  return { outcome: 'applied', order: updatedOrder };
}
