import { registrationSchema } from '@freguesia/core/api/users';
import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EmailField } from '@/components/form/EmailField';
import { Field } from '@/components/form/Field';
import { NewPasswordField } from '@/components/form/PasswordField';
import { PhoneField } from '@/components/form/PhoneField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { signUp } from '@/lib/auth';
import { goBack } from '@/lib/navigation';
import { AuthScreen } from './AuthScreen';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const phoneRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { name: '', phone: '', email: '', password: '' },
    schema: registrationSchema,
    errorFields: { email_taken: 'email' },
    onSubmit: signUp,
  });
  return (
    <AuthScreen title={t('auth.signUpTitle')} onBack={goBack}>
      <FormikProvider value={form}>
        <Field
          name="name"
          label={t('auth.name')}
          autoComplete="name"
          autoCapitalize="words"
          nextFieldRef={phoneRef}
        />
        <PhoneField ref={phoneRef} name="phone" label={t('auth.phone')} nextFieldRef={emailRef} />
        <EmailField ref={emailRef} name="email" label={t('auth.email')} nextFieldRef={passwordRef} />
        <NewPasswordField ref={passwordRef} name="password" label={t('auth.password')} submitOnEnter />
        <SubmitButton label={t('auth.signUp')} />
        <Text variant="caption" className="text-center">
          {t('auth.consent')}
        </Text>
      </FormikProvider>
    </AuthScreen>
  );
}
