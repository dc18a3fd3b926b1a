import { verify } from '@node-rs/argon2';
import type { IdentityProof } from '@freguesia/core/api/accounts';
import type { AppContext } from '../context';
import { ApiError, createFieldError } from '../http/errors';
import { enforceRateLimit, resetRateLimit } from '../http/rate-limit';
import { checkCode, consumeCode, enforceCodeLimits, sendCode } from './codes';
import { getUser } from './find-user';
import { PASSWORD_CHECKS_PER_USER } from './rate-limits';

/** Sends the code that `confirmIdentity` takes from an account with no password. */
export async function requestIdentityCode(context: AppContext, userId: string): Promise<void> {
  const { passwordHash, phone, language } = await getUser(context.db, userId);
  if (passwordHash) throw new ApiError('forbidden', 'This account confirms its identity with its password');
  await enforceCodeLimits(context, 'confirm_identity', phone);
  await sendCode(context, {
    purpose: 'confirm_identity',
    subject: userId,
    channel: 'sms',
    recipient: phone,
    language,
    userId,
  });
}

/**
 * Guards a sensitive change against someone who only holds the session. An account with a password must
 * give it, because a session alone can replace that account's phone. Call it outside transactions.
 */
export async function confirmIdentity(
  context: AppContext,
  userId: string,
  { password, code }: IdentityProof,
): Promise<void> {
  const { passwordHash } = await getUser(context.db, userId);
  if (!passwordHash) {
    if (!code) throw createFieldError('code', 'Required, because the account has no password');
    const storedCode = await checkCode(context, { purpose: 'confirm_identity', subject: userId }, code);
    return consumeCode(context.db, storedCode);
  }

  if (!password) throw createFieldError('password', 'Required to confirm this change');
  await enforceRateLimit(context, PASSWORD_CHECKS_PER_USER, userId);
  if (!(await verify(passwordHash, password))) throw new ApiError('wrong_password', 'The password is wrong');
  await resetRateLimit(context, PASSWORD_CHECKS_PER_USER, userId);
}
