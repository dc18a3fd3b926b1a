import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import { prepareQuery } from '../database/queries';
import type { ReceivedPayment, Reversal } from '../gateways/payment-gateway';
import { postOrderEntries } from '../ledger/post-order-entries';
import { createOrderNotifications } from '../notifications/order-notifications';
import type { OrderRow } from '../orders/tables';
import { transitionOrder } from '../orders/transition-order';
import { insertRefund } from '../refunds/create-refund';
import { refunds } from '../refunds/tables';
import { classifyCapture } from './payment-rules';
import { captures, payments, reversals } from './tables';

const insertCaptureQuery = prepareQuery((executor) =>
  executor
    .insert(captures)
    .values(createPlaceholders(['orderId', 'reference', 'amountCents', 'outcome', 'paidAt', 'createdAt']))
    .onConflictDoNothing({ target: [captures.orderId, captures.reference] })
    .returning({ id: captures.id })
    .prepare('insert_capture'),
);

/** Records received money once. It either pays for the order or is refunded in full. Returns the order. */
export async function recordCapture(
  context: AppContext,
  tx: Transaction,
  order: OrderRow,
  received: ReceivedPayment,
): Promise<OrderRow> {
  const now = context.clock.now();
  const outcome = classifyCapture(order, received);
  const [capture] = await insertCaptureQuery(tx).execute({
    ...received,
    orderId: order.id,
    outcome,
    createdAt: now,
  });
  if (!capture) return order;
  if (outcome === 'applied')
    return (await transitionOrder(context, tx, order, { status: 'paid', actor: 'system' })).order;

  const refund = { reason: outcome, amountCents: received.amountCents };
  await insertRefund(tx, { ...refund, orderId: order.id, captureId: capture.id }, now);
  await postOrderEntries(tx, order, now);
  await createOrderNotifications(context, tx, order, { ...refund, type: 'refund' });
  return order;
}

/** Records a reversal once, and flags the payment for the operator. */
export async function recordReversal(
  tx: Transaction,
  order: OrderRow,
  reversal: Reversal,
  now: Date,
): Promise<void> {
  const { paymentReference, ...fields } = reversal;
  const [capture] = await tx
    .select({ id: captures.id })
    .from(captures)
    .where(and(eq(captures.orderId, order.id), eq(captures.reference, paymentReference)));
  // Only a charge in `needs_review` has a dispute and no capture, and that status flags it already.
  if (!capture) return;
  const [inserted] = await tx
    .insert(reversals)
    .values({ ...fields, captureId: capture.id, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: reversals.id });
  if (!inserted) return;

  await tx
    .update(payments)
    .set({ flaggedAt: now, flagReason: 'reversed' })
    .where(eq(payments.orderId, order.id));
  // The refund worker supersedes any pending refund of the same money.
  await tx
    .update(refunds)
    .set({ dueAt: now })
    .where(and(eq(refunds.captureId, capture.id), eq(refunds.status, 'pending')));
  await postOrderEntries(tx, order, now);
}
