import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import type { MapProps } from './map-props';

function UnavailableMap(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="small" className="m-auto px-6 text-center">
      {t('addresses.map.unavailable')}
    </Text>
  );
}

// Leaflet is a separate download, which fails when the browser is offline.
const LeafletMap = lazy<ComponentType<MapProps>>(() =>
  import('./leaflet/LeafletMap').then(
    (module) => ({ default: module.LeafletMap }),
    () => ({ default: UnavailableMap }),
  ),
);

export function PlatformMap(props: MapProps): ReactNode {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
