import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { calculateSubtotalCents, type Cart } from '@/lib/cart/cart';
import { countUnits } from '@/lib/cart/cart-lines';

export function CartBar({ cart }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('business.viewCart', { count: countUnits(cart.lines) })}
      detail={formatMoney(calculateSubtotalCents(cart))}
      onPress={() => router.navigate('/cart')}
    />
  );
}
