import { interval, pgTable, text } from 'drizzle-orm/pg-core';

/** How far each deadline sweep's clock is ahead of the database's. The audit judges deadlines by it. */
export const sweepClocks = pgTable('sweep_clocks', {
  workerName: text().primaryKey(),
  clockOffset: interval().notNull(),
});
