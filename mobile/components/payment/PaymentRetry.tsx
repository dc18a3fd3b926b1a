import type { Order } from '@freguesia/core/api/orders';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReorderButton } from '@/components/orders/ReorderButton';
import { Button } from '@/components/ui/Button';
import { useCart } from '@/hooks/useCart';
import { useConfig } from '@/hooks/useConfig';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlaceOrder } from '@/hooks/usePlaceOrder';
import { useUnpaidOrder } from '@/hooks/useUnpaidOrder';
import { PAYMENT_METHOD_ICONS } from './payment-method-icons';
import { PlacementError } from './PlacementError';

/** Places an unpaid order again: by the other method while it is pending, and by any method once it failed. */
export function PaymentRetry({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const placement = usePlaceOrder();
  const unpaidOrder = useUnpaidOrder();
  const cart = useCart();
  const offeredMethods = useConfig().data?.paymentMethods ?? [];
  const isOnline = useIsOnline();
  const hasFailed = order.status === 'payment_failed';

  const isFromCart = unpaidOrder?.id === order.id && cart?.businessId === order.businessId;
  if (!isFromCart) return hasFailed && <ReorderButton order={order} />;

  const methods = [
    ...offeredMethods.filter((method) => hasFailed && method === order.paymentMethod),
    ...offeredMethods.filter((method) => method !== order.paymentMethod),
  ];
  return (
    <View className="gap-2">
      <PlacementError error={placement.error} />
      {methods.map((paymentMethod) => {
        const isSameMethod = paymentMethod === order.paymentMethod;
        return (
          <Button
            key={paymentMethod}
            variant={isSameMethod ? 'primary' : 'outline'}
            icon={isSameMethod ? RotateCcw : PAYMENT_METHOD_ICONS[paymentMethod]}
            label={t(`checkout.${isSameMethod ? 'retry' : 'switchTo'}.${paymentMethod}`)}
            loading={placement.isPlacing && placement.request?.paymentMethod === paymentMethod}
            disabled={!isOnline}
            onPress={() => placement.placeOrder({ ...unpaidOrder.request, paymentMethod })}
          />
        );
      })}
      {hasFailed && (
        <Button variant="text" label={t('checkout.backToCart')} onPress={() => router.dismissTo('/cart')} />
      )}
    </View>
  );
}
