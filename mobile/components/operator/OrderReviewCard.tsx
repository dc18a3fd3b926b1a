import type { OrderDetails } from '@freguesia/core/api/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewReply } from '@/components/reviews/ReviewCard';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Stars } from '@/components/ui/Stars';
import { ActionButton } from './ActionButton';
import { Quote } from './Quote';

interface OrderReviewCardProps {
  review: NonNullable<OrderDetails['review']>;
  businessName: string;
}

export function OrderReviewCard({ review, businessName }: OrderReviewCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('operator.order.review')} action={<Stars value={review.stars} />}>
      <Quote text={review.comment} />
      <ReviewReply reply={review.reply} />
      {review.isHidden ? (
        <Badge label={t('operator.order.hidden')} />
      ) : (
        <ActionButton
          action={{ type: 'hide_review', id: review.id, subject: businessName, quote: review.comment }}
          className="self-start"
        />
      )}
    </Card>
  );
}
