import type { Business } from '@freguesia/core/api/businesses';
import type { Catalog } from '@freguesia/core/api/catalog';
import type { Review } from '@freguesia/core/api/reviews';
import type { ListRenderItem } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoReviews } from '@/components/reviews/NoReviews';
import { PublicReviewCard } from '@/components/reviews/PublicReviewCard';
import { ReviewActionsSheet } from '@/components/reviews/ReviewActionsSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageStatus } from '@/components/ui/PagedList';
import { QueryFallback, type QueryStatus } from '@/components/ui/QueryState';
import { getBusinessQueryKey } from '@/hooks/useBusiness';
import { useBusinessRows, type BusinessListRow, type BusinessTab } from '@/hooks/useBusinessRows';
import { BusinessListHeader } from './BusinessListHeader';
import { CardGridSkeleton } from './CardGridSkeleton';
import { CatalogRowView } from './CatalogRowView';
import { NoSearchResults } from './NoSearchResults';
import { SectionedList } from './SectionedList';

interface BusinessTabsProps {
  business: Business;
  catalog: Catalog | undefined;
  catalogStatus: QueryStatus;
  /** When not empty, the matching items replace the summary and the tabs. */
  searchText: string;
  onClearSearch: () => void;
  onOpenItem: (itemId: string) => void;
}

function EmptyCatalog(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={PackageOpen}
      title={t('business.emptyCatalog.title')}
      message={t('business.emptyCatalog.message')}
    />
  );
}

/** Memoized, so that typing, opening an item and changing the cart do not render the list again. */
export const BusinessTabs = memo(function BusinessTabs({
  business,
  catalog,
  catalogStatus,
  searchText,
  onClearSearch,
  onOpenItem,
}: BusinessTabsProps): ReactNode {
  const queryClient = useQueryClient();
  const [selectedTab, setSelectedTab] = useState<BusinessTab>('catalog');
  const [selectedReview, setSelectedReview] = useState<Review>();
  const tab = searchText ? 'catalog' : selectedTab;
  const isCatalog = tab === 'catalog';
  const { rows, anchors, reviewsQuery } = useBusinessRows(business.id, catalog, tab, searchText);
  const tabQuery = isCatalog ? catalogStatus : reviewsQuery;

  const renderItem = useCallback<ListRenderItem<BusinessListRow>>(
    ({ item: row }) =>
      row.type === 'review' ? (
        <PublicReviewCard review={row.review} onOpenActions={setSelectedReview} />
      ) : (
        <CatalogRowView row={row} onOpenItem={onOpenItem} />
      ),
    [onOpenItem],
  );

  function renderEmpty(): ReactNode {
    if (!rows)
      return <QueryFallback query={tabQuery} skeleton={isCatalog ? <CardGridSkeleton /> : undefined} />;
    if (searchText) return <NoSearchResults searchText={searchText} onClear={onClearSearch} />;
    return isCatalog ? <EmptyCatalog /> : <NoReviews />;
  }

  function refreshTab(): Promise<unknown> {
    const queryKey = getBusinessQueryKey(business.id);
    return Promise.all([tabQuery.refetch(), queryClient.refetchQueries({ queryKey })]);
  }

  return (
    <>
      <SectionedList
        data={rows}
        anchors={anchors}
        scrollResetKey={searchText}
        renderItem={renderItem}
        onRefresh={refreshTab}
        onEndReached={isCatalog ? undefined : reviewsQuery.loadMore}
        renderHeader={(jumpBar) =>
          searchText ? null : (
            <BusinessListHeader business={business} tab={tab} onChangeTab={setSelectedTab}>
              {jumpBar}
            </BusinessListHeader>
          )
        }
        ListEmptyComponent={<View className="p-4">{renderEmpty()}</View>}
        ListFooterComponent={
          <View className="pb-3">{!isCatalog && <NextPageStatus query={reviewsQuery} />}</View>
        }
      />
      {selectedReview && (
        <ReviewActionsSheet review={selectedReview} onClose={() => setSelectedReview(undefined)} />
      )}
    </>
  );
});
