import { and, eq, isNotNull } from 'drizzle-orm';
import { SECOND_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { processDueRows } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';
import { createOrderNotifications } from '../notifications/order-notifications';
import { orders } from '../orders/tables';

const LEASE_MS = 10 * SECOND_MS;

function releaseScheduledOrder(context: AppContext, orderId: string): Promise<void> {
  return runTransaction(context.db, async (tx) => {
    const [order] = await tx
      .update(orders)
      .set({ prepareAt: null })
      .where(and(eq(orders.id, orderId), isNotNull(orders.prepareAt)))
      .returning();
    if (order) await createOrderNotifications(context, tx, order, { type: 'preparation_due' });
  });
}

/** Moves scheduled orders out of the agenda when it is time to prepare them, and notifies the members. */
export const preparationWorker: Worker = {
  name: 'preparation',
  intervalMs: SECOND_MS,
  run: (context) =>
    processDueRows(context, {
      table: orders,
      dueAt: orders.prepareAt,
      leaseMs: LEASE_MS,
      handle: releaseScheduledOrder,
    }),
};
