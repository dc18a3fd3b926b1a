import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'drizzle-orm';
import type { PaymentMethod } from '@freguesia/core/order-states';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { prepareQuery } from '../database/queries';
import type { WebhookRequest } from '../gateways/payment-gateway';
import { ApiError, requireFound } from '../http/errors';
import { observeCharge } from './observe-charge';
import { POLL_INTERVAL_MS } from './reconcile-schedule';
import { recordObservation } from './record-observation';
import { type PaymentRow, payments } from './tables';

/**
 * Anyone can post a PIX webhook. Past either limit a charge is left to the reconciler, so forged
 * webhooks cannot make us exhaust the provider's rate limit.
 */
const MAX_IMMEDIATE_READS_PER_CHARGE = 30;
const MAX_IMMEDIATE_READS_PER_WEBHOOK = 20;

/** Schedules a read first, so the hint survives a crash. Rows are locked in id order, so batches cannot deadlock. */
const saveHintsQuery = prepareQuery((executor) =>
  executor
    .update(payments)
    .set({
      webhookCount: sql`least(${payments.webhookCount}, ${MAX_IMMEDIATE_READS_PER_CHARGE}) + 1`,
      reconcileAt: sql`least(${payments.reconcileAt}, ${sql.placeholder('reconcileAt')})`,
    })
    .where(
      sql`${payments.id} = any(array(
        select id from ${payments}
        where id = any(${sql.placeholder('chargeIds')}) and method = ${sql.placeholder('method')}
        order by id for no key update
      ))`,
    )
    .returning({
      id: payments.id,
      orderId: payments.orderId,
      method: payments.method,
      webhookCount: payments.webhookCount,
    })
    .prepare('save_webhook_hints'),
);

async function readHintedCharge(
  context: AppContext,
  payment: Pick<PaymentRow, 'id' | 'orderId' | 'method'>,
): Promise<void> {
  const observation = await observeCharge(context, payment, 'getCharge');
  if (observation.result !== 'found') return;
  await runTransaction(context.db, (tx) => recordObservation(context, tx, payment.orderId, observation));
}

/** A webhook only names charges to read from the provider. Nothing else in its body is believed. */
export async function receiveWebhook(
  context: AppContext,
  method: PaymentMethod,
  request: WebhookRequest,
): Promise<void> {
  const hints = requireFound(context.gateways[method], 'Route').parseWebhook(request);
  if (!hints) throw new ApiError('invalid_input', 'The webhook is malformed or its signature is wrong');

  const hintedPayments = await saveHintsQuery(context.db).execute({
    chargeIds: hints.map((hint) => hint.chargeId),
    method,
    reconcileAt: addMilliseconds(context.clock.now(), POLL_INTERVAL_MS),
  });
  await Promise.all(
    hintedPayments
      .filter((payment) => payment.webhookCount <= MAX_IMMEDIATE_READS_PER_CHARGE)
      .slice(0, MAX_IMMEDIATE_READS_PER_WEBHOOK)
      .map((payment) => readHintedCharge(context, payment)),
  );
}
