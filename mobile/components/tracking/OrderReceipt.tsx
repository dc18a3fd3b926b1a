import type { Order } from '@freguesia/core/api/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderTotals } from '@/components/orders/OrderTotals';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';

export function OrderReceipt({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padded={false}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-brand-soft px-4 py-2.5">
        <Text role="heading" aria-level={2} variant="subheading" tone="maroon">
          {t('orders.tracking.items')}
        </Text>
        <Text variant="small" tone="maroon">
          {t('orders.tracking.paymentMethod', { method: t(`common.paymentMethods.${order.paymentMethod}`) })}
        </Text>
      </View>
      <View className="gap-3 p-4">
        <OrderLines lines={order.lines} />
        <Divider />
        <OrderTotals order={order} />
      </View>
    </Card>
  );
}
