import { fork } from 'node:child_process';
import type { ImportOptions } from '@freguesia/core/api/catalog-import';
import { type AppContext, definePerServer } from '../context';
import { ApiError } from '../http/errors';
import { SOURCE_DIRECTORY } from '../paths';
import { createUnparsedFile, type ParsedFile } from './parsed-file';
import { createProblem } from './problems';

const MAX_HEAP_MB = 192;
const PARSE_TIMEOUT_MS = 45_000;
const MAX_QUEUE_LENGTH = 10;
const RETRY_AFTER_SECONDS = 10;

const getParserQueue = definePerServer(() => ({ length: 0, tail: Promise.resolve() as Promise<unknown> }));

function parseInChildProcess(bytes: Buffer, options: ImportOptions): Promise<ParsedFile> {
  return new Promise((resolve, reject) => {
    const child = fork('catalog-import/parser-process.ts', {
      cwd: SOURCE_DIRECTORY,
      execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: PARSE_TIMEOUT_MS,
    });
    child.on('error', reject);
    child.once('message', (parsedFile) => {
      resolve(parsedFile as ParsedFile);
      child.kill();
    });
    // Both the heap limit and the timeout end the process with a signal.
    child.once('exit', (exitCode, signal) => {
      if (signal) resolve(createUnparsedFile(createProblem(1, 'too_large')));
      else reject(new Error(`The spreadsheet parser exited with code ${exitCode}`));
    });
    child.send({ bytes, options });
  });
}

/** Parses one file at a time in a child process, so that no file can stall the server or exhaust its memory. */
export function runParser(context: AppContext, bytes: Buffer, options: ImportOptions): Promise<ParsedFile> {
  const queue = getParserQueue(context);
  if (queue.length >= MAX_QUEUE_LENGTH) {
    throw new ApiError('rate_limited', 'Too many imports are in progress', {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
  queue.length += 1;
  const result = queue.tail
    .then(() => parseInChildProcess(bytes, options))
    .finally(() => (queue.length -= 1));
  queue.tail = Promise.allSettled([result]).then(() => undefined);
  return result;
}
