import type { OrderDetails } from '@freguesia/core/api/operator';
import { findTransition } from '@freguesia/core/order-states';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { RefundList } from '@/components/orders/RefundList';
import { ProblemReportCard } from '@/components/problems/ProblemReportCard';
import { OrderReceipt } from '@/components/tracking/OrderReceipt';
import { BackHeader } from '@/components/ui/BackHeader';
import { Card } from '@/components/ui/Card';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOrderDetails } from '@/hooks/useConsole';
import { formatDateTime } from '@/lib/format';
import { ActionButton } from './ActionButton';
import { ActionEntry } from './ActionEntry';
import { OrderPartiesCard } from './OrderPartiesCard';
import { OrderPaymentCard } from './OrderPaymentCard';
import { OrderReviewCard } from './OrderReviewCard';
import { QueueCard } from './QueueCard';
import { Quote } from './Quote';

const FOOTER_BUTTON_CLASSES = 'flex-1 wide:max-w-56';

function OrderRecord({ details }: { details: OrderDetails }): ReactNode {
  const { t } = useTranslation();
  const { order, review, actions } = details;
  const { timeZone } = order.business;
  const answeredReports = details.problemReports.filter((report) => report.answeredAt);
  return (
    <View className="gap-4 wide:flex-row">
      <View className="gap-4 wide:flex-1">
        {details.queueItems.map((item) => (
          <QueueCard key={`${item.kind}:${item.id}`} item={item} isOnOrderScreen />
        ))}
        <OrderPartiesCard order={order} />
        <Card title={t('operator.order.history')}>
          <OrderTimeline order={order} timeZone={timeZone} />
          <Quote text={order.rejectReason} />
        </Card>
        {answeredReports.map((report) => (
          <ProblemReportCard key={report.id} report={report} timeZone={timeZone} />
        ))}
        {review && <OrderReviewCard review={review} businessName={order.business.name} />}
      </View>
      <View className="gap-4 wide:flex-1">
        <OrderReceipt order={order} />
        {order.refunds.length > 0 && (
          <Card title={t('payouts.figures.refundCents')}>
            <RefundList refunds={order.refunds} />
          </Card>
        )}
        <OrderPaymentCard details={details} />
        {actions.length > 0 && (
          <Card title={t('operator.order.actions')}>
            {actions.map((action) => (
              <ActionEntry key={action.id} action={action} timeZone={timeZone} />
            ))}
          </Card>
        )}
      </View>
    </View>
  );
}

function canCancel({ order }: OrderDetails): boolean {
  return findTransition(order, 'cancelled', 'operator') !== undefined;
}

function OrderButtons({ details }: { details: OrderDetails }): ReactNode {
  const { t } = useTranslation();
  const { order, refundableCents } = details;
  const target = {
    id: order.id,
    subject: `${t('orders.orderCode', { code: order.code })} · ${order.business.name}`,
  };
  return (
    <View className="flex-row justify-end gap-2">
      {canCancel(details) && (
        <ActionButton action={{ ...target, type: 'cancel_order' }} className={FOOTER_BUTTON_CLASSES} />
      )}
      {refundableCents > 0 && (
        <ActionButton
          variant="primary"
          action={{ ...target, type: 'refund_order', refundableCents }}
          className={FOOTER_BUTTON_CLASSES}
        />
      )}
    </View>
  );
}

export function OrderDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrderDetails(id);
  const { data: details } = query;
  const order = details?.order;
  return (
    <Screen
      width="wide"
      onRefresh={query.refetch}
      header={
        <BackHeader
          title={order ? t('orders.orderCode', { code: order.code }) : t('operator.order.title')}
          subtitle={order && formatDateTime(order.createdAt, order.business.timeZone)}
          fallbackHref="/operator/orders"
        />
      }
      footer={
        details && (canCancel(details) || details.refundableCents > 0) && <OrderButtons details={details} />
      }
    >
      <QueryState query={query} skeleton={<CardsSkeleton variant="details" />}>
        {(data) => <OrderRecord details={data} />}
      </QueryState>
    </Screen>
  );
}
