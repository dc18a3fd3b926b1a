import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Workplaces } from '@/components/staff/Workplaces';
import { Button } from '@/components/ui/Button';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { refreshUser, useUser } from '@/hooks/useUser';
import { signOut } from '@/lib/auth';
import { confirm } from '@/lib/confirm';
import { AccountSection } from './AccountSection';
import { PreferencesSection } from './PreferencesSection';
import { PrivacySection } from './PrivacySection';
import { RoleSwitch } from './RoleSwitch';

function getInitials(name: string): string {
  const [first, ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return [first, others.at(-1)].join('').toUpperCase();
}

function ProfileContent(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <>
      <View className="items-center gap-2 pt-1">
        <View aria-hidden className="h-[72px] w-[72px] items-center justify-center rounded-full bg-pink">
          <Text variant="title" tone="maroon" maxFontSizeMultiplier={1}>
            {getInitials(user.name)}
          </Text>
        </View>
        <Text variant="heading" className="max-w-full text-center">
          {user.name}
        </Text>
      </View>
      <RoleSwitch />
      <Workplaces />
      <AccountSection />
      <PreferencesSection />
      <PrivacySection />
      <Button variant="soft" icon={LogOut} label={t('profile.signOut')} onPress={confirmSignOut} />
      <LegalLinks />
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<GradientHeader title={t('navigation.profile')} />} onRefresh={refreshUser}>
      <ProfileContent />
    </Screen>
  );
}

/** Profile under the merchant's or the operator's bar. */
export function DrawerProfileScreen(): ReactNode {
  return (
    <Screen onRefresh={refreshUser}>
      <ProfileContent />
    </Screen>
  );
}
