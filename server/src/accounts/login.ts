import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Credentials, Session } from '@freguesia/core/api/users';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { enforceRateLimit, resetRateLimit } from '../http/rate-limit';
import { findUser, lockUser } from './find-user';
import { LOGINS_PER_EMAIL } from './rate-limits';
import { startSession } from './start-session';
import { users } from './tables';

/** Runs Argon2 once even without `passwordHash`, so that timing does not reveal whether an account exists. */
async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email or password is wrong');
}

export async function signInWithPassword(
  context: AppContext,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<Session> {
  await enforceRateLimit(context, LOGINS_PER_EMAIL, email);
  const passwordHash = (await findUser(context.db, eq(users.email, email)))?.passwordHash;
  if (!(await verifyPassword(passwordHash, password))) throw createCredentialsError();
  await resetRateLimit(context, LOGINS_PER_EMAIL, email);

  return runTransaction(context.db, async (tx) => {
    const user = await lockUser(tx, eq(users.email, email));
    // A reset or deletion may have committed while the password was being verified.
    if (!user || user.passwordHash !== passwordHash) throw createCredentialsError();
    return startSession(tx, user, ipAddress, context.clock.now());
  });
}
