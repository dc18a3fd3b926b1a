import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@freguesia/core/durations';
import { isFinalStatus, ORDER_STATUSES } from '@freguesia/core/order-states';
import { getUser } from '../accounts/find-user';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { processDueRows } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';
import { orders } from '../orders/tables';
import { problemReports } from '../problem-reports/tables';
import { refunds } from '../refunds/tables';
import { cancelAbandonedOrders, closeBusinesses, isBusinessOf } from './close-businesses';
import { eraseCustomerData } from './erase-customer';
import { eraseMerchantData, erasePayoutDetails } from './erase-merchant';

/** Leaves two days of the promised 30 for retries. */
const MAX_ERASURE_DELAY_MS = 28 * DAY_MS;
const LIVE_STATUSES = ORDER_STATUSES.filter((status) => !isFinalStatus(status));

/** Whether a merchant or the operator may still need the user's details for one of their orders. */
async function hasUnsettledOrders(executor: Executor, userId: string): Promise<boolean> {
  const isOwnOrder = or(eq(orders.customerId, userId), isBusinessOf(userId, orders.businessId));
  const isUnsettled = or(
    inArray(orders.status, LIVE_STATUSES),
    sql`exists (select from ${refunds} where order_id = ${orders}.id and status = 'pending')`,
    sql`exists (select from ${problemReports} where order_id = ${orders}.id and answered_at is null)`,
  );
  return (await executor.$count(orders, and(isOwnOrder, isUnsettled))) > 0;
}

/**
 * Every statement is idempotent and commits by itself, so a large history holds no lock for long.
 * Until `erasureDueAt` is cleared, the job runs again each time its lease ends.
 */
async function eraseAccount(context: AppContext, userId: string): Promise<void> {
  const { db, clock } = context;
  const { deletionRequestedAt, erasedAt } = await getUser(db, userId);
  if (!deletionRequestedAt) throw new Error(`User ${userId} has erasureDueAt but no deletionRequestedAt`);

  if (!erasedAt) {
    await closeBusinesses(context, userId);
    await cancelAbandonedOrders(context, userId);
    const canWait = clock.now().getTime() - deletionRequestedAt.getTime() < MAX_ERASURE_DELAY_MS;
    if (canWait && (await hasUnsettledOrders(db, userId))) return;

    await eraseCustomerData(db, userId);
    await eraseMerchantData(db, userId);
    await db.update(users).set({ erasedAt: clock.now() }).where(eq(users.id, userId));
  }
  if (await erasePayoutDetails(db, userId))
    await db.update(users).set({ erasureDueAt: null }).where(eq(users.id, userId));
}

export const erasureWorker: Worker = {
  name: 'erasure',
  intervalMs: SECOND_MS,
  run: (context) =>
    processDueRows(context, {
      table: users,
      dueAt: users.erasureDueAt,
      leaseMs: HOUR_MS,
      handle: eraseAccount,
    }),
};
