import { and, eq } from 'drizzle-orm';
import type { Page } from '@freguesia/core/api/pages';
import type { ProblemReport } from '@freguesia/core/api/problem-reports';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { orders } from '../orders/tables';
import { type ProblemReportRow, problemReports } from './tables';

export function presentProblemReport(report: ProblemReportRow): ProblemReport {
  return {
    ...report,
    answeredAt: report.answeredAt?.toISOString() ?? null,
    createdAt: report.createdAt.toISOString(),
  };
}

/** Oldest first. Checks no ownership. */
export async function listProblemReports(executor: Executor, orderId: string): Promise<ProblemReport[]> {
  const rows = await executor
    .select()
    .from(problemReports)
    .where(eq(problemReports.orderId, orderId))
    .orderBy(problemReports.createdAt);
  return rows.map(presentProblemReport);
}

export async function listOwnProblemReports(
  executor: Executor,
  customerId: string,
  orderId: string,
): Promise<Page<ProblemReport>> {
  const [order] = await executor
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.customerId, customerId)));
  return { items: await listProblemReports(executor, requireFound(order, 'Order').id), nextCursor: null };
}
