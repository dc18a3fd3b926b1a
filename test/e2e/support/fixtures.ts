import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Actor } from '../../support/factories';
import { startTestServer, type TestServer } from '../../support/test-server';

export { expect };

export const WEB_ROOT = fileURLToPath(new URL('../../../mobile/dist/web', import.meta.url));

/** Chromium itself logs each refused or dropped request; the app handles those. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

type SignedInActor = Pick<Actor, 'api' | 'token'>;

interface OpenAppOptions extends BrowserContextOptions {
  /** Run in the page before the app's code. */
  initScripts?: (() => void)[];
  /** Matches the requests that fail as if the network dropped them. */
  blockedUrl?: string | ((url: URL) => boolean);
  /** Lets the test pause and advance the page's timers through `page.clock`. */
  hasFakeClock?: boolean;
}

/** Opens `path` (without /app) in a new browser context, signed in as `actor` unless it is null. */
export type OpenApp = (actor: SignedInActor | null, path?: string, options?: OpenAppOptions) => Promise<Page>;

export async function createStorageState(origin: string, actor: SignedInActor) {
  const localStorage = [
    { name: 'freguesia.token', value: actor.token },
    { name: 'freguesia.user', value: JSON.stringify(await actor.api.get('/me')) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text()))
      errors.push(message.text());
  });
}

export const test = base.extend<{ openApp: OpenApp }, { server: TestServer }>({
  server: [
    async ({}, use) => {
      if (!existsSync(WEB_ROOT)) throw new Error('The web build is missing. Run `npm run build:web`.');
      const server = await startTestServer({ webRoot: WEB_ROOT });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser, server }, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(
      async (
        actor,
        path = '/',
        { baseURL = server.url, initScripts = [], blockedUrl, hasFakeClock, ...options } = {},
      ) => {
        const storageState = actor ? await createStorageState(baseURL, actor) : undefined;
        const context = await browser.newContext({ baseURL, storageState, ...options });
        contexts.push(context);
        collectErrors(context, errors);
        for (const script of initScripts) await context.addInitScript(script);
        if (blockedUrl) await context.route(blockedUrl, (route) => route.abort());
        if (hasFakeClock) await context.clock.install();
        const page = await context.newPage();
        await page.goto(`/app${path}`);
        return page;
      },
    );

    // Checked before closing, which aborts the requests in flight.
    expect.soft(errors, `Console and page errors in "${testInfo.title}"`).toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },
});
