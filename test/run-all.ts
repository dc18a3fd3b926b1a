// `npm test`: lint, types, the production builds and every suite.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findDatabaseUrl } from '../dev/server/local-postgres';
import { findChromium } from './e2e/support/chromium';

/** The release tests read the source maps to see which modules each bundle holds. */
const BUILD_SCRIPTS = [
  'build:server',
  'build:web -- --source-maps',
  'build:compress',
  'build:native -- --source-maps',
];

/** Stages run in order. Within one, the sequences of scripts run in parallel. */
const STAGES = [
  [
    [...BUILD_SCRIPTS, 'test:release'],
    ['lint', 'typecheck', 'test:node', 'test:native'],
  ],
  [['test:e2e']],
];

const failedScripts: string[] = [];
const summaryLines: string[] = [];

async function runScripts(scripts: string[]) {
  for (const script of scripts) {
    if (failedScripts.length > 0) return;
    const startedAt = performance.now();
    const [exitCode] = await once(spawn('npm', ['run', ...script.split(' ')], { stdio: 'inherit' }), 'exit');
    const seconds = Math.round((performance.now() - startedAt) / 1000);
    summaryLines.push(`npm run ${script}: ${exitCode === 0 ? 'passed' : 'FAILED'} in ${seconds} s`);
    if (exitCode !== 0) failedScripts.push(script);
  }
}

try {
  await findDatabaseUrl();
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

for (const stage of STAGES) await Promise.all(stage.map(runScripts));
console.log(`\n${summaryLines.join('\n')}`);
process.exitCode = failedScripts.length > 0 ? 1 : 0;
