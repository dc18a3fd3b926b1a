import type pg from 'pg';

const RESCHEDULE_STATEMENTS = [
  "update payments set reconcile_at = $1 where reconcile_at > $1 and status in ('open', 'processing')",
  'update refunds set due_at = $1 where due_at > $1',
  'update outgoing_messages set send_at = $1 where send_at > $1',
  'update users set erasure_due_at = $1 where erasure_due_at > $1',
];

/** Makes polls, retries and leases due at `now`. After the clock moves back, they would wait for it to catch up. */
export async function rescheduleJobs(pool: pg.Pool, now: Date): Promise<void> {
  for (const statement of RESCHEDULE_STATEMENTS) await pool.query(statement, [now]);
}
