import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Shown when rendering throws, or when a browser cannot download a route's script. */
export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={isOnline ? CircleAlert : WifiOff}
        title={t(isOnline ? 'common.crash.title' : 'common.noConnection')}
        message={t(isOnline ? 'common.crash.message' : 'common.offlineError')}
        action={{ label: t('common.crash.reload'), onPress: reloadAppAsync }}
      />
    </View>
  );
}
