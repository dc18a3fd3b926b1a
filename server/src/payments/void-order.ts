import { eq } from 'drizzle-orm';
import type { Order } from '@freguesia/core/api/orders';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError } from '../http/errors';
import { loadOrder, presentOrder } from '../orders/load-orders';
import { createOrderConflict } from '../orders/order-conflict';
import { transitionOrder } from '../orders/transition-order';
import { type ChargeObservation, observeCharge } from './observe-charge';
import { recordObservation } from './record-observation';
import { payments } from './tables';

async function voidPayment(context: AppContext, paymentId: string): Promise<void> {
  const payment = getOnlyRow(
    await context.db
      .update(payments)
      .set({ isVoidRequested: true })
      .where(eq(payments.id, paymentId))
      .returning(),
  );
  // No one can have paid a charge whose instructions were never returned.
  const observation: ChargeObservation =
    payment.instructions === null
      ? { requestedAt: context.clock.now(), result: 'no_answer' }
      : await observeCharge(context, payment, 'closeCharge');

  await runTransaction(context.db, async (tx) => {
    const state = await recordObservation(context, tx, payment.orderId, observation);
    if (state.order.status !== 'pending_payment' || state.payment.status === 'processing') return;
    // A provider that is down must not stop the customer from switching method. The reconciler
    // goes on to close the charge, and refunds any money that it finds.
    await transitionOrder(context, tx, state.order, {
      status: 'payment_failed',
      actor: 'system',
      paymentFailure: 'replaced',
    });
  });
}

/**
 * Closes a pending order's charge and fails the order, unless it turns out to be paid. Returns the order
 * as it is afterwards. Throws 409 while its payment is processing, since paying again could charge twice.
 */
export async function voidPendingOrder(
  context: AppContext,
  customerId: string,
  orderId: string,
): Promise<Order> {
  const { customerId: ownerId, status, paymentId } = await loadOrder(context.db, orderId);
  if (ownerId !== customerId) throw new ApiError('not_found', 'Order not found');
  if (status === 'pending_payment') await voidPayment(context, paymentId);

  const order = presentOrder(await loadOrder(context.db, orderId), 'customer');
  if (order.status === 'pending_payment')
    throw createOrderConflict(
      order,
      'The payment of replacesOrderId is still processing',
      'payment_processing',
    );
  return order;
}
