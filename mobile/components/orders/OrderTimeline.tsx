import type { Order } from '@freguesia/core/api/orders';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { formatDate, formatDateTime, formatTime } from '@/lib/format';
import { listTimelineSteps, type TimelineStep } from '@/lib/orders/timeline';
import { OrderStatusBadge } from './OrderStatusBadge';

const STEP_STYLES = {
  done: { marker: 'border-success bg-success', rail: 'bg-success', icon: Check },
  failed: { marker: 'border-danger bg-danger', rail: 'bg-danger', icon: X },
  upcoming: { marker: 'border-divider bg-white', rail: 'bg-divider', icon: undefined },
};

interface TimelineRowProps {
  step: TimelineStep;
  previousStep: TimelineStep | undefined;
  nextStep: TimelineStep | undefined;
  isCurrent: boolean;
  timeZone: string | undefined;
}

/** Omits the day when the previous step has the same one. */
function formatStepTime(at: string, previousAt: string | undefined, timeZone: string | undefined): string {
  const isSameDay = previousAt !== undefined && formatDate(previousAt, timeZone) === formatDate(at, timeZone);
  return isSameDay ? formatTime(at, timeZone) : formatDateTime(at, timeZone);
}

function TimelineRow({ step, previousStep, nextStep, isCurrent, timeZone }: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const { marker, icon: Icon } = STEP_STYLES[step.state];
  const label = t(`common.orderStatuses.${step.status}`);
  const time = step.at && formatStepTime(step.at, previousStep?.at, timeZone);
  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, time ?? t('orders.timeline.upcoming'), step.actorName].filter(Boolean).join(', ')}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View className={`h-6 w-6 items-center justify-center rounded-full border-2 ${marker}`}>
          {Icon && <Icon size={14} strokeWidth={3.5} color={colors.white} />}
        </View>
        {nextStep && <View className={`w-0.5 grow ${STEP_STYLES[nextStep.state].rail}`} />}
      </View>
      <View className={`flex-1 ${nextStep ? 'pb-4' : ''}`}>
        <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-2">
          {isCurrent ? (
            <OrderStatusBadge status={step.status} />
          ) : (
            <Text variant={time ? 'label' : 'small'} className="px-2.5">
              {label}
            </Text>
          )}
          {time ? (
            <Text variant="caption" className="ml-auto">
              {time}
            </Text>
          ) : null}
        </View>
        {step.actorName ? (
          <Text variant="caption" className="px-2.5">
            {t('orders.timeline.actor', { name: step.actorName })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function OrderTimeline({ order, timeZone }: { order: Order; timeZone?: string }): ReactNode {
  const { t } = useTranslation();
  const steps = listTimelineSteps(order);
  return (
    <View role="list" aria-label={t('orders.timeline.title')}>
      {steps.map((step, index) => (
        <TimelineRow
          key={step.status}
          step={step}
          previousStep={steps[index - 1]}
          nextStep={steps[index + 1]}
          isCurrent={step.status === order.status}
          timeZone={timeZone}
        />
      ))}
    </View>
  );
}
