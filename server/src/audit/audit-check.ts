import type { SQL } from 'drizzle-orm';

/** One invariant. Checks restate the rules in SQL on purpose, so that they share no bug with the server. */
export interface AuditCheck {
  name: string;
  /** States the invariant. */
  description: string;
  /** Selects one `id` for each row that breaks the invariant. */
  violations: SQL;
}
