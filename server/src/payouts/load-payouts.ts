import { and, asc, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, nameSchema } from '@freguesia/core/api/fields';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import type { Payout } from '@freguesia/core/api/payouts';
import { businesses } from '../businesses/tables';
import type { Executor } from '../database/connection';
import { createPage, decodeCursor, isBeforeTimeCursor } from '../http/pagination';
import { payoutKeys, payouts } from './tables';

const nameCursorSchema = z.tuple([nameSchema, idSchema]);
const BY_BUSINESS_NAME = [asc(businesses.name), asc(payouts.id)];

async function loadPayouts(
  executor: Executor,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit?: number,
): Promise<Payout[]> {
  const query = executor
    .select({ ...getTableColumns(payouts), businessName: businesses.name, currentKey: payoutKeys.value })
    .from(payouts)
    .innerJoin(businesses, eq(businesses.id, payouts.businessId))
    .leftJoin(payoutKeys, eq(payoutKeys.businessId, payouts.businessId))
    .where(condition)
    .orderBy(...orderBy);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ currentKey, ...payout }) => ({
    ...payout,
    isKeyOutdated:
      payout.status === 'pending' && payout.payee !== null && payout.payee.key.value !== currentKey,
    closedAt: payout.closedAt?.toISOString() ?? null,
    createdAt: payout.createdAt.toISOString(),
  }));
}

export async function listBusinessPayouts(
  executor: Executor,
  businessId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Payout>> {
  const condition = and(eq(payouts.businessId, businessId), isBeforeTimeCursor(payouts, cursor));
  const rows = await loadPayouts(executor, condition, [desc(payouts.createdAt), desc(payouts.id)], limit + 1);
  return createPage(
    rows,
    limit,
    (payout) => [payout.createdAt, payout.id],
    (payout) => payout,
  );
}

/** In the order of the batch's CSV file. */
export async function listBatchPayouts(
  executor: Executor,
  batchId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Payout>> {
  const lastKey = cursor ? decodeCursor(cursor, nameCursorSchema) : undefined;
  const isAfterCursor = lastKey && sql`(${businesses.name}, ${payouts.id}) > (${lastKey[0]}, ${lastKey[1]})`;
  const rows = await loadPayouts(
    executor,
    and(eq(payouts.batchId, batchId), isAfterCursor),
    BY_BUSINESS_NAME,
    limit + 1,
  );
  return createPage(
    rows,
    limit,
    (payout) => [payout.businessName, payout.id],
    (payout) => payout,
  );
}

export function listPendingPayouts(executor: Executor, batchId: string): Promise<Payout[]> {
  return loadPayouts(
    executor,
    and(eq(payouts.batchId, batchId), eq(payouts.status, 'pending')),
    BY_BUSINESS_NAME,
  );
}
