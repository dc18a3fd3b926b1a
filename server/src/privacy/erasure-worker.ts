import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';
import { HOUR_MS, MAX_ERASURE_DELAY_MS, SECOND_MS } from '@freguesia/core/durations';
import { isFinalStatus, ORDER_STATUSES } from '@freguesia/core/order-states';
import { getUser } from '../accounts/find-user';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { processDueRows } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';
import { orders } from '../orders/tables';
import { merchantBalances } from '../payouts/tables';
import { problemReports } from '../problem-reports/tables';
import { refunds } from '../refunds/tables';
import { cancelAbandonedOrders, closeBusinesses, isBusinessOf } from './close-businesses';
import { eraseCustomerData } from './erase-customer';
import { eraseMerchantData, erasePayoutDetails } from './erase-merchant';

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

/** Whether the operator still needs the owner's details in order to pay one of their businesses. */
async function isOwedMoney(executor: Executor, ownerId: string): Promise<boolean> {
  const isOwed = and(isBusinessOf(ownerId, merchantBalances.businessId), gt(merchantBalances.owedCents, 0));
  return (await executor.$count(merchantBalances, isOwed)) > 0;
}

/**
 * Every statement is idempotent and commits by itself, so a large history holds no lock for long.
 * Until `erasureDueAt` is cleared, the job runs again each time its lease ends.
 */
async function eraseAccount(context: AppContext, userId: string): Promise<void> {
  const { db, clock } = context;
  const { deletionRequestedAt } = await getUser(db, userId);
  if (!deletionRequestedAt) throw new Error(`User ${userId} has erasureDueAt but no deletionRequestedAt`);

  await closeBusinesses(context, userId);
  await cancelAbandonedOrders(context, userId);
  const canWait = clock.now().getTime() - deletionRequestedAt.getTime() < MAX_ERASURE_DELAY_MS;
  if (canWait && ((await hasUnsettledOrders(db, userId)) || (await isOwedMoney(db, userId)))) return;

  await eraseCustomerData(db, userId);
  await erasePayoutDetails(db, userId);
  await eraseMerchantData(db, userId);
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
