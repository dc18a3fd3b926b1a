import { and, eq, gt, not, sql } from 'drizzle-orm';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { notifyBusinessPaused } from '../notifications/notify-user';

const TIMEOUTS_BEFORE_PAUSE = 2;

const resetQuery = prepareQuery((executor) =>
  executor
    .update(businesses)
    .set({ consecutiveTimeoutCount: 0 })
    .where(and(eq(businesses.id, sql.placeholder('businessId')), gt(businesses.consecutiveTimeoutCount, 0)))
    .prepare('reset_timeout_count'),
);

/** Counts an accept timeout. The second in a row pauses the business until someone reopens it. */
export async function incrementTimeoutCount(
  context: AppContext,
  tx: Transaction,
  businessId: string,
): Promise<void> {
  const [business] = await tx
    .update(businesses)
    .set({ consecutiveTimeoutCount: sql`${businesses.consecutiveTimeoutCount} + 1` })
    .where(and(eq(businesses.id, businessId), not(businesses.isAutoPaused)))
    .returning();
  if (!business || business.consecutiveTimeoutCount < TIMEOUTS_BEFORE_PAUSE) return;

  await tx
    .update(businesses)
    .set({ isOpenManual: false, reopenAt: null, isAutoPaused: true, consecutiveTimeoutCount: 0 })
    .where(eq(businesses.id, businessId));
  await notifyBusinessPaused(context, tx, business);
}

export async function resetTimeoutCount(tx: Transaction, businessId: string): Promise<void> {
  await resetQuery(tx).execute({ businessId });
}
