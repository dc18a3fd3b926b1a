import type { PushMessage } from '@freguesia/core/api/notifications';
import type { Notifier } from './push-gateway';

const tapListeners = new Set<(message: PushMessage) => void>();
const shownNotifications = new Set<Notification>();

/** Safari on iPhone has no Notification API. */
function getPermission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

function createNotification({ id, title, body }: PushMessage): Notification | null {
  try {
    // Tabs that receive the same message share its tag, so the browser shows it once.
    return new Notification(title, { body, tag: id });
  } catch {
    // Chrome on Android grants the permission but allows only service workers to use it.
    return null;
  }
}

export const systemNotifier: Notifier = {
  async readPermission() {
    if (!('Notification' in window)) return 'unsupported';
    return Notification.permission === 'denied' ? 'blocked' : 'allowed';
  },

  async requestPermission() {
    if (getPermission() !== 'default') return;
    // Firefox and Safari refuse to prompt outside a user gesture.
    window.addEventListener('click', () => Notification.requestPermission(), { once: true, capture: true });
  },

  async show(message) {
    const notification = getPermission() === 'granted' ? createNotification(message) : null;
    if (!notification) return;
    shownNotifications.add(notification);
    notification.addEventListener('close', () => shownNotifications.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(message));
    });
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  async dismissAll() {
    shownNotifications.forEach((notification) => notification.close());
    shownNotifications.clear();
  },
};
