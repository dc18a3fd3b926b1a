import type { Coordinates } from '@freguesia/core/distance';
import { formatPhone } from '@freguesia/core/phone';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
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

/** Opens the mail app with a new message to `email`. */
export async function composeEmail(email: string): Promise<void> {
  try {
    await openURL(`mailto:${email}`);
  } catch {
    showToast(i18n.t('legal.noMailApp', { email }), 'info');
  }
}

/** Shows a pin in the phone's own maps app. */
export async function openMapsApp({ lat, lng }: Coordinates, label: string): Promise<void> {
  const url =
    Platform.OS === 'ios'
      ? `maps:?ll=${lat},${lng}&q=${encodeURIComponent(label)}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(label)})`;
  try {
    await openURL(url);
  } catch {
    showToast(i18n.t('counter.noMapsApp'), 'info');
  }
}
