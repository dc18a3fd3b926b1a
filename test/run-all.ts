// `npm test`: lint, types, the production builds and every suite.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { findDatabaseUrl } from '../dev/server/local-postgres';
import { findChromium } from './e2e/support/chromium';

/** Builds have no timeouts, so they take the CPU time that the suites leave. A larger value is a lower priority. */
const BUILD_PRIORITY = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);

const failedScripts: string[] = [];
const summaryLines: string[] = [];

async function runScripts(scripts: string[], priority = getPriority()) {
  for (const script of scripts) {
    if (failedScripts.length > 0) return;
    const startedAt = performance.now();
    const child = spawn('npm', ['run', ...script.split(' ')], { stdio: 'inherit' });
    if (child.pid) setPriority(child.pid, priority);
    const [exitCode] = await once(child, 'exit');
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

// The release tests read the source maps to see which modules each bundle holds.
const webBuild = runScripts(['build:server', 'build:web -- --source-maps', 'build:compress'], BUILD_PRIORITY);
const nativeBuild = webBuild.then(() => runScripts(['build:native -- --source-maps'], BUILD_PRIORITY));

// One suite at a time: two together could exceed PostgreSQL's default of 100 connections.
await runScripts(['lint', 'typecheck', 'test:node', 'test:native']);
await webBuild;
await runScripts(['test:e2e']);
await nativeBuild;
await runScripts(['test:release']);

console.log(`\n${summaryLines.join('\n')}`);
process.exitCode = failedScripts.length > 0 ? 1 : 0;
