import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from '../../dev/server/wait-until';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const START_TIMEOUT_MS = 120_000;

/** Starts an npm script in a process group of its own, so that a signal reaches it as Ctrl-C would. */
export function spawnNpmScript(script: string, parameters: string[], environment: Record<string, string>) {
  const child = spawn('npm', ['run', '--silent', script, '--', ...parameters], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const outputChunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => outputChunks.push(chunk));
  const getOutput = () => Buffer.concat(outputChunks).toString();
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output: getOutput() }));

  return {
    processGroupId: Number(child.pid),
    result,
    getOutput,
    waitUntilHealthy(url: string) {
      return waitUntil(
        `${url} answers`,
        () => {
          if (hasExited()) throw new Error(`npm run ${script} exited:\n${getOutput()}`);
          return fetch(`${url}/health`).catch(() => null);
        },
        START_TIMEOUT_MS,
      );
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      if (!hasExited()) process.kill(-Number(child.pid), signal);
      return result;
    },
  };
}

export function runOperatorCommand(databaseUrl: string, ...parameters: string[]) {
  return spawnNpmScript('operator', parameters, { DATABASE_URL: databaseUrl }).result;
}
