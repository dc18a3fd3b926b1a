import {
  PROBLEM_CATEGORIES,
  problemReportInputSchema,
  type ProblemCategory,
} from '@freguesia/core/api/problem-reports';
import { LIMITS } from '@freguesia/core/limits';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useFormField } from '@/hooks/useFormField';
import { useReportProblem } from '@/hooks/useProblemReports';
import { showToast } from '@/lib/toast';

function CategoryField(): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<ProblemCategory | null>('category');
  return (
    <View role="group" aria-label={t('problems.category')} className="gap-1">
      <Text variant="label">{t('problems.category')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {PROBLEM_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`problems.categories.${category}`)}
            selected={category === value}
            onPress={() => setValue(category)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function ProblemSheet({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const reportProblem = useReportProblem(orderId);
  const form = useForm({
    initialValues: { category: null, message: '' },
    schema: problemReportInputSchema,
    onSubmit: async (input) => {
      await reportProblem.mutateAsync(input);
      onClose();
      showToast(t('problems.sent'), 'success');
    },
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={t('problems.report')}
        onClose={onClose}
        hasUnsavedChanges={form.values.message !== ''}
        footer={<SubmitButton label={t('problems.send')} />}
      >
        <CategoryField />
        <Field
          multiline
          name="message"
          label={t('problems.message')}
          hint={t('problems.messageHint')}
          maxLength={LIMITS.descriptionLength}
        />
      </Sheet>
    </FormikProvider>
  );
}
