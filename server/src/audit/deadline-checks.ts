import { sql } from 'drizzle-orm';
import type { AuditCheck } from './audit-check';
import { serverTime } from './sweep-clock';

const overdueCutoff = sql`(${serverTime} - interval '5 minutes')`;

export const deadlineChecks: AuditCheck[] = [
  {
    name: 'order-deadlines',
    description: 'No order is more than 5 minutes past its deadline to pay or to accept',
    violations: sql`
      select id from orders where status = 'pending_payment' and payment_expires_at < ${overdueCutoff}
      union all
      select id from orders where status = 'paid' and (accept_expires_at >= ${overdueCutoff}) is not true`,
  },
  {
    name: 'job-deadlines',
    description: "Each order's open charge and pending refund is scheduled, and at most 5 minutes late",
    violations: sql`
      select order_id as id from payments
      where status in ('open', 'processing', 'needs_review') and (reconcile_at >= ${overdueCutoff}) is not true
      union
      select order_id from refunds
      where status = 'pending' and flag_reason is distinct from 'below_minimum' and taken_over_by is null
        and (due_at >= ${overdueCutoff}) is not true`,
  },
];
