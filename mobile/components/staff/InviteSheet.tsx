import { invitationInputSchema } from '@freguesia/core/api/staff';
import { FormikProvider } from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/form/EmailField';
import { PhoneField } from '@/components/form/PhoneField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConfig } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useSendInvitation } from '@/hooks/useStaff';
import { showToast } from '@/lib/toast';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendInvitation = useSendInvitation();
  // Without SMS no one can verify a phone, so an invitation to one could never be accepted.
  const canVerifyPhones = useConfig().data?.signInMethods.includes('phone') ?? true;
  const [selectedKind, setSelectedKind] = useState<'phone' | 'email'>('phone');
  const kind = canVerifyPhones ? selectedKind : 'email';
  const ContactField = kind === 'phone' ? PhoneField : EmailField;
  const form = useForm({
    initialValues: { phone: '', email: '' },
    schema: invitationInputSchema,
    toInput: (values) => ({ [kind]: values[kind] }),
    onSubmit: async (contact) => {
      await sendInvitation.mutateAsync(contact);
      showToast(t('staff.invited'), 'success');
      onClose();
    },
  });

  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={t('staff.invite')}
        onClose={onClose}
        hasUnsavedChanges={form.dirty}
        footer={<SubmitButton label={t('staff.sendInvitation')} />}
      >
        {canVerifyPhones && (
          <SegmentedControl
            accessibilityLabel={t('staff.inviteBy')}
            options={[
              { value: 'phone', label: t('staff.contactKinds.phone'), icon: Smartphone },
              { value: 'email', label: t('staff.contactKinds.email'), icon: Mail },
            ]}
            value={kind}
            onChange={setSelectedKind}
          />
        )}
        <ContactField name={kind} label={t(`staff.contactLabels.${kind}`)} autoComplete="off" submitOnEnter />
        <Text variant="small">{t(`staff.inviteHints.${kind}`)}</Text>
      </Sheet>
    </FormikProvider>
  );
}
