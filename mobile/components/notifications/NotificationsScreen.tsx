import type { NotificationRecord } from '@freguesia/core/api/notifications';
import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useMarkNotificationsRead, useNotifications } from '@/hooks/useNotifications';
import { NotificationRow } from './NotificationRow';

/** The ids that were unread at any time during this visit. They stay highlighted until the user leaves. */
function useNewNotificationIds(notifications: NotificationRecord[]): string[] {
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = notifications.filter(({ id, read }) => !read && !newIds.includes(id)).map(({ id }) => id);
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);
  return newIds;
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const newIds = useNewNotificationIds(query.items ?? []);
  const newestId = query.items?.[0]?.id;

  useEffect(() => {
    if (isFocused && newestId) markRead(newestId);
  }, [isFocused, newestId, markRead]);

  const renderItem = useCallback(
    (notification: NotificationRecord) => (
      <NotificationRow notification={notification} isNew={newIds.includes(notification.id)} />
    ),
    [newIds],
  );

  return (
    <Screen scroll={false} header={<BackHeader title={t('notifications.title')} />}>
      <PagedList
        query={query}
        renderItem={renderItem}
        keyExtractor={(notification) => notification.id}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}
