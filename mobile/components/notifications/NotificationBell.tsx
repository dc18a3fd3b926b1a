import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotificationCount } from '@/hooks/useNotifications';

/** Opens the notifications list. For a gradient header. */
export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      variant="onBrand"
      badgeCount={count}
      accessibilityLabel={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
