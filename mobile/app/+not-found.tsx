import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getStartHref } from '@/lib/navigation';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen showOfflineBanner={false}>
      <EmptyState
        icon={Signpost}
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.notFound.action'), onPress: () => router.replace(getStartHref()) }}
      />
    </Screen>
  );
}
