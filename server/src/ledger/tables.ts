import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/tables';
import { instant, isOneOf } from '../database/columns';
import { orders } from '../orders/tables';

/**
 * Money leaves `captured` and rests in one of the next seven accounts. A coupon's discount is
 * never captured, so it moves between the last two, which stay outside that balance.
 */
export const LEDGER_ACCOUNTS = [
  'captured',
  'in_progress',
  'refund_owed',
  'refunded',
  'reversed',
  'commission',
  'merchant_owed',
  'paid_out',
  'list_price',
  'discount',
] as const;
export type LedgerAccount = (typeof LEDGER_ACCOUNTS)[number];

/** Each entry is a transfer between two accounts of one business. A trigger refuses updates and deletes. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Null for a payout. */
    orderId: uuid().references(() => orders.id),
    fromAccount: text({ enum: LEDGER_ACCOUNTS }).notNull(),
    toAccount: text({ enum: LEDGER_ACCOUNTS }).notNull(),
    amountCents: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('ledger_entries_business').on(table.businessId, table.createdAt),
    index('ledger_entries_order').on(table.orderId),
    // Covers the sum of what is on hold, which would otherwise read a week of the table.
    index('ledger_entries_merchant_owed')
      .on(table.createdAt, table.businessId, table.orderId, table.toAccount, table.amountCents)
      .where(sql`${table.fromAccount} = 'merchant_owed' or ${table.toAccount} = 'merchant_owed'`),
    check('ledger_entries_from_account', isOneOf(table.fromAccount, LEDGER_ACCOUNTS)),
    check('ledger_entries_to_account', isOneOf(table.toAccount, LEDGER_ACCOUNTS)),
    check(
      'ledger_entries_transfer',
      sql`${table.amountCents} > 0 and ${table.fromAccount} <> ${table.toAccount}`,
    ),
  ],
);
