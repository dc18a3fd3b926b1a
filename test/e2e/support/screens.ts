import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Fails on any serious or critical accessibility violation. */
async function expectAccessible(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE_SOURCE);
  const descriptions = await page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  });
  expect.soft(descriptions).toEqual([]);
}

/** Runs in the page. A dialog that is still fading in has too little contrast. */
async function isPageSettled() {
  const waitForFrame = () => new Promise(requestAnimationFrame);
  // A sheet is animated by script; its close button stops moving when it is in place.
  const listSheetPositions = () =>
    [...document.querySelectorAll('[role=dialog] :is([aria-label=Close], [aria-label=Fechar])')].map(
      (button) => button.getBoundingClientRect().bottom,
    );

  const earlierPositions = listSheetPositions();
  await waitForFrame();
  await waitForFrame();
  const positions = listSheetPositions();
  const isAnimating = document
    .getAnimations()
    .some(({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity);
  return (
    document.fonts.status === 'loaded' &&
    !isAnimating &&
    positions.join() === earlierPositions.join() &&
    positions.every((position) => position <= window.innerHeight)
  );
}

/** Checks the page with axe and, when SCREENS_DIRECTORY is set, saves it there as `<name>.png`. */
export async function captureScreen(page: Page, name: string) {
  await expect.poll(() => page.evaluate(isPageSettled), { intervals: [50] }).toBe(true);
  const directory = process.env.SCREENS_DIRECTORY;
  if (directory) await page.screenshot({ path: path.join(directory, `${name}.png`) });
  await expectAccessible(page);
}

/** Waits for a dialog first, since a sheet's script may still be downloading after the tap that opens it. */
export async function captureDialog(page: Page, name: string) {
  await expect(page.getByRole('dialog').getByRole('button').first()).toBeVisible();
  await captureScreen(page, name);
}
