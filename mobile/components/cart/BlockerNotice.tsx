import { LIMITS } from '@freguesia/core/limits';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { describeOpenStatus } from '@/lib/business-format';
import type { CartQuote } from '@/lib/cart/quote';

/** Says why the order cannot be placed. Renders nothing when it can. */
export function BlockerNotice({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation();
  const [blocker] = quote.blockers;
  if (!blocker) return null;
  if (blocker === 'outside_delivery_area' && !quote.business.modes.includes('pickup'))
    return <Notice tone="warning" message={t('cart.fulfilment.noPickup')} />;
  const message = t(`cart.blockers.${blocker}`, {
    openStatus: describeOpenStatus(quote.business),
    shortfall: formatMoney(quote.minimumShortfallCents),
    minimum: formatMoney(quote.business.minOrderCents),
    maximum: formatMoney(LIMITS.amountCents),
  });
  return <Notice tone="warning" message={message} />;
}
