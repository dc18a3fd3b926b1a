import pg from 'pg';
import { waitUntil } from '../../dev/server/wait-until';
import type { TestServer } from './test-server';

async function countBlockedConnections(server: TestServer) {
  const rows = await server.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length;
}

/**
 * Races two operations with a chosen winner. A third connection holds the order's row lock until both are
 * waiting for it on connections of their own; PostgreSQL then grants it to the one that queued first.
 */
export async function raceOnOrder<First, Second>(
  server: TestServer,
  orderId: string,
  startFirst: () => Promise<First>,
  startSecond: () => Promise<Second>,
) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  try {
    await client.query('begin');
    await client.query('select from orders where id = $1 for no key update', [orderId]);
    const firstResult = startFirst();
    await waitUntil(
      'the first operation is blocked',
      async () => (await countBlockedConnections(server)) >= 1,
    );
    const secondResult = startSecond();
    await waitUntil('both operations are blocked', async () => (await countBlockedConnections(server)) >= 2);
    await client.query('commit');
    return await Promise.all([firstResult, secondResult]);
  } finally {
    await client.end();
  }
}
