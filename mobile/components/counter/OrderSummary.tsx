import type { Order } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ORDER_STATUS_STYLES } from '@/components/orders/order-status-styles';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { Text } from '@/components/ui/Text';
import { colors, statusColors } from '@/constants/theme';
import { formatTime } from '@/lib/format';

export function OrderSummary({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { icon: Icon, tone } = ORDER_STATUS_STYLES[order.status];
  return (
    <View className="flex-row items-center gap-3">
      <View
        className="h-10 w-10 items-center justify-center rounded-full"
        style={{ backgroundColor: statusColors[tone].foreground }}
      >
        <Icon size={20} color={colors.white} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="subheading" numberOfLines={2} className="grow basis-28">
            {order.customer?.name ?? t('counter.erasedCustomer')}
          </Text>
          <Text variant="subheading">{formatMoney(order.totalCents)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small">
            <Text variant="label" weight="bold" tone="ink">
              {order.code}
            </Text>
            {` · ${formatTime(order.createdAt, order.business.timeZone)}`}
          </Text>
          <OrderStatusBadge status={order.status} />
        </View>
      </View>
    </View>
  );
}
