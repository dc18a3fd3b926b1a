import { join } from 'node:path';
import { build } from 'esbuild';
import { REPOSITORY_ROOT } from '../support/npm-script';

/**
 * Bundles `server-main.ts` as the production build does, which makes each restart three times quicker.
 * The bundle is as deep as server/src, so it finds the migrations. Returns its path.
 */
export async function bundleServer() {
  const outfile = join(REPOSITORY_ROOT, `server/.soak/server-${process.pid}.js`);
  await build({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: ['test/soak/server-main.ts'],
    outfile,
    alias: { '@freguesia/core': './core/src', '@freguesia/server': './server/src' },
    packages: 'external',
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  return outfile;
}
