import { eq } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import type { UserRow } from '../accounts/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { isGatewayError } from '../gateways/gateway-error';
import { calculateBackoffMs, processDueRows } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';
import { outgoingMessages } from './tables';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_MESSAGE_AGE_MS = DAY_MS;

export type MessageRecipient = Pick<UserRow, 'id' | 'phone' | 'isPhoneVerified' | 'email'>;

/** Queues one message in the caller's transaction: by SMS to a verified phone, else to the account's e-mail. */
export async function enqueueMessage(
  context: AppContext,
  executor: Executor,
  user: MessageRecipient,
  content: { subject: string; text: string },
): Promise<void> {
  const channel = context.gateways.sms && user.isPhoneVerified ? 'sms' : 'mail';
  const recipient = channel === 'sms' ? user.phone : user.email;
  if (!recipient) return;
  const now = context.clock.now();
  await executor
    .insert(outgoingMessages)
    .values({ ...content, userId: user.id, channel, recipient, sendAt: now, createdAt: now });
}

async function sendMessage({ db, gateways, clock, logger }: AppContext, id: string): Promise<void> {
  const isThisMessage = eq(outgoingMessages.id, id);
  const [message] = await db.select().from(outgoingMessages).where(isThisMessage);
  if (!message) return;

  try {
    await gateways[message.channel]?.send({
      to: message.recipient,
      subject: message.subject,
      text: message.text,
    });
  } catch (err) {
    const nowMs = clock.now().getTime();
    const willRetry =
      !isGatewayError(err, 'refused') && nowMs - message.createdAt.getTime() < MAX_MESSAGE_AGE_MS;
    logger.warn({ err, id, channel: message.channel, willRetry }, 'Message not sent');
    if (willRetry) {
      const failureCount = message.failureCount + 1;
      const sendAt = new Date(nowMs + calculateBackoffMs(failureCount, MAX_RETRY_DELAY_MS));
      await db.update(outgoingMessages).set({ failureCount, sendAt }).where(isThisMessage);
      return;
    }
  }
  await db.delete(outgoingMessages).where(isThisMessage);
}

export const messageWorker: Worker = {
  name: 'messages',
  intervalMs: SECOND_MS,
  run: (context) =>
    processDueRows(context, {
      table: outgoingMessages,
      dueAt: outgoingMessages.sendAt,
      leaseMs: MINUTE_MS,
      handle: sendMessage,
    }),
};
