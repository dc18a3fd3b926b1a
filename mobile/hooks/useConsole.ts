import type {
  AccountRecord,
  BusinessDetails,
  BusinessRecord,
  OperatorAction,
  OrderDetails,
  OrderSummary,
  Overview,
  QueueItem,
  QueueKind,
} from '@freguesia/core/api/operator';
import type { Balance, BalanceTotals, Payout, PayoutBatch } from '@freguesia/core/api/payouts';
import type { Review } from '@freguesia/core/api/reviews';
import { SECOND_MS } from '@freguesia/core/durations';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useFocusedPagedQuery, useFocusedQuery } from './useFocusedQuery';
import type { PagedQuery } from './usePagedQuery';

const CONSOLE_SCOPE = 'console';
const OVERVIEW_INTERVAL_MS = 30 * SECOND_MS;
/** Refunds settle in the background, seconds after the action that requested them. */
const ORDER_INTERVAL_MS = 5 * SECOND_MS;

export interface DirectoryRecords {
  accounts: AccountRecord;
  businesses: BusinessRecord;
}

interface DirectoryFilter {
  q: string;
  suspendedOnly: boolean;
}

interface ConsoleRequest {
  path: string;
  body: unknown;
  headers?: Record<string, string>;
}

export function useOverview(): UseQueryResult<Overview> {
  return useFocusedQuery(CONSOLE_SCOPE, '/operator/overview', { refetchInterval: OVERVIEW_INTERVAL_MS });
}

export function useQueue(kind: QueueKind | undefined): PagedQuery<QueueItem> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, '/operator/queue', {
    params: { kind },
    refetchInterval: ORDER_INTERVAL_MS,
  });
}

export function useOrderSearch(q: string): PagedQuery<OrderSummary> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, '/operator/orders', { params: { q } });
}

export function useOrderDetails(orderId: string): UseQueryResult<OrderDetails> {
  return useFocusedQuery(CONSOLE_SCOPE, `/operator/orders/${orderId}`, {
    refetchInterval: ORDER_INTERVAL_MS,
  });
}

export function useDirectory<Name extends keyof DirectoryRecords>(
  name: Name,
  filter: DirectoryFilter,
): PagedQuery<DirectoryRecords[Name]> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, `/operator/${name}`, { params: { ...filter } });
}

export function useBusinessDetails(businessId: string): UseQueryResult<BusinessDetails> {
  return useFocusedQuery(CONSOLE_SCOPE, `/operator/businesses/${businessId}`);
}

export function useBusinessReviews(businessId: string): PagedQuery<Review> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, `/operator/businesses/${businessId}/reviews`);
}

export function useBalanceTotals(): UseQueryResult<BalanceTotals> {
  return useFocusedQuery(CONSOLE_SCOPE, '/operator/balance-totals');
}

export function useBalances(q: string): PagedQuery<Balance> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, '/operator/balances', { params: { q } });
}

export function useBatches(): PagedQuery<PayoutBatch> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, '/operator/payout-batches');
}

export function useBatch(batchId: string): UseQueryResult<PayoutBatch> {
  return useFocusedQuery(CONSOLE_SCOPE, `/operator/payout-batches/${batchId}`);
}

export function useBatchPayouts(batchId: string): PagedQuery<Payout> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, `/operator/payout-batches/${batchId}/payouts`);
}

export function useActionLog(): PagedQuery<OperatorAction> {
  return useFocusedPagedQuery(CONSOLE_SCOPE, '/operator/actions');
}

export function useRefreshConsole(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [CONSOLE_SCOPE] });
}

/** Refreshes the console after a failure too, since a refusal usually means that the screen was out of date. */
export function useConsoleMutation<Reply = unknown>(): UseMutationResult<Reply, Error, ConsoleRequest> {
  const refreshConsole = useRefreshConsole();
  return useMutation({
    mutationFn: async ({ path, body, headers }) => (await api.post<Reply>(path, body, { headers })).data,
    onSettled: () => void refreshConsole(),
  });
}
