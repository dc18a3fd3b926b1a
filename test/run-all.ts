// `npm test`: lint, types, the production builds and every suite.
import { spawnSync } from 'node:child_process';
import { findDatabaseUrl } from '../dev/server/local-postgres';
import { findChromium } from './e2e/support/chromium';

/** The release tests read the source maps to see which modules each bundle holds. */
const STEPS = [
  'lint',
  'typecheck',
  'test:node',
  'build:server',
  'build:web -- --source-maps',
  'build:compress',
  'build:native -- --source-maps',
  'test:release',
  'test:native',
  'test:e2e',
];

try {
  await findDatabaseUrl();
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

for (const step of STEPS) {
  const startedAt = performance.now();
  const { status } = spawnSync('npm', ['run', ...step.split(' ')], { stdio: 'inherit' });
  console.log(
    `npm run ${step}: ${status === 0 ? 'passed' : 'failed'} in ${Math.round((performance.now() - startedAt) / 1000)} s`,
  );
  if (status !== 0) process.exit(1);
}
