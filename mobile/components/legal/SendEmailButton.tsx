import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { composeEmail } from '@/lib/external-links';

const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(\.[\w-]+)+/;

/** `contact` is free text. Renders nothing when it contains no e-mail address. */
export function SendEmailButton({ contact }: { contact: string }): ReactNode {
  const { t } = useTranslation();
  const email = EMAIL_PATTERN.exec(contact)?.[0];
  if (!email) return null;
  return (
    <Button variant="outline" icon={Mail} label={t('legal.sendEmail')} onPress={() => composeEmail(email)} />
  );
}
