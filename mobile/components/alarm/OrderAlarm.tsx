import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { usePathname } from 'expo-router';
import type { TFunction } from 'i18next';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlarm, type Alarm } from '@/hooks/useAlarm';
import { useUpdateBusiness } from '@/hooks/useBusinessMutations';
import { useServerNow } from '@/hooks/useServerNow';
import { openIncomingOrders, openMerchantOrder } from '@/lib/counter/counter-navigation';
import { formatCountdown } from '@/lib/format';
import { showErrorToast } from '@/lib/toast';
import { AlarmBar, type AlarmBarContent } from './AlarmBar';

const MAX_BAR_COUNT = 2;

function AcceptCountdown({ deadline, businessName }: { deadline: string; businessName?: string }): ReactNode {
  const { t } = useTranslation();
  const time = formatCountdown(differenceInMilliseconds(deadline, useServerNow()));
  return [t('counter.alarm.timeLeft', { time }), businessName].filter(Boolean).join(' · ');
}

function useWaitingOrdersContent({ waitingOrders, businesses }: Alarm): AlarmBarContent | null {
  const { t } = useTranslation();
  const pathname = usePathname();
  const [order] = waitingOrders;
  if (!order) return null;
  const business = businesses.length > 1 ? businesses.find(({ id }) => id === order.businessId) : undefined;
  return {
    icon: BellRing,
    background: 'brand',
    title: t('counter.alarm.waiting', { count: waitingOrders.length }),
    detail: <AcceptCountdown deadline={order.deadline} businessName={business?.name} />,
    action: {
      label: t('counter.alarm.view'),
      accessibilityLabel: t('counter.alarm.viewWaiting'),
      onPress: () => openIncomingOrders(order.businessId, pathname),
    },
  };
}

function describeFault(alarm: Alarm, t: TFunction): AlarmBarContent | null {
  if (alarm.isDisconnected) {
    return {
      icon: WifiOff,
      background: 'ink',
      title: t('counter.alarm.disconnected'),
      detail: t('counter.alarm.disconnectedDetail'),
    };
  }
  if (!alarm.isSoundBlocked) return null;
  return {
    icon: VolumeX,
    background: 'ink',
    title: t('counter.alarm.soundBlocked'),
    detail: t('counter.alarm.soundBlockedDetail'),
    action: { label: t('counter.alarm.enableSound'), onPress: alarm.playChime },
  };
}

function describeDueOrders({ dueOrders }: Alarm, t: TFunction): AlarmBarContent | null {
  const [order] = dueOrders;
  if (!order) return null;
  return {
    icon: AlarmClock,
    background: 'warning',
    title: t('counter.alarm.due'),
    detail: t('counter.alarm.dueDetail', { count: dueOrders.length, code: order.code }),
    action: {
      label: t('counter.alarm.view'),
      accessibilityLabel: t('counter.alarm.viewDue'),
      onPress: () => openMerchantOrder(order.businessId, order.id),
    },
  };
}

function useAutoPauseContent({ businesses }: Alarm): AlarmBarContent | null {
  const { t } = useTranslation();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const pausedBusinesses = businesses.filter(({ isAutoPaused, role }) => isAutoPaused && role === 'owner');
  // A dismissal covers one pause, so the next is shown again.
  const stillPausedIds = dismissedIds.filter((id) => pausedBusinesses.some((business) => business.id === id));
  if (stillPausedIds.length < dismissedIds.length) setDismissedIds(stillPausedIds);

  const business = pausedBusinesses.find(({ id }) => !dismissedIds.includes(id));
  const update = useUpdateBusiness(business?.id ?? '');
  if (!business) return null;
  const dismissBar = (): void => setDismissedIds([...dismissedIds, business.id]);
  return {
    icon: CirclePause,
    background: 'warning',
    title: t('counter.alarm.paused'),
    detail: [businesses.length > 1 && business.name, t('counter.alarm.pausedDetail')]
      .filter(Boolean)
      .join(' · '),
    action: {
      label: t('counter.alarm.reopen'),
      loading: update.isPending,
      onPress: () =>
        update.mutate({ isOpenManual: true }, { onSuccess: dismissBar, onError: showErrorToast }),
    },
    onDismiss: dismissBar,
  };
}

/** The alarm and its bars, shown below every screen to owners and staff. */
export default function OrderAlarm(): ReactNode {
  const { t } = useTranslation();
  const alarm = useAlarm();
  const waitingOrdersContent = useWaitingOrdersContent(alarm);
  const autoPauseContent = useAutoPauseContent(alarm);
  const contents = [
    waitingOrdersContent,
    describeFault(alarm, t),
    autoPauseContent,
    describeDueOrders(alarm, t),
  ]
    .filter((content) => content !== null)
    .slice(0, MAX_BAR_COUNT);
  return contents.map((content, index) => (
    <AlarmBar key={content.title} content={content} isLast={index === contents.length - 1} />
  ));
}
