import type { CouponTerms } from '@freguesia/core/api/coupons';
import { normalizeCouponCode } from '@freguesia/core/coupons';
import { LIMITS } from '@freguesia/core/limits';
import { formatMoney } from '@freguesia/core/money';
import { useMutation } from '@tanstack/react-query';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { patchCart } from '@/lib/cart/cart-store';
import type { CartQuote } from '@/lib/cart/quote';
import { describeCouponBenefit, getCouponErrorMessage, lookUpCoupon } from '@/lib/coupons';
import { i18n } from '@/lib/i18n';

function describeCouponEffect(coupon: CouponTerms, quote: CartQuote): string {
  if (quote.couponMismatch === 'delivery_only') return i18n.t('cart.coupon.refusals.delivery_only');
  if (quote.couponMismatch === 'below_minimum')
    return i18n.t('cart.coupon.shortfall', {
      amount: formatMoney(coupon.minOrderCents - quote.subtotalCents),
    });
  if (quote.discountCents === 0) return i18n.t('cart.coupon.noDiscount');
  return i18n.t('cart.coupon.saving', { amount: formatMoney(quote.discountCents) });
}

function CouponCodeSheet({ businessId, onClose }: { businessId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const code = normalizeCouponCode(text);
  const lookup = useMutation({
    mutationFn: () => lookUpCoupon(businessId, code),
    onSuccess: (coupon) => {
      patchCart({ coupon });
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={t('cart.coupon.add')}
      onClose={onClose}
      footer={
        <Button
          label={t('cart.coupon.apply')}
          disabled={code === ''}
          loading={lookup.isPending}
          onPress={lookup.mutate}
        />
      }
    >
      <TextField
        label={t('cart.coupon.code')}
        value={text}
        error={lookup.error ? getCouponErrorMessage(lookup.error) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={LIMITS.couponCodeLength}
        onChangeText={setText}
        onSubmitEditing={() => code !== '' && lookup.mutate()}
      />
    </Sheet>
  );
}

export function CartCouponCard({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { coupon } = quote.cart;
  return (
    <Card padded={false} className="px-4 py-1">
      {coupon ? (
        <>
          <ListRow
            icon={TicketPercent}
            label={coupon.code}
            description={describeCouponBenefit(coupon)}
            trailing={
              <IconButton
                icon={X}
                accessibilityLabel={t('cart.coupon.remove')}
                onPress={() => patchCart({ coupon: null })}
                className="-mr-2"
              />
            }
          />
          <Notice
            tone={quote.discountCents > 0 ? 'success' : 'warning'}
            message={describeCouponEffect(coupon, quote)}
            className="mb-3"
          />
        </>
      ) : (
        <ListRow icon={TicketPercent} label={t('cart.coupon.add')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <CouponCodeSheet businessId={quote.business.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
