import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { REFUND_REASONS } from '@freguesia/core/api/orders';
import { users } from '../accounts/tables';
import { instant, isOneOf } from '../database/columns';
import { orders } from '../orders/tables';
import { captures } from '../payments/tables';

/** A `superseded` refund is no longer owed, because a reversal returned the money first. */
const REFUND_STATUSES = ['pending', 'done', 'superseded'] as const;

const REFUND_FLAG_REASONS = ['below_minimum', 'failing', 'needs_review', 'unconfirmed'] as const;
export type RefundFlagReason = (typeof REFUND_FLAG_REASONS)[number];

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    captureId: uuid()
      .notNull()
      .references(() => captures.id),
    amountCents: integer().notNull(),
    reason: text({ enum: REFUND_REASONS }).notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull().default('pending'),
    /** Set on refunds that the operator requested. */
    idempotencyKey: text(),
    /** Failed attempts and failed calls. Sets the backoff. */
    failureCount: integer().notNull().default(0),
    lastFailure: text(),
    /** When to call the provider next. */
    dueAt: instant(),
    /** Set while the refund needs the operator. Retries go on, except for `below_minimum`. */
    flaggedAt: instant(),
    flagReason: text({ enum: REFUND_FLAG_REASONS }),
    /** The operator who pays it outside the provider. No attempt starts while this is set. */
    takenOverBy: uuid().references(() => users.id),
    /** The bank reference of a refund that the operator paid outside the provider. */
    manualReference: text(),
    completedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('refunds_order').on(table.orderId, table.idempotencyKey),
    index('refunds_capture').on(table.captureId),
    index('refunds_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    index('refunds_flagged')
      .on(table.flaggedAt)
      .where(sql`${table.flaggedAt} is not null`),
    check('refunds_reason', isOneOf(table.reason, REFUND_REASONS)),
    check('refunds_status', isOneOf(table.status, REFUND_STATUSES)),
    check('refunds_amount', sql`${table.amountCents} > 0`),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;

/**
 * - `requested`: the provider may or may not have it, so the request is repeated under the same id.
 * - `pending`: the provider has it and has not decided.
 * - `refused`: the provider has nothing under this id, so the next try reuses the id.
 */
const ATTEMPT_STATUSES = ['requested', 'pending', 'refused', 'failed', 'succeeded'] as const;

export const refundAttempts = pgTable(
  'refund_attempts',
  {
    /** Also the refund's id at the provider. */
    id: text().primaryKey(),
    refundId: uuid()
      .notNull()
      .references(() => refunds.id),
    status: text({ enum: ATTEMPT_STATUSES }).notNull().default('requested'),
    failureReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('refund_attempts_refund').on(table.refundId),
    // A second attempt can start only after the first has failed.
    uniqueIndex('refund_attempts_one_current')
      .on(table.refundId)
      .where(sql`${table.status} <> 'failed'`),
    check('refund_attempts_status', isOneOf(table.status, ATTEMPT_STATUSES)),
  ],
);
export type RefundAttemptRow = typeof refundAttempts.$inferSelect;
