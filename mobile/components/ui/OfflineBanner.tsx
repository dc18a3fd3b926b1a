import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      className="mx-4 my-2 flex-row items-center gap-2 rounded-card bg-ink px-3 py-2"
    >
      <WifiOff size={16} color={colors.white} />
      <Text variant="label" weight="semibold" tone="white">
        {t('common.offline')}
      </Text>
      <Text variant="caption" tone="white" className="flex-1 text-right">
        {t('common.reconnecting')}
      </Text>
    </View>
  );
}
