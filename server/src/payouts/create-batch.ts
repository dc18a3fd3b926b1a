import { sql } from 'drizzle-orm';
import {
  calculateNamedPayoutCents,
  isPayable,
  type PayoutBatch,
  type PayoutBatchInput,
} from '@freguesia/core/api/payouts';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError } from '../http/errors';
import { recordAction } from '../operator/record-action';
import { loadBalances } from './load-balances';
import { readBatch } from './load-batches';
import { payoutBatches, payouts } from './tables';

/** Keeps one INSERT under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 1000;

export async function lockBatchCreation(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended('payout-batch', 0))`);
}

/** Freezes the key and the available amount of every payable business. The ledger changes when each is marked paid. */
export function createBatch(
  context: AppContext,
  operatorId: string,
  { reason, businessId }: PayoutBatchInput,
): Promise<PayoutBatch> {
  return runTransaction(context.db, async (tx) => {
    // Balances are read after the lock, so they include the payouts of a concurrent batch.
    await lockBatchCreation(tx);
    const balances = await loadBalances(context, tx, businessId ? [businessId] : undefined);
    const payableBalances = balances.filter((balance) =>
      businessId ? calculateNamedPayoutCents(balance) > 0 : isPayable(balance),
    );
    if (payableBalances.length === 0) throw new ApiError('nothing_payable', 'No business can be paid now');

    const createdAt = context.clock.now();
    const { id: batchId } = getOnlyRow(await tx.insert(payoutBatches).values({ createdAt }).returning());
    const rows = payableBalances.map((balance) => ({
      batchId,
      businessId: balance.businessId,
      amountCents: businessId ? calculateNamedPayoutCents(balance) : balance.availableCents,
      payee: balance.payee,
      createdAt,
    }));
    for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT)
      await tx.insert(payouts).values(rows.slice(startIndex, startIndex + ROWS_PER_INSERT));

    const batch = await readBatch(tx, batchId);
    await recordAction(tx, operatorId, createdAt, {
      type: 'create_payout_batch',
      reason,
      businessId,
      amountCents: batch.pendingCents,
    });
    return batch;
  });
}
