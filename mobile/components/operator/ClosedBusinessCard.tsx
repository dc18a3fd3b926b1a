import type { ClosedBusinessQueueItem } from '@freguesia/core/api/operator';
import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/format';
import { QUEUE_STYLES } from './queue-styles';

export function ClosedBusinessCard({ item }: { item: ClosedBusinessQueueItem }): ReactNode {
  const { t } = useTranslation();
  const title = t('operator.queue.kinds.closed_business');
  return (
    <Card role="group" aria-label={`${title}, ${item.businessName}`} className="grow">
      <View className="flex-row gap-3">
        <IconDisc {...QUEUE_STYLES.closed_business} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="subheading">{title}</Text>
            <Text variant="subheading">{formatMoney(item.amountCents)}</Text>
          </View>
          <Text variant="small" numberOfLines={2}>
            {item.businessName}
          </Text>
          <Text variant="caption">{formatDateTime(item.waitingSince)}</Text>
        </View>
      </View>
      <Text variant="label" className="grow">
        {t('operator.queue.payBeforeErasure', { date: formatDateTime(item.erasureAt) })}
      </Text>
      <Button
        size="small"
        variant="outline"
        label={t('operator.queue.openBusiness')}
        onPress={() => router.navigate(`/operator/business/${item.id}`)}
        className="self-start"
      />
    </Card>
  );
}
