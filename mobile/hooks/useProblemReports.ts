import type { Page } from '@freguesia/core/api/pages';
import type { ProblemReport, ProblemReportInput } from '@freguesia/core/api/problem-reports';
import { SECOND_MS } from '@freguesia/core/durations';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchJson } from '@/lib/api';
import { getOrderQueryKey } from '@/lib/orders/order-queries';

const ANSWER_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Extends the order's key, so that a push message about the order refreshes its reports too. */
function getReportsQueryKey(orderId: string): QueryKey {
  return [...getOrderQueryKey(orderId), 'problem-reports'];
}

export function isReportOpen(report: ProblemReport): boolean {
  return report.answer === null;
}

export function useProblemReports(orderId: string): UseQueryResult<ProblemReport[]> {
  return useQuery({
    queryKey: getReportsQueryKey(orderId),
    queryFn: async ({ signal }) =>
      (await fetchJson<Page<ProblemReport>>(`/orders/${orderId}/problem-reports`, { signal })).items,
    refetchInterval: (query) => query.state.data?.some(isReportOpen) && ANSWER_POLL_INTERVAL_MS,
  });
}

export function useReportProblem(orderId: string): UseMutationResult<unknown, Error, ProblemReportInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.post(`/orders/${orderId}/problem-reports`, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getReportsQueryKey(orderId) }),
  });
}
