import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { SECOND_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';

const BATCH_SIZE = 20;

export interface DueRowQueue {
  table: PgTable & { id: AnyPgColumn };
  /** A row is due when this column is at or before the clock's time. Null means no job. */
  dueAt: AnyPgColumn;
  /** Restricts the queue to part of the table. */
  condition?: SQL;
  /** How long a claim lasts: the delay before a failed or killed job is retried. */
  leaseMs: number;
  /** Must be idempotent, and must end by clearing or rescheduling `dueAt`, or deleting the row. */
  handle(context: AppContext, id: string): Promise<unknown>;
}

/** Claims rows by moving `dueAt` past the lease, so no lock is held while a provider is called. */
async function claimDueRows(context: AppContext, queue: DueRowQueue): Promise<string[]> {
  const { table, dueAt, condition = sql`true`, leaseMs } = queue;
  const now = context.clock.now();
  const { rows } = await context.db.execute<{ id: string }>(sql`
    update ${table} set ${sql.identifier(toSnakeCase(dueAt.name))} = ${new Date(now.getTime() + leaseMs)}
    where ${table.id} = any(array(
      select ${table.id} from ${table} where ${dueAt} <= ${now} and ${condition}
      order by ${dueAt} limit ${BATCH_SIZE} for no key update skip locked
    ))
    returning ${table.id}`);
  return rows.map((row) => row.id);
}

/** Handles every due row, a batch at a time. One row's failure does not stop the others. */
export async function processDueRows(context: AppContext, queue: DueRowQueue): Promise<void> {
  let ids: string[];
  do {
    ids = await claimDueRows(context, queue);
    await Promise.all(
      ids.map((id) =>
        queue
          .handle(context, id)
          .catch((err: unknown) => context.logger.error({ err, id, column: queue.dueAt.name }, 'Job failed')),
      ),
    );
  } while (ids.length === BATCH_SIZE && !context.shutdownSignal.aborted);
}

/** Exponential backoff from 2 seconds after the first failure. */
export function calculateBackoffMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, maxDelayMs);
}
