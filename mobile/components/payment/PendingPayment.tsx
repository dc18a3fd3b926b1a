import type { Order } from '@freguesia/core/api/orders';
import { PAYMENT_TIMEOUT_MS } from '@freguesia/core/durations';
import { formatMoney } from '@freguesia/core/money';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/hooks/useServerNow';
import { CardPrompt } from './CardPrompt';
import { PaymentCountdown } from './PaymentCountdown';
import { PixCode } from './PixCode';

export function PendingPayment({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const remainingMs = Math.min(differenceInMilliseconds(order.paymentExpiresAt, now), PAYMENT_TIMEOUT_MS);

  // The server asks the provider before it fails the order, because money paid in time still counts.
  if (remainingMs <= 0) {
    return (
      <Card padded={false}>
        <EmptyState
          icon={Hourglass}
          tone="warning"
          title={t('checkout.timeUp.title')}
          message={t('checkout.timeUp.message')}
        />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <View className="items-center">
          <Text role="heading" aria-level={2} variant="label" className="text-center">
            {t('orders.headlines.pending_payment')}
          </Text>
          <Text variant="figure">{formatMoney(order.totalCents)}</Text>
        </View>
        <PaymentCountdown remainingMs={remainingMs} />
      </Card>
      {order.paymentMethod === 'pix' ? <PixCode orderId={order.id} /> : <CardPrompt orderId={order.id} />}
    </>
  );
}
