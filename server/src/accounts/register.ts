import { hash } from '@node-rs/argon2';
import type { Registration, Session } from '@freguesia/core/api/users';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { startSession } from './start-session';
import { users } from './tables';

export async function registerUser(
  context: AppContext,
  { password, ...profile }: Registration,
  ipAddress: string,
): Promise<Session> {
  const passwordHash = await hash(password);
  const now = context.clock.now();
  return runTransaction(context.db, async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!user)
      throw new ApiError(
        'email_taken',
        'An account with this email already exists; sign in or reset its password',
      );
    return startSession(tx, user, ipAddress, now);
  });
}
