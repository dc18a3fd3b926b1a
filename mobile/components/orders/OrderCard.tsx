import type { Order } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import { isFinalStatus } from '@freguesia/core/order-states';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDateTime } from '@/lib/format';
import { getOrderQueryKey } from '@/lib/orders/order-queries';
import { summarizeLines } from '@/lib/orders/order-texts';
import { OrderStatusBadge } from './OrderStatusBadge';
import { ReorderButton } from './ReorderButton';

export const OrderCard = memo(function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { business, status, code } = order;
  const placedAt = formatDateTime(order.createdAt, business.timeZone);
  const total = formatMoney(order.totalCents);

  function openOrder(): void {
    // The list's copy shows at once, also offline, while the order is refetched.
    queryClient.setQueryData(getOrderQueryKey(order.id), order);
    router.push(`/order/${order.id}`);
  }

  return (
    <Card padded={false}>
      <Touchable
        accessibilityLabel={[
          t('orders.orderCode', { code }),
          business.name,
          placedAt,
          t(`common.orderStatuses.${status}`),
          total,
        ].join(', ')}
        onPress={openOrder}
        className="gap-3 p-4 pb-3"
      >
        <View className="flex-row items-center gap-3">
          <Photo
            url={business.logoUrl}
            accessibilityLabel={null}
            fallbackIcon={Store}
            className="h-12 w-12 rounded-card"
          />
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={2}>
              {business.name}
            </Text>
            <Text variant="caption">{`${placedAt} · ${code}`}</Text>
          </View>
        </View>
        <Text variant="small" tone="body" numberOfLines={2}>
          {summarizeLines(order.lines)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <OrderStatusBadge status={status} className="shrink" />
          <Text variant="subheading">{total}</Text>
        </View>
      </Touchable>
      <View className="flex-row flex-wrap gap-2 px-4 pb-4">
        {!isFinalStatus(status) && (
          <Button
            size="small"
            label={t(status === 'pending_payment' ? 'orders.pay' : 'orders.track')}
            onPress={openOrder}
            className="grow"
          />
        )}
        <ReorderButton order={order} variant="soft" size="small" className="grow" />
      </View>
    </Card>
  );
});
