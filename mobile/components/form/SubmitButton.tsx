import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** Submits the surrounding form, with progress, and shows above itself why the last attempt failed. */
export function SubmitButton({
  className = '',
  ...props
}: Omit<ButtonProps, 'onPress' | 'loading'>): ReactNode {
  const { t } = useTranslation();
  const { status, submitCount, isValid, isSubmitting, submitForm } = useFormikContext();
  return (
    <View className={`gap-3 ${className}`}>
      {typeof status === 'string' && isValid && <Notice tone="danger" message={status} />}
      {submitCount > 0 && !isValid && (
        <Text variant="small" tone="danger" className="text-center">
          {t('validation.checkFields')}
        </Text>
      )}
      <Button loading={isSubmitting} onPress={submitForm} {...props} />
    </View>
  );
}
