import { and, inArray, isNotNull, ne, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { notifications } from '../notifications/tables';
import { operatorActions } from '../operator/tables';
import { orders } from '../orders/tables';
import { problemReports } from '../problem-reports/tables';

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
  await executor
    .update(problemReports)
    .set({
      message: ERASED_TEXT,
      answer: sql`case when ${problemReports.answer} is not null then ${ERASED_TEXT} end`,
    })
    .where(inArray(problemReports.orderId, orderIds));
  await eraseActionReasons(executor, inArray(operatorActions.orderId, orderIds));
}

/** The operator's log keeps who did what and when. */
export async function eraseActionReasons(executor: Executor, condition: SQL): Promise<void> {
  await executor.update(operatorActions).set({ reason: ERASED_TEXT }).where(condition);
}
