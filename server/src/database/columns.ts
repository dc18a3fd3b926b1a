import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType, type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Has no database default: every time comes from the server's clock. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/**
 * The default id of tables that every order writes to. Consecutive rows share index pages, whereas
 * each random id dirties a page of its own, which PostgreSQL then copies whole into its log.
 */
export const timeOrderedUuid: SQL = sql`generate_uuid_v7()`;

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** `column IN (…)` with inline literals, as CHECK constraints and partial indexes need. For constants only. */
export function isOneOf(column: AnyPgColumn, constants: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(constants.map((constant) => `'${constant}'`).join(', '))})`;
}
