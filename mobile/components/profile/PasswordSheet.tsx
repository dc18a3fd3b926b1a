import { passwordChangeSchema } from '@freguesia/core/api/accounts';
import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NewPasswordField, PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { changePassword } from '@/lib/account';
import { showToast } from '@/lib/toast';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    errorFields: { wrong_password: 'currentPassword' },
    onSubmit: async (change) => {
      await changePassword(change);
      showToast(t('profile.passwordChanged'));
      onClose();
    },
  });
  return (
    <Sheet visible title={t('profile.changePassword')} hasUnsavedChanges={form.dirty} onClose={onClose}>
      <FormikProvider value={form}>
        <PasswordField
          name="currentPassword"
          label={t('profile.currentPassword')}
          nextFieldRef={newPasswordRef}
        />
        <NewPasswordField
          ref={newPasswordRef}
          name="newPassword"
          label={t('auth.newPassword')}
          submitOnEnter
        />
        <SubmitButton label={t('auth.reset.submit')} />
        <Text variant="caption" className="text-center">
          {t('profile.passwordHint')}
        </Text>
      </FormikProvider>
    </Sheet>
  );
}
