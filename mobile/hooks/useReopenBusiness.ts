import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { COUNTER_QUERY_KEY } from '@/lib/counter/counter-queries';
import { showErrorToast } from '@/lib/toast';
import { getBusinessQueryKey } from './useBusiness';

/** Reopens the business with the given id, which need not be the selected one. */
export function useReopenBusiness(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (businessId) => api.patch(`/businesses/${businessId}`, { isOpenManual: true }),
    onSuccess: (_response, businessId) =>
      Promise.all(
        [COUNTER_QUERY_KEY, getBusinessQueryKey(businessId)].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
    onError: (error) => showErrorToast(error),
  });
}
