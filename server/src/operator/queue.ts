import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, count, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantInputSchema } from '@freguesia/core/api/fields';
import {
  type OrderQueueItem,
  type Overview,
  QUEUE_KINDS,
  type QueueItem,
  type QueueKind,
  type QueueQuery,
} from '@freguesia/core/api/operator';
import type { Page } from '@freguesia/core/api/pages';
import { MAX_ERASURE_DELAY_MS } from '@freguesia/core/durations';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import { isOrderStuck } from '../counter/stuck-orders';
import { requireFound } from '../http/errors';
import { createPage, decodeCursor } from '../http/pagination';
import { orders } from '../orders/tables';
import { payments } from '../payments/tables';
import { merchantBalances } from '../payouts/tables';
import { problemReports } from '../problem-reports/tables';
import { refunds } from '../refunds/tables';
import { reviewReports, reviews } from '../reviews/tables';
import { orderSummaryColumns } from './find-orders';

const cursorSchema = z.tuple([instantInputSchema, idSchema, z.enum(QUEUE_KINDS)]);

export const isPaymentInQueue: SQL = sql`(${payments.flaggedAt} is not null
  and (${payments.flagDismissedAt} is null or ${payments.flagDismissedAt} < ${payments.flaggedAt}))`;

/** Everything that needs an operator. Each branch reads a partial index that holds only its open rows. */
function selectQueue(now: Date): SQL {
  return sql`(
    select id, 'refund' as kind, order_id, flag_reason as reason, last_failure as detail, amount_cents,
      flagged_at as waiting_since
    from ${refunds} where flagged_at is not null
    union all
    select order_id, 'payment', order_id, flag_reason,
      case when flag_reason <> 'reversed' then provider_status end, null, flagged_at
    from ${payments} where ${isPaymentInQueue}
    union all
    select id, 'stuck_order', id, 'overdue', null, null, estimated_at
    from ${orders} where ${isOrderStuck(now)}
    union all
    select id, 'problem_report', order_id, category, message, null, created_at
    from ${problemReports} where answered_at is null
    union all
    select business.id, 'closed_business', null, null, null, balance.owed_cents, account.deletion_requested_at
    from ${users} account join ${businesses} business on business.owner_id = account.id
      join ${merchantBalances} balance on balance.business_id = business.id
    where account.erasure_due_at is not null and balance.owed_cents > 0
    union all (
      select distinct on (review.id) review.id, 'review', review.order_id, report.reason, review.comment,
        null::int, report.created_at
      from ${reviewReports} report join ${reviews} review on review.id = report.review_id
      where report.resolved_at is null and review.hidden_at is null order by review.id, report.created_at
    )
  ) queue`;
}

export async function countQueueItems({ db, clock }: AppContext): Promise<Overview['queueCounts']> {
  const kind = sql<QueueKind>`queue.kind`;
  const rows = await db.select({ kind, itemCount: count() }).from(selectQueue(clock.now())).groupBy(kind);
  return Object.fromEntries(rows.map((row) => [row.kind, row.itemCount]));
}

function isAfterCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [waitingSince, id, kind] = decodeCursor(cursor, cursorSchema);
  return sql`(queue.waiting_since, queue.id, queue.kind) > (${new Date(waitingSince)}, ${id}, ${kind})`;
}

/** Longest waiting first. */
export async function listQueueItems(
  { db, clock }: AppContext,
  { kind, orderId, cursor, limit }: QueueQuery & { orderId?: string },
): Promise<Page<QueueItem>> {
  const rows = await db
    .select({
      id: sql<string>`queue.id`,
      kind: sql<QueueKind>`queue.kind`,
      orderId: sql<string | null>`queue.order_id`,
      reason: sql<OrderQueueItem['reason']>`queue.reason`,
      detail: sql<string | null>`queue.detail`,
      amountCents: sql<number | null>`queue.amount_cents::float8`,
      waitingSince: sql`queue.waiting_since`.mapWith(orders.createdAt),
      businessName: sql<string>`(select name from ${businesses} where id = queue.id)`,
      takenOverBy: sql<string | null>`(
        select name from ${users} where id = (select taken_over_by from ${refunds} where id = queue.id)
      )`,
    })
    .from(selectQueue(clock.now()))
    .where(
      and(
        kind && sql`queue.kind = ${kind}`,
        orderId ? sql`queue.order_id = ${orderId}` : undefined,
        isAfterCursor(cursor),
      ),
    )
    .orderBy(sql`queue.waiting_since, queue.id, queue.kind`)
    .limit(limit + 1);
  const orderIds = rows.flatMap((row) => row.orderId ?? []);
  const summaries = await db.select(orderSummaryColumns).from(orders).where(inArray(orders.id, orderIds));

  function presentItem(row: (typeof rows)[number]): QueueItem {
    const summary = summaries.find(({ id }) => id === row.orderId);
    const item = {
      ...row,
      amountCents: row.amountCents ?? requireFound(summary, 'Order').totalCents,
      waitingSince: row.waitingSince.toISOString(),
    };
    if (row.kind === 'closed_business') {
      const erasureAt = addMilliseconds(row.waitingSince, MAX_ERASURE_DELAY_MS).toISOString();
      return { ...item, kind: row.kind, erasureAt };
    }
    const order = requireFound(summary, 'Order');
    return { ...item, kind: row.kind, order: { ...order, createdAt: order.createdAt.toISOString() } };
  }
  return createPage(rows, limit, (row) => [row.waitingSince, row.id, row.kind], presentItem);
}
