import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

// core/ is TypeScript source, so it is bundled. Every other package loads from node_modules.
await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  alias: { '@freguesia/core': '../core/src' },
  packages: 'external',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  logLevel: 'warning',
});
