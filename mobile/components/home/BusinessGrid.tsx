import type { BusinessSummary } from '@freguesia/core/api/businesses';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessCard } from '@/components/business/BusinessCard';
import { CardGridSkeleton } from '@/components/business/CardGridSkeleton';
import { ActiveOrderBanner } from '@/components/orders/ActiveOrderBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { useBusinessList } from '@/hooks/useBusinessList';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScrollReset } from '@/hooks/useScrollReset';
import type { BusinessFilters } from '@/lib/business-filters';

export interface HomeListProps {
  filters: BusinessFilters;
  sortBar: ReactNode;
  onClearFilters: () => void;
}

export function BusinessGrid({ filters, sortBar, onClearFilters }: HomeListProps): ReactNode {
  const { t } = useTranslation();
  const { category, origin } = filters;
  const query = useBusinessList(filters);
  const isOnline = useIsOnline();
  const columnCount = useColumnCount();
  const listRef = useScrollReset<BusinessSummary>(category);
  const renderItem = useCallback(
    (business: BusinessSummary) => <BusinessCard business={business} origin={origin} />,
    [origin],
  );

  const isLoading = isOnline && !query.error;
  const isSortable = query.items ? query.items.length > 0 : isLoading;
  const empty = category ? (
    <EmptyState
      icon={CATEGORY_ICONS[category]}
      title={t('home.emptyCategory.title')}
      action={{ label: t('home.emptyCategory.action'), variant: 'outline', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon={Store}
      title={t('home.emptyCity.title')}
      message={t('home.emptyCity.message')}
      action={{ label: t('home.emptyCity.action'), onPress: () => router.navigate('/city') }}
    />
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={renderItem}
      keyExtractor={(business) => business.id}
      columnCount={columnCount}
      header={
        <>
          <ActiveOrderBanner />
          {isSortable && sortBar}
        </>
      }
      skeleton={<CardGridSkeleton />}
      empty={empty}
    />
  );
}
