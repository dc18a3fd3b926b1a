import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useBusinessOrders } from '@/hooks/useBusinessOrders';
import { useHasLoadFailed } from '@/hooks/useHasLoadFailed';
import { useMembership, useMyBusiness } from '@/hooks/useMyBusiness';
import { useStore } from '@/hooks/useStore';
import { boardResetStore } from '@/lib/counter/counter-navigation';
import { ActiveOrders } from './ActiveOrders';
import { BoardColumn } from './BoardColumn';
import type { BoardBusiness } from './OrderList';
import { OrdersByDay, type DayListFilter } from './OrdersByDay';

/** The window width at which a third column fits beside the drawer. */
const THREE_COLUMN_MIN_WIDTH = 1240;

type BoardTab = 'active' | DayListFilter;

function OrderBoard({ business }: { business: BoardBusiness }): ReactNode {
  const { t } = useTranslation();
  const hasThreeColumns = useWindowDimensions().width >= THREE_COLUMN_MIN_WIDTH;
  const activeQuery = useBusinessOrders(business.id, 'active');
  const scheduledQuery = useBusinessOrders(business.id, 'scheduled');
  const [selectedTab, setSelectedTab] = useState<BoardTab>();
  const hasLoadFailed = useHasLoadFailed(activeQuery);
  // Otherwise every column would repeat the same error.
  if (hasLoadFailed) {
    return (
      <ScrollView contentContainerClassName="grow">
        <QueryFallback query={activeQuery} />
      </ScrollView>
    );
  }

  function formatTabLabel(tab: BoardTab): string {
    const query = { active: activeQuery, scheduled: scheduledQuery, finished: undefined }[tab];
    const count = query?.items?.length ? ` (${query.items.length}${query.hasNextPage ? '+' : ''})` : '';
    return t(`counter.lists.${tab}`) + count;
  }

  const tabs: BoardTab[] = hasThreeColumns ? [] : ['active'];
  if (business.acceptsScheduled || scheduledQuery.items?.length) tabs.push('scheduled');
  tabs.push('finished');
  const tab = tabs.find((candidate) => candidate === selectedTab) ?? tabs[0] ?? 'finished';
  const activeOrders = <ActiveOrders business={business} query={activeQuery} />;
  const tabContent = tab === 'active' ? activeOrders : <OrdersByDay business={business} filter={tab} />;
  return (
    <View className="flex-1 flex-row">
      {hasThreeColumns && activeOrders}
      {tabs.length === 1 ? (
        <BoardColumn title={formatTabLabel(tab)}>{tabContent}</BoardColumn>
      ) : (
        <View className="flex-1">
          <SegmentedControl
            variant="underline"
            accessibilityLabel={t('counter.lists.label')}
            options={tabs.map((value) => ({ value, label: formatTabLabel(value) }))}
            value={tab}
            onChange={setSelectedTab}
          />
          {tabContent}
        </View>
      )}
    </View>
  );
}

export function IncomingOrdersScreen(): ReactNode {
  const { businessId } = useMembership();
  const { data: business } = useMyBusiness();
  const resetCount = useStore(boardResetStore);
  return (
    <Screen scroll={false} width="full" background="white">
      <OrderBoard key={`${businessId}:${resetCount}`} business={business ?? { id: businessId }} />
    </Screen>
  );
}
