import { userPatchSchema } from '@freguesia/core/api/users';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { PhoneField } from '@/components/form/PhoneField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';
import { useUpdateUser, useUser } from '@/hooks/useUser';
import { showToast } from '@/lib/toast';

interface DetailSheetProps {
  field: 'name' | 'phone';
  onClose: () => void;
}

/** Edits the name, or the phone where no SMS gateway can verify it. */
export function DetailSheet({ field, onClose }: DetailSheetProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const form = useForm({
    initialValues: { [field]: user[field] },
    schema: userPatchSchema,
    onSubmit: async (patch) => {
      await updateUser.mutateAsync(patch);
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={t(field === 'name' ? 'profile.changeName' : 'auth.verification.phone.change')}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
    >
      <FormikProvider value={form}>
        {field === 'name' ? (
          <Field
            name="name"
            label={t('auth.name')}
            autoComplete="name"
            autoCapitalize="words"
            submitOnEnter
          />
        ) : (
          <PhoneField name="phone" label={t('auth.phone')} submitOnEnter />
        )}
        <SubmitButton label={t('common.save')} />
      </FormikProvider>
    </Sheet>
  );
}
