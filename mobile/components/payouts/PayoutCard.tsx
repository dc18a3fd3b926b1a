import type { Payout } from '@freguesia/core/api/payouts';
import { formatMoney } from '@freguesia/core/money';
import { formatPixKey } from '@freguesia/core/pix-key';
import { formatTaxId } from '@freguesia/core/tax-id';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/format';

const STATUS_TONES = { pending: 'warning', paid: 'success', cancelled: 'neutral' } as const;

interface PayoutCardProps {
  payout: Payout;
  title: string;
  timeZone?: string;
  /** Actions, shown last. */
  children?: ReactNode;
}

export function PayoutCard({ payout, title, timeZone, children }: PayoutCardProps): ReactNode {
  const { t } = useTranslation();
  const { payee, status, bankReference, closedAt } = payout;
  return (
    <Card role="group" aria-label={title} className="grow">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text selectable variant="title" tone={status === 'cancelled' ? 'muted' : 'ink'}>
            {formatMoney(payout.amountCents)}
          </Text>
        </View>
        <Badge label={t(`payouts.transfers.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <View className="grow gap-1.5">
        {payee && (
          <>
            <DetailRow
              label={t('payouts.transfers.key', { type: t(`payouts.key.types.${payee.key.type}`) })}
              value={formatPixKey(payee.key)}
            />
            <DetailRow label={t('payouts.transfers.payee')} value={payee.legalName} />
            <DetailRow label={t('payouts.transfers.taxId')} value={formatTaxId(payee.taxId)} />
          </>
        )}
        {bankReference && closedAt ? (
          <>
            <DetailRow label={t('payouts.transfers.bankReference')} value={bankReference} />
            <DetailRow label={t('payouts.transfers.paidAt')} value={formatDateTime(closedAt, timeZone)} />
          </>
        ) : null}
      </View>
      {payout.isKeyOutdated && <Notice tone="warning" message={t('payouts.transfers.keyOutdated')} />}
      {!payee && status === 'pending' && <Notice message={t('payouts.transfers.noPayee')} />}
      {children}
    </Card>
  );
}
