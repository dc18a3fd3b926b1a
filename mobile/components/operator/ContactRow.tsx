import { formatPhone } from '@freguesia/core/phone';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { callPhone } from '@/lib/external-links';

interface ContactRowProps {
  icon: LucideIcon;
  name: string;
  /** Empty once erased. */
  phone: string;
  onPress?: () => void;
}

export function ContactRow({ icon, name, phone, onPress }: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <ListRow
        icon={icon}
        label={name}
        description={phone && formatPhone(phone)}
        onPress={onPress}
        className="flex-1"
      />
      {phone ? (
        <IconButton
          variant="soft"
          icon={Phone}
          accessibilityLabel={t('operator.call', { name })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </View>
  );
}

export function AccountRow({ name, phone }: Pick<ContactRowProps, 'name' | 'phone'>): ReactNode {
  function openAccount(): void {
    router.dismissTo({ pathname: '/operator/accounts', params: { q: formatPhone(phone) } });
  }
  return <ContactRow icon={UserRound} name={name} phone={phone} onPress={phone ? openAccount : undefined} />;
}
