import { type SQL, sql } from 'drizzle-orm';
import { holdsReservation } from '../orders/reservations';
import type { AuditCheck } from './audit-check';

/** A limit may change between placements, so a group of orders must fit the loosest that any of them met. */
function exceedsLimit(limit: SQL): SQL {
  return sql`count(${limit}) = count(*) and count(*) > max(${limit})`;
}

export const reservationChecks: AuditCheck[] = [
  {
    name: 'stock',
    description:
      'Each order reserved the units on its lines, and released them, less missing ones, only if it failed',
    violations: sql`
      select distinct orders.id from stock_reservations r join orders on orders.id = r.order_id
      where r.reserved_qty is distinct from (
          select sum(qty) from jsonb_to_recordset(orders.lines) line ("itemId" uuid, qty int) where "itemId" = r.item_id
        )
        or r.released_qty is distinct from case when not ${holdsReservation} then r.reserved_qty - (
          select coalesce(sum(a.removed_qty), 0) from order_adjustments a
          where a.order_id = orders.id and orders.lines -> a.line_index ->> 'itemId' = r.item_id::text
        ) end`,
  },
  {
    name: 'coupon-uses',
    description: 'No coupon is used more often than it allowed, in total or by one customer',
    violations: sql`
      select coupon_id as id from orders where coupon_id is not null and ${holdsReservation}
      group by coupon_id having ${exceedsLimit(sql`(coupon_snapshot ->> 'maxUses')::int`)}
      union
      select coupon_id from orders where coupon_id is not null and customer_id is not null and ${holdsReservation}
      group by coupon_id, customer_id having ${exceedsLimit(sql`(coupon_snapshot ->> 'maxUsesPerCustomer')::int`)}`,
  },
  {
    name: 'slots',
    description: 'No business has more orders in a slot than its capacity',
    violations: sql`
      select distinct business_id as id from orders where scheduled_for is not null and ${holdsReservation}
      group by business_id, scheduled_for having ${exceedsLimit(sql`slot_capacity`)}`,
  },
];
