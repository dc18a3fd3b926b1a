import { hash } from '@node-rs/argon2';
import type { Registration, Session } from '@freguesia/core/api/users';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { readUser } from './read-user';
import { createSession } from './sessions';
import { users } from './tables';

export async function registerUser(
  context: AppContext,
  { password, ...profile }: Registration,
): Promise<Session> {
  const passwordHash = await hash(password);
  const now = context.clock.now();
  return runTransaction(context.db, async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) throw new ApiError('email_taken', 'An account with this email already exists');
    return { token: await createSession(tx, user.id, now), user: await readUser(tx, user.id) };
  });
}
