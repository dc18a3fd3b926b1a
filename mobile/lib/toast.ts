import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from './errors';
import { createStore } from './store';

const MIN_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 70;

type ToastTone = 'success' | 'info' | 'danger';

export const toastStore = createStore<{ message: string; tone: ToastTone } | null>(null);
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  toastStore.set({ message, tone });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(
    () => toastStore.set(null),
    Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS),
  );
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}
