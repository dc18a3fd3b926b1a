import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/tables';
import { instant } from '../database/columns';

export const coupons = pgTable(
  'coupons',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Trimmed and upper-cased. */
    code: text().notNull(),
    amountOffCents: integer(),
    percentOff: integer(),
    freeDelivery: boolean().notNull().default(false),
    startsAt: instant(),
    endsAt: instant(),
    minOrderCents: integer().notNull().default(0),
    maxUses: integer(),
    maxUsesPerCustomer: integer(),
    firstOrderOnly: boolean().notNull().default(false),
    isActive: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('coupons_code').on(table.businessId, table.code),
    check(
      'coupons_one_benefit',
      sql`num_nonnulls(${table.amountOffCents}, ${table.percentOff}, nullif(${table.freeDelivery}, false)) = 1`,
    ),
    check('coupons_amount', sql`${table.amountOffCents} > 0`),
    check('coupons_percent', sql`${table.percentOff} between 1 and 100`),
  ],
);
export type CouponRow = typeof coupons.$inferSelect;
