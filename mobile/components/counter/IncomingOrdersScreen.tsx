import type { Order } from '@freguesia/core/api/orders';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useBusinessOrders } from '@/hooks/useBusinessOrders';
import { useIsWide } from '@/hooks/useIsWide';
import { useMembership, useMyBusiness } from '@/hooks/useMyBusiness';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useStore } from '@/hooks/useStore';
import { insertHeadings, listNewOrders, listOrdersInProgress, type BoardRow } from '@/lib/counter/board-rows';
import { boardResetStore } from '@/lib/counter/counter-navigation';
import { NoNewOrders } from './NoNewOrders';
import { OrderList, type BoardBusiness } from './OrderList';
import { OrdersByDay, type DayListFilter } from './OrdersByDay';

/** The window width at which a third column fits beside the drawer. */
const THREE_COLUMN_MIN_WIDTH = 1240;
const SELECTORS_BY_COLUMN = { new: listNewOrders, inProgress: listOrdersInProgress };

type BoardTab = 'active' | DayListFilter;

interface ActiveOrdersProps {
  business: BoardBusiness;
  query: PagedQuery<Order>;
}

function ActiveColumn({
  business,
  query,
  column,
}: ActiveOrdersProps & { column: keyof typeof SELECTORS_BY_COLUMN }): ReactNode {
  const { t } = useTranslation();
  const title = t(`counter.lists.${column}`);
  const selectOrders = SELECTORS_BY_COLUMN[column];
  const orderCount = selectOrders(query.items ?? []).length;
  const empty =
    column === 'new' ? (
      <NoNewOrders isOpen={business.isOpen} />
    ) : (
      <EmptyState
        icon={PackageOpen}
        title={t('counter.empty.inProgress.title')}
        message={t('counter.empty.inProgress.message')}
      />
    );
  return (
    <View role="region" aria-label={title} className="flex-1 border-r border-divider">
      <View className="min-h-[45px] flex-row items-center gap-2 border-b border-divider bg-white px-4">
        <Text role="heading" aria-level={2} variant="label" weight="semibold" tone="ink">
          {title}
        </Text>
        {orderCount > 0 && <Badge label={String(orderCount)} tone={column === 'new' ? 'brand' : 'info'} />}
      </View>
      <OrderList business={business} query={query} selectRows={selectOrders} empty={empty} />
    </View>
  );
}

/** New orders and those in progress: side by side on a wide screen, one above the other on a phone. */
function ActiveOrders({ business, query }: ActiveOrdersProps): ReactNode {
  const { t } = useTranslation();

  function selectRows(orders: Order[]): BoardRow[] {
    return insertHeadings([...listNewOrders(orders), ...listOrdersInProgress(orders)], (order) =>
      t(order.status === 'paid' ? 'counter.lists.new' : 'counter.lists.inProgress'),
    );
  }

  return useIsWide() ? (
    <View className="flex-[2] flex-row">
      <ActiveColumn business={business} query={query} column="new" />
      <ActiveColumn business={business} query={query} column="inProgress" />
    </View>
  ) : (
    <OrderList
      business={business}
      query={query}
      selectRows={selectRows}
      empty={<NoNewOrders isOpen={business.isOpen} />}
    />
  );
}

function OrderBoard({ business }: { business: BoardBusiness }): ReactNode {
  const { t } = useTranslation();
  const hasThreeColumns = useWindowDimensions().width >= THREE_COLUMN_MIN_WIDTH;
  const activeQuery = useBusinessOrders(business.id, 'active');
  const scheduledQuery = useBusinessOrders(business.id, 'scheduled');
  const [selectedTab, setSelectedTab] = useState<BoardTab>();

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
  return (
    <View className="flex-1 flex-row">
      {hasThreeColumns && activeOrders}
      <View className="flex-1">
        <View className="bg-white">
          <SegmentedControl
            variant="underline"
            accessibilityLabel={t('counter.lists.label')}
            options={tabs.map((value) => ({ value, label: formatTabLabel(value) }))}
            value={tab}
            onChange={setSelectedTab}
          />
        </View>
        {tab === 'active' ? activeOrders : <OrdersByDay business={business} filter={tab} />}
      </View>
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
