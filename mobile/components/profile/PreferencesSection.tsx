import { LANGUAGES } from '@freguesia/core/languages';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/Choice';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/hooks/useUser';
import { formatCity } from '@/lib/format';
import { getLanguage, saveLanguage } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { NotificationsRow } from './NotificationsRow';
import { ProfileSection } from './ProfileSection';

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGE_NAMES = { 'pt-BR': 'Português (Brasil)', en: 'English' };

function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        label={t('profile.language')}
        description={LANGUAGE_NAMES[getLanguage()]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('profile.language')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('profile.language')}>
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              selected={language === getLanguage()}
              onPress={() => {
                setIsOpen(false);
                saveLanguage(language).catch(showErrorToast);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { city } = useUser();
  return (
    <ProfileSection title={t('profile.preferences')}>
      <ListRow
        icon={Building}
        label={t('profile.city')}
        description={city ? formatCity(city) : undefined}
        onPress={() => router.push('/city')}
      />
      <NotificationsRow />
      <LanguageRow />
    </ProfileSection>
  );
}
