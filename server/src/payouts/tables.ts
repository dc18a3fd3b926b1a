import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { type Payee, PAYOUT_STATUSES } from '@freguesia/core/api/payouts';
import { PIX_KEY_TYPES } from '@freguesia/core/pix-key';
import { businesses } from '../businesses/tables';
import { instant, isOneOf } from '../database/columns';

/** Kept apart from `businesses`, whose columns are public. */
export const payoutKeys = pgTable(
  'payout_keys',
  {
    businessId: uuid()
      .primaryKey()
      .references(() => businesses.id),
    type: text({ enum: PIX_KEY_TYPES }).notNull(),
    value: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [check('payout_keys_type', isOneOf(table.type, PIX_KEY_TYPES))],
);

/** Running balances of two ledger accounts, written only by a trigger on `ledger_entries`. */
export const merchantBalances = pgTable('merchant_balances', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  owedCents: bigint({ mode: 'number' }).notNull(),
  paidOutCents: bigint({ mode: 'number' }).notNull(),
});

export const payoutBatches = pgTable(
  'payout_batches',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().notNull().generatedAlwaysAsIdentity(),
    createdAt: instant().notNull(),
  },
  (table) => [index('payout_batches_time').on(table.createdAt, table.id)],
);

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey().defaultRandom(),
    batchId: uuid()
      .notNull()
      .references(() => payoutBatches.id),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    amountCents: bigint({ mode: 'number' }).notNull(),
    /** Frozen with the amount. Null if a closed business had none, and once the owner's data is erased. */
    payee: jsonb().$type<Payee>(),
    status: text({ enum: PAYOUT_STATUSES }).notNull().default('pending'),
    bankReference: text(),
    ledgerEntryId: bigint({ mode: 'number' }).unique('payouts_ledger_entry'),
    /** When it was marked paid or cancelled. */
    closedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('payouts_batch').on(table.batchId),
    index('payouts_business').on(table.businessId, table.createdAt, table.id),
    uniqueIndex('payouts_one_pending')
      .on(table.businessId)
      .where(isOneOf(table.status, ['pending'])),
    check('payouts_status', isOneOf(table.status, PAYOUT_STATUSES)),
    check('payouts_amount', sql`${table.amountCents} > 0`),
    check(
      'payouts_paid',
      sql`(${table.status} = 'paid') = (${table.bankReference} is not null and ${table.ledgerEntryId} is not null)`,
    ),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;
