import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** Runs queries: either the pool or one open transaction. */
export type Executor = Omit<NodePgDatabase, 'transaction'>;
export type Database = Executor & { $client: pg.Pool };
export type Transaction = Executor & { $client: pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the row locks of a process that froze or lost its network mid-transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const executorsByClient = new WeakMap<pg.PoolClient, Transaction>();

export function connectDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation takes longer than the largest reports take to run without it.
    options: '-c jit=off',
  });
  // A lost connection emits `error` on its client, and on the pool too if idle. Unhandled, either exits the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'Database connection lost')),
  );
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/**
 * Runs `work` in a transaction. Unlike Drizzle's own, it keeps one executor per connection,
 * so `prepareQuery` works inside it, and it releases the connection when BEGIN fails.
 * `work` must query through `tx` only: waiting for a second connection can exhaust the pool.
 */
export async function runTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = executorsByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  executorsByClient.set(client, tx);
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await work(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
