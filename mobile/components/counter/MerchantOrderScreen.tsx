import type { Order } from '@freguesia/core/api/orders';
import {
  ADJUSTABLE_STATUSES,
  findTransition,
  isFinalStatus,
  REFUNDED_STATUSES,
} from '@freguesia/core/order-states';
import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { OrderTotals } from '@/components/orders/OrderTotals';
import { RefundList } from '@/components/orders/RefundList';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBusiness } from '@/hooks/useBusiness';
import { useBusinessOrder } from '@/hooks/useBusinessOrders';
import { printTicket } from '@/lib/counter/ticket';
import { CustomerContact } from './CustomerContact';
import { MissingItemSheet } from './MissingItemSheet';
import { OrderActions } from './OrderActions';
import { OrderBadges } from './OrderBadges';
import { OrderSummary } from './OrderSummary';
import { ReasonSheet } from './ReasonSheet';

function RefundCauseNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const cause = t(`counter.refundCauses.${order.statusHistory.at(-1)?.actor ?? 'system'}`);
  return order.rejectReason ? (
    <Notice
      tone="neutral"
      title={cause}
      message={t('orders.details.reason', { reason: order.rejectReason })}
    />
  ) : (
    <Notice tone="neutral" message={cause} />
  );
}

function OrderDetails({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'missing_item' | 'cancel' | null>(null);
  const isAdjustable = ADJUSTABLE_STATUSES.includes(order.status);
  const isCancellable = findTransition(order, 'cancelled', 'merchant') !== undefined;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View className="gap-4 wide:flex-row">
      <View className="gap-4 wide:flex-1">
        <Card>
          <OrderSummary order={order} />
          <OrderBadges order={order} />
          {REFUNDED_STATUSES.includes(order.status) && <RefundCauseNotice order={order} />}
          <CustomerContact order={order} />
        </Card>
        <Card title={t('orders.tracking.items')}>
          <OrderLines lines={order.lines} highlightsNotes />
          {isAdjustable && (
            <Button
              variant="soft"
              size="small"
              icon={PackageMinus}
              label={t('counter.missing.action')}
              onPress={() => setOpenSheet('missing_item')}
            />
          )}
        </Card>
      </View>
      <View className="gap-4 wide:flex-1">
        <Card title={t('counter.payment')}>
          <OrderTotals order={order} />
          <Text variant="small">{t(`counter.ticket.paid.${order.paymentMethod}`)}</Text>
        </Card>
        {order.refunds.length > 0 && (
          <Card title={t('orders.refunds.title', { count: order.refunds.length })}>
            <RefundList refunds={order.refunds} />
          </Card>
        )}
        <Card title={t('orders.timeline.title')}>
          <OrderTimeline order={order} timeZone={order.business.timeZone} />
        </Card>
        {isCancellable && (
          <Button
            variant="text"
            icon={Ban}
            label={t('counter.cancelled.action')}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </View>
      {isAdjustable && openSheet === 'missing_item' && (
        <MissingItemSheet order={order} onClose={closeSheet} />
      )}
      {isCancellable && openSheet === 'cancel' && (
        <ReasonSheet order={order} status="cancelled" onClose={closeSheet} />
      )}
    </View>
  );
}

export function MerchantOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBusinessOrder(id);
  const order = query.data;
  const { data: business } = useBusiness(order?.businessId);
  return (
    <Screen
      key={id}
      width="wide"
      onRefresh={query.refetch}
      header={
        <BackHeader
          title={order ? t('orders.orderCode', { code: order.code }) : t('orders.tracking.title')}
          fallbackHref="/merchant/orders"
          trailing={
            order && (
              <IconButton
                icon={Printer}
                accessibilityLabel={t('counter.ticket.print')}
                onPress={() => printTicket(order)}
              />
            )
          }
        />
      }
      footer={
        order &&
        !isFinalStatus(order.status) && (
          <OrderActions order={order} prepMinutes={business?.prepMinutes} size="large" />
        )
      }
    >
      {order ? (
        <OrderDetails order={order} />
      ) : (
        <QueryFallback query={query} skeleton={<CardsSkeleton variant="details" />} />
      )}
    </Screen>
  );
}
