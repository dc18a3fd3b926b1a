import type { Order } from '@freguesia/core/api/orders';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchPill } from '@/components/ui/SearchPill';
import { useIsWide } from '@/hooks/useIsWide';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import {
  insertHeadings,
  listNewOrders,
  listOrdersInProgress,
  matchesOrderSearch,
} from '@/lib/counter/board-rows';
import { BoardColumn } from './BoardColumn';
import { NoNewOrders } from './NoNewOrders';
import { OrderList, type BoardBusiness } from './OrderList';

/** With fewer orders in progress, scrolling is quicker than typing. */
const SEARCH_MIN_ORDER_COUNT = 4;

interface ActiveOrdersProps {
  business: BoardBusiness;
  query: PagedQuery<Order>;
}

/** New orders and those in progress: two columns on a wide screen, one list on a phone. Search never hides a new order. */
export function ActiveOrders({ business, query }: ActiveOrdersProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const newOrders = listNewOrders(query.items ?? []);
  const ordersInProgress = listOrdersInProgress(query.items ?? []);
  const matchingOrders = ordersInProgress.filter((order) => matchesOrderSearch(order, searchText));

  const noNewOrders = <NoNewOrders isOpen={business.isOpen} />;
  const noMatches = searchText !== '' && <EmptyState icon={SearchX} title={t('counter.search.empty')} />;
  const searchField = (ordersInProgress.length >= SEARCH_MIN_ORDER_COUNT || searchText !== '') && (
    <View className="px-4 pt-3">
      <SearchPill
        accessibilityLabel={t('counter.search.label')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </View>
  );

  if (!isWide) {
    const rows = insertHeadings([...newOrders, ...matchingOrders], (order) =>
      t(order.status === 'paid' ? 'counter.lists.new' : 'counter.lists.inProgress'),
    );
    return (
      <>
        {searchField}
        <OrderList business={business} query={query} rows={rows} empty={noMatches || noNewOrders} />
      </>
    );
  }

  const nothingInProgress = (
    <EmptyState
      icon={PackageOpen}
      title={t('counter.empty.inProgress.title')}
      message={t('counter.empty.inProgress.message')}
    />
  );
  return (
    <View className="flex-[2] flex-row">
      <BoardColumn title={t('counter.lists.new')} orderCount={newOrders.length} tone="brand">
        <OrderList business={business} query={query} rows={newOrders} empty={noNewOrders} />
      </BoardColumn>
      <BoardColumn title={t('counter.lists.inProgress')} orderCount={ordersInProgress.length} tone="info">
        {searchField}
        <OrderList
          business={business}
          query={query}
          rows={matchingOrders}
          empty={noMatches || nothingInProgress}
        />
      </BoardColumn>
    </View>
  );
}
