import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import { instant } from '../database/columns';
import { orders } from '../orders/tables';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .unique('reviews_order')
      .references(() => orders.id),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Null once the author's data is erased. */
    customerId: uuid().references(() => users.id),
    stars: integer().notNull(),
    comment: text(),
    reply: text(),
    /** Set by the operator. A hidden review does not count towards the rating. */
    hiddenAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('reviews_business').on(table.businessId, table.createdAt, table.id),
    index('reviews_customer').on(table.customerId),
    check('reviews_stars', sql`${table.stars} between 1 and 5`),
  ],
);
