import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { WEB_BUILD_DIRECTORY } from '../src/paths';

const PRECACHED_FILE_PATTERN = /^(_expo|assets)\/.+\.(js|css|woff2)$/;

const hashedFilePaths = (await readdir(WEB_BUILD_DIRECTORY, { recursive: true }))
  .map((path) => path.replaceAll(sep, '/'))
  .filter((path) => PRECACHED_FILE_PATTERN.test(path))
  .sort();

await build({
  entryPoints: [fileURLToPath(new URL('../../mobile/service-worker.ts', import.meta.url))],
  outdir: WEB_BUILD_DIRECTORY,
  define: { HASHED_FILE_PATHS: JSON.stringify(hashedFilePaths) },
  bundle: true,
  minify: true,
  logLevel: 'warning',
});
