import type { Database } from '../database/connection';

/** One verb of `npm run operator`. */
export interface Command {
  name: string;
  parameterNames: string[];
  summary: string;
  /** Resolves with the process's exit code. */
  run(db: Database, parameters: string[]): Promise<number>;
}

/** A failure that the operator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}
