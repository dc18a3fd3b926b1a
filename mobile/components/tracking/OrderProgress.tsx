import type { Order } from '@freguesia/core/api/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ORDER_STATUS_STYLES } from '@/components/orders/order-status-styles';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { getExpectedTime, getOrderDetail, getOrderHeadline } from '@/lib/orders/order-texts';

export function OrderProgress({ order }: { order: Order }): ReactNode {
  const detail = getOrderDetail(order);
  const expectedTime = getExpectedTime(order);
  return (
    <Card>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconDisc {...ORDER_STATUS_STYLES[order.status]} size={52} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} variant="heading">
            {getOrderHeadline(order)}
          </Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
      </View>
      {expectedTime ? (
        <View accessible className="rounded-card bg-field px-4 py-3">
          <Text variant="small">{expectedTime.label}</Text>
          <Text variant="title">{expectedTime.time}</Text>
        </View>
      ) : (
        <Divider />
      )}
      <View className="pt-1">
        <OrderTimeline order={order} timeZone={order.business.timeZone} />
      </View>
    </Card>
  );
}
