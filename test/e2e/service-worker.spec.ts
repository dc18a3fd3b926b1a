import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createTestCity } from '../support/city-factories';
import { startTestServer, type TestServer } from '../support/test-server';
import { expect, test, WEB_ROOT } from './support/fixtures';
import { waitUntilSaved } from './support/offline';

let releaseServer: TestServer | undefined;
test.afterAll(() => releaseServer?.stop());

test('after one visit, Home opens with no network', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addBusiness({ name: 'Cantina' });
  const page = await openApp(await city.addCustomer(), '/', { serviceWorkers: 'allow' });
  await page.evaluate('navigator.serviceWorker.ready');
  await waitUntilSaved(page, 'Cantina');

  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cantina/ })).toBeVisible();
});

/** Gives the entry script another hash, as a new build would. */
function renameEntryScript(webRoot: string, newName: string) {
  const [oldName] = /index-\w+\.js/.exec(readFileSync(`${webRoot}/index.html`, 'utf8'));
  const scriptDirectory = `${webRoot}/_expo/static/js/web`;
  renameSync(`${scriptDirectory}/${oldName}`, `${scriptDirectory}/${newName}`);
  for (const path of [`${webRoot}/index.html`, `${webRoot}/service-worker.js`])
    writeFileSync(path, readFileSync(path, 'utf8').replaceAll(oldName, newName));
}

test('a new release replaces the cached one in a tab that stays open', async ({ openApp }, testInfo) => {
  const webRoot = testInfo.outputPath('web');
  cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (path) => !/\.(br|gz|map)$/.test(path) });
  releaseServer = await startTestServer({ webRoot });
  const page = await openApp(null, '/sign-in', { baseURL: releaseServer.url, serviceWorkers: 'allow' });
  await page.evaluate('navigator.serviceWorker.ready');

  renameEntryScript(webRoot, 'index-next.js');
  await page.evaluate('navigator.serviceWorker.ready.then((registration) => registration.update())');

  await expect.poll(async () => (await page.reload())?.text()).toContain('index-next.js');
});
