import { centsSchema } from '@freguesia/core/api/fields';
import { refundInputSchema } from '@freguesia/core/api/operator';
import { LIMITS } from '@freguesia/core/limits';
import { formatMoney } from '@freguesia/core/money';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { MoneyField } from '@/components/form/MoneyField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConsoleMutation } from '@/hooks/useConsole';
import { useForm } from '@/hooks/useForm';
import { getApiError } from '@/lib/errors';
import { showToast } from '@/lib/toast';
import { ActionSheet, type ActionFormProps } from './ActionSheet';
import type { RefundAction } from './console-actions';

const EXTENTS = ['full', 'partial'] as const;

interface RefundValues {
  extent: (typeof EXTENTS)[number];
  amountCents: number | null;
  reason: string;
}

const INITIAL_VALUES: RefundValues = { extent: 'full', amountCents: null, reason: '' };

export function RefundForm({ action, onClose }: ActionFormProps<RefundAction>): ReactNode {
  const { t } = useTranslation();
  const { refundableCents } = action;
  const mutation = useConsoleMutation();

  function getAmountCents({ extent, amountCents }: RefundValues): number | null {
    return extent === 'full' ? refundableCents : amountCents;
  }

  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: refundInputSchema.extend({ amountCents: centsSchema.min(1).max(refundableCents) }),
    toInput: (values) => ({ reason: values.reason, amountCents: getAmountCents(values) }),
    onSubmit: async (body, { setStatus }) => {
      // Every refund lowers this amount, so a double tap, a retry and a second operator all send one key.
      const headers = { 'Idempotency-Key': `refundable-${refundableCents}` };
      try {
        await mutation.mutateAsync({ path: `/operator/orders/${action.id}/refunds`, body, headers });
      } catch (error) {
        if (getApiError(error)?.code !== 'idempotency_key_reused') throw error;
        return setStatus(t('operator.refund.outdated'));
      }
      onClose();
      showToast(t('operator.actions.refund_order.done'), 'success');
    },
  });
  const amountCents = getAmountCents(form.values);
  return (
    <FormikProvider value={form}>
      <ActionSheet
        action={action}
        onClose={onClose}
        amount={amountCents ? formatMoney(amountCents) : undefined}
      >
        <SegmentedControl
          accessibilityLabel={t('operator.refund.extent')}
          options={EXTENTS.map((value) => ({ value, label: t(`operator.refund.${value}`) }))}
          value={form.values.extent}
          onChange={(extent) => form.setFieldValue('extent', extent)}
        />
        {form.values.extent === 'partial' && (
          <MoneyField
            name="amountCents"
            label={t('operator.refund.amount')}
            hint={t('operator.refund.limit', { amount: formatMoney(refundableCents) })}
          />
        )}
        <Field
          multiline
          name="reason"
          label={t('operator.fields.reason')}
          hint={t('operator.fields.reasonHint')}
          maxLength={LIMITS.reasonLength}
        />
      </ActionSheet>
    </FormikProvider>
  );
}
