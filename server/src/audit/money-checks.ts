import { sql } from 'drizzle-orm';
import type { AuditCheck } from './audit-check';

const captureTotals = sql`(
  select c.order_id, c.outcome, c.amount_cents, coalesce(r.done_cents, 0) as refunded_cents,
    coalesce(r.pending_cents, 0) as pending_cents, coalesce(v.cents, 0) as reversed_cents
  from captures c
  left join (
    select capture_id, sum(amount_cents) filter (where status = 'done') as done_cents,
      sum(amount_cents) filter (where status = 'pending') as pending_cents
    from refunds group by capture_id
  ) r on r.capture_id = c.id
  left join (select capture_id, sum(amount_cents) as cents from reversals group by capture_id) v
    on v.capture_id = c.id
)`;

const orderMoney = sql`(
  select order_id, sum(amount_cents) as captured, sum(refunded_cents) as refunded, sum(reversed_cents) as reversed,
    sum(least(pending_cents, greatest(held_cents, 0))) as refund_owed,
    sum(greatest(held_cents - pending_cents, 0)) as retained,
    sum(least(held_cents, 0)) as operator_loss
  from ${captureTotals} totals,
    lateral (select amount_cents - refunded_cents - reversed_cents as held_cents) held
  group by order_id
)`;

const ORDER_ACCOUNTS = [
  'captured',
  'refunded',
  'refund_owed',
  'reversed',
  'in_progress',
  'commission',
  'merchant_owed',
  'discount',
];

/** Leaves payouts out, so `merchant_owed` is all that the order has earned. */
const orderBalances = sql.raw(`(
  select order_id, ${ORDER_ACCOUNTS.map(
    (account) =>
      `sum(case '${account}' when to_account then amount_cents when from_account then -amount_cents end::int) as ${account}`,
  ).join(', ')}
  from ledger_entries where order_id is not null and 'paid_out' not in (from_account, to_account)
  group by order_id
)`);

export const moneyChecks: AuditCheck[] = [
  {
    name: 'captures',
    description: 'Each paid order has one applied capture of its total, and no unpaid order has one',
    violations: sql`
      select o.id from orders o
      left join payments p on p.order_id = o.id
      left join (
        select order_id, count(*) as capture_count, sum(amount_cents) as cents
        from captures where outcome = 'applied' group by order_id
      ) applied on applied.order_id = o.id
      where p.id is null or case
        when o.paid_at is null then applied.order_id is not null
        else (applied.capture_count, applied.cents, p.status) is distinct from (1, o.total_cents, 'paid')
      end`,
  },
  {
    name: 'refunds-owed',
    description: "Each order's surplus money, and all of a rejected or cancelled order's, has a refund",
    violations: sql`
      select o.id from ${captureTotals} c join orders o on o.id = c.order_id
      where (c.outcome <> 'applied' or o.status in ('rejected', 'cancelled'))
        and c.refunded_cents + c.pending_cents + c.reversed_cents < c.amount_cents`,
  },
  {
    name: 'refund-limits',
    description: "No order's refunds exceed the capture that they return",
    violations: sql`
      select c.order_id as id from refunds r join captures c on c.id = r.capture_id
      where r.status <> 'superseded'
      group by c.id having sum(r.amount_cents) > c.amount_cents or bool_or(r.order_id <> c.order_id)`,
  },
  {
    name: 'refund-confirmations',
    description: "An order's refund is done only if the provider or the operator paid it, exactly once",
    violations: sql`
      select r.order_id as id from refunds r
      left join refund_attempts a on a.refund_id = r.id and a.status = 'succeeded'
      group by r.id
      having count(a.id) + (r.manual_reference is not null)::int <> (r.status = 'done')::int`,
  },
  {
    name: 'order-ledger',
    description: "Each order's ledger balances match its captures, refunds, reversals, status and discount",
    violations: sql`
      select o.id from orders o
      left join ${orderMoney} facts on facts.order_id = o.id
      left join ${orderBalances} ledger on ledger.order_id = o.id
      left join (select order_id, sum(removed_cents) as cents from order_adjustments group by order_id) removed
        on removed.order_id = o.id,
      lateral (
        select case when o.completed_at is null then 0 else coalesce(facts.retained, 0)::bigint end as earned,
          case when o.paid_at is null or o.status in ('rejected', 'cancelled') then 0 else o.discount_cents - coalesce(
            removed.cents - removed.cents * (o.subtotal_cents - o.item_discount_cents) / o.subtotal_cents, 0
          ) end as discount
      ) expected,
      lateral (select expected.earned * o.commission_basis_points / 10000 as cents) commission
      where coalesce(-ledger.captured, 0) <> coalesce(facts.captured, 0)
        or coalesce(ledger.refunded, 0) <> coalesce(facts.refunded, 0)
        or coalesce(ledger.refund_owed, 0) <> coalesce(facts.refund_owed, 0)
        or coalesce(ledger.reversed, 0) <> coalesce(facts.reversed, 0)
        or coalesce(ledger.in_progress, 0) <> coalesce(facts.retained, 0) - expected.earned
        or coalesce(ledger.commission, 0) <> commission.cents + coalesce(facts.operator_loss, 0)
        or coalesce(ledger.merchant_owed, 0) <> expected.earned - commission.cents
        or coalesce(ledger.discount, 0) <> expected.discount`,
  },
  {
    name: 'business-ledger',
    description:
      'For each business, captured = refunded + refund owed + reversed + in progress + commission + owed + paid out',
    violations: sql`
      select business_id as id
      from (
        select o.business_id, sum(c.amount_cents) as cents
        from captures c join orders o on o.id = c.order_id group by o.business_id
      ) captured
      full join (
        select business_id, sum(amount_cents * (
          (to_account not in ('captured', 'list_price', 'discount'))::int
          - (from_account not in ('captured', 'list_price', 'discount'))::int
        )) as cents
        from ledger_entries group by business_id
      ) accounted using (business_id)
      where coalesce(captured.cents, 0) <> coalesce(accounted.cents, 0)`,
  },
];
