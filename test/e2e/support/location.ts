import type { Page } from '@playwright/test';

/** Playwright can only grant permissions, so this refuses one through the DevTools protocol. */
export async function denyLocation(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    permission: { name: 'geolocation' },
    setting: 'denied',
  });
}
