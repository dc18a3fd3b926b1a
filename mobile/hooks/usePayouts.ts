import type {
  Balance,
  Payout,
  PayoutKeyInput,
  PayoutKeyReply,
  StatementEntry,
  StatementQuery,
} from '@freguesia/core/api/payouts';
import type { SalesFigure, SalesOrder, SalesReport } from '@freguesia/core/api/sales';
import type { PaymentMethod } from '@freguesia/core/order-states';
import type { Period } from '@freguesia/core/periods';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useFocusedPagedQuery, useFocusedQuery } from './useFocusedQuery';
import { useMembership } from './useMyBusiness';
import type { PagedQuery } from './usePagedQuery';

const PAYOUTS_SCOPE = 'payouts';

export interface SalesFilter extends Period {
  figure: SalesFigure;
  method?: PaymentMethod;
  itemId?: string;
}

function useBusinessPath(resource: string): string {
  return `/businesses/${useMembership().businessId}/${resource}`;
}

export function useBalance(): UseQueryResult<Balance> {
  return useFocusedQuery(PAYOUTS_SCOPE, useBusinessPath('balance'));
}

export function useStatement(filter: StatementQuery['filter']): PagedQuery<StatementEntry> {
  return useFocusedPagedQuery(PAYOUTS_SCOPE, useBusinessPath('statement'), { params: { filter } });
}

export function usePayoutHistory(): PagedQuery<Payout> {
  return useFocusedPagedQuery(PAYOUTS_SCOPE, useBusinessPath('payouts'));
}

export function useSalesReport(period: Period): UseQueryResult<SalesReport> {
  return useFocusedQuery(PAYOUTS_SCOPE, useBusinessPath('sales'), { params: { ...period } });
}

export function useSalesOrders(filter: SalesFilter): PagedQuery<SalesOrder> {
  return useFocusedPagedQuery(PAYOUTS_SCOPE, useBusinessPath('sales/orders'), { params: { ...filter } });
}

export function usePayoutKey(): UseQueryResult<PayoutKeyReply> {
  return useFocusedQuery(PAYOUTS_SCOPE, useBusinessPath('payout-key'));
}

export function useRefreshPayouts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [PAYOUTS_SCOPE] });
}

export function useChangePayoutKey(): UseMutationResult<unknown, Error, PayoutKeyInput> {
  const refreshPayouts = useRefreshPayouts();
  const path = useBusinessPath('payout-key');
  return useMutation({
    mutationFn: (input) => api.put(path, input),
    onSuccess: refreshPayouts,
  });
}
