import { rm } from 'node:fs/promises';
import type pg from 'pg';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@freguesia/core/durations';
import { formatMoney } from '@freguesia/core/money';
import { runAudit } from '@freguesia/server/audit/run-audit';
import { connectDatabase, type Database } from '@freguesia/server/database/connection';
import { createLogger } from '@freguesia/server/logger';
import { startStandIns } from '../../dev/server/stand-ins/start-stand-ins';
import { waitUntil } from '../../dev/server/wait-until';
import { createTestDatabase, dropDatabase } from '../support/test-database';
import { bundleServer } from './bundle-server';
import { createFixtures } from './fixtures';
import { injectProviderFaults } from './provider-faults';
import { Random } from './random';
import { ServerCluster } from './server-cluster';
import type { SoakRun } from './run-state';
import { verifyRun } from './verify-run';
import { runWorkload, type WorkloadOptions } from './workload';

const DRAIN_TIMEOUT_MS = 5 * MINUTE_MS;

/** Moves the clock on, with no more faults, until no order, charge or refund has anything left to do. */
async function drainJobs({ cluster, standIns }: SoakRun, pool: pg.Pool) {
  await waitUntil(
    'every job has finished',
    async () => {
      const { rows } = await pool.query(
        `select
          exists (select from payments where reconcile_at <= $1) or exists (select from refunds where due_at <= $1)
            as "hasDueJobs",
          exists (select from payments where reconcile_at <= $1::timestamptz + interval '1 hour')
            or exists (select from refunds where due_at is not null)
            or exists (select from orders where status = 'paid') as "hasJobs"`,
        [standIns.clock.now()],
      );
      const [{ hasDueJobs, hasJobs }] = rows;
      if (hasJobs && !hasDueJobs) cluster.advanceClock(HOUR_MS);
      return !hasJobs;
    },
    DRAIN_TIMEOUT_MS,
  );
}

async function countByColumn(pool: pg.Pool, table: string, column: string) {
  const { rows } = await pool.query(
    `select ${column} as key, count(*)::int from ${table} group by 1 order by 1`,
  );
  return Object.fromEntries(rows.map(({ key, count }) => [key, count]));
}

async function listDeadlocks(pool: pg.Pool) {
  const { rows } = await pool.query(
    'select deadlocks from pg_stat_database where datname = current_database() and deadlocks > 0',
  );
  return rows.map(({ deadlocks }) => `PostgreSQL detected ${deadlocks}`);
}

async function runAndVerify(run: SoakRun, db: Database, options: WorkloadOptions) {
  const pool = db.$client;
  const providerFaults = injectProviderFaults(run.standIns, new Random(options.seed, 'providers'));
  const { terminatedConnectionCount } = await runWorkload(run, pool, options);
  await providerFaults.stop();
  await drainJobs(run, pool);

  const { providerCents, failures } = await verifyRun(run, pool);
  const failedChecks = (await runAudit(db)).filter((result) => result.violationCount > 0);
  return {
    figures: {
      'Orders placed': run.records.length,
      'Final statuses': await countByColumn(pool, 'orders', 'status'),
      'Placements refused': run.refusalCounts,
      Refunds: await countByColumn(pool, 'refunds', 'reason'),
      SIGKILLs: run.cluster.killCount,
      'Connections killed': terminatedConnectionCount,
      'Provider faults': providerFaults.getFaultCount(),
      'Requests retried': run.cluster.retryCount,
      Captured: formatMoney(providerCents.captured),
      Refunded: formatMoney(providerCents.refunded),
      Reversed: formatMoney(providerCents.reversed),
    },
    failures: {
      ...failures,
      Deadlocks: await listDeadlocks(pool),
      'Failed audit checks': failedChecks.map(({ name, sampleIds }) => `${name}: ${sampleIds}`),
    },
    loggedErrorCounts: run.cluster.loggedErrorCounts,
  };
}

/** Runs on loopback, on a database of its own. Every list in the report's `failures` must be empty. */
export async function runSoak(options: WorkloadOptions) {
  const bundlePath = await bundleServer();
  const databaseUrl = await createTestDatabase();
  // One connection, which is the only one that the workload does not terminate.
  const db = connectDatabase(databaseUrl, 1, createLogger('silent'));
  const standIns = await startStandIns({ port: 0 });
  const cluster = new ServerCluster(bundlePath, databaseUrl, standIns);
  try {
    await cluster.start();
    const firstSlotMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + 6 * DAY_MS;
    const run: SoakRun = {
      cluster,
      standIns,
      fixtures: await createFixtures(
        { url: cluster.getNextUrl() },
        db.$client,
        options.orderCount,
        options.concurrency,
      ),
      slots: [new Date(firstSlotMs), new Date(firstSlotMs + HOUR_MS)],
      records: [],
      refusalCounts: {},
      isTemporaryStaffRemoved: false,
      unexpectedReplies: [],
    };
    return await runAndVerify(run, db, options);
  } finally {
    await cluster.stop();
    await standIns.stop();
    await db.$client.end();
    await dropDatabase(databaseUrl);
    await rm(bundlePath);
  }
}
