import { eq, ne } from 'drizzle-orm';
import type { PayoutKeyInput, PayoutKeyReply } from '@freguesia/core/api/payouts';
import { HOUR_MS } from '@freguesia/core/durations';
import { confirmIdentity } from '../accounts/confirm-identity';
import { lockSessionUser } from '../accounts/find-user';
import type { SessionUser } from '../accounts/sessions';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import { type Executor, runTransaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { enqueueMessage } from '../messages/message-queue';
import type { LocalizedTexts } from '../notifications/insert-notifications';
import { notifyUser } from '../notifications/notify-user';
import { payoutKeys } from './tables';

/** Each change sends a message, which may be a paid SMS. */
const KEY_CHANGE_RATE_LIMIT: RateLimit = { name: 'payout-key', maxCount: 60, windowMs: HOUR_MS };

function buildKeyChangeTexts(businessName: string): LocalizedTexts {
  return {
    'pt-BR': {
      title: 'Chave PIX de repasse alterada',
      body: `A chave PIX que recebe os repasses de ${businessName} foi alterada. Se não foi você, troque sua senha e fale com o suporte agora.`,
    },
    en: {
      title: 'Payout PIX key changed',
      body: `The PIX key that receives the payouts of ${businessName} was changed. If it was not you, change your password and contact support now.`,
    },
  };
}

export async function readPayoutKey(executor: Executor, businessId: string): Promise<PayoutKeyReply> {
  const [key] = await executor.select().from(payoutKeys).where(eq(payoutKeys.businessId, businessId));
  return { key: key ? { ...key, updatedAt: key.updatedAt.toISOString() } : null };
}

/** Also tells `owner` by SMS or e-mail, which someone who stole the session cannot hide. */
export async function changePayoutKey(
  context: AppContext,
  owner: SessionUser,
  businessId: string,
  { type, value, ...proof }: PayoutKeyInput,
): Promise<void> {
  await enforceRateLimit(context, KEY_CHANGE_RATE_LIMIT, owner.id);
  await confirmIdentity(context, owner.id, proof);
  await runTransaction(context.db, async (tx) => {
    const account = await lockSessionUser(tx, owner);
    const key = { type, value, updatedAt: context.clock.now() };
    const changedKeys = await tx
      .insert(payoutKeys)
      .values({ ...key, businessId })
      .onConflictDoUpdate({ target: payoutKeys.businessId, set: key, setWhere: ne(payoutKeys.value, value) })
      .returning();
    if (changedKeys.length === 0) return;

    const business = getOnlyRow(
      await tx.select({ name: businesses.name }).from(businesses).where(eq(businesses.id, businessId)),
    );
    const texts = buildKeyChangeTexts(business.name);
    const { title, body } = texts[account.language];
    await enqueueMessage(context, tx, account, {
      purpose: 'notice',
      subject: title,
      text: `Freguesia: ${body}`,
    });
    await notifyUser(context, tx, { userId: owner.id, businessId, texts });
  });
}
