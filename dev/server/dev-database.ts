import type pg from 'pg';
import { DEVELOPMENT_SCHEMA, hasDevelopmentMarker } from '@freguesia/server/database/development-marker';
import { SetupError } from './local-postgres';

const SEED_MARKER_TABLE = `${DEVELOPMENT_SCHEMA}.seed_completed`;

async function hasRows(pool: pg.Pool): Promise<boolean> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables where schemaname <> 'drizzle'",
  );
  for (const { name } of tables) {
    if ((await pool.query(`select from ${name} limit 1`)).rowCount) return true;
  }
  return false;
}

/** Marks an empty database as ours, and refuses one that holds anyone else's data. Returns whether it needs seeding. */
export async function claimDevDatabase(pool: pg.Pool): Promise<{ needsSeed: boolean }> {
  if (!(await hasDevelopmentMarker(pool))) {
    if (await hasRows(pool)) {
      throw new SetupError(
        'This database holds data that `npm run dev` did not create. Set DATABASE_URL to an empty database.',
      );
    }
    await pool.query(`create schema ${DEVELOPMENT_SCHEMA}`);
    return { needsSeed: true };
  }

  const { rowCount } = await pool.query('select where to_regclass($1) is not null', [SEED_MARKER_TABLE]);
  if (rowCount) return { needsSeed: false };
  // The first seed was interrupted, so the database holds nothing but part of the sample data.
  await pool.query(`
    drop schema if exists public, drizzle, ${DEVELOPMENT_SCHEMA} cascade;
    create schema public;
    create schema ${DEVELOPMENT_SCHEMA}`);
  return { needsSeed: true };
}

export async function markSeedCompleted(pool: pg.Pool): Promise<void> {
  await pool.query(`create table ${SEED_MARKER_TABLE} ()`);
}
