import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/lib/toast';
import { LocationMap } from './LocationMap';
import type { MapOpenerProps } from './MapOpener';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

/** A browser has no maps app, so this shows `position` on our own map, in a sheet. */
export function MapOpener({ position, label, children }: MapOpenerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const coordinates = [position.lat, position.lng]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMALS))
    .join(', ');

  async function copyCoordinates(): Promise<void> {
    if (await setStringAsync(coordinates)) showToast(t('addresses.map.copied'));
    else showToast(t('addresses.map.copyFailed'), 'danger');
  }

  return (
    <>
      {children(() => setIsOpen(true))}
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <LocationMap pin={position} accessibilityLabel={t('addresses.map.label')} className="h-72" />
        <DetailRow label={t('addresses.map.coordinates')} value={coordinates} />
        <Button variant="soft" icon={Copy} label={t('addresses.map.copy')} onPress={copyCoordinates} />
      </Sheet>
    </>
  );
}
