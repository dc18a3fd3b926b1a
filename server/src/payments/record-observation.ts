import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import { prepareQuery } from '../database/queries';
import { lockOrderWithPayment, type OrderWithPayment } from '../orders/locks';
import { transitionOrder } from '../orders/transition-order';
import type { ChargeObservation } from './observe-charge';
import { findPaymentFailure, isAnswered, isSettledStatus } from './payment-rules';
import { scheduleReconciliation } from './reconcile-schedule';
import { recordCapture, recordReversal } from './record-money';
import { type PaymentFlagReason, type PaymentRow, payments } from './tables';

const RETRIES_BEFORE_FLAG = 12;
const MAX_NOT_FOUND_RETRIES = 3;

const updatePaymentQuery = prepareQuery((executor) =>
  executor
    .update(payments)
    .set({
      ...createPlaceholders(['status', 'providerStatus', 'declineCode', 'settledAt']),
      ...createPlaceholders(['retryCount', 'reconcileAt', 'flaggedAt', 'flagReason']),
    })
    .where(eq(payments.id, sql.placeholder('id')))
    .prepare('update_payment'),
);

/** Reads can commit out of order, so a settled status gives way only to `paid`. */
function mergeCharge(payment: PaymentRow, { charge, requestedAt }: ChargeObservation): PaymentRow {
  if (!charge || (isSettledStatus(payment.status) && charge.status !== 'paid')) return payment;
  return {
    ...payment,
    status: charge.status,
    providerStatus: charge.providerStatus,
    declineCode: charge.declineCode ?? payment.declineCode,
    settledAt: payment.settledAt ?? (isSettledStatus(charge.status) ? requestedAt : null),
  };
}

/** A charge that outlives its order is inconclusive until the provider says that it is closed. */
function isConclusive({ order, payment }: OrderWithPayment, observation: ChargeObservation): boolean {
  // After a change of bank, or once the provider purges old charges, every follow-up read would retry forever.
  if (observation.result === 'not_found' && isSettledStatus(payment.status))
    return payment.retryCount >= MAX_NOT_FOUND_RETRIES;
  if (!isAnswered(payment, observation)) return false;
  return (
    order.status === 'pending_payment' || payment.status === 'not_created' || isSettledStatus(payment.status)
  );
}

/** Only the operator clears a reversal's flag. The others clear themselves. */
function findFlagReason(payment: PaymentRow): PaymentFlagReason | null {
  if (payment.flagReason === 'reversed' && payment.flaggedAt !== null) return 'reversed';
  if (payment.status === 'needs_review') return 'needs_review';
  return payment.retryCount >= RETRIES_BEFORE_FLAG && !isSettledStatus(payment.status) ? 'unresolved' : null;
}

async function savePayment(
  tx: Transaction,
  state: OrderWithPayment,
  observation: ChargeObservation,
): Promise<void> {
  const { order } = state;
  const retryCount = isConclusive(state, observation) ? 0 : state.payment.retryCount + 1;
  const payment = { ...state.payment, retryCount };
  const flagReason = findFlagReason(payment);
  await updatePaymentQuery(tx).execute({
    ...payment,
    reconcileAt: scheduleReconciliation({ order, payment }, observation.requestedAt),
    flagReason,
    flaggedAt: flagReason && (payment.flaggedAt ?? observation.requestedAt),
  });
}

/**
 * The one path by which webhooks, the reconciler and replacement orders apply what a provider said.
 * Repeating an observation, or applying an old one after a newer one, changes no money and no status.
 */
export async function recordObservation(
  context: AppContext,
  tx: Transaction,
  orderId: string,
  observation: ChargeObservation,
): Promise<OrderWithPayment> {
  const locked = await lockOrderWithPayment(tx, orderId);
  const payment = mergeCharge(locked.payment, observation);
  let { order } = locked;
  const paymentFailure =
    order.status === 'pending_payment' && findPaymentFailure({ order, payment }, observation);
  if (paymentFailure)
    ({ order } = await transitionOrder(context, tx, order, {
      status: 'payment_failed',
      actor: 'system',
      paymentFailure,
    }));

  for (const received of observation.charge?.payments ?? [])
    order = await recordCapture(context, tx, order, received);
  await savePayment(tx, { order, payment }, observation);
  for (const reversal of observation.charge?.reversals ?? [])
    await recordReversal(tx, order, reversal, context.clock.now());
  return { order, payment };
}
