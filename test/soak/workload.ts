import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { MINUTE_MS } from '@freguesia/core/durations';
import { waitUntil } from '../../dev/server/wait-until';
import { runCustomerScenario } from './customer-scenario';
import { runFulfilmentScenario } from './fulfilment-scenario';
import { Random } from './random';
import type { SoakRun } from './run-state';

const CLOCK_TICK_MS = 100;
const PROGRESS_TIMEOUT_MS = 5 * MINUTE_MS;

export interface WorkloadOptions {
  seed: number;
  orderCount: number;
  killCount: number;
  /** The number of orders in flight. */
  concurrency: number;
  /** The clock's top speed as a multiple of real time, so that deadlines pass during the run. */
  clockRate: number;
}

async function terminateConnections(pool: pg.Pool) {
  const { rows } = await pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
  return rows.length;
}

async function removeTemporaryStaff(run: SoakRun) {
  for (const { owner, business, temporaryStaff } of run.fixtures.shops)
    await run.cluster.sendRequest(owner.token, {
      method: 'DELETE',
      path: `/businesses/${business.id}/staff/${temporaryStaff.user.id}`,
    });
  run.isTemporaryStaffRemoved = true;
}

/** Spreads the kills evenly over the orders, and terminates every database connection between each two. */
async function injectCrashes(run: SoakRun, pool: pg.Pool, { orderCount, killCount }: WorkloadOptions) {
  const waitForProgress = (round: number) =>
    waitUntil(
      `round ${round} is reached`,
      () => run.records.length >= (round * orderCount) / (killCount + 1),
      PROGRESS_TIMEOUT_MS,
    );

  let terminatedConnectionCount = 0;
  for (let round = 1; round <= killCount; round += 1) {
    await waitForProgress(round - 0.5);
    terminatedConnectionCount += await terminateConnections(pool);
    await waitForProgress(round);
    if (round === Math.ceil(killCount / 2)) await removeTemporaryStaff(run);
    await run.cluster.killAndRestartServer();
  }
  return terminatedConnectionCount;
}

/** Each tick waits for a server's reply, so a slow machine slows the clock instead of expiring every order. */
async function runClock({ cluster, standIns }: SoakRun, clockRate: number, isFinished: () => boolean) {
  while (!isFinished()) {
    await Promise.all([sleep(CLOCK_TICK_MS), cluster.sendRequest('', { method: 'GET', path: '/ready' })]);
    cluster.advanceClock(CLOCK_TICK_MS * (clockRate - 1));
    standIns.setApiUrl(cluster.getNextUrl());
  }
}

/** Places orders until there are `orderCount` and the last kill has happened, so every kill is under load. */
export async function runWorkload(run: SoakRun, pool: pg.Pool, options: WorkloadOptions) {
  let scenarioCount = 0;
  async function runScenarios() {
    while (run.records.length < options.orderCount || run.cluster.killCount < options.killCount) {
      scenarioCount += 1;
      const random = new Random(options.seed, `order ${scenarioCount}`);
      const paidRecord = await runCustomerScenario(run, random);
      if (paidRecord) await runFulfilmentScenario(run, random, paidRecord);
    }
  }

  let isFinished = false;
  const scenarios = Promise.all(Array.from({ length: options.concurrency }, runScenarios));
  const [terminatedConnectionCount] = await Promise.all([
    injectCrashes(run, pool, options),
    runClock(run, options.clockRate, () => isFinished),
    scenarios.finally(() => (isFinished = true)),
  ]);
  return { terminatedConnectionCount };
}
