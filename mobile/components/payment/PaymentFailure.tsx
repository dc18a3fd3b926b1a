import type { Order } from '@freguesia/core/api/orders';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Repeat from 'lucide-react-native/icons/repeat';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';

const FAILURE_ICONS = {
  expired: TimerOff,
  declined: CreditCard,
  replaced: Repeat,
  wrong_amount: CircleAlert,
};

/** Acquirers report a name or an ISO 8583 response code. */
const DECLINE_CODES = [
  { reason: 'insufficientFunds', codes: ['insufficient_funds', '51'] },
  { reason: 'expiredCard', codes: ['expired_card', '54'] },
  { reason: 'incorrectDetails', codes: ['incorrect_number', 'incorrect_cvc', '14'] },
] as const;

export function PaymentFailure({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const failure = order.paymentFailure ?? 'expired';
  const decline = DECLINE_CODES.find(({ codes }) => codes.some((code) => code === order.declineReason));
  return (
    <Card aria-live="polite" className="items-center">
      <IconDisc icon={FAILURE_ICONS[failure]} tone="danger" size={64} />
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {t(`checkout.failures.${failure}.title`)}
      </Text>
      <Text tone="muted" className="text-center">
        {decline ? t(`checkout.declines.${decline.reason}`) : t(`checkout.failures.${failure}.message`)}{' '}
        {t(order.refunds.length > 0 ? 'checkout.moneyReturned' : 'checkout.notCharged')}
      </Text>
      <OrderStatusBadge status={order.status} />
    </Card>
  );
}
