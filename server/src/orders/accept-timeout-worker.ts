import { and, lte } from 'drizzle-orm';
import { defineSweep } from '../audit/sweep-clock';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import { runTransaction } from '../database/connection';
import { lockOrder } from './locks';
import { orders } from './tables';
import { ACCEPT_TIMEOUT_STEP, transitionOrder } from './transition-order';

/** Needs no claim: if another process or the merchant gets there first, the transition changes nothing. */
async function rejectOverdueOrders(context: AppContext): Promise<void> {
  const overdueOrders = await context.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(isOneOf(orders.status, ['paid']), lte(orders.acceptExpiresAt, context.clock.now())))
    .orderBy(orders.acceptExpiresAt);

  for (const { id } of overdueOrders) {
    if (context.shutdownSignal.aborted) return;
    try {
      await runTransaction(context.db, async (tx) =>
        transitionOrder(context, tx, await lockOrder(tx, id), ACCEPT_TIMEOUT_STEP),
      );
    } catch (err) {
      context.logger.error({ err, orderId: id }, 'Accept timeout not applied');
    }
  }
}

export const acceptTimeoutWorker = defineSweep('accept-timeouts', rejectOverdueOrders);
