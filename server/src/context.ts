import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { Clock } from './gateways/clock';
import type { Gateways } from './gateways/gateways';
import { memoizeByObject } from './memoize';
import type { ServerSettings } from './settings';

export interface JobRunner {
  /** Runs the named worker now instead of at its next interval. Call it after the commit. */
  wake(workerName: string): void;
  /** Runs `task` without blocking the reply. Failures are logged, and shutdown waits for it. */
  runInBackground(taskName: string, task: () => Promise<unknown>): void;
}

/** The dependencies of every use case. */
export interface AppContext {
  db: Database;
  settings: ServerSettings;
  gateways: Gateways;
  clock: Clock;
  logger: Logger;
  jobs: JobRunner;
  /** Aborts when shutdown starts, so that long polls and loops can end. */
  shutdownSignal: AbortSignal;
}

/** Declares a value, such as a cache, that each server creates on first use. */
export function definePerServer<Value>(
  create: (context: AppContext) => Value,
): (context: AppContext) => Value {
  return memoizeByObject(create);
}
