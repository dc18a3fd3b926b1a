import type { PayoutBatch } from '@freguesia/core/api/payouts';
import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordRow, type RecordBadge } from '@/components/ui/RecordRow';
import { useBatches } from '@/hooks/useConsole';
import { formatDateTime } from '@/lib/format';
import { ConsoleList } from './ConsoleList';

function BatchRow({ batch }: { batch: PayoutBatch }): ReactNode {
  const { t } = useTranslation();
  const badge: RecordBadge =
    batch.pendingCount > 0
      ? { label: t('operator.batches.pendingCount', { count: batch.pendingCount }), tone: 'warning' }
      : { label: t('operator.batches.closed'), tone: 'success' };
  return (
    <RecordRow
      icon={Landmark}
      tone={badge.tone}
      title={t('operator.batches.name', { number: batch.number })}
      description={`${formatDateTime(batch.createdAt)} · ${t('operator.payouts.businessCount', { count: batch.payoutCount })}`}
      amount={formatMoney(batch.pendingCents + batch.paidCents)}
      badges={[badge]}
      onPress={() => router.navigate(`/operator/batch/${batch.id}`)}
    />
  );
}

function renderBatch(batch: PayoutBatch): ReactElement {
  return <BatchRow batch={batch} />;
}

export function BatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBatches();
  return (
    <ConsoleList
      query={query}
      columnCount={1}
      renderItem={renderBatch}
      keyExtractor={(batch) => batch.id}
      empty={
        <EmptyState
          icon={Landmark}
          title={t('operator.batches.empty')}
          message={t('operator.batches.emptyHint')}
          action={{
            label: t('operator.batches.openBalances'),
            onPress: () => router.navigate('/operator/balances'),
          }}
        />
      }
    />
  );
}
