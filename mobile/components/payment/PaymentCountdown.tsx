import { MINUTE_MS, PAYMENT_TIMEOUT_MS } from '@freguesia/core/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatCountdown } from '@/lib/format';

const WARNING_THRESHOLD_MS = 2 * MINUTE_MS;

export function PaymentCountdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const { t } = useTranslation();
  const isRunningOut = remainingMs < WARNING_THRESHOLD_MS;
  const countdown = formatCountdown(remainingMs);
  return (
    <View accessible role="timer" aria-label={`${t('checkout.timeLeft')}: ${countdown}`} className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="small" className="shrink">
          {t('checkout.timeLeft')}
        </Text>
        <Text
          variant="label"
          weight="bold"
          tone={isRunningOut ? 'danger' : 'ink'}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {countdown}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-divider">
        <View
          className={`h-full rounded-full ${isRunningOut ? 'bg-danger' : 'bg-success'}`}
          style={{ width: `${(100 * remainingMs) / PAYMENT_TIMEOUT_MS}%` }}
        />
      </View>
    </View>
  );
}
