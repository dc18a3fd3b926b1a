import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantInputSchema } from '@freguesia/core/api/fields';
import {
  type Overview,
  QUEUE_KINDS,
  type QueueItem,
  type QueueKind,
  type QueueQuery,
} from '@freguesia/core/api/operator';
import type { Page } from '@freguesia/core/api/pages';
import { HOUR_MS } from '@freguesia/core/durations';
import { IN_PROGRESS_STATUSES } from '@freguesia/core/order-states';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import { createPage, decodeCursor } from '../http/pagination';
import { orders } from '../orders/tables';
import { payments } from '../payments/tables';
import { problemReports } from '../problem-reports/tables';
import { refunds } from '../refunds/tables';
import { reviewReports, reviews } from '../reviews/tables';
import { orderSummaryColumns } from './find-orders';

/** An accepted order is stuck when it is still unfinished this long after its estimate. */
const STUCK_AFTER_MS = HOUR_MS;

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
    from ${orders} where ${isOneOf(orders.status, IN_PROGRESS_STATUSES)}
      and estimated_at < ${new Date(now.getTime() - STUCK_AFTER_MS)}
    union all
    select id, 'problem_report', order_id, category, message, null, created_at
    from ${problemReports} where answered_at is null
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
      reason: sql<QueueItem['reason']>`queue.reason`,
      detail: sql<string | null>`queue.detail`,
      amountCents: sql<number>`coalesce(queue.amount_cents, ${orders.totalCents})`,
      waitingSince: sql`queue.waiting_since`.mapWith(orders.createdAt),
      order: orderSummaryColumns,
    })
    .from(orders)
    .innerJoin(selectQueue(clock.now()), sql`queue.order_id = ${orders.id}`)
    .where(
      and(
        kind && sql`queue.kind = ${kind}`,
        orderId ? eq(orders.id, orderId) : undefined,
        isAfterCursor(cursor),
      ),
    )
    .orderBy(sql`queue.waiting_since, queue.id, queue.kind`)
    .limit(limit + 1);
  return createPage(
    rows,
    limit,
    (row) => [row.waitingSince, row.id, row.kind],
    ({ order, ...row }) => ({
      ...row,
      order: { ...order, createdAt: order.createdAt.toISOString() },
      waitingSince: row.waitingSince.toISOString(),
    }),
  );
}
