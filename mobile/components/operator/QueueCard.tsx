import type { OrderQueueItem } from '@freguesia/core/api/operator';
import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/format';
import { ActionButton, ButtonRow } from './ActionButton';
import type { TextActionType } from './console-actions';
import { QUEUE_STYLES } from './queue-styles';
import { Quote } from './Quote';

const ACTIONS_BY_KIND: Record<OrderQueueItem['kind'], TextActionType[]> = {
  refund: ['retry_refund', 'take_over_refund'],
  payment: ['dismiss_payment_flag'],
  stuck_order: ['cancel_order'],
  problem_report: ['answer_problem_report'],
  review: ['hide_review', 'keep_review'],
};

function listActionTypes({ kind, reason, takenOverBy }: OrderQueueItem): TextActionType[] {
  if (takenOverBy) return ['settle_refund', 'hand_back_refund'];
  return reason === 'below_minimum' ? ['take_over_refund'] : ACTIONS_BY_KIND[kind];
}

/** `isOnOrderScreen` leaves out the link to the order and highlights the card. */
export function QueueCard({
  item,
  isOnOrderScreen = false,
}: {
  item: OrderQueueItem;
  isOnOrderScreen?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, kind, order, detail, takenOverBy } = item;
  const title = t(`operator.queue.kinds.${kind}`);
  const orderName = t('orders.orderCode', { code: order.code });
  const amount = formatMoney(item.amountCents);
  return (
    <Card
      role="group"
      aria-label={`${title}, ${orderName}`}
      variant={isOnOrderScreen ? 'highlighted' : 'white'}
      className={isOnOrderScreen ? '' : 'grow'}
    >
      <View className="flex-row gap-3">
        <IconDisc {...QUEUE_STYLES[kind]} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="subheading">{title}</Text>
            <Text variant="subheading">{amount}</Text>
          </View>
          <Text variant="small" numberOfLines={2}>{`${orderName} · ${order.businessName}`}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption">{formatDateTime(item.waitingSince)}</Text>
            {kind === 'stuck_order' && <OrderStatusBadge status={order.status} />}
          </View>
        </View>
      </View>
      <View className="grow gap-2">
        <Text variant="label">
          {takenOverBy
            ? t('operator.queue.takenOver', { name: takenOverBy })
            : t(`operator.queue.reasons.${item.reason}`)}
        </Text>
        <Quote text={detail} />
      </View>
      <ButtonRow>
        {listActionTypes(item).map((type, index) => (
          <ActionButton
            key={type}
            variant={index === 0 ? 'outline' : 'neutral'}
            action={{ type, id, subject: `${orderName} · ${amount}`, quote: detail }}
          />
        ))}
        {!isOnOrderScreen && (
          <Button
            size="small"
            variant="text"
            label={t('operator.queue.openOrder')}
            onPress={() => router.navigate(`/operator/order/${order.id}`)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
