import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkConnection } from '@/lib/connectivity';
import { getErrorMessage } from '@/lib/errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), variant: 'outline', onPress: onRetry }}
    />
  );
}

/** Paused queries resume by themselves once the connection check succeeds. */
export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('common.noConnection')}
      message={t('common.noConnectionHint')}
      action={{ label: t('common.retry'), variant: 'outline', onPress: checkConnection }}
    />
  );
}
