import { fork } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '../../dev/server/free-port';
import type { TestServer } from './test-server';

/** Starts another server on the same database, in a process of its own. It uses the system clock and sends no mail. */
export async function forkReplica({ databaseUrl, standIns }: TestServer) {
  const env = {
    ...process.env,
    ...standIns.environment,
    DATABASE_URL: databaseUrl,
    PORT: String(await findFreePort()),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(await findFreePort()),
    SMTP_FROM: 'freguesia@example.test',
  };
  const child = fork(new URL('replica-main.ts', import.meta.url), { env, execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') throw new Error(`The replica exited with code ${url} before listening`);
  return {
    url,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
