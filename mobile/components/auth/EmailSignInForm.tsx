import { credentialsSchema } from '@freguesia/core/api/users';
import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { EmailField } from '@/components/form/EmailField';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextLink } from '@/components/ui/TextLink';
import { useForm } from '@/hooks/useForm';
import { signInWithPassword } from '@/lib/auth';

export function EmailSignInForm(): ReactNode {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: credentialsSchema,
    onSubmit: signInWithPassword,
  });
  return (
    <FormikProvider value={form}>
      <EmailField name="email" label={t('auth.email')} nextFieldRef={passwordRef} />
      <View>
        <PasswordField ref={passwordRef} name="password" label={t('auth.password')} submitOnEnter />
        <TextLink label={t('auth.forgotPassword')} href="/reset-password" className="self-end" />
        <SubmitButton label={t('auth.signIn')} className="mt-1" />
      </View>
    </FormikProvider>
  );
}
