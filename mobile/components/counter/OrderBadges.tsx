import type { Order } from '@freguesia/core/api/orders';
import { MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { IN_PROGRESS_STATUSES } from '@freguesia/core/order-states';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import Bike from 'lucide-react-native/icons/bike';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { useServerNow } from '@/hooks/useServerNow';
import { formatCountdown, formatDateTime, formatTime } from '@/lib/format';

const URGENT_THRESHOLD_MS = 3 * MINUTE_MS;
const LATENESS_INTERVAL_MS = 30 * SECOND_MS;
const MODE_STYLES = {
  pickup: { icon: Store, tone: 'info' },
  delivery: { icon: Bike, tone: 'neutral' },
} as const;

/** A component of its own, so that each tick redraws only the badge. */
function AcceptCountdownBadge({ deadline }: { deadline: string }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = differenceInMilliseconds(deadline, useServerNow());
  return (
    <Badge
      icon={Timer}
      tone={remainingMs < URGENT_THRESHOLD_MS ? 'danger' : 'warning'}
      label={t('counter.acceptWithin', { time: formatCountdown(remainingMs) })}
    />
  );
}

function EstimateBadge({ order, estimatedAt }: { order: Order; estimatedAt: string }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(LATENESS_INTERVAL_MS);
  const isAwaitingCustomer = order.status === 'ready' && order.mode === 'pickup';
  const time = formatTime(estimatedAt, order.business.timeZone);
  if (new Date(estimatedAt) < now && !isAwaitingCustomer)
    return <Badge icon={Clock} tone="danger" label={t('counter.lateSince', { time })} />;
  return !order.scheduledFor && <Badge icon={Clock} label={t('counter.dueAt', { time })} />;
}

export function OrderBadges({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { status, mode, acceptExpiresAt, estimatedAt, scheduledFor } = order;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge {...MODE_STYLES[mode]} label={t(`common.modes.${mode}`)} />
      {status === 'paid' && acceptExpiresAt && <AcceptCountdownBadge deadline={acceptExpiresAt} />}
      {IN_PROGRESS_STATUSES.includes(status) && estimatedAt && (
        <EstimateBadge order={order} estimatedAt={estimatedAt} />
      )}
      {scheduledFor && (
        <Badge
          icon={CalendarClock}
          tone="info"
          label={t('counter.scheduledFor', { time: formatDateTime(scheduledFor, order.business.timeZone) })}
        />
      )}
    </View>
  );
}
