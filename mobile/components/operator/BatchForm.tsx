import { payoutBatchInputSchema, type PayoutBatch } from '@freguesia/core/api/payouts';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { useConsoleMutation } from '@/hooks/useConsole';
import { useForm } from '@/hooks/useForm';
import { ActionSheet, type ActionFormProps } from './ActionSheet';
import type { BatchAction } from './console-actions';

export function BatchForm({ action, onClose }: ActionFormProps<BatchAction>): ReactNode {
  const { t } = useTranslation();
  const { businessId } = action;
  const mutation = useConsoleMutation<PayoutBatch>();
  const form = useForm({
    initialValues: { businessId, reason: businessId ? '' : t('operator.payouts.defaultReason') },
    schema: payoutBatchInputSchema,
    onSubmit: async (body) => {
      const batch = await mutation.mutateAsync({ path: '/operator/payout-batches', body });
      onClose();
      router.navigate(`/operator/batch/${batch.id}`);
    },
  });
  return (
    <FormikProvider value={form}>
      <ActionSheet action={action} onClose={onClose}>
        <Field
          submitOnEnter
          name="reason"
          label={t('operator.fields.reason')}
          hint={t('operator.fields.reasonHint')}
        />
      </ActionSheet>
    </FormikProvider>
  );
}
