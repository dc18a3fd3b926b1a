import type { Order } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/Text';

interface OrderTotalsProps {
  order: Pick<
    Order,
    'mode' | 'subtotalCents' | 'deliveryFeeCents' | 'discountCents' | 'couponCode' | 'totalCents'
  >;
}

export function AmountRow({
  label,
  amount,
  tone = 'body',
}: {
  label: string;
  amount: string;
  tone?: TextTone;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
      className="flex-row justify-between gap-3"
    >
      <Text variant="small" className="shrink">
        {label}
      </Text>
      <Text variant="label" tone={tone}>
        {amount}
      </Text>
    </View>
  );
}

export function OrderTotals({ order }: OrderTotalsProps): ReactNode {
  const { t } = useTranslation();
  const isDeliveryFree = order.deliveryFeeCents === 0;
  const total = formatMoney(order.totalCents);
  return (
    <View className="gap-2">
      <AmountRow label={t('orders.totals.subtotal')} amount={formatMoney(order.subtotalCents)} />
      {order.mode === 'delivery' && (
        <AmountRow
          label={t('orders.totals.deliveryFee')}
          amount={isDeliveryFree ? t('orders.totals.free') : formatMoney(order.deliveryFeeCents)}
          tone={isDeliveryFree ? 'success' : 'body'}
        />
      )}
      {order.discountCents > 0 && (
        <AmountRow
          label={t('orders.totals.discount', { code: order.couponCode })}
          amount={formatMoney(-order.discountCents)}
          tone="success"
        />
      )}
      <View
        accessible
        role="group"
        aria-label={`${t('orders.totals.total')}: ${total}`}
        className="flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <Text variant="subheading">{t('orders.totals.total')}</Text>
        <Text variant="title" tone="brand">
          {total}
        </Text>
      </View>
    </View>
  );
}
