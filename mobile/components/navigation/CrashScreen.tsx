import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';

/** Shown when rendering throws. */
export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={CircleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.reload'), onPress: reloadAppAsync }}
      />
    </View>
  );
}
