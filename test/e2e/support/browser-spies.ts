import type { Page } from '@playwright/test';

declare global {
  interface Window {
    spies: { notifications: Notification[]; sounds: HTMLAudioElement[]; wakeLockCount: number };
  }
}

/** An init script that records the page's notifications, audio elements and wake locks. */
export function installBrowserSpies() {
  if (location.protocol === 'about:') return;
  const spies: Window['spies'] = { notifications: [], sounds: [], wakeLockCount: 0 };
  window.spies = spies;
  window.Notification = class extends Notification {
    constructor(title: string, options?: NotificationOptions) {
      super(title, options);
      spies.notifications.push(this);
    }
  };
  window.Audio = class extends Audio {
    constructor(url?: string) {
      super(url);
      spies.sounds.push(this);
    }
  };
  const requestWakeLock = navigator.wakeLock.request.bind(navigator.wakeLock);
  navigator.wakeLock.request = (type) => {
    spies.wakeLockCount += 1;
    return requestWakeLock(type);
  };
}

/** An init script for the autoplay policy. Chromium's own cannot be used: Playwright's calls count as gestures. */
export function blockAutoplayUntilClick() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = () =>
    Promise.reject(new DOMException('No user gesture', 'NotAllowedError'));
  window.addEventListener('pointerdown', () => (HTMLMediaElement.prototype.play = play), { capture: true });
}

export function listNotificationTitles(page: Page) {
  return page.evaluate(() => window.spies.notifications.map((notification) => notification.title));
}

export function isAlarmRinging(page: Page) {
  return page.evaluate(() =>
    window.spies.sounds.some((sound) => sound.loop && !sound.paused && sound.currentTime > 0),
  );
}

export function hasChimePlayed(page: Page) {
  return page.evaluate(() =>
    window.spies.sounds.some((sound) => sound.src.includes('chime') && sound.currentTime > 0),
  );
}

/** Headless Chromium keeps every tab visible, so this reports the page as hidden. */
export function hideTab(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
