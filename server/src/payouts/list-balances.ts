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
import type { AppContext } from '../context';
import { createPage, decodeCursor } from '../http/pagination';
import { loadBalances } from './load-balances';

const sortKeySchema = z.object({ owedCents: z.int(), businessId: idSchema });
type SortKey = z.output<typeof sortKeySchema>;

function compareBalances(a: SortKey, b: SortKey): number {
  return b.owedCents - a.owedCents || a.businessId.localeCompare(b.businessId);
}

/** Largest debt first. There is one row per business, so the list is searched and paged in memory. */
export async function listBalances(
  context: AppContext,
  { q, cursor, limit }: ConsoleSearch,
): Promise<Page<Balance>> {
  const words = splitSearchWords(q);
  const lastKey = cursor ? decodeCursor(cursor, sortKeySchema) : null;
  const balances = (await loadBalances(context, context.db))
    .filter((balance) => !lastKey || compareBalances(lastKey, balance) < 0)
    .filter((balance) => containsAllWords(normalizeSearchText(balance.businessName), words))
    .sort(compareBalances);
  return createPage(
    balances,
    limit,
    ({ owedCents, businessId }) => ({ owedCents, businessId }),
    (balance) => balance,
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
