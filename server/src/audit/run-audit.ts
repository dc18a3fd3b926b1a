import { sql } from 'drizzle-orm';
import { type Database, runTransaction, type Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import type { AuditCheck } from './audit-check';
import { deadlineChecks } from './deadline-checks';
import { historyChecks } from './history-checks';
import { moneyChecks } from './money-checks';
import { payoutChecks } from './payout-checks';
import { pricingChecks } from './pricing-checks';
import { reservationChecks } from './reservation-checks';

const AUDIT_CHECKS: AuditCheck[] = [
  ...pricingChecks,
  ...moneyChecks,
  ...payoutChecks,
  ...historyChecks,
  ...reservationChecks,
  ...deadlineChecks,
];

export interface AuditResult extends Pick<AuditCheck, 'name' | 'description'> {
  violationCount: number;
  /** The ids of the first five violations. */
  sampleIds: string[];
  durationMs: number;
}

async function runCheck(tx: Transaction, { violations, ...check }: AuditCheck): Promise<AuditResult> {
  const startMs = performance.now();
  const { rows } = await tx.execute<Pick<AuditResult, 'violationCount' | 'sampleIds'>>(sql`
    select count(*)::int as "violationCount", coalesce((array_agg(id::text))[1:5], '{}') as "sampleIds"
    from (${violations}) violations`);
  return { ...check, ...getOnlyRow(rows), durationMs: performance.now() - startMs };
}

/** Runs every check on one read-only snapshot, so it is safe and exact while servers keep writing. */
export function runAudit(db: Database): Promise<AuditResult[]> {
  return runTransaction(db, async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    // Joins over every order stay in memory. JIT compilation costs these statements more than it saves.
    await tx.execute(sql`set local work_mem = '128MB'; set local jit = off`);
    const results: AuditResult[] = [];
    for (const check of AUDIT_CHECKS) results.push(await runCheck(tx, check));
    return results;
  });
}
