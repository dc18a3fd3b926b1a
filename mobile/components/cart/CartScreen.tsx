import { formatMoney } from '@freguesia/core/money';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCart } from '@/hooks/useCart';
import { useCartQuote } from '@/hooks/useCartQuote';
import { useUnpaidOrder } from '@/hooks/useUnpaidOrder';
import type { Cart } from '@/lib/cart/cart';
import { patchCart, saveCart } from '@/lib/cart/cart-store';
import type { CartQuote } from '@/lib/cart/quote';
import { confirm } from '@/lib/confirm';
import { getApiError } from '@/lib/errors';
import { BlockerNotice } from './BlockerNotice';
import { CartContent } from './CartContent';
import { EmptyCart } from './EmptyCart';

function ClearCartButton({ cart }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();

  async function confirmAndClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cart.clear.title'),
      message: t('cart.clear.message', { business: cart.businessName }),
      confirmLabel: t('cart.clear.action'),
      cancelLabel: t('cart.replace.cancel'),
      destructive: true,
    });
    if (isConfirmed) saveCart(null);
  }

  return (
    <IconButton
      icon={Trash}
      variant="onBrand"
      accessibilityLabel={t('cart.clear.action')}
      onPress={confirmAndClear}
    />
  );
}

function CartFooter({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation();

  function openCheckout(): void {
    patchCart({ notice: undefined });
    router.navigate('/checkout');
  }

  return (
    <>
      <BlockerNotice quote={quote} />
      <Button
        label={t('cart.checkout')}
        detail={formatMoney(quote.totalCents)}
        disabled={quote.blockers.length > 0}
        onPress={openCheckout}
      />
    </>
  );
}

export function CartScreen(): ReactNode {
  const { t } = useTranslation();
  const cart = useCart();
  const { quote, businessQuery } = useCartQuote();
  const isBusinessUnlisted = getApiError(businessQuery.error)?.code === 'not_found';
  const scrollRef = useRef<ScrollView>(null);
  const unpaidOrder = useUnpaidOrder();
  // Either one puts a notice at the top of the cart.
  const visibleNotice = useIsFocused() && (cart?.notice ?? unpaidOrder);

  useEffect(() => {
    if (visibleNotice) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [visibleNotice]);

  function renderContent(): ReactNode {
    if (!cart) return <EmptyCart onBrowse={() => router.navigate('/')} />;
    if (isBusinessUnlisted) {
      return (
        <EmptyState
          icon={Store}
          title={t('cart.businessGone.title', { business: cart.businessName })}
          message={t('cart.businessGone.message')}
          action={{ label: t('cart.clear.action'), onPress: () => saveCart(null) }}
        />
      );
    }
    return quote ? <CartContent quote={quote} /> : <QueryFallback query={businessQuery} />;
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<GradientHeader title={t('cart.title')} trailing={cart && <ClearCartButton cart={cart} />} />}
      footer={quote && !isBusinessUnlisted && <CartFooter quote={quote} />}
    >
      {renderContent()}
    </Screen>
  );
}
