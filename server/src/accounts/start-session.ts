import type { Session } from '@freguesia/core/api/users';
import type { Transaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { readUser } from './read-user';
import { createSession } from './sessions';
import { accessRecords, type UserRow } from './tables';

/** The last step of every way to sign in. Call it only after the caller has proved who they are. */
export async function startSession(
  tx: Transaction,
  user: UserRow,
  ipAddress: string,
  now: Date,
): Promise<Session> {
  if (user.suspendedAt) throw new ApiError('account_suspended', 'The operator suspended this account');
  await tx.insert(accessRecords).values({ userId: user.id, ipAddress, createdAt: now });
  return { token: await createSession(tx, user.id, now), user: await readUser(tx, user.id) };
}
