import type { Balance } from '@freguesia/core/api/payouts';
import { formatMoney } from '@freguesia/core/money';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Send from 'lucide-react-native/icons/send';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard, FigureRow } from '@/components/ui/FigureCard';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function FiguresSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="flex-row gap-3">
      <Skeleton className="h-28 flex-1 rounded-panel" />
      <Skeleton className="h-28 flex-1 rounded-panel" />
      <Skeleton className="hidden h-28 flex-1 rounded-panel wide:flex" />
      <Skeleton className="hidden h-28 flex-1 rounded-panel wide:flex" />
    </SkeletonGroup>
  );
}

export function BalanceFigures({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const { availableCents, disputedCents, pendingCents, holdDays } = balance;
  return (
    <>
      <FigureRow>
        <FigureCard
          icon={Wallet}
          tone="success"
          label={t('payouts.balance.available')}
          value={formatMoney(availableCents)}
          hint={t('payouts.balance.availableHint')}
        />
        {holdDays > 0 && (
          <FigureCard
            icon={Hourglass}
            tone="warning"
            label={t('payouts.balance.held')}
            value={formatMoney(balance.heldCents)}
            hint={t('payouts.balance.heldHint', { count: holdDays })}
          />
        )}
        {disputedCents > 0 && (
          <FigureCard
            icon={LifeBuoy}
            tone="danger"
            label={t('payouts.balance.disputed')}
            value={formatMoney(disputedCents)}
            hint={t('payouts.balance.disputedHint')}
          />
        )}
        {pendingCents > 0 && (
          <FigureCard
            icon={Send}
            tone="info"
            label={t('payouts.balance.pending')}
            value={formatMoney(pendingCents)}
            hint={t('payouts.balance.pendingHint')}
          />
        )}
        <FigureCard
          icon={Landmark}
          label={t('payouts.balance.paidOut')}
          value={formatMoney(balance.paidOutCents)}
          hint={t('payouts.balance.paidOutHint')}
        />
      </FigureRow>
      {availableCents < 0 && (
        <Notice message={t('payouts.balance.carriedForward', { amount: formatMoney(-availableCents) })} />
      )}
    </>
  );
}
