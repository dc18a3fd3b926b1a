import type pg from 'pg';

/** A database that has this schema holds sample accounts with published passwords. */
export const DEVELOPMENT_SCHEMA = 'freguesia_dev';

export async function hasDevelopmentMarker(client: pg.Pool): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_namespace where nspname = $1', [
    DEVELOPMENT_SCHEMA,
  ]);
  return rowCount === 1;
}
