import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMyBusiness } from '@/hooks/useMyBusiness';
import { FiguresSkeleton } from './BalanceFigures';
import { StatementTab } from './StatementTab';
import { SummaryTab } from './SummaryTab';
import { TransfersTab } from './TransfersTab';

const TAB_NAMES = ['summary', 'statement', 'transfers'] as const;
const TABS = { summary: SummaryTab, statement: StatementTab, transfers: TransfersTab };

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const businessQuery = useMyBusiness();
  const [tabName, setTabName] = useState<keyof typeof TABS>('summary');
  const Tab = TABS[tabName];
  return (
    <View className="flex-1 bg-white">
      <View className="flex-row">
        <View className="w-full wide:w-[480px]">
          <SegmentedControl
            variant="underline"
            accessibilityLabel={t('navigation.merchant.payouts')}
            options={TAB_NAMES.map((value) => ({ value, label: t(`payouts.tabs.${value}`) }))}
            value={tabName}
            onChange={setTabName}
          />
        </View>
        <View className="flex-1 border-b border-divider" />
      </View>
      {businessQuery.data ? (
        <Tab timeZone={businessQuery.data.timeZone} />
      ) : (
        <Screen width="wide">
          <QueryFallback
            query={businessQuery}
            skeleton={
              <>
                <FiguresSkeleton />
                <CardsSkeleton variant="details" />
              </>
            }
          />
        </Screen>
      )}
    </View>
  );
}
