import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { PROBLEM_CATEGORIES } from '@freguesia/core/api/problem-reports';
import { instant, isOneOf } from '../database/columns';
import { orders } from '../orders/tables';

export const problemReports = pgTable(
  'problem_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    category: text({ enum: PROBLEM_CATEGORIES }).notNull(),
    message: text().notNull(),
    answer: text(),
    /** Null while the report is open, which keeps its order out of payouts. */
    answeredAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('problem_reports_order').on(table.orderId),
    uniqueIndex('problem_reports_one_open')
      .on(table.orderId)
      .where(sql`${table.answeredAt} is null`),
    check('problem_reports_category', isOneOf(table.category, PROBLEM_CATEGORIES)),
    check('problem_reports_answer', sql`(${table.answer} is null) = (${table.answeredAt} is null)`),
  ],
);
export type ProblemReportRow = typeof problemReports.$inferSelect;
