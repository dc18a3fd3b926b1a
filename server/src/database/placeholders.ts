import { type SQL, sql } from 'drizzle-orm';

/**
 * One placeholder per column, named after it, for a prepared INSERT or UPDATE. Values reach node-postgres
 * unencoded, because Drizzle's column encoders mishandle null; so serialise a JSON array before passing it.
 */
export function createPlaceholders<const Name extends string>(names: readonly Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<Name, SQL>;
}
