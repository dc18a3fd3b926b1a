import type { Order } from '@freguesia/core/api/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundList } from '@/components/orders/RefundList';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function OrderRefunds({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  if (order.refunds.length === 0) return null;
  return (
    <Card title={t('orders.refunds.title', { count: order.refunds.length })}>
      <RefundList refunds={order.refunds} />
      <Text variant="caption">{t(`orders.refunds.destinations.${order.paymentMethod}`)}</Text>
    </Card>
  );
}
