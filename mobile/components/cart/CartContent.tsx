import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderTotals } from '@/components/orders/OrderTotals';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { colors } from '@/constants/theme';
import { useUnpaidOrder } from '@/hooks/useUnpaidOrder';
import type { CartLine } from '@/lib/cart/cart-lines';
import { isLineBlocked } from '@/lib/cart/line-changes';
import type { CartQuote } from '@/lib/cart/quote';
import { CartCouponCard } from './CartCouponCard';
import { CartLineCard } from './CartLineCard';
import { CartLineEditor } from './CartLineEditor';
import { FulfilmentCard } from './FulfilmentCard';

function BusinessLink({ business }: Pick<CartQuote, 'business'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={`${business.name}, ${t('cart.addMore')}`}
      onPress={() => router.navigate(`/business/${business.id}`, { withAnchor: true })}
      className="flex-row items-center gap-3"
    >
      <Photo
        url={business.logoUrl}
        accessibilityLabel={null}
        fallbackIcon={CATEGORY_ICONS[business.category]}
        className="h-12 w-12 rounded-full"
      />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {business.name}
        </Text>
        <Text variant="label" tone="brand">
          {t('cart.addMore')}
        </Text>
      </View>
      <ChevronRight size={20} color={colors.outline} />
    </Touchable>
  );
}

function PendingOrderNotice({ businessId }: { businessId: string }): ReactNode {
  const { t } = useTranslation();
  const order = useUnpaidOrder();
  if (!order || order.hasFailed || order.request.businessId !== businessId) return null;
  return (
    <Notice message={t('cart.pendingOrder')}>
      <Button
        size="small"
        variant="outline"
        label={t('orders.pay')}
        onPress={() => router.navigate(`/order/${order.id}`)}
        className="mt-1 self-start"
      />
    </Notice>
  );
}

export const CartContent = memo(function CartContent({ quote }: { quote: CartQuote }): ReactNode {
  const { cart, business } = quote;
  const [editedLine, setEditedLine] = useState<CartLine>();
  return (
    <>
      {cart.notice && <Notice tone="warning" {...cart.notice} />}
      <PendingOrderNotice businessId={business.id} />
      <BusinessLink business={business} />
      <View role="list" className="gap-3">
        {cart.lines.map((line) => (
          <CartLineCard
            key={line.key}
            line={line}
            isBlocked={isLineBlocked(cart, line)}
            onEdit={setEditedLine}
          />
        ))}
      </View>
      <FulfilmentCard quote={quote} />
      {(business.hasCoupons || cart.coupon) && <CartCouponCard quote={quote} />}
      <Card>
        <OrderTotals order={quote} />
      </Card>
      {editedLine && (
        <CartLineEditor businessId={business.id} line={editedLine} onClose={() => setEditedLine(undefined)} />
      )}
    </>
  );
});
