import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { REVIEW_REPORT_REASONS } from '@freguesia/core/reviews';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import { instant, isOneOf } from '../database/columns';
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
    index('reviews_unanswered')
      .on(table.businessId, table.createdAt, table.id)
      .where(sql`${table.reply} is null`),
    index('reviews_customer').on(table.customerId),
    check('reviews_stars', sql`${table.stars} between 1 and 5`),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;

export const reviewReports = pgTable(
  'review_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text({ enum: REVIEW_REPORT_REASONS }).notNull(),
    /** Set when the operator hides the review or dismisses the report. */
    resolvedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('review_reports_review').on(table.reviewId, table.reporterId),
    index('review_reports_reporter').on(table.reporterId),
    index('review_reports_open')
      .on(table.createdAt, table.id)
      .where(sql`${table.resolvedAt} is null`),
    check('review_reports_reason', isOneOf(table.reason, REVIEW_REPORT_REASONS)),
  ],
);

/** `userId` does not see the reviews that `authorId` writes. */
export const authorBlocks = pgTable(
  'author_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('author_blocks_user').on(table.userId, table.authorId),
    index('author_blocks_author').on(table.authorId),
  ],
);
