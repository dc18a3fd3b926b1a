import type { Balance } from '@freguesia/core/api/payouts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { useBalance } from '@/hooks/usePayouts';
import { BalanceFigures, FiguresSkeleton } from './BalanceFigures';
import { PayoutKeySheet } from './PayoutKeySheet';

function SetupNotice({
  blockers,
  onAddKey,
}: Pick<Balance, 'blockers'> & { onAddKey: () => void }): ReactNode {
  const { t } = useTranslation();
  const needsKey = blockers.includes('missing_key');
  const needsLegalDetails = blockers.includes('missing_legal_details');
  if (!needsKey && !needsLegalDetails) return null;
  return (
    <Notice tone="warning" title={t('payouts.setup.title')} message={t('payouts.setup.message')}>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {needsKey && (
          <Button
            variant="outline"
            size="small"
            label={t('payouts.key.add')}
            onPress={onAddKey}
            className="grow wide:grow-0"
          />
        )}
        {needsLegalDetails && (
          <Button
            variant="outline"
            size="small"
            label={t('payouts.setup.addLegalDetails')}
            onPress={() => router.navigate('/merchant/business')}
            className="grow wide:grow-0"
          />
        )}
      </View>
    </Notice>
  );
}

export function BalanceSection(): ReactNode {
  const { t } = useTranslation();
  const query = useBalance();
  const [isAddingKey, setIsAddingKey] = useState(false);
  return (
    <QueryState query={query} skeleton={<FiguresSkeleton />}>
      {(balance) => (
        <>
          <BalanceFigures balance={balance} />
          <SetupNotice blockers={balance.blockers} onAddKey={() => setIsAddingKey(true)} />
          {balance.blockers.includes('suspended') && (
            <Notice tone="danger" message={t('payouts.setup.suspended')} />
          )}
          {isAddingKey && <PayoutKeySheet onClose={() => setIsAddingKey(false)} />}
        </>
      )}
    </QueryState>
  );
}
