import type { Page } from '@playwright/test';
import type { Json } from '../../dev/server/api-client';
import { en } from '../../mobile/locales/en';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox']
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();
const RAW_KEY_PATTERN = new RegExp(`\\b(?:${Object.keys(en).join('|')})\\.[a-z][\\w.]*|{{.*?}}`, 'g');

/** Changes whenever something moves, appears or finishes loading. Spinners are left out. */
export function readLayoutSignature(page: Page) {
  return page.evaluate(() => {
    const boxes = [...document.querySelectorAll('div:not([role="progressbar"] *)')].map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return x + y + width + height;
    });
    const animationTimes = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
      .map((animation) => animation.currentTime);
    const loadedImageCount = [...document.images].filter((image) => image.complete).length;
    return [
      boxes.length,
      boxes.reduce((sum, value) => sum + value, 0),
      animationTimes,
      loadedImageCount,
    ].join();
  });
}

export async function findRawKeys(page: Page) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  return (text.match(RAW_KEY_PATTERN) ?? []).map((key) => `Raw translation key: ${key}`);
}

export async function findSmallTargets(page: Page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return controls
    .filter(({ width, height }) => width > 0 && Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `Touch target of ${width}x${height}: ${name}`);
}

/**
 * Scales text as a phone's font size setting does. react-native-web ignores `maxFontSizeMultiplier`,
 * so each text's limit is read from its React props.
 */
export function scaleText(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    const selector = ':is([dir="auto"], span, input, textarea):not([data-scaled])';
    const updates = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      let fiber: Json = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const multiplier = Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, multiplier, fontSize, lineHeight };
    });
    for (const { element, multiplier, fontSize, lineHeight } of updates) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }, fontScale);
}
