import { bankReferenceInputSchema, reasonInputSchema } from '@freguesia/core/api/operator';
import { problemAnswerSchema } from '@freguesia/core/api/problem-reports';
import { LIMITS } from '@freguesia/core/limits';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Field, type FieldProps } from '@/components/form/Field';
import { useConsoleMutation } from '@/hooks/useConsole';
import { useForm } from '@/hooks/useForm';
import { showToast } from '@/lib/toast';
import { ActionSheet, type ActionFormProps } from './ActionSheet';
import { getActionDefinition, type ActionField, type TextAction } from './console-actions';
import { Quote } from './Quote';

const FIELDS: Record<ActionField, { schema: z.ZodType; props: Partial<FieldProps> }> = {
  reason: { schema: reasonInputSchema, props: { multiline: true, maxLength: LIMITS.reasonLength } },
  answer: { schema: problemAnswerSchema, props: { multiline: true, maxLength: LIMITS.descriptionLength } },
  bankReference: {
    schema: bankReferenceInputSchema,
    props: { submitOnEnter: true, autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false },
  },
};

export function TextActionForm({ action, onClose }: ActionFormProps<TextAction>): ReactNode {
  const { t } = useTranslation();
  const { path, field, isDestructive } = getActionDefinition(action.type);
  const mutation = useConsoleMutation();
  const form = useForm({
    initialValues: { [field]: '' },
    schema: FIELDS[field].schema,
    onSubmit: async (body) => {
      await mutation.mutateAsync({ path: `/operator/${path.replace(':id', action.id)}`, body });
      onClose();
      showToast(t(`operator.actions.${action.type}.done`), 'success');
    },
  });
  return (
    <FormikProvider value={form}>
      <ActionSheet action={action} onClose={onClose} isDestructive={isDestructive}>
        <Quote text={action.quote} />
        <Field
          {...FIELDS[field].props}
          name={field}
          label={t(`operator.fields.${field}`)}
          hint={t(`operator.fields.${field}Hint`)}
        />
      </ActionSheet>
    </FormikProvider>
  );
}
