import type { Review, ReviewFilter } from '@freguesia/core/api/reviews';
import { useIsFocused } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useMembership, useMyBusiness } from '@/hooks/useMyBusiness';
import { useReviews } from '@/hooks/useReviews';
import { MerchantReviewCard } from './MerchantReviewCard';
import { NoReviews } from './NoReviews';
import { RatingSummary } from './RatingSummary';

const FILTERS = ['all', 'unanswered'] as const;

export function MerchantReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { businessId } = useMembership();
  const columnCount = useIsWide() ? 2 : 1;
  const businessQuery = useMyBusiness();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const query = useReviews(businessId, filter, useIsFocused());
  // Kept outside the rows, so that neither scrolling nor a change of filter loses a draft.
  const [draftsById, setDraftsById] = useState<Record<string, string | undefined>>({});

  const changeDraft = useCallback(
    (reviewId: string, draft: string | undefined) =>
      setDraftsById((drafts) => ({ ...drafts, [reviewId]: draft })),
    [],
  );
  const renderItem = useCallback(
    (review: Review) => (
      <MerchantReviewCard
        key={review.id}
        review={review}
        draft={draftsById[review.id]}
        onChangeDraft={changeDraft}
      />
    ),
    [draftsById, changeDraft],
  );

  const hasNoReviews = filter === 'all' && query.items?.length === 0;
  const header = !hasNoReviews && (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      {businessQuery.data && <RatingSummary business={businessQuery.data} />}
      <View className="flex-row gap-2">
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`reviews.merchant.filters.${option}`)}
            selected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </View>
    </View>
  );
  const allAnswered = (
    <EmptyState
      icon={CheckCheck}
      tone="success"
      title={t('reviews.merchant.allAnswered.title')}
      message={t('reviews.merchant.allAnswered.message')}
    />
  );

  return (
    <Screen scroll={false} width="wide">
      <PagedList
        query={query}
        renderItem={renderItem}
        keyExtractor={(review) => review.id}
        columnCount={columnCount}
        onRefresh={() => Promise.all([query.refetch(), businessQuery.refetch()])}
        header={header}
        empty={filter === 'all' ? <NoReviews /> : allAnswered}
      />
    </Screen>
  );
}
