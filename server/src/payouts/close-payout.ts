import { eq } from 'drizzle-orm';
import { formatMoney } from '@freguesia/core/money';
import { businesses } from '../businesses/tables';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError, requireFound } from '../http/errors';
import { ledgerEntries } from '../ledger/tables';
import { notifyUser } from '../notifications/notify-user';
import type { ActionRequest, ActionResult } from '../operator/record-action';
import { type PayoutRow, payouts } from './tables';

async function lockPayout(tx: Transaction, payoutId: string): Promise<PayoutRow> {
  const [payout] = await tx.select().from(payouts).where(eq(payouts.id, payoutId)).for('update');
  return requireFound(payout, 'Payout');
}

function requirePending({ status }: PayoutRow): void {
  if (status !== 'pending') throw new ApiError('already_resolved', `The payout is already ${status}`);
}

export async function markPayoutPaid({
  context,
  tx,
  id,
  body,
}: ActionRequest<{ bankReference: string }>): Promise<ActionResult> {
  const { bankReference } = body;
  const payout = await lockPayout(tx, id);
  if (payout.bankReference === bankReference) return null;
  requirePending(payout);

  const { businessId, amountCents } = payout;
  const now = context.clock.now();
  const entry = getOnlyRow(
    await tx
      .insert(ledgerEntries)
      .values({
        businessId,
        amountCents,
        fromAccount: 'merchant_owed',
        toAccount: 'paid_out',
        createdAt: now,
      })
      .returning(),
  );
  await tx
    .update(payouts)
    .set({ status: 'paid', bankReference, ledgerEntryId: entry.id, closedAt: now })
    .where(eq(payouts.id, id));

  const { ownerId, name } = getOnlyRow(
    await tx.select().from(businesses).where(eq(businesses.id, businessId)),
  );
  const amount = formatMoney(amountCents);
  await notifyUser(context, tx, {
    userId: ownerId,
    businessId,
    texts: {
      'pt-BR': { title: 'Repasse enviado', body: `Enviamos ${amount} por PIX para ${name}.` },
      en: { title: 'Payout sent', body: `We sent ${amount} by PIX to ${name}.` },
    },
  });
  return { type: 'mark_payout_paid', reason: bankReference, businessId, amountCents };
}

/** The amount becomes available to the next batch. */
export async function cancelPayout({ context, tx, id, body }: ActionRequest): Promise<ActionResult> {
  const payout = await lockPayout(tx, id);
  if (payout.status === 'cancelled') return null;
  requirePending(payout);
  await tx
    .update(payouts)
    .set({ status: 'cancelled', closedAt: context.clock.now() })
    .where(eq(payouts.id, id));
  return {
    type: 'cancel_payout',
    reason: body.reason,
    businessId: payout.businessId,
    amountCents: payout.amountCents,
  };
}
