import { eq } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { getUser } from '../accounts/find-user';
import type { UserRow } from '../accounts/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { isGatewayError } from '../gateways/gateway-error';
import { calculateBackoffMs, processDueRows } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';
import { consumeSmsQuota } from './sms-quota';
import { type OutgoingMessageRow, outgoingMessages } from './tables';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_MESSAGE_AGE_MS = DAY_MS;

export type MessageRecipient = Pick<UserRow, 'id' | 'phone' | 'isPhoneVerified' | 'email'>;

/** Queues one message in the caller's transaction: by SMS to a verified phone, else to the account's e-mail. */
export async function enqueueMessage(
  context: AppContext,
  executor: Executor,
  user: MessageRecipient,
  content: Pick<OutgoingMessageRow, 'purpose' | 'subject' | 'text'>,
): Promise<void> {
  const channel = context.gateways.sms && user.isPhoneVerified ? 'sms' : 'mail';
  const recipient = channel === 'sms' ? user.phone : user.email;
  if (!recipient) return;
  const now = context.clock.now();
  await executor
    .insert(outgoingMessages)
    .values({ ...content, userId: user.id, channel, recipient, sendAt: now, createdAt: now });
}

/** Turns an SMS over the quota into an e-mail, or deletes it if there is no address. Retries are not counted. */
async function applySmsQuota(
  context: AppContext,
  message: OutgoingMessageRow,
): Promise<OutgoingMessageRow | undefined> {
  const isNewSms = message.channel === 'sms' && message.failureCount === 0;
  if (!isNewSms || (await consumeSmsQuota(context, message.purpose))) return message;

  const isThisMessage = eq(outgoingMessages.id, message.id);
  const { email } = await getUser(context.db, message.userId);
  if (!email) {
    await context.db.delete(outgoingMessages).where(isThisMessage);
    return undefined;
  }
  const [mail] = await context.db
    .update(outgoingMessages)
    .set({ channel: 'mail', recipient: email })
    .where(isThisMessage)
    .returning();
  return mail;
}

async function sendMessage(context: AppContext, id: string): Promise<void> {
  const { db, gateways, clock, logger } = context;
  const isThisMessage = eq(outgoingMessages.id, id);
  const [queuedMessage] = await db.select().from(outgoingMessages).where(isThisMessage);
  const message = queuedMessage && (await applySmsQuota(context, queuedMessage));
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
