import { expect, type Page } from '@playwright/test';

export async function waitUntilSaved(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}

/** Waits until each of `savedTexts` is in the device's storage, then restarts the app with the API unreachable. */
export async function restartOffline(page: Page, savedTexts: string[]) {
  for (const text of savedTexts) await waitUntilSaved(page, text);
  // The app's own files stay reachable, as they are on a phone.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.reload();
}
