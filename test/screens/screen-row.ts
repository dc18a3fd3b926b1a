import type { Page } from '@playwright/test';
import type { en } from '../../mobile/locales/en';
import type { Scenario } from './scenario';

export type Texts = typeof en;
export type Step = (page: Page, texts: Texts) => Promise<unknown>;
type AccessibleName = string | ((texts: Texts) => string);
type Role = Parameters<Page['getByRole']>[0];

/** One page load, and the pictures taken of it. */
export interface ScreenRow {
  name: string;
  /** The route file's path under mobile/app, without its groups. */
  route: string;
  device: keyof Scenario['devices'];
  /** Fills the route's dynamic segment. */
  getParameter?: (scenario: Scenario) => string;
  query?: string;
  /** Adds the loading, error and offline states. */
  hasQueryStates?: boolean;
  /** Adds the screen as it looks when the connection drops after it has loaded. */
  hasCachedState?: boolean;
  /** Repeats the screen and its views with 200% text. */
  hasLargeText?: boolean;
  /** Sheets, tabs and scroll positions, each with the steps that lead to it from the previous view. */
  views?: Record<string, Step[]>;
}

/** Finds the first element whose name starts with `name`, in which a placeholder matches any text. */
function findByNamePrefix(page: Page, texts: Texts, role: Role, name: AccessibleName) {
  const pattern = (typeof name === 'string' ? name : name(texts))
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/{{.+?}}/g, '.+');
  return page.getByRole(role, { name: new RegExp(`^${pattern}`) }).first();
}

export function clickControl(name: AccessibleName, role: Role = 'button'): Step {
  return (page, texts) => findByNamePrefix(page, texts, role, name).click();
}

export function selectTab(name: AccessibleName): Step {
  return clickControl(name, 'tab');
}

export function fillField(name: AccessibleName, text: string): Step {
  return (page, texts) => findByNamePrefix(page, texts, 'textbox', name).fill(text);
}

export function searchFor(text: string): Step {
  return (page) => page.getByRole('searchbox').fill(text);
}

export function chooseFile(buttonName: AccessibleName, content: string): Step {
  return async (page, texts) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      clickControl(buttonName)(page, texts),
    ]);
    await chooser.setFiles({ name: 'produtos.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  };
}

/** Scrolls every vertical list by its own height. */
export const scrollDown: Step = (page) =>
  page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop += element.clientHeight;
    }
  });
