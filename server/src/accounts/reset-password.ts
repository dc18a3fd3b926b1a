import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { PasswordReset } from '@freguesia/core/api/accounts';
import type { Session } from '@freguesia/core/api/users';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { resetRateLimit } from '../http/rate-limit';
import { checkCode, consumeCode, createInvalidCodeError, enforceCodeLimits, sendCode } from './codes';
import { findUser, lockUser } from './find-user';
import { LOGINS_PER_EMAIL } from './rate-limits';
import { releaseUnverifiedEmail } from './release-email';
import { revokeCredentials } from './sessions';
import { startSession } from './start-session';
import { users } from './tables';

/** Looks the account up in the background, so that neither the reply nor its timing reveals whether it exists. */
export async function requestPasswordReset(context: AppContext, email: string): Promise<void> {
  await enforceCodeLimits(context, 'reset_password', email);
  context.jobs.runInBackground('password-reset-code', async () => {
    const user = await findUser(context.db, eq(users.email, email));
    if (!user) return;
    await sendCode(context, {
      purpose: 'reset_password',
      subject: email,
      channel: 'mail',
      recipient: email,
      language: user.language,
      userId: user.id,
    });
  });
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: PasswordReset,
  ipAddress: string,
): Promise<Session> {
  const storedCode = await checkCode(context, { purpose: 'reset_password', subject: email }, code);
  const passwordHash = await hash(password);
  const session = await runTransaction(context.db, async (tx) => {
    const user = await lockUser(tx, eq(users.email, email));
    if (!user) throw createInvalidCodeError();
    await consumeCode(tx, storedCode);
    if (await releaseUnverifiedEmail(tx, email)) return null;

    await tx.update(users).set({ passwordHash, isEmailVerified: true }).where(eq(users.id, user.id));
    await revokeCredentials(tx, user.id);
    return startSession(tx, user, ipAddress, context.clock.now());
  });

  await resetRateLimit(context, LOGINS_PER_EMAIL, email);
  if (!session)
    throw new ApiError(
      'email_released',
      'The account never verified this email and signs in by phone; the email is now free to register',
    );
  return session;
}
