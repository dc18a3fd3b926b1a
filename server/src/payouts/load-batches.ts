import { desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import type { PayoutBatch } from '@freguesia/core/api/payouts';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { createPage, isBeforeTimeCursor } from '../http/pagination';
import { payoutBatches, payouts } from './tables';

const batchTotals = sql`(
  select count(*) as payout_count, count(*) filter (where status = 'pending') as pending_count,
    coalesce(sum(amount_cents) filter (where status = 'pending'), 0) as pending_cents,
    coalesce(sum(amount_cents) filter (where status = 'paid'), 0) as paid_cents
  from ${payouts} where batch_id = ${payoutBatches.id}
) totals`;

async function loadBatches(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<PayoutBatch[]> {
  const rows = await executor
    .select({
      ...getTableColumns(payoutBatches),
      payoutCount: sql`totals.payout_count`.mapWith(Number),
      pendingCount: sql`totals.pending_count`.mapWith(Number),
      pendingCents: sql`totals.pending_cents`.mapWith(Number),
      paidCents: sql`totals.paid_cents`.mapWith(Number),
    })
    .from(payoutBatches)
    .crossJoinLateral(batchTotals)
    .where(condition)
    .orderBy(desc(payoutBatches.createdAt), desc(payoutBatches.id))
    .limit(limit);
  return rows.map((batch) => ({ ...batch, createdAt: batch.createdAt.toISOString() }));
}

export async function readBatch(executor: Executor, batchId: string): Promise<PayoutBatch> {
  const [batch] = await loadBatches(executor, eq(payoutBatches.id, batchId), 1);
  return requireFound(batch, 'Payout batch');
}

export async function listBatches(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<PayoutBatch>> {
  const batches = await loadBatches(executor, isBeforeTimeCursor(payoutBatches, cursor), limit + 1);
  return createPage(
    batches,
    limit,
    (batch) => [batch.createdAt, batch.id],
    (batch) => batch,
  );
}
