import { formatMoney } from '@freguesia/core/money';
import type { PaymentMethod } from '@freguesia/core/order-states';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockerNotice } from '@/components/cart/BlockerNotice';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { PAYMENT_METHOD_ICONS } from '@/components/payment/payment-method-icons';
import { PlacementError } from '@/components/payment/PlacementError';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/Choice';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCart } from '@/hooks/useCart';
import { useCartQuote } from '@/hooks/useCartQuote';
import { useConfig } from '@/hooks/useConfig';
import { usePlaceOrder } from '@/hooks/usePlaceOrder';
import { buildOrderRequest } from '@/lib/cart/quote';
import { CheckoutSkeleton } from './CheckoutSkeleton';
import { CheckoutSummary } from './CheckoutSummary';

interface PaymentMethodPickerProps {
  methods: PaymentMethod[];
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

function PaymentMethodPicker({ methods, value, onChange }: PaymentMethodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('checkout.paymentMethod')} className="gap-2">
      <Text variant="subheading">{t('checkout.paymentMethod')}</Text>
      {methods.map((method) => (
        <ChoiceCard
          key={method}
          icon={PAYMENT_METHOD_ICONS[method]}
          label={t(`common.paymentMethods.${method}`)}
          description={t(`checkout.methodHints.${method}`)}
          selected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </View>
  );
}

export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation();
  const cart = useCart();
  const { quote, businessQuery } = useCartQuote();
  const configQuery = useConfig();
  const { placeOrder, isPlacing, error } = usePlaceOrder();
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod>();
  const methods = configQuery.data?.paymentMethods ?? [];
  const method = methods.find((offeredMethod) => offeredMethod === chosenMethod) ?? methods[0];
  const header = <BackHeader title={t('checkout.title')} fallbackHref="/cart" />;

  if (!quote || !method) {
    return (
      <Screen header={header}>
        {cart ? (
          <QueryFallback query={quote ? configQuery : businessQuery} skeleton={<CheckoutSkeleton />} />
        ) : (
          <EmptyCart onBrowse={() => router.dismissTo('/')} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {error ? <PlacementError error={error} /> : <BlockerNotice quote={quote} />}
          <Button
            label={t(`checkout.pay.${method}`)}
            detail={formatMoney(quote.totalCents)}
            loading={isPlacing}
            disabled={quote.blockers.length > 0}
            onPress={() => placeOrder(buildOrderRequest(quote, method))}
          />
        </>
      }
    >
      <PaymentMethodPicker methods={methods} value={method} onChange={setChosenMethod} />
      <CheckoutSummary quote={quote} />
    </Screen>
  );
}
