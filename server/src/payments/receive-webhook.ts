import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, sql } from 'drizzle-orm';
import type { PaymentMethod } from '@freguesia/core/order-states';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { prepareQuery } from '../database/queries';
import type { WebhookRequest } from '../gateways/payment-gateway';
import { ApiError, requireFound } from '../http/errors';
import { observeCharge } from './observe-charge';
import { POLL_INTERVAL_MS } from './reconcile-schedule';
import { recordObservation } from './record-observation';
import { payments } from './tables';

/**
 * Anyone can post a PIX webhook. Past either limit a charge is left to the reconciler, so forged
 * webhooks cannot make us exhaust the provider's rate limit.
 */
const MAX_IMMEDIATE_READS_PER_CHARGE = 30;
const MAX_CHARGES_PER_WEBHOOK = 20;

/** Schedules a read before making one, so that the hint survives a crash or a provider error. */
const saveHintQuery = prepareQuery((executor) =>
  executor
    .update(payments)
    .set({
      webhookCount: sql`least(${payments.webhookCount}, ${MAX_IMMEDIATE_READS_PER_CHARGE}) + 1`,
      reconcileAt: sql`least(${payments.reconcileAt}, ${sql.placeholder('reconcileAt')})`,
    })
    .where(and(eq(payments.id, sql.placeholder('chargeId')), eq(payments.method, sql.placeholder('method'))))
    .returning({ orderId: payments.orderId, webhookCount: payments.webhookCount })
    .prepare('save_webhook_hint'),
);

async function handleHint(context: AppContext, method: PaymentMethod, chargeId: string): Promise<void> {
  const reconcileAt = addMilliseconds(context.clock.now(), POLL_INTERVAL_MS);
  const [payment] = await saveHintQuery(context.db).execute({ chargeId, method, reconcileAt });
  if (!payment || payment.webhookCount > MAX_IMMEDIATE_READS_PER_CHARGE) return;

  const observation = await observeCharge(context, { id: chargeId, method }, 'getCharge');
  if (observation.result !== 'found') return;
  await runTransaction(context.db, (tx) => recordObservation(context, tx, payment.orderId, observation));
}

/** A webhook only names charges to read from the provider. Nothing else in its body is trusted. */
export async function receiveWebhook(
  context: AppContext,
  method: PaymentMethod,
  request: WebhookRequest,
): Promise<void> {
  const hints = requireFound(context.gateways[method], 'Route').parseWebhook(request);
  if (!hints) throw new ApiError('invalid_input', 'The webhook is malformed or its signature is wrong');
  await Promise.all(
    hints.slice(0, MAX_CHARGES_PER_WEBHOOK).map(({ chargeId }) => handleHint(context, method, chargeId)),
  );
}
