import { type SQL, sql } from 'drizzle-orm';
import { SECOND_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import type { Worker } from '../jobs/scheduler';
import { sweepClocks } from './tables';

/** Writes only when the offset has changed, so that an idle server writes nothing. */
async function recordSweepClock({ db }: AppContext, workerName: string, sweptUntil: Date): Promise<void> {
  const offset = sql`(${sweptUntil}::timestamptz - now())`;
  await db.execute(sql`
    insert into ${sweepClocks} (worker_name, clock_offset)
    select ${workerName}, ${offset}
    where not exists (
      select from ${sweepClocks}
      where worker_name = ${workerName} and clock_offset - ${offset} between '-30 seconds' and '30 seconds'
    )
    on conflict (worker_name) do update set clock_offset = excluded.clock_offset`);
}

/**
 * A worker that enforces deadlines every second. It records its clock only after a finished sweep, so the
 * audit, which has nothing but the database, never reports a deadline that no server has reached yet.
 */
export function defineSweep(name: string, sweep: (context: AppContext) => Promise<void>): Worker {
  return {
    name,
    intervalMs: SECOND_MS,
    async run(context) {
      const startedAt = context.clock.now();
      await sweep(context);
      await recordSweepClock(context, name, startedAt);
    },
  };
}

/** The current time by the slowest sweep's clock. It runs on when every server has stopped. */
export const serverTime: SQL = sql`(now() + (select coalesce(min(clock_offset), '0') from ${sweepClocks}))`;
