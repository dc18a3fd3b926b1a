import type { NotificationRecord } from '@freguesia/core/api/notifications';
import type { NotificationKind } from '@freguesia/core/notification-kinds';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ORDER_STATUS_STYLES } from '@/components/orders/order-status-styles';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StatusTone } from '@/constants/theme';
import { formatDateTime } from '@/lib/format';
import { hasNotificationTarget, openNotification } from '@/lib/push/open-notification';

const KIND_STYLES: Record<NotificationKind, { tone: StatusTone; icon: LucideIcon }> = {
  ...ORDER_STATUS_STYLES,
  paid: { tone: 'success', icon: Wallet },
  new_order: { tone: 'brand', icon: ConciergeBell },
  order_cancelled: ORDER_STATUS_STYLES.cancelled,
  order_timed_out: { tone: 'danger', icon: TimerOff },
  preparation_due: { tone: 'warning', icon: AlarmClock },
  order_stuck: { tone: 'warning', icon: AlarmClock },
  business_paused: { tone: 'warning', icon: CirclePause },
  item_removed: { tone: 'warning', icon: PackageMinus },
  refund: { tone: 'info', icon: Undo2 },
  general: { tone: 'neutral', icon: Bell },
};
const ROW_CLASSES = 'flex-row gap-3 rounded-card border border-divider bg-white p-4';

interface NotificationRowProps {
  notification: NotificationRecord;
  isNew: boolean;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isNew,
}: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { kind, title, body } = notification;
  const time = formatDateTime(notification.sentAt);
  const label = [isNew && t('notifications.new'), title, body, time].filter(Boolean).join(', ');
  const content = (
    <>
      <IconDisc {...(KIND_STYLES[kind] ?? KIND_STYLES.general)} />
      <View className="flex-1 gap-0.5">
        <Text weight={isNew ? 'bold' : 'medium'}>{title}</Text>
        <Text variant="small" tone={isNew ? 'ink' : 'muted'}>
          {body}
        </Text>
        <Text variant="caption" className="pt-0.5">
          {time}
        </Text>
      </View>
      {isNew && <View className="mt-2 h-2.5 w-2.5 rounded-full bg-brand" />}
    </>
  );
  return hasNotificationTarget(notification) ? (
    <Touchable
      accessibilityLabel={label}
      onPress={() => openNotification(notification)}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} className={ROW_CLASSES}>
      {content}
    </View>
  );
});
