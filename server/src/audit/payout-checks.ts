import { sql } from 'drizzle-orm';
import type { AuditCheck } from './audit-check';

export const payoutChecks: AuditCheck[] = [
  {
    name: 'payout-ledger',
    description: "A business's paid payouts and its paid-out ledger entries match one to one",
    violations: sql`
      select coalesce(p.business_id, e.business_id) as id
      from (select * from payouts where status = 'paid') p
      full join (select * from ledger_entries where 'paid_out' in (from_account, to_account)) e
        on e.id = p.ledger_entry_id
      where (e.business_id, e.amount_cents, e.from_account, e.to_account)
        is distinct from (p.business_id, p.amount_cents, 'merchant_owed', 'paid_out')`,
  },
  {
    name: 'payout-limits',
    description: "No business's payouts, pending ones included, exceed what its completed orders earned",
    violations: sql`
      select business_id as id
      from (select business_id, sum(amount_cents) as cents from payouts where status <> 'cancelled' group by 1) promised
      left join (
        select business_id, sum(amount_cents) as cents from ledger_entries where to_account = 'merchant_owed' group by 1
      ) earned using (business_id)
      where promised.cents > coalesce(earned.cents, 0)`,
  },
  {
    name: 'merchant-balances',
    description: "Each business's running balance equals the sum of its ledger entries",
    violations: sql`
      select business_id as id from merchant_balances stored
      full join (
        select business_id,
          sum(case when to_account = 'merchant_owed' then amount_cents else -amount_cents end) as owed_cents,
          sum(amount_cents) filter (where to_account = 'paid_out') as paid_out_cents
        from ledger_entries where from_account = 'merchant_owed' or to_account = 'merchant_owed' group by 1
      ) ledger using (business_id)
      where coalesce(stored.owed_cents, 0) <> coalesce(ledger.owed_cents, 0)
        or coalesce(stored.paid_out_cents, 0) <> coalesce(ledger.paid_out_cents, 0)`,
  },
];
