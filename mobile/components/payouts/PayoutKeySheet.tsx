import { payoutKeyInputSchema } from '@freguesia/core/api/payouts';
import { PIX_KEY_TYPES, type PixKeyType } from '@freguesia/core/pix-key';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type InputModeOptions } from 'react-native';
import { Field } from '@/components/form/Field';
import { getIdentityProof, IdentityProofField } from '@/components/form/IdentityProofField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useChangePayoutKey } from '@/hooks/usePayouts';
import { useUser } from '@/hooks/useUser';
import { showToast } from '@/lib/toast';

/** A CNPJ may hold letters. */
const INPUT_MODES: Record<PixKeyType, InputModeOptions> = {
  cnpj: 'text',
  cpf: 'numeric',
  phone: 'tel',
  email: 'email',
  evp: 'text',
};

export function PayoutKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const changeKey = useChangePayoutKey();
  const form = useForm({
    initialValues: { type: 'cnpj' as PixKeyType, value: '', password: '', code: '' },
    schema: payoutKeyInputSchema,
    toInput: (values) => ({ type: values.type, value: values.value, ...getIdentityProof(user, values) }),
    errorFields: { wrong_password: 'password', invalid_code: 'code' },
    onSubmit: async (input) => {
      await changeKey.mutateAsync(input);
      onClose();
      showToast(t('payouts.key.saved'), 'success');
    },
  });
  const { type: selectedType, value } = form.values;
  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={t('payouts.key.title')}
        onClose={onClose}
        hasUnsavedChanges={value !== ''}
        footer={<SubmitButton label={t('payouts.key.save')} />}
      >
        <View role="group" aria-label={t('payouts.key.type')} className="gap-1">
          <Text variant="label">{t('payouts.key.type')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {PIX_KEY_TYPES.map((type) => (
              <Chip
                key={type}
                label={t(`payouts.key.types.${type}`)}
                selected={type === selectedType}
                onPress={() => form.setFieldValue('type', type)}
              />
            ))}
          </View>
        </View>
        <Field
          name="value"
          label={t('payouts.key.value')}
          hint={t('payouts.key.valueHint')}
          inputMode={INPUT_MODES[selectedType]}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <IdentityProofField />
      </Sheet>
    </FormikProvider>
  );
}
