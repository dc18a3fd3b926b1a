import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { memoizeByObject } from '../memoize';
import type { Executor } from './connection';

const UNIQUE_VIOLATION = '23505';
/** Socket errors, and the SQLSTATEs for connection failure, shutdown and too many connections. */
const UNAVAILABLE_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|57P0.|53300)$/;
/** node-postgres gives these failures no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered|connect ENOENT)/;

/** Builds a prepared statement once per executor, so that it runs inside the caller's transaction. */
export function prepareQuery<Query>(build: (executor: Executor) => Query): (executor: Executor) => Query {
  return memoizeByObject(build);
}

/** The row of a statement that always returns one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}`);
  return row;
}

/** Drizzle wraps the driver's error as `cause`. */
function unwrapError(error: unknown): unknown {
  return error instanceof Error && error.cause instanceof Error ? error.cause : error;
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  const cause = unwrapError(error);
  return (
    cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION && cause.constraint === constraint
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapError(error);
  if (!(cause instanceof Error)) return false;
  return (
    ('code' in cause && UNAVAILABLE_CODE_PATTERN.test(String(cause.code))) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(cause.message)
  );
}

/** `column = ANY(parameter)`. The subquery hides the array from the planner, which then plans only once. */
export function isInArrayParameter(column: AnyPgColumn, parameterName: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(parameterName)}::${arrayType})::${arrayType})`;
}
