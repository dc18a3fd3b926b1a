import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError } from '../http/errors';
import type { SessionUser } from './sessions';
import { sessions, type UserRow, users } from './tables';

export function hasVerifiedPhone(phone: string): SQL {
  return sql`(${users.phone} = ${phone} and ${users.isPhoneVerified})`;
}

export async function findUser(executor: Executor, condition: SQL): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(condition);
  return user;
}

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return getOnlyRow(await executor.select().from(users).where(eq(users.id, userId)));
}

/** Serialises changes to one account. Take this lock before touching its codes or sessions. */
export async function lockUser(tx: Transaction, condition: SQL): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(condition).for('no key update');
  return user;
}

/** Locks the caller's account, and throws 401 if the session was revoked while the request was in flight. */
export async function lockSessionUser(tx: Transaction, { id, sessionId }: SessionUser): Promise<UserRow> {
  const user = await lockUser(tx, eq(users.id, id));
  const sessionCount = await tx.$count(sessions, and(eq(sessions.id, sessionId), eq(sessions.userId, id)));
  if (!user || sessionCount === 0) throw new ApiError('unauthenticated', 'The session was revoked');
  return user;
}
