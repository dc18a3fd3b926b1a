import type { StatusChange } from '@freguesia/core/api/order-inputs';
import type { Order } from '@freguesia/core/api/orders';
import {
  findTransition,
  type OrderStatus,
  REFUNDED_STATUSES,
  TRANSITIONS,
} from '@freguesia/core/order-states';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { refundWorker } from '../refunds/refund-worker';
import { loadOrder, presentOrder } from './load-orders';
import { lockOrder } from './locks';
import { type OrderRole, requireOrderAccess } from './order-access';
import { createOrderConflict } from './order-conflict';
import type { OrderRow } from './tables';
import { transitionOrder } from './transition-order';

/** Someone who ordered from their own shop acts as the customer only for the customer's own step. */
function selectActor(order: OrderRow, status: OrderStatus, roles: OrderRole[]): OrderRole {
  if (!roles.includes('customer')) return 'merchant';
  if (!roles.includes('merchant')) return 'customer';
  const isCustomerStep =
    findTransition(order, status, 'customer') ?? order.statusHistory.at(-1)?.actor === 'customer';
  return isCustomerStep ? 'customer' : 'merchant';
}

function requireCustomerStatus(status: OrderStatus): void {
  if (!TRANSITIONS.some(({ to, actors }) => to === status && actors.includes('customer')))
    throw new ApiError('forbidden', `A customer cannot set the status ${status}`);
}

export async function changeOrderStatus(
  context: AppContext,
  userId: string,
  orderId: string,
  change: StatusChange,
): Promise<Order> {
  const { outcome, order } = await runTransaction(context.db, async (tx) => {
    const lockedOrder = await lockOrder(tx, orderId);
    const { roles, audience } = await requireOrderAccess(tx, userId, lockedOrder);
    const actor = selectActor(lockedOrder, change.status, roles);
    if (actor === 'customer') requireCustomerStatus(change.status);
    const step = { ...change, actor, actorUserId: actor === 'merchant' ? userId : undefined };
    const result = await transitionOrder(context, tx, lockedOrder, step);
    return { outcome: result.outcome, order: presentOrder(await loadOrder(tx, orderId), audience) };
  });

  if (REFUNDED_STATUSES.includes(order.status)) context.jobs.wake(refundWorker.name);
  if (outcome === 'refused')
    throw createOrderConflict(order, `An order that is ${order.status} cannot become ${change.status}`);
  return order;
}
