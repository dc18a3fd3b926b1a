import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const rateLimits = pgTable(
  'rate_limits',
  {
    /** A hash, so that no phone, e-mail or IP address is stored. */
    key: text().primaryKey(),
    count: integer().notNull(),
    resetAt: instant().notNull(),
  },
  (table) => [index('rate_limits_reset').on(table.resetAt)],
);
