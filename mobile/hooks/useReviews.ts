import type { Page } from '@freguesia/core/api/pages';
import type { BlockedAuthor, Review, ReviewFilter, ReviewInput } from '@freguesia/core/api/reviews';
import type { ReviewReportReason } from '@freguesia/core/reviews';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import { api } from '@/lib/api';
import { getOrderQueryKey, ORDERS_QUERY_KEY } from '@/lib/orders/order-queries';
import { BUSINESS_LIST_QUERY_KEY, FAVORITES_QUERY_KEY, REVIEWS_QUERY_KEY } from '@/lib/storefront-queries';
import { showErrorToast } from '@/lib/toast';
import { getBusinessQueryKey } from './useBusiness';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useReviews(businessId: string, filter: ReviewFilter, enabled = true): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: [...REVIEWS_QUERY_KEY, businessId],
    path: `/businesses/${businessId}/reviews`,
    params: { filter },
    enabled,
  });
}

export function useCreateReview(businessId: string): UseMutationResult<unknown, Error, ReviewInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.post('/reviews', input),
    // Also after a failure: `already_reviewed` means that the cached order is out of date.
    onSettled: (_reply, _error, { orderId }) => {
      const queryKeys = [
        getOrderQueryKey(orderId),
        ORDERS_QUERY_KEY,
        getBusinessQueryKey(businessId),
        BUSINESS_LIST_QUERY_KEY,
        FAVORITES_QUERY_KEY,
        REVIEWS_QUERY_KEY,
      ];
      for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useReplyToReview({
  id,
  businessId,
}: Review): UseMutationResult<Review, Error, { reply: string }> {
  const queryClient = useQueryClient();
  const queryKey = [...REVIEWS_QUERY_KEY, businessId];
  return useMutation({
    mutationFn: async (input) => (await api.put<Review>(`/reviews/${id}/reply`, input)).data,
    onSuccess: (saved) => {
      queryClient.setQueriesData<InfiniteData<Page<Review>>>(
        { queryKey },
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.map((review) => (review.id === id ? saved : review)),
            })),
          },
      );
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useReportReview(reviewId: string): UseMutationResult<unknown, Error, ReviewReportReason> {
  return useMutation({
    mutationFn: (reason) => api.post(`/reviews/${reviewId}/reports`, { reason }),
    onError: (error) => showErrorToast(error),
  });
}

export function useBlockedAuthors(): PagedQuery<BlockedAuthor> {
  return usePagedQuery({ queryKey: [...REVIEWS_QUERY_KEY, 'author-blocks'], path: '/me/author-blocks' });
}

function useBlockMutation(
  mutationFn: (id: string) => Promise<unknown>,
): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REVIEWS_QUERY_KEY }),
    onError: (error) => showErrorToast(error),
  });
}

export function useBlockAuthor(): UseMutationResult<unknown, Error, string> {
  return useBlockMutation((reviewId) => api.put(`/reviews/${reviewId}/author-block`));
}

export function useUnblockAuthor(): UseMutationResult<unknown, Error, string> {
  return useBlockMutation((blockId) => api.delete(`/me/author-blocks/${blockId}`));
}
