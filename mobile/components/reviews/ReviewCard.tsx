import type { Review } from '@freguesia/core/api/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/format';

interface ReviewCardProps {
  review: Review;
  /** Shown opposite the author. */
  trailing?: ReactNode;
  /** Shown below the comment: the reply, or its form. */
  children?: ReactNode;
}

export function ReviewReply({ reply }: { reply: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!reply) return null;
  return (
    <View className="gap-0.5 rounded-card bg-field p-3">
      <Text variant="caption" weight="semibold" tone="maroon">
        {t('reviews.businessReply')}
      </Text>
      <Text variant="small" tone="body">
        {reply}
      </Text>
    </View>
  );
}

export function ReviewCard({ review, trailing, children }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const authorName = review.authorName ?? t('reviews.formerCustomer');
  const [initial] = authorName;
  return (
    <Card role="article" className="grow">
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-brand-soft">
          <Text variant="subheading" tone="brand" maxFontSizeMultiplier={1} className="uppercase">
            {initial}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="label" weight="semibold" tone="ink" numberOfLines={1}>
            {authorName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars value={review.stars} size={14} />
            <Text variant="caption">{formatDay(review.createdAt)}</Text>
          </View>
        </View>
        {trailing}
      </View>
      {review.comment ? (
        <Text variant="small" tone="ink">
          {review.comment}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
