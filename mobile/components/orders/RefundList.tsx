import type { Refund } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

export function RefundList({ refunds }: { refunds: readonly Refund[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {refunds.map((refund) => (
        <View key={refund.id} accessible className="gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="subheading">{formatMoney(refund.amountCents)}</Text>
            <Badge
              label={t(`orders.refunds.statuses.${refund.status}`)}
              tone={refund.status === 'done' ? 'success' : 'warning'}
            />
          </View>
          <Text variant="small">{t(`orders.refunds.reasons.${refund.reason}`)}</Text>
        </View>
      ))}
    </View>
  );
}
