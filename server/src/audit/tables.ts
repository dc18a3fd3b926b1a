import { interval, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** How far each deadline sweep's clock is ahead of the database's. The audit judges deadlines by it. */
export const sweepClocks = pgTable('sweep_clocks', {
  workerName: text().primaryKey(),
  clockOffset: interval().notNull(),
});

/** A trigger adds a row when a member is removed, so that the audit still accepts the steps that they took. */
export const formerMembers = pgTable(
  'former_members',
  { businessId: uuid().notNull(), userId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.businessId, table.userId] })],
);
