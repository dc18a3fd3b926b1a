import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { Notifier } from '@/lib/push/push-gateway';
import { showToast } from '@/lib/toast';

const toastNotifier: Notifier = {
  readPermission: async () => 'allowed',
  requestPermission: async () => undefined,
  show: async ({ title, body }) => showToast(`${title}. ${body}`, 'info'),
  onTap: () => () => undefined,
  dismissAll: async () => undefined,
};

/** The system's notifier, except in Expo Go on Android, where importing expo-notifications throws. */
export function loadDevNotifier(): Notifier {
  if (Platform.OS === 'android' && isRunningInExpoGo()) return toastNotifier;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would always run.
  return (require('@/lib/push/system-notifier') as { systemNotifier: Notifier }).systemNotifier;
}
