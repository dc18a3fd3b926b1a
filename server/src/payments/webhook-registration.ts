import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { type AppContext, definePerServer } from '../context';
import { calculateBackoffMs } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';

/** The bank appends `/pix` to this path. */
export const BANK_WEBHOOK_PATH = '/webhooks/bank';

/** Repeating the registration restores a webhook that was removed at the bank. */
const RENEWAL_INTERVAL_MS = 24 * HOUR_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

const getRegistration = definePerServer(() => ({ dueAtMs: 0, failureCount: 0 }));

async function registerPixWebhook(context: AppContext): Promise<void> {
  const registration = getRegistration(context);
  const nowMs = context.clock.now().getTime();
  if (!context.gateways.pix || nowMs < registration.dueAtMs) return;
  try {
    await context.gateways.pix.registerWebhook(context.settings.publicUrl + BANK_WEBHOOK_PATH);
    registration.failureCount = 0;
    registration.dueAtMs = nowMs + RENEWAL_INTERVAL_MS;
  } catch (err) {
    registration.failureCount += 1;
    registration.dueAtMs = nowMs + calculateBackoffMs(registration.failureCount, MAX_RETRY_DELAY_MS);
    context.logger.warn({ err }, 'PIX webhook not registered; payments are found by polling until it is');
  }
}

export const webhookRegistrationWorker: Worker = {
  name: 'pix-webhook-registration',
  intervalMs: SECOND_MS,
  run: registerPixWebhook,
};
