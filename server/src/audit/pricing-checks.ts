import { sql } from 'drizzle-orm';
import type { AuditCheck } from './audit-check';

export const pricingChecks: AuditCheck[] = [
  {
    name: 'order-totals',
    description: "Each order's lines, fee and discount add up to its total",
    violations: sql`
      select id from orders
      where total_cents <> subtotal_cents + delivery_fee_cents - discount_cents
        or (
          select sum("totalCents") = subtotal_cents and bool_and("totalCents" >= "unitCents"::bigint * qty)
          from jsonb_to_recordset(lines) line (qty int, "unitCents" int, "totalCents" int)
        ) is not true`,
  },
  {
    name: 'delivery-fees',
    description: "Each order's delivery fee follows the radius and bands in force at placement",
    violations: sql`
      select id from orders, jsonb_to_record(delivery_quote) quote (
        "distanceLimitKm" float, "deliveryRadiusKm" float, "deliveryBands" jsonb,
        "deliveryFeeCents" int, "freeDeliveryAboveCents" int
      )
      where delivery_quote is not null and (
        "distanceLimitKm" > "deliveryRadiusKm"
        or delivery_fee_cents <> case when subtotal_cents >= "freeDeliveryAboveCents" then 0 else coalesce((
          select "feeCents" from jsonb_to_recordset("deliveryBands") band ("upToKm" float, "feeCents" int)
          where "distanceLimitKm" <= "upToKm" order by "upToKm" limit 1
        ), "deliveryFeeCents") end
      )`,
  },
  {
    name: 'discounts',
    description: "Each order's discount is what its coupon gave at placement",
    violations: sql`
      select id from orders where coupon_id is null and discount_cents > 0
      union all
      select id from orders,
        jsonb_to_record(coupon_snapshot) coupon ("amountOffCents" int, "percentOff" int, "freeDelivery" boolean)
      where coupon_snapshot is not null and (
        item_discount_cents <> least(
          coalesce("amountOffCents", subtotal_cents::bigint * "percentOff" / 100, 0),
          subtotal_cents,
          subtotal_cents + delivery_fee_cents - 1
        )
        or discount_cents - item_discount_cents <> case when "freeDelivery" then delivery_fee_cents else 0 end
      )`,
  },
  {
    name: 'adjustments',
    description: "Each order's missing items were ordered, and are refunded less their share of the discount",
    violations: sql`
      with adjusted_lines as (
        select order_id, line_index, sum(removed_qty) as removed_qty,
          sum(removed_cents) as removed_cents, sum(refund_cents) as refund_cents
        from order_adjustments group by order_id, line_index
      ),
      adjusted_orders as (
        select o.id, o.total_cents, sum(a.refund_cents) as refund_cents,
          div(sum(a.removed_cents) * (o.subtotal_cents - o.item_discount_cents), o.subtotal_cents) as owed_cents,
          bool_and((
            a.removed_qty <= line.qty and a.removed_cents * line.qty = line."totalCents" * a.removed_qty
          ) is true) as matches_lines
        from adjusted_lines a join orders o on o.id = a.order_id,
          jsonb_to_record(o.lines -> a.line_index) line (qty int, "totalCents" int)
        group by o.id
      )
      select a.id from adjusted_orders a,
        lateral (
          select coalesce(sum(amount_cents), 0) as all_cents,
            coalesce(sum(amount_cents) filter (where reason = 'missing_item'), 0) as missing_item_cents
          from refunds where order_id = a.id and status <> 'superseded'
        ) refunded,
        lateral (
          select coalesce(sum(v.amount_cents), 0) as cents
          from captures c join reversals v on v.capture_id = c.id where c.order_id = a.id
        ) reversed
      where not a.matches_lines
        or greatest(a.refund_cents, refunded.missing_item_cents) > a.owed_cents
        -- Less is right only when nothing of the payment was left to refund.
        or (refunded.missing_item_cents < a.owed_cents and refunded.all_cents + reversed.cents < a.total_cents)`,
  },
];
