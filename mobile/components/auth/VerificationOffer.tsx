import { isMobilePhone } from '@freguesia/core/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { useCanSendSms } from '@/hooks/useConfig';
import { useUser } from '@/hooks/useUser';
import type { ContactKind } from '@/lib/account';
import { ContactSheet } from './ContactSheet';

/** Offered after sign-up: a phone code for an unverified number would open a second account. */
export function VerificationOffer(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const canSendSms = useCanSendSms();
  const [openKind, setOpenKind] = useState<ContactKind>();
  const kinds: ContactKind[] = [];
  if (canSendSms && isMobilePhone(user.phone) && !user.isPhoneVerified) kinds.push('phone');
  if (user.email && !user.isEmailVerified) kinds.push('email');
  if (kinds.length === 0) return null;

  return (
    <Card>
      <View className="flex-row gap-3">
        <RowContent
          icon={ShieldCheck}
          label={t('auth.verification.offerTitle')}
          description={t('auth.verification.offerMessage')}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {kinds.map((kind) => (
          <Button
            key={kind}
            variant="soft"
            size="small"
            label={t(`auth.verification.${kind}.action`)}
            onPress={() => setOpenKind(kind)}
            className="grow"
          />
        ))}
      </View>
      {openKind && <ContactSheet kind={openKind} onClose={() => setOpenKind(undefined)} />}
    </Card>
  );
}
