import {
  emailVerificationRequestSchema,
  phoneVerificationRequestSchema,
  verificationSchema,
} from '@freguesia/core/api/accounts';
import { emailSchema, phoneSchema } from '@freguesia/core/api/fields';
import { formatPhone } from '@freguesia/core/phone';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/form/CodeField';
import { EmailField } from '@/components/form/EmailField';
import { getIdentityProof, IdentityProofField } from '@/components/form/IdentityProofField';
import { PhoneField } from '@/components/form/PhoneField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { saveUser, useUser } from '@/hooks/useUser';
import { requestContactCode, verifyContact, type ContactKind, type ContactRequest } from '@/lib/account';
import { showToast } from '@/lib/toast';
import { ResendCodeButton } from './ResendCodeButton';

const CONTACTS = {
  phone: {
    ContactField: PhoneField,
    valueSchema: phoneSchema,
    requestSchema: phoneVerificationRequestSchema,
  },
  email: {
    ContactField: EmailField,
    valueSchema: emailSchema,
    requestSchema: emailVerificationRequestSchema,
  },
};

interface RequestFormProps {
  kind: ContactKind;
  isVerified: boolean;
  onSent: (request: ContactRequest) => void;
}

function RequestForm({ kind, isVerified, onSent }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { ContactField, valueSchema, requestSchema } = CONTACTS[kind];
  const isChanged = (text: string): boolean => valueSchema.safeParse(text).data !== user[kind];
  const initialText = isVerified ? '' : (user[kind] ?? '');
  const initialValues = { phone: initialText, email: initialText, password: '', code: '' };
  const form = useForm<typeof initialValues, ContactRequest>({
    initialValues,
    schema: requestSchema,
    toInput: (values) => ({
      [kind]: values[kind],
      ...(isChanged(values[kind]) && getIdentityProof(user, values)),
    }),
    errorFields: { wrong_password: 'password', invalid_code: 'code' },
    onSubmit: async (request) => {
      await requestContactCode(kind, request);
      onSent(request);
    },
  });
  return (
    <FormikProvider value={form}>
      <ContactField
        name={kind}
        label={t(isVerified ? `auth.verification.${kind}.newValue` : `auth.${kind}`)}
        hint={t('auth.verification.willSend')}
      />
      {isChanged(form.values[kind]) && <IdentityProofField />}
      <SubmitButton label={t('auth.code.send')} />
    </FormikProvider>
  );
}

interface CodeFormProps {
  kind: ContactKind;
  request: ContactRequest;
  onRestart: () => void;
  onVerified: () => void;
}

function CodeForm({ kind, request, onRestart, onVerified }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { code: '' },
    schema: verificationSchema,
    errorFields: { invalid_code: 'code' },
    onSubmit: async ({ code }) => {
      await saveUser(await verifyContact(kind, code));
      showToast(t(`auth.verification.${kind}.done`));
      onVerified();
    },
  });
  const destination = request.phone ? formatPhone(request.phone) : request.email;
  return (
    <FormikProvider value={form}>
      <Text tone="body">{t('auth.code.sentTo', { destination })}</Text>
      <CodeField name="code" submitOnComplete />
      <SubmitButton label={t('auth.verification.submit')} />
      {/* An identity code is single use, so a request that carried one cannot be repeated. */}
      {request.code ? (
        <Button variant="text" size="small" label={t('auth.verification.restart')} onPress={onRestart} />
      ) : (
        <ResendCodeButton onResend={() => requestContactCode(kind, request)} />
      )}
    </FormikProvider>
  );
}

/** Verifies the account's phone or e-mail, or replaces it with a verified one. */
export function ContactSheet({ kind, onClose }: { kind: ContactKind; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const [request, setRequest] = useState<ContactRequest>();
  const isVerified = kind === 'phone' ? user.isPhoneVerified : user.isEmailVerified;
  return (
    <Sheet
      visible
      title={t(`auth.verification.${kind}.${isVerified ? 'change' : 'action'}`)}
      onClose={onClose}
    >
      {request ? (
        <CodeForm
          kind={kind}
          request={request}
          onRestart={() => setRequest(undefined)}
          onVerified={onClose}
        />
      ) : (
        <RequestForm kind={kind} isVerified={isVerified} onSent={setRequest} />
      )}
    </Sheet>
  );
}
