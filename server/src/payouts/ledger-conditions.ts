import { type SQL, sql } from 'drizzle-orm';
import { DAY_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import { ledgerEntries } from '../ledger/tables';
import { problemReports } from '../problem-reports/tables';

/** Matches the predicate of the `ledger_entries_merchant_owed` index. */
export const changesMerchantOwed: SQL = sql`(${ledgerEntries.fromAccount} = 'merchant_owed' or ${ledgerEntries.toAccount} = 'merchant_owed')`;

/** The signed amount of an entry that matches `changesMerchantOwed`. */
export const owedChangeCents: SQL<number> = sql`case
  when ${ledgerEntries.toAccount} = 'merchant_owed' then ${ledgerEntries.amountCents} else -${ledgerEntries.amountCents}
end`.mapWith(Number);

const disputedOrderIds = sql`select order_id from ${problemReports} where answered_at is null`;

/** True for the entries of an order that has an open problem report. Finds them by `ledger_entries_order`. */
export const isOrderDisputed: SQL = sql`${ledgerEntries.orderId} = any(array(${disputedOrderIds}))`;
/** NOT IN is hashed, so filtering many entries stays linear however many reports are open. */
export const isOrderUndisputed: SQL = sql`${ledgerEntries.orderId} not in (${disputedOrderIds})`;

/** Money earned after this instant is still on hold. */
export function getHoldCutoff({ clock, settings }: AppContext): Date {
  return new Date(clock.now().getTime() - settings.payoutHoldDays * DAY_MS);
}
