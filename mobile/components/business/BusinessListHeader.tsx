import type { Business } from '@freguesia/core/api/businesses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockedAuthorsButton } from '@/components/reviews/BlockedAuthorsButton';
import { RatingSummary } from '@/components/reviews/RatingSummary';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { BusinessTab } from '@/hooks/useBusinessRows';
import { BusinessSummaryCard } from './BusinessSummaryCard';

const TABS = ['catalog', 'reviews'] as const;

interface BusinessListHeaderProps {
  business: Business;
  tab: BusinessTab;
  onChangeTab: (tab: BusinessTab) => void;
  /** Shown last: the section jump bar. */
  children: ReactNode;
}

export function BusinessListHeader({
  business,
  tab,
  onChangeTab,
  children,
}: BusinessListHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <BusinessSummaryCard business={business} />
      <View className="px-4 py-1">
        <SegmentedControl
          variant="underline"
          accessibilityLabel={t('business.tabs.label')}
          options={TABS.map((value) => ({ value, label: t(`business.tabs.${value}`) }))}
          value={tab}
          onChange={onChangeTab}
        />
      </View>
      {tab === 'reviews' && (
        <View className="flex-row flex-wrap items-center justify-between px-4 py-3">
          <RatingSummary business={business} />
          <BlockedAuthorsButton />
        </View>
      )}
      {children}
    </View>
  );
}
