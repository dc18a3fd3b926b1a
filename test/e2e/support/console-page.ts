import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import type { Actor } from '../../support/factories';
import { createOperator } from '../../support/operator-factories';
import { startTestServer, type TestServer } from '../../support/test-server';
import { test as base, expect, WEB_ROOT } from './fixtures';

/** The console lists the whole database, so its tests have a server of their own. It charges 10% commission. */
export const test = base.extend<object, { operator: Actor }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ webRoot: WEB_ROOT, commissionBasisPoints: 1000 });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  operator: [async ({ server }, use) => use(await createOperator(server)), { scope: 'worker' }],
});

/** Presses the action's button inside `scope`, types `text` in its form and submits it. */
export async function performAction(scope: Page | Locator, name: string, text = 'Agreed by phone') {
  await scope.getByRole('button', { name, exact: true }).click();
  const sheet = ('page' in scope ? scope.page() : scope).getByRole('dialog', { name });
  await sheet.getByRole('textbox').fill(text);
  await sheet.getByRole('button', { name }).click();
  await expect(sheet).toBeHidden();
}

/** Returns the submit button. */
export async function fillPartialRefund(page: Page, amount: string) {
  await page.getByRole('button', { name: 'Refund', exact: true }).click();
  const sheet = page.getByRole('dialog', { name: 'Refund' });
  await sheet.getByRole('tab', { name: 'In part' }).click();
  await sheet.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await sheet.getByRole('textbox', { name: 'Reason' }).fill('One topping was missing');
  return sheet.getByRole('button', { name: /^Refund/ });
}

/** Returns the submit button. */
export async function fillPayoutKey(page: Page, typeName: string, key: string, password: string) {
  await page.getByRole('button', { name: /^(Add|Change) PIX key$/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Payout PIX key' });
  await sheet.getByRole('button', { name: typeName, exact: true }).click();
  await sheet.getByRole('textbox', { name: 'PIX key' }).fill(key);
  await sheet.getByLabel('Password', { exact: true }).fill(password);
  return sheet.getByRole('button', { name: 'Save key' });
}

export async function downloadCsv(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download CSV' }).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Moves the clock to 09:00 in Curitiba on a day that has no orders yet. */
export function advanceToNextMorning(server: TestServer) {
  const utcTimeOfDayMs = server.standIns.clock.now().getTime() % DAY_MS;
  return server.advanceClock(DAY_MS - utcTimeOfDayMs + 12 * HOUR_MS);
}
