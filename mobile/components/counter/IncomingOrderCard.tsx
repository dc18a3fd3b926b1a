import type { Order } from '@freguesia/core/api/orders';
import { formatMoney, sumCents } from '@freguesia/core/money';
import { isFinalStatus } from '@freguesia/core/order-states';
import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Printer from 'lucide-react-native/icons/printer';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderLines } from '@/components/orders/OrderLines';
import { AmountRow } from '@/components/orders/OrderTotals';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { printTicket } from '@/lib/counter/ticket';
import { CustomerContact } from './CustomerContact';
import { OrderActions } from './OrderActions';
import { OrderBadges } from './OrderBadges';
import { OrderSummary } from './OrderSummary';

interface IncomingOrderCardProps {
  order: Order;
  prepMinutes: number | undefined;
}

function OrderContents({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const refundedCents = sumCents(order.refunds.map((refund) => refund.amountCents));
  return (
    <View className="rounded-field bg-white px-3">
      <View className="gap-2 py-2">
        <OrderLines lines={order.lines} highlightsNotes isPackingList />
        {order.discountCents > 0 && (
          <AmountRow
            label={t('orders.totals.discount', { code: order.couponCode })}
            amount={formatMoney(-order.discountCents)}
            tone="success"
          />
        )}
        {refundedCents > 0 && (
          <AmountRow
            label={t('orders.refunds.title', { count: 1 })}
            amount={formatMoney(-refundedCents)}
            tone="danger"
          />
        )}
      </View>
      <View className="border-t border-divider">
        <CustomerContact order={order} />
      </View>
    </View>
  );
}

function OrderCard({ order, prepMinutes }: IncomingOrderCardProps): ReactNode {
  const { t } = useTranslation();
  const isNew = order.status === 'paid';
  const isFinished = isFinalStatus(order.status);
  const title = t('orders.orderCode', { code: order.code });
  const summary = [
    title,
    order.customer?.name,
    formatMoney(order.totalCents),
    t(`common.orderStatuses.${order.status}`),
  ];
  const openDetails = (): void => router.navigate(`/merchant/order/${order.id}`);
  return (
    <Card role="group" aria-label={title} variant={isNew ? 'highlighted' : 'panel'} padded={false}>
      <Touchable
        accessibilityLabel={summary.filter(Boolean).join(', ')}
        onPress={openDetails}
        className={`px-3 pt-3 ${isFinished ? 'pb-3' : 'pb-2'}`}
      >
        <OrderSummary order={order} />
      </Touchable>
      {!isFinished && (
        <View className="gap-2 px-3 pb-3">
          <OrderBadges order={order} />
          <OrderContents order={order} />
          {/* The list recycles cards; the key keeps one order's estimate and sheet from reaching another. */}
          <OrderActions key={order.id} order={order} prepMinutes={prepMinutes} size="small">
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('counter.moreActions')}
              onPress={openDetails}
              className="bg-white"
            />
            {!isNew && (
              <IconButton
                icon={Printer}
                accessibilityLabel={t('counter.ticket.print')}
                onPress={() => printTicket(order)}
                className="bg-white"
              />
            )}
          </OrderActions>
        </View>
      )}
    </Card>
  );
}

/** Compared by value: the cache shares structure by list index, so one new order gives the rest new identities. */
export const IncomingOrderCard = memo(
  OrderCard,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);
