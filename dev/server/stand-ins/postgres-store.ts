import type { Pool } from 'pg';
import type { Store } from './store';

const CREATE_TABLE = `
  CREATE SCHEMA IF NOT EXISTS freguesia_dev;
  CREATE TABLE IF NOT EXISTS freguesia_dev.stand_in_state (key text PRIMARY KEY, value json NOT NULL)`;
const SELECT_VALUES = 'SELECT value FROM freguesia_dev.stand_in_state WHERE starts_with(key, $1)';
const UPSERT_VALUES = `
  INSERT INTO freguesia_dev.stand_in_state SELECT key, value FROM json_each($1)
  ON CONFLICT (key) DO UPDATE SET value = excluded.value`;

/** Creates its table on first use. Writes go in batches, one at a time, so they commit in call order. */
export function createPostgresStore(pool: Pool): Store {
  let tableCreation: Promise<unknown> | undefined;
  let previousWrite: Promise<unknown> = Promise.resolve();
  let nextWrite: Promise<void> | null = null;
  const batch = new Map<string, unknown>();

  function ensureTable(): Promise<unknown> {
    return (tableCreation ??= pool.query(CREATE_TABLE));
  }

  async function writeBatch(): Promise<void> {
    const values = JSON.stringify(Object.fromEntries(batch));
    batch.clear();
    nextWrite = null;
    await ensureTable();
    await pool.query(UPSERT_VALUES, [values]);
  }

  return {
    async list<Value>(keyPrefix: string): Promise<Value[]> {
      await ensureTable();
      const { rows } = await pool.query<{ value: Value }>(SELECT_VALUES, [keyPrefix]);
      return rows.map((row) => row.value);
    },
    set(key: string, value: unknown): Promise<void> {
      batch.set(key, value);
      // A failed batch rejects its own callers and does not block the next one.
      nextWrite ??= previousWrite.then(writeBatch, writeBatch);
      previousWrite = nextWrite;
      return nextWrite;
    },
  };
}
