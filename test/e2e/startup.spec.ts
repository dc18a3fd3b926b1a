import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createUser } from '../support/factories';
import { expect, test, WEB_ROOT } from './support/fixtures';
import { readScript, sumGzippedBytes } from './support/script-size';

const MAX_INITIAL_SCRIPT_BYTES = 700_000;
const APP_DIRECTORY = new URL('../../mobile/app', import.meta.url);

function listInitialScripts() {
  const html = readFileSync(path.join(WEB_ROOT, 'index.html'), 'utf8');
  return [...html.matchAll(/<script src="([^"]+)"/g)].map(([, urlPath]) => urlPath);
}

function isDeferredScript({ pathname }: URL) {
  return pathname.endsWith('.js') && !listInitialScripts().includes(pathname);
}

test('the initial scripts stay under 700 KB gzipped', () => {
  expect(sumGzippedBytes(listInitialScripts())).toBeLessThan(MAX_INITIAL_SCRIPT_BYTES);
});

test('Home needs only the initial scripts', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/', {
    locale: 'pt-BR',
    blockedUrl: isDeferredScript,
  });

  await expect(page.getByRole('searchbox', { name: 'Buscar lojas e produtos' })).toBeVisible();
});

test('a deferred screen whose download failed opens on retry', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile', {
    locale: 'pt-BR',
    blockedUrl: isDeferredScript,
  });
  await expect(page.getByRole('button', { name: 'Tentar de novo' })).toBeVisible();

  await page.context().unrouteAll();
  await page.getByRole('button', { name: 'Tentar de novo' }).click();

  await expect(page.getByText('Ana Souza').first()).toBeVisible();
});

test('every route file is either in the initial scripts or in DEFERRED_ROUTE_FILES', () => {
  const code = listInitialScripts().map(readScript).join();
  const routeFiles = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.tsx'),
  );

  expect(routeFiles.filter((file) => !code.includes(`./${file}`))).toEqual([]);
});
