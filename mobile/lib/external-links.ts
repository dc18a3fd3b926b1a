import type { Coordinates } from '@freguesia/core/distance';
import { formatPhone } from '@freguesia/core/phone';
import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { i18n } from './i18n';
import { showToast } from './toast';

/** Opens the dialer. `phone` is in E.164. */
export async function callPhone(phone: string): Promise<void> {
  try {
    await openURL(`tel:${phone}`);
  } catch {
    showToast(i18n.t('orders.tracking.callFailed', { phone: formatPhone(phone) }), 'info');
  }
}

/** Shows a pin in the phone's own maps app or, from a browser, on OpenStreetMap's site. */
export async function openMap({ lat, lng }: Coordinates, label: string): Promise<void> {
  const url = Platform.select({
    ios: `maps:?ll=${lat},${lng}&q=${encodeURIComponent(label)}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(label)})`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`,
  });
  try {
    // In a browser, React Native's Linking opens a new tab; expo-linking would leave the app.
    await Linking.openURL(url);
  } catch {
    showToast(i18n.t('counter.noMapsApp'), 'info');
  }
}
