import type { Browser } from '@playwright/test';
import type { Language } from '@freguesia/core/languages';
import { en } from '../../mobile/locales/en';
import { ptBR } from '../../mobile/locales/pt-BR';
import { collectErrors, createStorageState } from '../e2e/support/fixtures';
import { controlNetwork } from './network-control';
import type { Device } from './scenario';

export type DeviceSession = Awaited<ReturnType<typeof openDeviceSession>>;

const TEXTS = { 'pt-BR': ptBR, en };
const ACTION_TIMEOUT_MS = 15_000;

async function listStorageEntries({ api, storageEntries = [] }: Device) {
  if (!api.token) return storageEntries;
  const { origins } = await createStorageState(api.baseUrl, { api, token: api.token });
  return [...origins[0].localStorage, ...storageEntries];
}

/** Opens a browser context in which every page load starts from the device's initial storage. */
export async function openDeviceSession(
  browser: Browser,
  device: Device,
  language: Language,
  pixelRatio: number,
) {
  const context = await browser.newContext({
    serviceWorkers: 'block',
    baseURL: device.api.baseUrl,
    locale: language,
    timezoneId: 'America/Sao_Paulo',
    reducedMotion: 'reduce',
    deviceScaleFactor: pixelRatio,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleErrors: string[] = [];
  collectErrors(context, consoleErrors);
  const page = await context.newPage();
  await page.addInitScript(
    (entries) => {
      localStorage.clear();
      for (const { name, value } of entries) localStorage.setItem(name, value);
    },
    await listStorageEntries(device),
  );
  return { page, consoleErrors, texts: TEXTS[language], network: await controlNetwork(page) };
}
