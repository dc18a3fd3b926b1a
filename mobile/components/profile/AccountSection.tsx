import { formatPhone } from '@freguesia/core/phone';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactSheet } from '@/components/auth/ContactSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useCanSendSms } from '@/hooks/useConfig';
import { useUser } from '@/hooks/useUser';
import { DetailSheet } from './DetailSheet';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSection } from './ProfileSection';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const canSendSms = useCanSendSms();
  const [openSheet, setOpenSheet] = useState<'name' | 'phone' | 'email' | 'password'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <ProfileSection title={t('profile.account')}>
      <ListRow
        icon={UserRound}
        label={t('auth.name')}
        description={user.name}
        onPress={() => setOpenSheet('name')}
      />
      <ListRow
        icon={Smartphone}
        label={t('auth.phone')}
        description={formatPhone(user.phone)}
        warning={canSendSms && !user.isPhoneVerified ? t('profile.notVerified') : undefined}
        onPress={() => setOpenSheet('phone')}
      />
      <ListRow
        icon={Mail}
        label={t('auth.email')}
        description={user.email ?? t('profile.addEmail')}
        warning={user.email && !user.isEmailVerified ? t('profile.notVerified') : undefined}
        onPress={() => setOpenSheet('email')}
      />
      {user.hasPassword && (
        <ListRow
          icon={KeyRound}
          label={t('profile.changePassword')}
          onPress={() => setOpenSheet('password')}
        />
      )}
      {user.city && (
        <ListRow icon={MapPin} label={t('profile.addresses')} onPress={() => router.push('/addresses')} />
      )}
      {openSheet === 'name' && <DetailSheet field="name" onClose={closeSheet} />}
      {openSheet === 'phone' && !canSendSms && <DetailSheet field="phone" onClose={closeSheet} />}
      {openSheet === 'phone' && canSendSms && <ContactSheet kind="phone" onClose={closeSheet} />}
      {openSheet === 'email' && <ContactSheet kind="email" onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </ProfileSection>
  );
}
