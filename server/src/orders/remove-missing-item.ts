import type { LineAdjustment } from '@freguesia/core/api/order-inputs';
import type { Order, OrderLine } from '@freguesia/core/api/orders';
import { ADJUSTABLE_STATUSES } from '@freguesia/core/order-states';
import { calculateMissingUnitsRefundCents } from '@freguesia/core/pricing';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { ApiError, createFieldError } from '../http/errors';
import { postOrderEntries } from '../ledger/post-order-entries';
import { createOrderNotifications } from '../notifications/order-notifications';
import { refundAppliedCapture } from '../refunds/create-refund';
import { refundWorker } from '../refunds/refund-worker';
import { loadOrder, presentOrder } from './load-orders';
import { lockOrder } from './locks';
import { requireOrderAccess } from './order-access';
import { createOrderConflict } from './order-conflict';
import { orderAdjustments, type OrderRow } from './tables';

interface Removal {
  line: OrderLine;
  lineIndex: number;
  removedQty: number;
  maxAmountCents: number;
}

/** `removedQty` is 0 for a repeated request. */
function checkRemoval(order: Order, { lineIndex, remainingQty }: LineAdjustment): Removal {
  const line = order.lines[lineIndex];
  if (!line) throw createFieldError('lineIndex', `Expected less than ${order.lines.length}`);
  if (remainingQty > line.qty) throw createFieldError('remainingQty', `Expected at most ${line.qty}`);
  const removedQty = line.qty - line.removedQty - remainingQty;
  if (removedQty === 0) return { line, lineIndex, removedQty, maxAmountCents: 0 };

  if (removedQty < 0) throw createOrderConflict(order, 'Removed units cannot be restored');
  if (!ADJUSTABLE_STATUSES.includes(order.status))
    throw createOrderConflict(order, `Items cannot be removed from an order that is ${order.status}`);
  const hasOtherUnits = order.lines.some((other) => other !== line && other.qty > other.removedQty);
  if (remainingQty === 0 && !hasOtherUnits)
    throw createOrderConflict(order, 'To remove every item, reject or cancel the order', 'last_item_removal');
  return {
    line,
    lineIndex,
    removedQty,
    maxAmountCents: calculateMissingUnitsRefundCents(order, line, removedQty),
  };
}

async function recordRemoval(
  context: AppContext,
  tx: Transaction,
  order: OrderRow,
  removal: Removal,
  actorUserId: string,
): Promise<void> {
  const { line, lineIndex, removedQty, maxAmountCents } = removal;
  const now = context.clock.now();
  const removedCents = (line.totalCents / line.qty) * removedQty;

  const refund = await refundAppliedCapture(tx, order, { reason: 'missing_item', maxAmountCents }, now);
  const refundCents = refund?.amountCents ?? 0;
  await tx.insert(orderAdjustments).values({
    orderId: order.id,
    lineIndex,
    removedQty,
    removedCents,
    refundCents,
    actorUserId,
    createdAt: now,
  });
  await postOrderEntries(tx, order, now);
  await createOrderNotifications(context, tx, order, {
    type: 'item_removed',
    itemName: line.name,
    removedQty,
    refundCents,
  });
}

/** Lowers a line's quantity, refunds the difference and tells the customer. The units are not restocked. */
export async function removeMissingItem(
  context: AppContext,
  userId: string,
  orderId: string,
  adjustment: LineAdjustment,
): Promise<Order> {
  await runTransaction(context.db, async (tx) => {
    const order = await lockOrder(tx, orderId);
    const { roles } = await requireOrderAccess(tx, userId, order);
    if (!roles.includes('merchant')) throw new ApiError('forbidden', 'Only the business can remove items');
    const removal = checkRemoval(presentOrder(await loadOrder(tx, orderId), 'merchant'), adjustment);
    if (removal.removedQty > 0) await recordRemoval(context, tx, order, removal, userId);
  });
  context.jobs.wake(refundWorker.name);
  return presentOrder(await loadOrder(context.db, orderId), 'merchant');
}
