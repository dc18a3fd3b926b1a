import { eq, sql } from 'drizzle-orm';
import { SECOND_MS } from '@freguesia/core/durations';
import { PAYMENT_METHODS } from '@freguesia/core/order-states';
import { defineSweep } from '../audit/sweep-clock';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { getOnlyRow, prepareQuery } from '../database/queries';
import { processDueRows } from '../jobs/due-rows';
import { orders } from '../orders/tables';
import { getCircuitBreakers } from './circuit-breaker';
import { type ChargeObservation, observeCharge } from './observe-charge';
import { isSettledStatus } from './payment-rules';
import { recordObservation } from './record-observation';
import { payments } from './tables';

/** Short, so that a killed process delays a payment little. Reconciling one twice at once is harmless. */
const LEASE_MS = 8 * SECOND_MS;

const paymentQuery = prepareQuery((executor) =>
  executor
    .select({ payment: payments, orderStatus: orders.status, expiresAt: orders.paymentExpiresAt })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(eq(payments.id, sql.placeholder('paymentId')))
    .prepare('load_payment_to_reconcile'),
);

/** Reads the charge, closing it first if its order can no longer be paid, and records the result. */
async function reconcilePayment(context: AppContext, paymentId: string): Promise<void> {
  const { payment, orderStatus, expiresAt } = getOnlyRow(
    await paymentQuery(context.db).execute({ paymentId }),
  );
  const now = context.clock.now();
  const isPayable = orderStatus === 'pending_payment' && now < expiresAt;
  const operation = isPayable || isSettledStatus(payment.status) ? 'getCharge' : 'closeCharge';
  const observation: ChargeObservation = getCircuitBreakers(context)[payment.method].isOpen(now)
    ? { requestedAt: now, result: 'no_answer' }
    : await observeCharge(context, payment, operation);
  await runTransaction(context.db, (tx) => recordObservation(context, tx, payment.orderId, observation));
}

/** Finds payments whose webhook never came and expires unpaid orders. One per provider, so neither delays the other. */
export const reconcilerWorkers = PAYMENT_METHODS.map((method) =>
  defineSweep(`${method}-reconciler`, (context) =>
    processDueRows(context, {
      table: payments,
      dueAt: payments.reconcileAt,
      condition: eq(payments.method, method),
      leaseMs: LEASE_MS,
      handle: reconcilePayment,
    }),
  ),
);
