import { STATEMENT_FILTERS, type StatementEntry, type StatementQuery } from '@freguesia/core/api/payouts';
import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RecordRow, type RecordBadge } from '@/components/ui/RecordRow';
import { Screen } from '@/components/ui/Screen';
import { useRefreshPayouts, useStatement } from '@/hooks/usePayouts';
import { formatDateTime, formatDayAndMonth } from '@/lib/format';
import { BalanceSection } from './BalanceSection';

const ENTRY_STYLES = {
  sale: { icon: ArrowDownLeft, tone: 'success' },
  refund: { icon: Undo2, tone: 'warning' },
  reversal: { icon: ShieldAlert, tone: 'danger' },
  payout: { icon: Landmark, tone: 'info' },
} as const;

function StatementRow({ entry, timeZone }: { entry: StatementEntry; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { orderId, heldUntil } = entry;
  const badges: RecordBadge[] = [];
  if (entry.isDisputed) badges.push({ label: t('payouts.balance.disputed'), tone: 'danger' });
  else if (heldUntil && entry.kind === 'sale')
    badges.push({
      label: t('payouts.statement.heldUntil', { date: formatDayAndMonth(heldUntil, timeZone) }),
      tone: 'warning',
    });
  return (
    <RecordRow
      {...ENTRY_STYLES[entry.kind]}
      title={t(`payouts.statement.kinds.${entry.kind}`, { code: entry.orderCode })}
      description={formatDateTime(entry.createdAt, timeZone)}
      amount={`${entry.amountCents > 0 ? '+' : ''}${formatMoney(entry.amountCents)}`}
      badges={badges}
      onPress={orderId ? () => router.navigate(`/merchant/order/${orderId}`) : undefined}
    />
  );
}

export function StatementTab({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<StatementQuery['filter']>('all');
  const query = useStatement(selectedFilter);
  const refreshPayouts = useRefreshPayouts();
  const renderEntry = useCallback(
    (entry: StatementEntry) => <StatementRow entry={entry} timeZone={timeZone} />,
    [timeZone],
  );
  return (
    <Screen scroll={false} width="wide">
      <PagedList
        query={query}
        onRefresh={refreshPayouts}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.id}
        header={
          <>
            <BalanceSection />
            <ChipRow>
              {STATEMENT_FILTERS.map((filter) => (
                <Chip
                  key={filter}
                  label={t(filter === 'all' ? 'payouts.statement.all' : `payouts.balance.${filter}`)}
                  selected={filter === selectedFilter}
                  onPress={() => setSelectedFilter(filter)}
                />
              ))}
            </ChipRow>
          </>
        }
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('payouts.statement.empty')}
            message={t('payouts.statement.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
