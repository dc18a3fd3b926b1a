import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { WEB_ROOT } from './fixtures';

/** The URLs of the scripts that `page` requested in the first `durationMs` after navigation. */
export function listRequestedScripts(page: Page, durationMs: number) {
  return page.evaluate(
    (endTime) =>
      performance
        .getEntriesByType('resource')
        .filter(({ name, startTime }) => name.endsWith('.js') && startTime < endTime)
        .map(({ name }) => name),
    durationMs,
  );
}

export function sumGzippedBytes(scriptUrls: string[]) {
  return [...new Set(scriptUrls)]
    .map((url) => path.join(WEB_ROOT, decodeURIComponent(new URL(url).pathname).replace(/^\/app/, '')))
    .reduce((total, filePath) => total + gzipSync(readFileSync(filePath), { level: 9 }).length, 0);
}
