import { orderDetailsSchema, type MoneyEvent, type OrderDetails } from '@freguesia/core/api/operator';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/orders/OrderTotals';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/format';

const LEDGER_ACCOUNTS = orderDetailsSchema.shape.ledger.keyof().options;

function MoneyEventRow({ event, timeZone }: { event: MoneyEvent; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const tone = event.kind === 'refund_failed' || event.kind === 'reversal' ? 'danger' : 'ink';
  return (
    <View className="gap-0.5 border-t border-divider pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" tone={tone}>
          {t(`operator.payment.events.${event.kind}`)}
        </Text>
        <Text variant="label" tone={tone}>
          {formatMoney(event.amountCents)}
        </Text>
      </View>
      <Text variant="caption">
        {[formatDateTime(event.createdAt, timeZone), event.detail].filter(Boolean).join(' · ')}
      </Text>
      <Text selectable variant="caption">
        {event.reference}
      </Text>
    </View>
  );
}

export function OrderPaymentCard({ details }: { details: OrderDetails }): ReactNode {
  const { t } = useTranslation();
  const { order, ledger } = details;
  const providerStatus = [details.providerStatus, order.declineReason].filter(Boolean).join(' · ');
  const usedAccounts = LEDGER_ACCOUNTS.filter((account) => ledger[account] !== 0);
  return (
    <Card title={t('operator.payment.title')}>
      <View className="gap-1.5">
        <DetailRow label={t('operator.payment.chargeId')} value={order.paymentId} />
        {providerStatus ? (
          <DetailRow label={t('operator.payment.providerStatus')} value={providerStatus} />
        ) : null}
        {order.paymentFailure && (
          <DetailRow
            label={t('common.orderStatuses.payment_failed')}
            value={t(`operator.payment.failures.${order.paymentFailure}`)}
          />
        )}
      </View>
      {details.moneyEvents.map((event) => (
        <MoneyEventRow key={event.id} event={event} timeZone={order.business.timeZone} />
      ))}
      {usedAccounts.length > 0 && (
        <View className="gap-2 rounded-card bg-field p-3">
          <Text variant="label" weight="semibold" tone="ink">
            {t('operator.payment.ledger')}
          </Text>
          {usedAccounts.map((account) => (
            <AmountRow
              key={account}
              label={t(`operator.payment.accounts.${account}`)}
              amount={formatMoney(ledger[account])}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
