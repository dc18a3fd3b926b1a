import type { AppContext } from '../context';
import { getMetrics } from '../system/metrics';

export interface RequestRecord {
  requestId: string;
  method: string;
  /** The route's pattern. The URL is never logged, because its query may hold coordinates or a street. */
  route: string;
  startedAt: number;
}

export function logRequest(context: AppContext, record: RequestRecord, status: number): void {
  const { requestId, method, route, startedAt } = record;
  const durationMs = performance.now() - startedAt;
  getMetrics(context).requestDuration.observe({ method, route, status }, durationMs / 1000);
  context.logger.info({ requestId, method, route, status, durationMs: Math.round(durationMs) }, 'Request');
}
