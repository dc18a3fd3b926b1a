import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test, WEB_ROOT } from './support/fixtures';

/** Gzipped. The layouts' and Home's own scripts come on top of this. */
const MAX_INITIAL_SCRIPT_BYTES = 700 * 1024;

// Metro moves whatever two routes share into these scripts, so one static import can add a whole library.
test('the scripts that load before any screen stay under 700 KiB', () => {
  const html = readFileSync(path.join(WEB_ROOT, 'index.html'), 'utf8');
  const byteCounts = [...html.matchAll(/<script src="\/app\/([^"]+)"/g)].map(
    ([, filePath]) => gzipSync(readFileSync(path.join(WEB_ROOT, filePath)), { level: 9 }).length,
  );

  expect(byteCounts).not.toEqual([]);
  expect(byteCounts.reduce((total, count) => total + count)).toBeLessThan(MAX_INITIAL_SCRIPT_BYTES);
});
