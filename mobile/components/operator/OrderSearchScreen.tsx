import type { OrderSummary } from '@freguesia/core/api/operator';
import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER_STATUS_STYLES } from '@/components/orders/order-status-styles';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordRow } from '@/components/ui/RecordRow';
import { SearchPill } from '@/components/ui/SearchPill';
import { useOrderSearch } from '@/hooks/useConsole';
import { useSearchParam } from '@/hooks/useSearchParam';
import { formatDateTime } from '@/lib/format';
import { ConsoleList } from './ConsoleList';

function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = ORDER_STATUS_STYLES[order.status];
  const customerName = order.customerName ?? t('operator.order.erasedCustomer');
  return (
    <RecordRow
      icon={icon}
      tone={tone}
      title={t('orders.orderCode', { code: order.code })}
      subtitle={`${customerName} · ${order.businessName}`}
      description={formatDateTime(order.createdAt)}
      amount={formatMoney(order.totalCents)}
      badges={[{ label: t(`common.orderStatuses.${order.status}`), tone }]}
      onPress={() => router.navigate(`/operator/order/${order.id}`)}
    />
  );
}

function renderOrder(order: OrderSummary): ReactElement {
  return <OrderRow order={order} />;
}

export function OrderSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchParam();
  const query = useOrderSearch(q);
  return (
    <ConsoleList
      query={query}
      renderItem={renderOrder}
      keyExtractor={(order) => order.id}
      header={
        <SearchPill accessibilityLabel={t('operator.orders.search')} value={text} onChangeText={setText} />
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t('operator.orders.empty')}
          message={t('operator.orders.emptyHint')}
        />
      }
    />
  );
}
