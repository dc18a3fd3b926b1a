import type { Review } from '@freguesia/core/api/reviews';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ReplyForm } from './ReplyForm';
import { ReviewCard, ReviewReply } from './ReviewCard';

interface MerchantReviewCardProps {
  review: Review;
  /** The reply being written; undefined while the form is closed. */
  draft: string | undefined;
  onChangeDraft: (reviewId: string, draft: string | undefined) => void;
}

export const MerchantReviewCard = memo(function MerchantReviewCard({
  review,
  draft,
  onChangeDraft,
}: MerchantReviewCardProps): ReactNode {
  const { t } = useTranslation();
  // False for a draft that merely scrolled back into view, which must not raise the keyboard.
  const [wasOpenedByPress, setWasOpenedByPress] = useState(false);

  function openForm(): void {
    setWasOpenedByPress(true);
    onChangeDraft(review.id, review.reply ?? '');
  }

  return (
    <ReviewCard review={review}>
      {draft === undefined ? (
        <>
          <ReviewReply reply={review.reply} />
          <View className="mt-auto flex-row flex-wrap items-center justify-between gap-2">
            <Button
              size="small"
              variant={review.reply ? 'neutral' : 'soft'}
              icon={review.reply ? Pencil : Reply}
              label={t(review.reply ? 'reviews.merchant.editReply' : 'reviews.merchant.reply')}
              onPress={openForm}
            />
            {review.reply ? (
              <Badge tone="success" icon={Check} label={t('reviews.merchant.replied')} />
            ) : null}
          </View>
        </>
      ) : (
        <ReplyForm
          review={review}
          initialText={draft}
          autoFocus={wasOpenedByPress}
          onChangeText={(text) => onChangeDraft(review.id, text)}
          onClose={() => onChangeDraft(review.id, undefined)}
        />
      )}
    </ReviewCard>
  );
});
