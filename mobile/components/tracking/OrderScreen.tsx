import type { Order } from '@freguesia/core/api/orders';
import { UNPAID_STATUSES } from '@freguesia/core/order-states';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { PaymentFailure } from '@/components/payment/PaymentFailure';
import { PaymentRetry } from '@/components/payment/PaymentRetry';
import { PendingPayment } from '@/components/payment/PendingPayment';
import { AnsweredProblems, ReportProblem } from '@/components/problems/OrderProblems';
import { BackHeader } from '@/components/ui/BackHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOrder } from '@/hooks/useOrder';
import { OrderReceipt } from './OrderReceipt';
import { OrderRefunds } from './OrderRefunds';
import { OrderSkeleton } from './OrderSkeleton';
import { OrderTracking } from './OrderTracking';

function OrderPayment({ order }: { order: Order }): ReactNode {
  return (
    <>
      {order.status === 'payment_failed' && <AnsweredProblems order={order} />}
      {order.status === 'pending_payment' ? (
        <PendingPayment order={order} />
      ) : (
        <PaymentFailure order={order} />
      )}
      <OrderRefunds order={order} />
      <PaymentRetry order={order} />
      <OrderReceipt order={order} />
      {order.status === 'payment_failed' && <ReportProblem order={order} />}
    </>
  );
}

/** Shows an order's payment until it is paid, and its tracking from then on. */
export function OrderScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const { code, status, business } = query.data ?? {};
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [status]);

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      header={
        <BackHeader
          title={code ? t('orders.orderCode', { code }) : t('orders.tracking.title')}
          subtitle={business?.name}
          fallbackHref="/orders"
        />
      }
    >
      <QueryState query={query} skeleton={<OrderSkeleton />}>
        {(order) =>
          UNPAID_STATUSES.includes(order.status) ? (
            <OrderPayment order={order} />
          ) : (
            <OrderTracking order={order} />
          )
        }
      </QueryState>
    </Screen>
  );
}
