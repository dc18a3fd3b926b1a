import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idSchema, instantInputSchema } from '@freguesia/core/api/fields';
import type { Page } from '@freguesia/core/api/pages';
import { createFieldError } from './errors';

export const timeCursorSchema = z.tuple([instantInputSchema, idSchema]);

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'Expected the nextCursor of an earlier page');
  }
}

/** `rows` were fetched with `limit + 1`; the extra row shows that another page exists. */
export function createPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  getCursorKey: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow ? encodeCursor(getCursorKey(lastRow)) : null,
  };
}

/** The cursor key for lists ordered by `createdAt DESC, id DESC`. */
export function getTimeCursorKey(row: { createdAt: Date; id: string }): [string, string] {
  return [row.createdAt.toISOString(), row.id];
}

/** The condition for rows that follow a `getTimeCursorKey` cursor, newest first. */
export function isBeforeTimeCursor(
  table: { createdAt: AnyPgColumn; id: AnyPgColumn },
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  const [createdAt, id] = decodeCursor(cursor, timeCursorSchema);
  return sql`(${table.createdAt}, ${table.id}) < (${new Date(createdAt)}, ${id})`;
}
