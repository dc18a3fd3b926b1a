import { reviewReplySchema, type Review } from '@freguesia/core/api/reviews';
import { LIMITS } from '@freguesia/core/limits';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useForm } from '@/hooks/useForm';
import { useReplyToReview } from '@/hooks/useReviews';
import { confirmDiscard } from '@/lib/confirm';
import { showToast } from '@/lib/toast';

interface ReplyFormProps {
  review: Review;
  initialText: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function ReplyForm({
  review,
  initialText,
  autoFocus,
  onChangeText,
  onClose,
}: ReplyFormProps): ReactNode {
  const { t } = useTranslation();
  const replyToReview = useReplyToReview(review);
  const form = useForm({
    initialValues: { reply: initialText },
    schema: reviewReplySchema,
    onSubmit: async (input) => {
      await replyToReview.mutateAsync(input);
      onClose();
      showToast(t('reviews.merchant.published'), 'success');
    },
  });

  async function cancelReply(): Promise<void> {
    if (form.values.reply === (review.reply ?? '') || (await confirmDiscard())) onClose();
  }

  return (
    <FormikProvider value={form}>
      <Field
        multiline
        autoFocus={autoFocus}
        name="reply"
        label={t('reviews.merchant.replyField')}
        hint={t('reviews.merchant.replyHint')}
        maxLength={LIMITS.commentLength}
        onChangeText={onChangeText}
      />
      {typeof form.status === 'string' && <Notice tone="danger" message={form.status} />}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="text" size="small" label={t('common.cancel')} onPress={cancelReply} />
        <Button
          size="small"
          label={t('reviews.merchant.publish')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </FormikProvider>
  );
}
