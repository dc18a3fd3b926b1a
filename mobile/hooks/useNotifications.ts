import type { NotificationPage, NotificationRecord } from '@freguesia/core/api/notifications';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api, fetchJson } from '@/lib/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications(): PagedQuery<NotificationRecord> {
  return usePagedQuery({ queryKey: [...NOTIFICATIONS_QUERY_KEY, 'list'], path: '/notifications' });
}

export function useUnreadNotificationCount(): number {
  const { data = 0 } = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unread-count'],
    queryFn: async ({ signal }) =>
      (await fetchJson<NotificationPage>('/notifications', { params: { limit: 1 }, signal })).unreadCount,
  });
  return data;
}

/** Marks the notification with the given id, and all older ones, as read. */
export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (throughId) => api.post('/notifications/read', { throughId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
  });
}
