import { openSettings } from 'expo-linking';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { LocationFailure } from '@/lib/location';

export function LocationNotice({ status }: { status: LocationFailure }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon={MapPinOff} message={t(`city.location.${status}`)}>
      {status === 'blocked' && Platform.OS !== 'web' && (
        <Button
          label={t('city.location.openSettings')}
          variant="outline"
          size="small"
          onPress={openSettings}
          className="mt-1 self-start"
        />
      )}
    </Notice>
  );
}
