import type { Order } from '@freguesia/core/api/orders';
import { reviewInputSchema } from '@freguesia/core/api/reviews';
import { LIMITS } from '@freguesia/core/limits';
import { FormikProvider } from 'formik';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { StarsInput } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useCreateReview } from '@/hooks/useReviews';
import { showToast } from '@/lib/toast';

/** Indexed by the number of stars. */
const VERDICTS = ['none', 'awful', 'poor', 'fair', 'good', 'excellent'] as const;

interface ReviewSheetProps {
  order: Pick<Order, 'id' | 'businessId' | 'business'>;
  initialStars?: number;
  onClose: () => void;
}

/** Render it only while it is open: its state starts from `initialStars`. */
export function ReviewSheet({ order, initialStars = 0, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const createReview = useCreateReview(order.businessId);
  const form = useForm({
    initialValues: { orderId: order.id, stars: initialStars, comment: '' },
    schema: reviewInputSchema,
    onSubmit: async (input) => {
      await createReview.mutateAsync(input);
      onClose();
      showToast(t('reviews.form.sent'), 'success');
    },
  });
  const { stars, comment } = form.values;

  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={t('reviews.form.title')}
        onClose={onClose}
        hasUnsavedChanges={comment !== ''}
        footer={<SubmitButton label={t('reviews.form.submit')} disabled={stars === 0} />}
      >
        <View className="items-center gap-1">
          <Photo
            url={order.business.logoUrl}
            accessibilityLabel={null}
            fallbackIcon={Store}
            className="mb-1 h-16 w-16 rounded-panel"
          />
          <Text variant="subheading" numberOfLines={2} className="text-center">
            {order.business.name}
          </Text>
          <StarsInput
            accessibilityLabel={t('reviews.form.stars')}
            value={stars}
            onChange={(value) => form.setFieldValue('stars', value)}
          />
          <Text aria-live="polite" variant="label" tone={stars === 0 ? 'muted' : 'ink'}>
            {t(`reviews.form.verdicts.${VERDICTS[stars] ?? 'none'}`)}
          </Text>
        </View>
        <Field
          multiline
          name="comment"
          label={t('reviews.form.comment')}
          placeholder={t('reviews.form.commentPlaceholder')}
          hint={t('reviews.form.privacy')}
          maxLength={LIMITS.commentLength}
        />
      </Sheet>
    </FormikProvider>
  );
}
