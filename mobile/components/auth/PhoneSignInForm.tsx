import { phoneCodeRequestSchema, phoneSignInSchema } from '@freguesia/core/api/accounts';
import { formatPhone } from '@freguesia/core/phone';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from '@/components/form/CodeField';
import { Field } from '@/components/form/Field';
import { PhoneField } from '@/components/form/PhoneField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { requestSignInCode, signInWithCode } from '@/lib/auth';
import { getApiError } from '@/lib/errors';
import { ResendCodeButton } from './ResendCodeButton';

interface PhoneNumberFormProps {
  initialPhone: string;
  onSent: (phone: string) => void;
}

export function PhoneNumberForm({ initialPhone, onSent }: PhoneNumberFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { phone: initialPhone },
    schema: phoneCodeRequestSchema,
    onSubmit: async ({ phone }) => {
      await requestSignInCode(phone);
      onSent(phone);
    },
  });
  return (
    <FormikProvider value={form}>
      <PhoneField name="phone" label={t('auth.phone')} hint={t('auth.phoneHint')} submitOnEnter />
      <SubmitButton label={t('auth.code.send')} />
    </FormikProvider>
  );
}

/** The server asks for a name only after a correct code, so that it reveals no account. */
export function PhoneCodeForm({ phone, onBack }: { phone: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const [needsName, setNeedsName] = useState(false);
  useHardwareBack(onBack);
  const form = useForm({
    initialValues: { phone, code: '', name: '' },
    schema: phoneSignInSchema,
    errorFields: { invalid_code: 'code', name_required: 'name' },
    onSubmit: async (signIn) => {
      try {
        await signInWithCode(signIn);
      } catch (error) {
        if (needsName || getApiError(error)?.code !== 'name_required') throw error;
        setNeedsName(true);
      }
    },
  });
  return (
    <FormikProvider value={form}>
      <Text tone="body">{t('auth.code.sentTo', { destination: formatPhone(phone) })}</Text>
      <CodeField name="code" submitOnComplete />
      {needsName && (
        <Field
          name="name"
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          submitOnEnter
        />
      )}
      <SubmitButton label={t(needsName ? 'auth.signUp' : 'auth.signIn')} />
      {needsName && (
        <Text variant="caption" className="text-center">
          {t('auth.consent')}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-around">
        <ResendCodeButton onResend={() => requestSignInCode(phone)} />
        <Button variant="text" size="small" label={t('auth.code.changeNumber')} onPress={onBack} />
      </View>
    </FormikProvider>
  );
}
