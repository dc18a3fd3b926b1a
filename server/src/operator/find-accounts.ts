import { and, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { emailSchema } from '@freguesia/core/api/fields';
import type { AccountRecord, DirectorySearch } from '@freguesia/core/api/operator';
import type { Page } from '@freguesia/core/api/pages';
import { normalizePhone } from '@freguesia/core/phone';
import { users } from '../accounts/tables';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';

/** The condition for accounts whose e-mail or phone is `text`, however it was typed. */
export function hasContact(text: string): SQL {
  const email = emailSchema.safeParse(text).data;
  if (email) return eq(users.email, email);
  const phone = normalizePhone(text);
  return phone ? eq(users.phone, phone) : sql`false`;
}

/** Newest first. Deleted accounts are left out. */
export async function findAccounts(
  executor: Executor,
  { q, suspendedOnly, cursor, limit }: DirectorySearch,
): Promise<Page<AccountRecord>> {
  const rows = await executor
    .select()
    .from(users)
    .where(
      and(
        isNull(users.deletionRequestedAt),
        q ? hasContact(q) : undefined,
        suspendedOnly ? isNotNull(users.suspendedAt) : undefined,
        isBeforeTimeCursor(users, cursor),
      ),
    )
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(limit + 1);
  return createPage(rows, limit, getTimeCursorKey, (user) => ({
    ...user,
    isSuspended: user.suspendedAt !== null,
    createdAt: user.createdAt.toISOString(),
  }));
}
