import { and, eq } from 'drizzle-orm';
import { ApiError, requireFound } from '../http/errors';
import { notifyUser } from '../notifications/notify-user';
import { lockOrder } from '../orders/locks';
import { orders } from '../orders/tables';
import { transitionOrder } from '../orders/transition-order';
import { payments } from '../payments/tables';
import { problemReports } from '../problem-reports/tables';
import { isPaymentInQueue } from './queue';
import type { ActionRequest, ActionResult } from './record-action';

export async function cancelOrder({
  context,
  tx,
  operatorId,
  id,
  body: { reason },
}: ActionRequest): Promise<ActionResult> {
  const { outcome, order } = await transitionOrder(context, tx, await lockOrder(tx, id), {
    status: 'cancelled',
    actor: 'operator',
    actorUserId: operatorId,
    reason,
  });
  if (outcome === 'refused')
    throw new ApiError('status_conflict', `An order that is ${order.status} cannot be cancelled`);
  return outcome === 'applied' ? { type: 'cancel_order', reason, orderId: id } : null;
}

export async function dismissPaymentFlag({ context, tx, id, body }: ActionRequest): Promise<ActionResult> {
  await lockOrder(tx, id);
  const [payment] = await tx
    .select()
    .from(payments)
    .where(and(eq(payments.orderId, id), isPaymentInQueue));
  if (!payment) return null;

  // The reconciler would raise any other flag again on its next read, so that flag stays and is marked as seen.
  const change =
    payment.flagReason === 'reversed'
      ? { flaggedAt: null, flagReason: null }
      : { flagDismissedAt: context.clock.now() };
  await tx.update(payments).set(change).where(eq(payments.id, payment.id));
  return { type: 'dismiss_payment_flag', reason: body.reason, orderId: id };
}

/** Closes the report, which releases the order for payout, and tells the customer. */
export async function answerProblemReport({
  context,
  tx,
  id,
  body: { answer },
}: ActionRequest<{ answer: string }>): Promise<ActionResult> {
  const [row] = await tx
    .select({
      earlierAnswer: problemReports.answer,
      orderId: orders.id,
      code: orders.code,
      customerId: orders.customerId,
    })
    .from(problemReports)
    .innerJoin(orders, eq(orders.id, problemReports.orderId))
    .where(eq(problemReports.id, id))
    .for('no key update', { of: problemReports });
  const { earlierAnswer, orderId, code, customerId } = requireFound(row, 'Problem report');
  if (earlierAnswer === answer) return null;
  if (earlierAnswer !== null)
    throw new ApiError('already_resolved', 'The problem report already has an answer');

  await tx
    .update(problemReports)
    .set({ answer, answeredAt: context.clock.now() })
    .where(eq(problemReports.id, id));
  if (customerId) {
    await notifyUser(context, tx, {
      userId: customerId,
      orderId,
      texts: {
        'pt-BR': { title: `Resposta sobre o pedido ${code}`, body: answer },
        en: { title: `Answer about order ${code}`, body: answer },
      },
    });
  }
  return { type: 'answer_problem_report', reason: answer, orderId };
}
