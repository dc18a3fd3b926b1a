import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { statusColors } from '@/constants/theme';
import { useActiveOrders } from '@/hooks/useOrders';
import { getOrderHeadline, summarizeExpectedTime } from '@/lib/orders/order-texts';
import { ORDER_STATUS_STYLES } from './order-status-styles';

/** Leads to the customer's newest live order. Renders nothing when there is none. */
export const ActiveOrderBanner = memo(function ActiveOrderBanner({
  className = '',
}: {
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [order, ...otherOrders] = useActiveOrders() ?? [];
  if (!order) return null;

  const { tone, icon: Icon } = ORDER_STATUS_STYLES[order.status];
  const { foreground, background } = statusColors[tone];
  const headline = getOrderHeadline(order);
  const summary = [summarizeExpectedTime(order), order.business.name].filter(Boolean).join(' · ');
  const otherOrdersLabel = t('orders.moreActive', { count: otherOrders.length });
  return (
    <View className={`rounded-card ${className}`} style={{ backgroundColor: background }}>
      <Touchable
        accessibilityLabel={`${headline}, ${summary}`}
        onPress={() => router.push(`/order/${order.id}`)}
        className="flex-row items-center gap-3 p-3"
      >
        <View className="h-10 w-10 items-center justify-center rounded-full bg-white">
          <Icon size={20} color={foreground} />
        </View>
        <View className="flex-1">
          <Text variant="label" weight="semibold" tone="ink">
            {headline}
          </Text>
          <Text variant="caption" tone="body" numberOfLines={1}>
            {summary}
          </Text>
        </View>
        <ChevronRight size={20} color={foreground} />
      </Touchable>
      {otherOrders.length > 0 && (
        <Touchable
          accessibilityLabel={otherOrdersLabel}
          onPress={() => router.navigate('/orders')}
          className="min-h-11 items-center justify-center border-t border-white px-3"
        >
          <Text variant="label">{otherOrdersLabel}</Text>
        </Touchable>
      )}
    </View>
  );
});
