import { isPayable, type Balance, type BalanceTotals } from '@freguesia/core/api/payouts';
import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard, FigureRow } from '@/components/ui/FigureCard';
import { RecordRow, type RecordBadge } from '@/components/ui/RecordRow';
import { SearchPill } from '@/components/ui/SearchPill';
import { useBalances, useBalanceTotals } from '@/hooks/useConsole';
import { useIsWide } from '@/hooks/useIsWide';
import { useSearchParam } from '@/hooks/useSearchParam';
import { ActionButton } from './ActionButton';
import { ConsoleList } from './ConsoleList';
import { ListSummary } from './ListSummary';

const BALANCE_PARTS = ['available', 'held', 'disputed', 'pending'] as const;

function BalanceRow({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const parts = BALANCE_PARTS.filter((part) => balance[`${part}Cents`] !== 0).map(
    (part) => `${t(`payouts.balance.${part}`)}: ${formatMoney(balance[`${part}Cents`])}`,
  );
  const badges: RecordBadge[] = isPayable(balance)
    ? [{ label: t('operator.payouts.ready'), tone: 'success' }]
    : balance.blockers.map((blocker) => ({
        label: t(`operator.payouts.blockers.${blocker}`),
        tone: blocker === 'payout_pending' ? 'info' : 'danger',
      }));
  return (
    <RecordRow
      icon={Store}
      title={balance.businessName}
      amount={formatMoney(balance.owedCents)}
      description={parts.join(isWide ? ' · ' : '\n')}
      badges={badges}
      onPress={() => router.navigate(`/operator/business/${balance.businessId}`)}
    />
  );
}

function renderBalance(balance: Balance): ReactElement {
  return <BalanceRow balance={balance} />;
}

function TotalFigures({ totals }: { totals: BalanceTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <FigureRow>
      <FigureCard
        icon={HandCoins}
        tone="success"
        label={t('operator.payouts.payable')}
        value={formatMoney(totals.payableCents)}
        hint={t('operator.payouts.businessCount', { count: totals.payableCount })}
      />
      <FigureCard
        icon={Hourglass}
        tone="warning"
        label={t('operator.payouts.withheld')}
        value={formatMoney(totals.heldCents + totals.disputedCents)}
        hint={t('operator.payouts.withheldHint')}
      />
      <FigureCard
        icon={Send}
        tone="info"
        label={t('payouts.balance.pending')}
        value={formatMoney(totals.pendingCents)}
        hint={t('payouts.balance.pendingHint')}
      />
      <FigureCard
        icon={Wallet}
        label={t('operator.payouts.owed')}
        value={formatMoney(totals.owedCents)}
        hint={t('operator.payouts.owedHint')}
      />
    </FigureRow>
  );
}

function CreateBatchButton({ totals: { payableCount, payableCents } }: { totals: BalanceTotals }): ReactNode {
  const { t } = useTranslation();
  const subject = `${t('operator.payouts.businessCount', { count: payableCount })} · ${formatMoney(payableCents)}`;
  return (
    <ActionButton
      variant="primary"
      icon={HandCoins}
      disabled={payableCount === 0}
      action={{ type: 'create_payout_batch', subject }}
    />
  );
}

export function MerchantBalancesScreen(): ReactNode {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchParam();
  const totalsQuery = useBalanceTotals();
  const balancesQuery = useBalances(q);
  return (
    <ConsoleList
      query={balancesQuery}
      columnCount={1}
      renderItem={renderBalance}
      keyExtractor={(balance) => balance.businessId}
      empty={
        q ? (
          <EmptyState
            icon={SearchX}
            title={t('operator.businesses.empty')}
            message={t('operator.payouts.noMatchesHint')}
          />
        ) : (
          <EmptyState
            icon={Wallet}
            title={t('operator.payouts.empty')}
            message={t('operator.payouts.emptyHint')}
          />
        )
      }
      header={
        <>
          <ListSummary query={totalsQuery} listQuery={balancesQuery}>
            {(totals) => <TotalFigures totals={totals} />}
          </ListSummary>
          <View className="gap-3 wide:flex-row-reverse">
            {totalsQuery.data && <CreateBatchButton totals={totalsQuery.data} />}
            <SearchPill
              accessibilityLabel={t('operator.payouts.search')}
              value={text}
              onChangeText={setText}
              className="wide:flex-1"
            />
          </View>
        </>
      }
    />
  );
}
