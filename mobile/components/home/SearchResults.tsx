import type { BusinessSummary } from '@freguesia/core/api/businesses';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoSearchResults } from '@/components/business/NoSearchResults';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { QueryFallback } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useBusinessList, useItemSearch, type BusinessMatches } from '@/hooks/useBusinessList';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useScrollReset } from '@/hooks/useScrollReset';
import type { Origin } from '@/lib/business-format';
import type { HomeListProps } from './BusinessGrid';
import { BusinessRow } from './BusinessRow';
import { ItemMatchesCard } from './ItemMatchesCard';

/** Few enough that the first products stay on screen. */
const COLLAPSED_BUSINESS_COUNT = 3;

function MatchingBusinesses({
  query,
  origin,
}: {
  query: PagedQuery<BusinessSummary>;
  origin: Origin | null;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!query.items?.length) return null;

  const businesses = isExpanded ? query.items : query.items.slice(0, COLLAPSED_BUSINESS_COUNT);
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {t('home.businesses')}
      </Text>
      <Card padded={false}>
        {businesses.map((business, index) => (
          <Fragment key={business.id}>
            {index > 0 && <Divider />}
            <BusinessRow business={business} origin={origin} />
          </Fragment>
        ))}
        {(businesses.length < query.items.length || query.hasNextPage) && (
          <Button
            variant="text"
            size="small"
            label={t('home.moreBusinesses')}
            loading={query.isFetchingNextPage}
            onPress={isExpanded ? query.loadMore : () => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}

/** Businesses whose name matches, then matching products grouped by business. */
export function SearchResults({ filters, sortBar, onClearFilters }: HomeListProps): ReactNode {
  const { t } = useTranslation();
  const { searchText, category, origin } = filters;
  const isOnline = useIsOnline();
  const businessQuery = useBusinessList(filters);
  const itemQuery = useItemSearch(filters);
  const listRef = useScrollReset<BusinessMatches>(`${category} ${searchText}`);
  const renderItem = useCallback(
    (matches: BusinessMatches) => <ItemMatchesCard {...matches} origin={origin} />,
    [origin],
  );
  const hasBusinesses = Boolean(businessQuery.items?.length);
  const hasItems = Boolean(itemQuery.items?.length);

  function renderNoItems(): ReactNode {
    if (!isOnline) return <Notice tone="neutral" icon={WifiOff} message={t('home.productsOffline')} />;
    if (!businessQuery.items) return <QueryFallback query={businessQuery} />;
    return hasBusinesses ? null : <NoSearchResults searchText={searchText} onClear={onClearFilters} />;
  }

  return (
    <PagedList
      ref={listRef}
      query={isOnline || hasItems ? itemQuery : { ...itemQuery, items: [] }}
      renderItem={renderItem}
      keyExtractor={({ business }) => business.id}
      onRefresh={() => Promise.all([businessQuery.refetch(), itemQuery.refetch()])}
      header={
        <>
          {(hasBusinesses || hasItems) && sortBar}
          <MatchingBusinesses key={searchText} query={businessQuery} origin={origin} />
          {hasItems && (
            <Text role="heading" aria-level={2} variant="heading" className={hasBusinesses ? 'mt-2' : ''}>
              {t('home.products')}
            </Text>
          )}
        </>
      }
      empty={renderNoItems()}
    />
  );
}
