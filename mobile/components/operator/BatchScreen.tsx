import type { Payout, PayoutBatch } from '@freguesia/core/api/payouts';
import { formatMoney } from '@freguesia/core/money';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DownloadCsvButton } from '@/components/payouts/DownloadCsvButton';
import { PayoutCard } from '@/components/payouts/PayoutCard';
import { BackHeader } from '@/components/ui/BackHeader';
import { FigureCard, FigureRow } from '@/components/ui/FigureCard';
import { Text } from '@/components/ui/Text';
import { useBatch, useBatchPayouts } from '@/hooks/useConsole';
import { formatDateTime } from '@/lib/format';
import { ActionButton, ButtonRow } from './ActionButton';
import { ConsoleList } from './ConsoleList';
import { ListSummary } from './ListSummary';

function BatchSummary({ batch }: { batch: PayoutBatch }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FigureRow>
        <FigureCard
          isCompact
          icon={Send}
          tone="warning"
          label={t('operator.batches.pending')}
          value={formatMoney(batch.pendingCents)}
          hint={t('operator.payouts.businessCount', { count: batch.pendingCount })}
        />
        <FigureCard
          isCompact
          icon={CircleCheck}
          tone="success"
          label={t('operator.batches.paid')}
          value={formatMoney(batch.paidCents)}
          hint={t('operator.batches.ofTotal', { amount: formatMoney(batch.paidCents + batch.pendingCents) })}
        />
      </FigureRow>
      {batch.pendingCount > 0 && (
        <View className="gap-3 rounded-card bg-panel p-4 wide:flex-row wide:items-center">
          <Text variant="small" tone="body" className="wide:flex-1">
            {t('operator.batches.instructions')}
          </Text>
          <DownloadCsvButton
            fileName={t('operator.batches.fileName', { number: batch.number })}
            path={`/operator/payout-batches/${batch.id}/export`}
          />
        </View>
      )}
    </>
  );
}

function BatchPayoutCard({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const target = { id: payout.id, subject: `${payout.businessName} · ${formatMoney(payout.amountCents)}` };
  return (
    <PayoutCard payout={payout} title={payout.businessName}>
      {payout.status === 'pending' && (
        <ButtonRow>
          <ActionButton variant="primary" action={{ ...target, type: 'mark_payout_paid' }} className="grow" />
          <ActionButton
            variant="neutral"
            label={t('common.cancel')}
            accessibilityLabel={t('operator.actions.cancel_payout.label')}
            action={{ ...target, type: 'cancel_payout' }}
          />
        </ButtonRow>
      )}
    </PayoutCard>
  );
}

function renderPayout(payout: Payout): ReactElement {
  return <BatchPayoutCard payout={payout} />;
}

export function BatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const batchQuery = useBatch(id);
  const payoutsQuery = useBatchPayouts(id);
  const { data: batch } = batchQuery;
  return (
    <ConsoleList
      screenHeader={
        <BackHeader
          title={batch ? t('operator.batches.name', { number: batch.number }) : t('operator.menu.batches')}
          subtitle={batch && formatDateTime(batch.createdAt)}
          fallbackHref="/operator/batches"
        />
      }
      query={payoutsQuery}
      renderItem={renderPayout}
      keyExtractor={(payout) => payout.id}
      empty={null}
      header={
        <ListSummary query={batchQuery} listQuery={payoutsQuery}>
          {(data) => <BatchSummary batch={data} />}
        </ListSummary>
      }
    />
  );
}
