import { passwordResetRequestSchema, passwordResetSchema } from '@freguesia/core/api/accounts';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/form/CodeField';
import { EmailField } from '@/components/form/EmailField';
import { NewPasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { requestPasswordReset, resetPassword } from '@/lib/auth';
import { goBack } from '@/lib/navigation';
import { AuthScreen } from './AuthScreen';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

function EmailForm({ initialEmail, onSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: passwordResetRequestSchema,
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email);
      onSent(email);
    },
  });
  return (
    <FormikProvider value={form}>
      <Text tone="body">{t('auth.reset.hint')}</Text>
      <EmailField name="email" label={t('auth.email')} submitOnEnter />
      <SubmitButton label={t('auth.code.send')} />
    </FormikProvider>
  );
}

function NewPasswordForm({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  const form = useForm({
    initialValues: { email, code: '', password: '' },
    schema: passwordResetSchema,
    errorFields: { invalid_code: 'code' },
    onSubmit: resetPassword,
  });
  return (
    <FormikProvider value={form}>
      <Text tone="body">{t('auth.reset.sent', { email })}</Text>
      <CodeField name="code" />
      <NewPasswordField name="password" label={t('auth.newPassword')} submitOnEnter />
      <SubmitButton label={t('auth.reset.submit')} />
      <ResendCodeButton onResend={() => requestPasswordReset(email)} />
    </FormikProvider>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ email, isSent }, setRequest] = useState({ email: '', isSent: false });
  const editEmail = (): void => setRequest({ email, isSent: false });
  return (
    <AuthScreen title={t('auth.reset.title')} onBack={isSent ? editEmail : goBack}>
      {isSent ? (
        <NewPasswordForm email={email} onBack={editEmail} />
      ) : (
        <EmailForm
          initialEmail={email}
          onSent={(recipient) => setRequest({ email: recipient, isSent: true })}
        />
      )}
    </AuthScreen>
  );
}
