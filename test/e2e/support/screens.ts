import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical accessibility violation. */
async function expectAccessible(page: Page) {
  // Legacy mode skips the extra page that axe opens to merge results across frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(descriptions).toEqual([]);
}

/** Checks the page with axe and, when SCREENS_DIRECTORY is set, saves it there as `<name>.png`. */
export async function captureScreen(page: Page, name: string) {
  // A dialog that is still fading in has too little contrast.
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      document
        .getAnimations()
        .every(
          (animation) =>
            animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity,
        ),
  );
  // A sheet is animated by script; its close button stops moving when it is in place.
  const closeButtons = await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Close|Fechar)$/ })
    .all();
  for (const button of closeButtons) {
    await expect(button).toBeInViewport();
    await (await button.elementHandle())?.waitForElementState('stable');
  }
  const directory = process.env.SCREENS_DIRECTORY;
  if (directory) await page.screenshot({ path: path.join(directory, `${name}.png`) });
  await expectAccessible(page);
}
