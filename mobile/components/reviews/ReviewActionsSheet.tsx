import type { Review } from '@freguesia/core/api/reviews';
import { REVIEW_REPORT_REASONS, type ReviewReportReason } from '@freguesia/core/reviews';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/Choice';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useBlockAuthor, useReportReview } from '@/hooks/useReviews';
import { useUser } from '@/hooks/useUser';
import { showToast } from '@/lib/toast';

function ReportForm({ reviewId, onSent }: { reviewId: string; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReviewReportReason>();
  const report = useReportReview(reviewId);
  return (
    <>
      <View role="radiogroup" aria-label={t('reviews.report.title')}>
        {REVIEW_REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            label={t(`reviews.report.reasons.${reason}`)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <Button
        label={t('reviews.report.submit')}
        disabled={!selectedReason}
        loading={report.isPending}
        onPress={() => selectedReason && report.mutate(selectedReason, { onSuccess: onSent })}
      />
    </>
  );
}

export function ReviewActionsSheet({ review, onClose }: { review: Review; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const blockAuthor = useBlockAuthor();
  // A business's members always see all of its reviews.
  const isMember = useUser().memberships.some(({ businessId }) => businessId === review.businessId);
  const name = review.authorName ?? t('reviews.formerCustomer');

  function closeWithToast(message: string): void {
    onClose();
    showToast(message, 'success');
  }

  return (
    <Sheet
      visible
      title={isReporting ? t('reviews.report.title') : t('reviews.actions.title', { name })}
      onClose={onClose}
    >
      {isReporting ? (
        <ReportForm reviewId={review.id} onSent={() => closeWithToast(t('reviews.report.sent'))} />
      ) : (
        <View>
          <ListRow
            icon={Flag}
            label={t('reviews.report.action')}
            description={t('reviews.report.hint')}
            onPress={() => setIsReporting(true)}
          />
          {review.authorName !== null && !isMember && (
            <ListRow
              destructive
              icon={Ban}
              label={t('reviews.block.action', { name })}
              description={t('reviews.block.hint')}
              onPress={() =>
                blockAuthor.mutate(review.id, {
                  onSuccess: () => closeWithToast(t('reviews.block.done', { name })),
                })
              }
            />
          )}
        </View>
      )}
    </Sheet>
  );
}
