import { and, eq, inArray, or } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@freguesia/core/durations';
import { isFinalStatus, ORDER_STATUSES } from '@freguesia/core/order-states';
import { getUser } from '../accounts/find-user';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { processDueRows } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';
import { orders } from '../orders/tables';
import { cancelAbandonedOrders, closeBusinesses, isBusinessOf } from './close-businesses';
import { eraseCustomerData } from './erase-customer';
import { eraseMerchantData, erasePayoutDetails } from './erase-merchant';

/** Leaves two days of the promised 30 for retries. */
const MAX_ERASURE_DELAY_MS = 28 * DAY_MS;
const LIVE_STATUSES = ORDER_STATUSES.filter((status) => !isFinalStatus(status));

async function hasLiveOrders(executor: Executor, userId: string): Promise<boolean> {
  const isOwnOrder = or(eq(orders.customerId, userId), isBusinessOf(userId, orders.businessId));
  return (await executor.$count(orders, and(isOwnOrder, inArray(orders.status, LIVE_STATUSES)))) > 0;
}

/**
 * Every statement is idempotent and commits by itself, so a large history holds no lock for long.
 * Returning early leaves `erasureDueAt` set, so the job runs again when its lease ends.
 */
async function eraseAccount(context: AppContext, userId: string): Promise<void> {
  const { db, clock } = context;
  const { deletionRequestedAt } = await getUser(db, userId);
  if (!deletionRequestedAt) throw new Error(`User ${userId} has erasureDueAt but no deletionRequestedAt`);

  await closeBusinesses(context, userId);
  await cancelAbandonedOrders(context, userId);
  const canWait = clock.now().getTime() - deletionRequestedAt.getTime() < MAX_ERASURE_DELAY_MS;
  if (canWait && (await hasLiveOrders(db, userId))) return;

  await eraseCustomerData(db, userId);
  await eraseMerchantData(db, userId);
  const { isMoneyOwed } = await erasePayoutDetails(db, userId);
  if (!isMoneyOwed) await db.update(users).set({ erasureDueAt: null }).where(eq(users.id, userId));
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
