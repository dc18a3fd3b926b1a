import { fork } from 'node:child_process';
import { type AppContext, definePerServer } from '../context';
import { ApiError } from '../http/errors';
import { SOURCE_DIRECTORY } from '../paths';

const MAX_HEAP_MB = 192;
const TIMEOUT_MS = 45_000;
const MAX_QUEUE_LENGTH = 10;
const RETRY_AFTER_SECONDS = 10;

const getQueue = definePerServer(() => ({ length: 0, tail: Promise.resolve() as Promise<unknown> }));

function requestReply<Reply>(scriptPath: string, message: object): Promise<Reply | null> {
  return new Promise((resolve, reject) => {
    const child = fork(scriptPath, {
      cwd: SOURCE_DIRECTORY,
      execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MB}`, '--max-semi-space-size=2'],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    child.on('error', reject);
    child.once('message', (reply) => {
      resolve(reply as Reply);
      child.kill();
    });
    // Both the heap limit and the timeout end the process with a signal.
    child.once('exit', (exitCode, signal) => {
      if (signal) resolve(null);
      else reject(new Error(`${scriptPath} exited with code ${exitCode}`));
    });
    child.send(message);
  });
}

/**
 * Runs one script at a time, so that no spreadsheet can stall the server or exhaust its memory.
 * Resolves with the script's reply to `message`, or null if it exceeds the heap limit or the timeout.
 */
export function runChildProcess<Reply>(
  context: AppContext,
  scriptPath: string,
  message: object,
): Promise<Reply | null> {
  const queue = getQueue(context);
  if (queue.length >= MAX_QUEUE_LENGTH) {
    throw new ApiError('rate_limited', 'Too many imports and exports are in progress', {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
  queue.length += 1;
  const result = queue.tail
    .then(() => requestReply<Reply>(scriptPath, message))
    .finally(() => (queue.length -= 1));
  queue.tail = Promise.allSettled([result]).then(() => undefined);
  return result;
}
