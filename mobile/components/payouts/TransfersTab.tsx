import type { Payout } from '@freguesia/core/api/payouts';
import Landmark from 'lucide-react-native/icons/landmark';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { usePayoutHistory } from '@/hooks/usePayouts';
import { formatDate } from '@/lib/format';
import { PayoutCard } from './PayoutCard';
import { PayoutKeyCard } from './PayoutKeyCard';

export function TransfersTab({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = usePayoutHistory();
  const renderPayout = useCallback(
    (payout: Payout) => (
      <PayoutCard
        payout={payout}
        timeZone={timeZone}
        title={t('payouts.transfers.title', { date: formatDate(payout.createdAt, timeZone) })}
      />
    ),
    [t, timeZone],
  );
  return (
    <Screen scroll={false} width="wide">
      <PagedList
        query={query}
        renderItem={renderPayout}
        keyExtractor={(payout) => payout.id}
        columnCount={isWide ? 2 : 1}
        header={<PayoutKeyCard />}
        empty={
          <EmptyState
            icon={Landmark}
            title={t('payouts.transfers.empty')}
            message={t('payouts.transfers.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
