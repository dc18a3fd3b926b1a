import { salesOrdersQuerySchema, type SalesFigure, type SalesOrder } from '@freguesia/core/api/sales';
import { formatMoney } from '@freguesia/core/money';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER_STATUS_STYLES } from '@/components/orders/order-status-styles';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RecordRow } from '@/components/ui/RecordRow';
import { Screen } from '@/components/ui/Screen';
import { useMyBusiness } from '@/hooks/useMyBusiness';
import { useSalesOrders, type SalesFilter } from '@/hooks/usePayouts';
import { formatDateTime } from '@/lib/format';
import { formatDateRange } from '@/lib/sales-format';
import { PARSE_OPTIONS } from '@/lib/validation';

interface SalesOrderRowProps {
  order: SalesOrder;
  figure: SalesFigure;
  timeZone: string | undefined;
}

function SalesOrderRow({ order, figure, timeZone }: SalesOrderRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = ORDER_STATUS_STYLES[order.status];
  const facts = [
    formatDateTime(order.createdAt, timeZone),
    t(`common.paymentMethods.${order.paymentMethod}`),
    order.couponCode,
  ];
  return (
    <RecordRow
      icon={icon}
      tone={tone}
      title={t('orders.orderCode', { code: order.code })}
      description={facts.filter(Boolean).join(' · ')}
      amount={formatMoney(order[figure])}
      badges={[{ label: t(`common.orderStatuses.${order.status}`), tone }]}
      onPress={() => router.navigate(`/merchant/order/${order.id}`)}
    />
  );
}

function SalesOrderList({ filter, itemName }: { filter: SalesFilter; itemName?: string }): ReactNode {
  const { t } = useTranslation();
  const { figure, method } = filter;
  const query = useSalesOrders(filter);
  const timeZone = useMyBusiness().data?.timeZone;
  const renderOrder = useCallback(
    (order: SalesOrder) => <SalesOrderRow order={order} figure={figure} timeZone={timeZone} />,
    [figure, timeZone],
  );
  const title = itemName ?? (method ? t(`common.paymentMethods.${method}`) : t(`payouts.figures.${figure}`));
  return (
    <Screen
      scroll={false}
      header={
        <BackHeader title={title} subtitle={formatDateRange(filter)} fallbackHref="/merchant/payouts" />
      }
    >
      <PagedList
        query={query}
        renderItem={renderOrder}
        keyExtractor={(order) => order.id}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('payouts.sales.noOrders')}
            message={t('payouts.sales.noOrdersHint')}
          />
        }
      />
    </Screen>
  );
}

/** The orders behind one figure of the sales report. */
export function SalesOrdersScreen(): ReactNode {
  const params = useLocalSearchParams<{ itemName?: string }>();
  const { data: filter } = salesOrdersQuerySchema.safeParse(params, PARSE_OPTIONS);
  return filter ? (
    <SalesOrderList filter={filter} itemName={params.itemName} />
  ) : (
    <Redirect href="/merchant/payouts" />
  );
}
