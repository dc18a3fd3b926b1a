import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { PAYMENT_METHODS } from '@freguesia/core/order-states';
import { instant, isOneOf, timeOrderedUuid } from '../database/columns';
import { orders } from '../orders/tables';

/** `not_created` until the provider has the charge, then the charge's last known status. */
const PAYMENT_STATUSES = [
  'not_created',
  'open',
  'processing',
  'paid',
  'declined',
  'closed',
  'needs_review',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** `unresolved`: many reads in a row have failed, or found the charge of a failed order still not closed. */
const PAYMENT_FLAG_REASONS = ['needs_review', 'reversed', 'unresolved'] as const;
export type PaymentFlagReason = (typeof PAYMENT_FLAG_REASONS)[number];

/** An order's one charge. The row is committed with the order, before any provider is called. */
export const payments = pgTable(
  'payments',
  {
    /** Also the charge's id at the provider. */
    id: text().primaryKey(),
    orderId: uuid()
      .notNull()
      .unique('payments_order')
      .references(() => orders.id),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull().default('not_created'),
    /** The provider's own term, for the operator. */
    providerStatus: text(),
    /** What the payer is given: the PIX copy-paste code or the card page's URL. */
    instructions: text(),
    declineCode: text(),
    /** Set before a replacement order closes the charge, so that the closure is not taken for an expiry. */
    isVoidRequested: boolean().notNull().default(false),
    webhookCount: integer().notNull().default(0),
    /** Consecutive inconclusive reads of the charge. Sets the backoff. */
    retryCount: integer().notNull().default(0),
    /** When to read the charge from the provider next. */
    reconcileAt: instant(),
    /** When the charge was first seen paid, declined or closed. */
    settledAt: instant(),
    /** Set while the payment needs the operator. */
    flaggedAt: instant(),
    flagReason: text({ enum: PAYMENT_FLAG_REASONS }),
    /** Keeps a flag raised before this instant out of the operator's queue. */
    flagDismissedAt: instant(),
  },
  (table) => [
    index('payments_due')
      .on(table.method, table.reconcileAt)
      .where(sql`${table.reconcileAt} is not null`),
    index('payments_flagged')
      .on(table.flaggedAt)
      .where(sql`${table.flaggedAt} is not null`),
    check('payments_method', isOneOf(table.method, PAYMENT_METHODS)),
    check('payments_status', isOneOf(table.status, PAYMENT_STATUSES)),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

/** An `applied` capture paid for its order. Each other outcome is the reason why it is refunded in full. */
const CAPTURE_OUTCOMES = ['applied', 'late_payment', 'duplicate_payment', 'wrong_amount'] as const;
export type CaptureOutcome = (typeof CAPTURE_OUTCOMES)[number];

/** Money that the provider received for an order. */
export const captures = pgTable(
  'captures',
  {
    id: uuid().primaryKey().default(timeOrderedUuid),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** The PIX end-to-end id or the card payment id. */
    reference: text().notNull(),
    amountCents: integer().notNull(),
    outcome: text({ enum: CAPTURE_OUTCOMES }).notNull(),
    /** By the provider's clock. */
    paidAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('captures_reference').on(table.orderId, table.reference),
    uniqueIndex('captures_one_applied')
      .on(table.orderId)
      .where(isOneOf(table.outcome, ['applied'])),
    check('captures_outcome', isOneOf(table.outcome, CAPTURE_OUTCOMES)),
    check('captures_amount', sql`${table.amountCents} > 0`),
  ],
);

/** Money that the provider took back: a lost card dispute or a PIX fraud return. */
export const reversals = pgTable(
  'reversals',
  {
    id: uuid().primaryKey().defaultRandom(),
    captureId: uuid()
      .notNull()
      .references(() => captures.id),
    reference: text().notNull(),
    amountCents: integer().notNull(),
    /** The provider's term, such as `MED_FRAUDE` or `dispute_lost`. */
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('reversals_reference').on(table.captureId, table.reference),
    check('reversals_amount', sql`${table.amountCents} > 0`),
  ],
);
