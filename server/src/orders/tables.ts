import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { AddressFields } from '@freguesia/core/api/addresses';
import { PAYMENT_FAILURES, type PlacedLine } from '@freguesia/core/api/orders';
import {
  FULFILMENT_MODES,
  ORDER_STATUSES,
  type OrderActor,
  type OrderStatus,
  PAYMENT_METHODS,
} from '@freguesia/core/order-states';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import { coupons } from '../coupons/tables';
import { instant, isOneOf } from '../database/columns';

export interface StatusHistoryEntry {
  status: OrderStatus;
  at: string;
  actor: OrderActor;
  /** Recorded for merchants and operators only, so that erasing a customer leaves no link. */
  actorUserId?: string;
}

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique('orders_code'),
    /** Null once the customer's data is erased. */
    customerId: uuid().references(() => users.id),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    idempotencyKey: text(),
    requestHash: text(),
    mode: text({ enum: FULFILMENT_MODES }).notNull(),
    addressSnapshot: jsonb().$type<AddressFields>(),
    lines: jsonb().$type<PlacedLine[]>().notNull(),
    subtotalCents: integer().notNull(),
    deliveryFeeCents: integer().notNull(),
    discountCents: integer().notNull().default(0),
    itemDiscountCents: integer().notNull().default(0),
    totalCents: integer().notNull(),
    couponId: uuid().references(() => coupons.id),
    couponCode: text(),
    commissionBasisPoints: integer().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    paymentFailure: text({ enum: PAYMENT_FAILURES }),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    statusHistory: jsonb().$type<StatusHistoryEntry[]>().notNull(),
    rejectReason: text(),
    paymentExpiresAt: instant().notNull(),
    scheduledFor: instant(),
    estimatedAt: instant(),
    /** When `paid` was recorded. Null means that merchants never see the order. */
    paidAt: instant(),
    /** When the order was delivered or picked up. The payout hold counts from here. */
    completedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('orders_idempotency_key').on(table.customerId, table.idempotencyKey),
    index('orders_customer').on(table.customerId, table.createdAt, table.id),
    index('orders_business').on(table.businessId, table.createdAt, table.id),
    check('orders_mode', isOneOf(table.mode, FULFILMENT_MODES)),
    check('orders_payment_method', isOneOf(table.paymentMethod, PAYMENT_METHODS)),
    check('orders_status', isOneOf(table.status, ORDER_STATUSES)),
    check(
      'orders_total',
      sql`${table.totalCents} > 0 and ${table.totalCents} = ${table.subtotalCents} + ${table.deliveryFeeCents} - ${table.discountCents}`,
    ),
    check('orders_discount', sql`${table.itemDiscountCents} between 0 and ${table.discountCents}`),
    check(
      'orders_delivery_fee',
      sql`${table.deliveryFeeCents} = 0 or (${table.deliveryFeeCents} > 0 and ${table.mode} = 'delivery')`,
    ),
  ],
);
export type OrderRow = typeof orders.$inferSelect;
