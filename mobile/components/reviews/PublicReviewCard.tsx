import type { Review } from '@freguesia/core/api/reviews';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { ReviewCard, ReviewReply } from './ReviewCard';

interface PublicReviewCardProps {
  review: Review;
  onOpenActions: (review: Review) => void;
}

export const PublicReviewCard = memo(function PublicReviewCard({
  review,
  onOpenActions,
}: PublicReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const trailing = review.isOwn ? (
    <Badge tone="brand" label={t('reviews.you')} />
  ) : (
    <IconButton
      icon={EllipsisVertical}
      color={colors.muted}
      accessibilityLabel={t('reviews.actions.open', {
        name: review.authorName ?? t('reviews.formerCustomer'),
      })}
      onPress={() => onOpenActions(review)}
      className="-mr-3"
    />
  );
  return (
    <View className="px-4 pb-3">
      <ReviewCard review={review} trailing={trailing}>
        <ReviewReply reply={review.reply} />
      </ReviewCard>
    </View>
  );
});
