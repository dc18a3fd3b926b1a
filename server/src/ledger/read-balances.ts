import { eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { type Balances, fillMissingBalances } from './order-balances';
import { type LedgerAccount, ledgerEntries } from './tables';

/** An aggregate over `ledgerEntries`: transfers into `account` less transfers out of it. */
export function sumAccountBalance(account: LedgerAccount): SQL<number> {
  return sql`coalesce(sum(case ${account}::text
    when ${ledgerEntries.toAccount} then ${ledgerEntries.amountCents}
    when ${ledgerEntries.fromAccount} then -${ledgerEntries.amountCents}
  end), 0)`.mapWith(Number);
}

/** A subquery for the balances of the entries that match `condition`. Unused accounts are left out. */
export function selectBalances(condition: SQL): SQL<Partial<Balances>> {
  return sql`(
    select coalesce(json_object_agg(account, cents), '{}') from (
      select side.account, sum(side.cents) as cents
      from ${ledgerEntries},
        lateral (values (to_account, amount_cents), (from_account, -amount_cents)) side (account, cents)
      where ${condition} group by side.account
    ) balances
  )`;
}

export async function readBusinessBalances(executor: Executor, businessId: string): Promise<Balances> {
  const { rows } = await executor.execute<{ balances: Partial<Balances> }>(
    sql`select ${selectBalances(eq(ledgerEntries.businessId, businessId))} as balances`,
  );
  return fillMissingBalances(getOnlyRow(rows).balances);
}
