import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { instantInputSchema } from '@freguesia/core/api/fields';
import type { Page } from '@freguesia/core/api/pages';
import type { StatementEntry, StatementQuery } from '@freguesia/core/api/payouts';
import { DAY_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import { createPage, decodeCursor } from '../http/pagination';
import { type LedgerAccount, ledgerEntries } from '../ledger/tables';
import { orders } from '../orders/tables';
import {
  changesMerchantOwed,
  getHoldCutoff,
  isOrderDisputed,
  isOrderUndisputed,
  owedChangeCents,
} from './ledger-conditions';

const cursorSchema = z.tuple([instantInputSchema, z.int()]);

/** Any other destination is a refund. */
const KINDS_BY_DESTINATION: Partial<Record<LedgerAccount, StatementEntry['kind']>> = {
  merchant_owed: 'sale',
  reversed: 'reversal',
  paid_out: 'payout',
};

function isBeforeCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [createdAt, id] = decodeCursor(cursor, cursorSchema);
  return sql`(${ledgerEntries.createdAt}, ${ledgerEntries.id}) < (${new Date(createdAt)}, ${id})`;
}

/** The ledger entries that changed what the business is owed, newest first. */
export async function listStatement(
  context: AppContext,
  businessId: string,
  { filter, cursor, limit }: StatementQuery,
): Promise<Page<StatementEntry>> {
  const holdCutoff = getHoldCutoff(context);
  const holdMs = context.settings.payoutHoldDays * DAY_MS;
  const conditionsByFilter = {
    all: undefined,
    held: and(isOrderUndisputed, gt(ledgerEntries.createdAt, holdCutoff), gt(orders.completedAt, holdCutoff)),
    disputed: isOrderDisputed,
  };
  const rows = await context.db
    .select({
      id: ledgerEntries.id,
      toAccount: ledgerEntries.toAccount,
      amountCents: owedChangeCents,
      orderId: ledgerEntries.orderId,
      orderCode: orders.code,
      completedAt: orders.completedAt,
      isDisputed: sql<boolean>`coalesce(${isOrderDisputed}, false)`,
      createdAt: ledgerEntries.createdAt,
    })
    .from(ledgerEntries)
    .leftJoin(orders, eq(orders.id, ledgerEntries.orderId))
    .where(
      and(
        eq(ledgerEntries.businessId, businessId),
        changesMerchantOwed,
        conditionsByFilter[filter],
        isBeforeCursor(cursor),
      ),
    )
    .orderBy(desc(ledgerEntries.createdAt), desc(ledgerEntries.id))
    .limit(limit + 1);

  return createPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    ({ toAccount, completedAt, ...row }) => ({
      ...row,
      id: String(row.id),
      kind: KINDS_BY_DESTINATION[toAccount] ?? 'refund',
      heldUntil:
        completedAt && completedAt > holdCutoff
          ? new Date(completedAt.getTime() + holdMs).toISOString()
          : null,
      createdAt: row.createdAt.toISOString(),
    }),
  );
}
