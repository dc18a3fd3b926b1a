import type { ProblemReport, ProblemReportInput } from '@freguesia/core/api/problem-reports';
import { HOUR_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError } from '../http/errors';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { lockOrder } from '../orders/locks';
import { listProblemReports, presentProblemReport } from './list-problem-reports';
import { problemReports } from './tables';

const REPORT_RATE_LIMIT: RateLimit = { name: 'problem-report', maxCount: 30, windowMs: HOUR_MS };

/** An order has at most one open report. Sending that report again returns it. */
export async function reportProblem(
  context: AppContext,
  customerId: string,
  orderId: string,
  input: ProblemReportInput,
): Promise<ProblemReport> {
  await enforceRateLimit(context, REPORT_RATE_LIMIT, customerId);
  return runTransaction(context.db, async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (order.customerId !== customerId) throw new ApiError('not_found', 'Order not found');

    const reports = await listProblemReports(tx, orderId);
    const openReport = reports.find((report) => report.answeredAt === null);
    if (openReport?.message === input.message && openReport.category === input.category) return openReport;
    if (openReport) throw new ApiError('problem_report_open', 'The order already has an open problem report');
    if (reports.length >= LIMITS.problemReportsPerOrder)
      throw new ApiError(
        'limit_reached',
        `An order takes at most ${LIMITS.problemReportsPerOrder} problem reports`,
      );

    const rows = await tx
      .insert(problemReports)
      .values({ ...input, orderId, createdAt: context.clock.now() })
      .returning();
    return presentProblemReport(getOnlyRow(rows));
  });
}
