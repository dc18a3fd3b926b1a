import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Order, Refund } from '@freguesia/core/api/orders';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import { defineBatchLoader } from '../database/batch-loader';
import type { Executor } from '../database/connection';
import { isInArrayParameter, prepareQuery } from '../database/queries';
import { requireFound } from '../http/errors';
import { payments } from '../payments/tables';
import { getPhotoUrl } from '../photos/photo-url';
import { refunds } from '../refunds/tables';
import { reviews } from '../reviews/tables';
import { orderAdjustments, type OrderRow, orders } from './tables';

export type OrderAudience = 'customer' | 'merchant' | 'operator';

/** An order with everything that `presentOrder` needs. */
export interface LoadedOrder extends OrderRow {
  customer: { name: string; phone: string } | null;
  business: { name: string; phone: string; logoPhotoId: string | null; timeZone: string };
  paymentId: string;
  declineReason: string | null;
  refunds: Refund[];
  removals: { lineIndex: number; removedQty: number }[];
  actorNamesById: Record<string, string>;
  isReviewed: boolean;
}

export interface OrderSelection {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

/** Refunds of captures that never paid for the order. They are hidden from the merchant. */
const SURPLUS_REFUND_REASONS: readonly Refund['reason'][] = [
  'late_payment',
  'duplicate_payment',
  'wrong_amount',
];

export const loadedOrderColumns = {
  ...getTableColumns(orders),
  customer: sql<LoadedOrder['customer']>`(
    select json_build_object('name', name, 'phone', phone) from ${users} where id = ${orders}.customer_id
  )`,
  business: sql<LoadedOrder['business']>`(
    select json_build_object('name', name, 'phone', phone, 'logoPhotoId', logo_photo_id, 'timeZone', time_zone)
    from ${businesses} where id = ${orders}.business_id
  )`,
  paymentId: sql<string>`(select id from ${payments} where order_id = ${orders}.id)`,
  declineReason: sql<string | null>`(
    select decline_code from ${payments} where order_id = ${orders}.id and ${orders}.payment_failure = 'declined'
  )`,
  refunds: sql<Refund[]>`(
    select coalesce(json_agg(json_build_object(
      'id', r.id, 'amountCents', r.amount_cents, 'reason', r.reason, 'status', r.status, 'createdAt', r.created_at
    ) order by r.created_at, r.id), '[]')
    from ${refunds} r where r.order_id = ${orders}.id and r.status <> 'superseded'
  )`,
  removals: sql<LoadedOrder['removals']>`(
    select coalesce(json_agg(json_build_object('lineIndex', line_index, 'removedQty', removed_qty)), '[]')
    from ${orderAdjustments} where order_id = ${orders}.id
  )`,
  actorNamesById: sql<LoadedOrder['actorNamesById']>`(
    select coalesce(json_object_agg(id, name), '{}') from ${users} where id = any(array(
      select (entry ->> 'actorUserId')::uuid from jsonb_array_elements(${orders}.status_history) entry
    ))
  )`,
  isReviewed: sql<boolean>`(select count(*) > 0 from ${reviews} where order_id = ${orders}.id)`,
};

const ordersByIdQuery = prepareQuery((executor) =>
  executor
    .select(loadedOrderColumns)
    .from(orders)
    .where(isInArrayParameter(orders.id, 'orderIds'))
    .prepare('load_orders_by_id'),
);

/** Loads orders in one statement, hence from one snapshot. The caller's `where` must scope them to their owner. */
export function loadOrders(
  executor: Executor,
  { where, orderBy, limit }: OrderSelection,
): Promise<LoadedOrder[]> {
  return executor
    .select(loadedOrderColumns)
    .from(orders)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

/** Checks no ownership. */
export async function loadOrder(executor: Executor, orderId: string): Promise<LoadedOrder> {
  const [order] = await ordersByIdQuery(executor).execute({ orderIds: [orderId] });
  return requireFound(order, 'Order');
}

/** `loadOrder` for the polled route, outside transactions. */
export const loadOrderInBatch = defineBatchLoader<LoadedOrder>(
  ({ db }, orderIds) => ordersByIdQuery(db).execute({ orderIds }),
  (order) => order.id,
);

function countRemovedUnits(removals: LoadedOrder['removals'], lineIndex: number): number {
  return removals
    .filter((removal) => removal.lineIndex === lineIndex)
    .reduce((count, removal) => count + removal.removedQty, 0);
}

/** The result carries extra fields until a route's response schema strips them. */
export function presentOrder(order: LoadedOrder, audience: OrderAudience): Order {
  const paymentExpiresAt = order.paymentExpiresAt.toISOString();
  return {
    ...order,
    business: { ...order.business, logoUrl: getPhotoUrl(order.business.logoPhotoId, 'thumbnail') },
    lines: order.lines.map((line, lineIndex) => ({
      ...line,
      options: line.choices.map((choice) => choice.name),
      removedQty: countRemovedUnits(order.removals, lineIndex),
    })),
    statusHistory: order.statusHistory.map(({ actorUserId, ...entry }) => ({
      ...entry,
      actorName: audience !== 'customer' && actorUserId ? order.actorNamesById[actorUserId] : undefined,
    })),
    paymentExpiresAt,
    pixExpiresAt: order.paymentMethod === 'pix' ? paymentExpiresAt : null,
    acceptExpiresAt: order.acceptExpiresAt?.toISOString() ?? null,
    estimatedAt: order.estimatedAt?.toISOString() ?? null,
    prepareAt: order.prepareAt?.toISOString() ?? null,
    scheduledFor: order.scheduledFor?.toISOString() ?? null,
    refunds: order.refunds
      .filter((refund) => audience !== 'merchant' || !SURPLUS_REFUND_REASONS.includes(refund.reason))
      .map((refund) => ({ ...refund, createdAt: new Date(refund.createdAt).toISOString() })),
    createdAt: order.createdAt.toISOString(),
  };
}
