import { and, inArray, isNotNull, ne, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { notifications } from '../notifications/tables';
import { orders } from '../orders/tables';

/** Replaces a text that another person's screen still shows. */
export const ERASED_TEXT = '—';

/** Erases the free text about the orders that match `condition`, since it may name either party. */
export async function eraseOrderTexts(executor: Executor, condition: SQL): Promise<void> {
  const orderIds = executor.select({ id: orders.id }).from(orders).where(condition);
  await executor
    .update(orders)
    .set({ rejectReason: ERASED_TEXT })
    .where(and(condition, isNotNull(orders.rejectReason)));
  await executor
    .update(notifications)
    .set({ body: ERASED_TEXT })
    .where(and(inArray(notifications.orderId, orderIds), ne(notifications.body, ERASED_TEXT)));
}
