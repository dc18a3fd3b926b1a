import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AddressFields } from '@freguesia/core/api/addresses';
import { PAYMENT_FAILURES, type PlacedLine } from '@freguesia/core/api/orders';
import {
  FULFILMENT_MODES,
  IN_PROGRESS_STATUSES,
  ORDER_STATUSES,
  type OrderActor,
  type OrderStatus,
  PAYMENT_METHODS,
} from '@freguesia/core/order-states';
import type { CouponBenefit, DeliveryPolicy } from '@freguesia/core/pricing';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import { type CouponRow, coupons } from '../coupons/tables';
import { instant, isOneOf, timeOrderedUuid } from '../database/columns';

export interface StatusHistoryEntry {
  status: OrderStatus;
  at: string;
  actor: OrderActor;
  /** Recorded for merchants and operators only, so that erasing a customer leaves no link. */
  actorUserId?: string;
}

/** The inputs of the delivery fee at placement, so that the audit can repeat the calculation. */
export interface DeliveryQuote extends DeliveryPolicy {
  /** The distance rounded up to the next band limit or the radius: the exact one would locate the customer. */
  distanceLimitKm: number;
}

/** The coupon as it was at placement, for the audit. The merchant may edit it afterwards. */
export type CouponSnapshot = CouponBenefit & Pick<CouponRow, 'maxUses' | 'maxUsesPerCustomer'>;

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().default(timeOrderedUuid),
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
    deliveryQuote: jsonb().$type<DeliveryQuote>(),
    lines: jsonb().$type<PlacedLine[]>().notNull(),
    subtotalCents: integer().notNull(),
    deliveryFeeCents: integer().notNull(),
    discountCents: integer().notNull().default(0),
    itemDiscountCents: integer().notNull().default(0),
    totalCents: integer().notNull(),
    couponId: uuid().references(() => coupons.id),
    couponCode: text(),
    couponSnapshot: jsonb().$type<CouponSnapshot>(),
    commissionBasisPoints: integer().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    paymentFailure: text({ enum: PAYMENT_FAILURES }),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    statusHistory: jsonb().$type<StatusHistoryEntry[]>().notNull(),
    rejectReason: text(),
    paymentExpiresAt: instant().notNull(),
    acceptExpiresAt: instant(),
    scheduledFor: instant(),
    /** Set only while an accepted, scheduled order waits in the agenda. */
    prepareAt: instant(),
    /** The limit on that slot at placement, for the audit. */
    slotCapacity: integer(),
    estimatedAt: instant(),
    /** When `paid` was recorded. Null means that merchants never see the order. */
    paidAt: instant(),
    /** When the order was delivered or picked up. The payout hold counts from here. */
    completedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('orders_idempotency_key').on(table.customerId, table.idempotencyKey),
    index('orders_time').on(table.createdAt, table.id),
    index('orders_customer').on(table.customerId, table.createdAt, table.id),
    index('orders_business').on(table.businessId, table.createdAt, table.id),
    index('orders_business_active')
      .on(table.businessId, table.createdAt)
      .where(isOneOf(table.status, ['paid', ...IN_PROGRESS_STATUSES])),
    index('orders_unpaid')
      .on(table.customerId)
      .where(isOneOf(table.status, ['pending_payment'])),
    // IS NOT NULL keeps the planner from scanning these two indexes for one business's orders.
    index('orders_accept_deadline')
      .on(table.acceptExpiresAt)
      .where(sql`${table.status} = 'paid' and ${table.acceptExpiresAt} is not null`),
    index('orders_estimate')
      .on(table.estimatedAt)
      .where(sql`${isOneOf(table.status, IN_PROGRESS_STATUSES)} and ${table.estimatedAt} is not null`),
    index('orders_preparation_due')
      .on(table.prepareAt)
      .where(sql`${table.prepareAt} is not null`),
    index('orders_coupon')
      .on(table.couponId, table.customerId)
      .where(sql`${table.couponId} is not null`),
    index('orders_slot')
      .on(table.businessId, table.scheduledFor)
      .where(sql`${table.scheduledFor} is not null`),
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

/** Units that the merchant removed as missing. The order's own lines and total never change. */
export const orderAdjustments = pgTable(
  'order_adjustments',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    lineIndex: integer().notNull(),
    removedQty: integer().notNull(),
    /** The removed units at list price. */
    removedCents: integer().notNull(),
    /** `removedCents` less its share of the discount, capped at what was still refundable. */
    refundCents: integer().notNull(),
    actorUserId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('order_adjustments_order').on(table.orderId),
    check(
      'order_adjustments_amounts',
      sql`${table.removedQty} > 0 and ${table.refundCents} between 0 and ${table.removedCents}`,
    ),
  ],
);

/** Units that placement took from an item's stock. Items whose stock was not counted have no row. */
export const stockReservations = pgTable(
  'stock_reservations',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Has no foreign key, because the item may be deleted. */
    itemId: uuid().notNull(),
    reservedQty: integer().notNull(),
    /** Null until the release, which returns `reservedQty` less the missing units. */
    releasedQty: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.itemId] }),
    check(
      'stock_reservations_quantities',
      sql`${table.reservedQty} > 0 and ${table.releasedQty} between 0 and ${table.reservedQty}`,
    ),
  ],
);
