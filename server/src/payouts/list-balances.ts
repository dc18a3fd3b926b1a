import { and, desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '@freguesia/core/api/fields';
import type { ConsoleSearch } from '@freguesia/core/api/operator';
import type { Page } from '@freguesia/core/api/pages';
import {
  type Balance,
  type BalanceAmounts,
  type BalanceTotals,
  isPayable,
} from '@freguesia/core/api/payouts';
import { sumCents } from '@freguesia/core/money';
import { containsAllWords, normalizeSearchText, splitSearchWords } from '@freguesia/core/search-text';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { createPage, decodeCursor } from '../http/pagination';
import { isBalanceUnsettled, isPendingPayoutOfBalance, loadBalances } from './load-balances';
import { merchantBalances, payouts } from './tables';

const sortKeySchema = z.object({ owedCents: z.int(), businessId: idSchema });
type SortKey = z.output<typeof sortKeySchema>;

/** The first `limit + 1` keys after `cursor`. Names are matched in memory, by the same rules as in customers' search. */
async function listSortKeys(executor: Executor, { q, cursor, limit }: ConsoleSearch): Promise<SortKey[]> {
  const lastKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const { businessId, owedCents } = merchantBalances;
  const isAfterCursor =
    lastKey && sql`(-${owedCents}, ${businessId}) > (${-lastKey.owedCents}, ${lastKey.businessId})`;
  // A subquery, unlike a join, runs only for the rows within the limit.
  const name = sql<string>`(select name from ${businesses} where id = ${businessId})`;
  const query = executor
    .select({ businessId, name, owedCents })
    .from(merchantBalances)
    .leftJoin(payouts, isPendingPayoutOfBalance)
    .where(and(isBalanceUnsettled, isAfterCursor))
    .orderBy(desc(owedCents), businessId);
  const words = splitSearchWords(q);
  if (words.length === 0) return query.limit(limit + 1);
  return (await query)
    .filter((row) => containsAllWords(normalizeSearchText(row.name), words))
    .slice(0, limit + 1);
}

/** Largest debt first. The ledger is read only for the businesses on the page. */
export async function listBalances(context: AppContext, search: ConsoleSearch): Promise<Page<Balance>> {
  const keys = await listSortKeys(context.db, search);
  const balances = await loadBalances(
    context,
    context.db,
    keys.map((key) => key.businessId),
  );
  const balancesById = new Map(balances.map((balance) => [balance.businessId, balance]));
  return createPage(
    keys,
    search.limit,
    ({ owedCents, businessId }) => ({ owedCents, businessId }),
    ({ businessId }) => requireFound(balancesById.get(businessId), 'Business'),
  );
}

function sumAmount(balances: Balance[], name: keyof BalanceAmounts): number {
  return sumCents(balances.map((balance) => balance[name]));
}

export async function readBalanceTotals(context: AppContext): Promise<BalanceTotals> {
  const balances = await loadBalances(context, context.db);
  const payableBalances = balances.filter((balance) => isPayable(balance));
  return {
    owedCents: sumAmount(balances, 'owedCents'),
    heldCents: sumAmount(balances, 'heldCents'),
    disputedCents: sumAmount(balances, 'disputedCents'),
    pendingCents: sumAmount(balances, 'pendingCents'),
    availableCents: sumAmount(balances, 'availableCents'),
    payableCents: sumAmount(payableBalances, 'availableCents'),
    payableCount: payableBalances.length,
  };
}
