import type { Order } from '@freguesia/core/api/orders';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ORDER_FILTERS, useOrderHistory, type OrderFilter } from '@/hooks/useOrders';
import { OrderCard } from './OrderCard';
import { OrdersSkeleton } from './OrdersSkeleton';

function renderOrder(order: Order): ReactElement {
  return <OrderCard order={order} />;
}

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const orders = useOrderHistory(filter);
  const hasNeverOrdered = filter === 'all' && orders.items?.length === 0;
  return (
    <Screen scroll={false} header={<GradientHeader title={t('orders.title')} />}>
      <PagedList
        query={orders}
        renderItem={renderOrder}
        keyExtractor={(order) => order.id}
        header={
          !hasNeverOrdered && (
            <SegmentedControl
              accessibilityLabel={t('orders.filters.label')}
              options={ORDER_FILTERS.map((value) => ({ value, label: t(`orders.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        skeleton={<OrdersSkeleton />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t(`orders.empty.${filter}`)}
            message={t('orders.empty.message')}
            action={{ label: t('cart.empty.action'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
