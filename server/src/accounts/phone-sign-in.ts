import type { PhoneCodeRequest, PhoneSignIn } from '@freguesia/core/api/accounts';
import type { Session } from '@freguesia/core/api/users';
import type { Language } from '@freguesia/core/languages';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rate-limit';
import { checkCode, consumeCode, createInvalidCodeError, enforceCodeLimits, sendCode } from './codes';
import { findUser, hasVerifiedPhone, lockUser } from './find-user';
import { CODES_PER_ADDRESS } from './rate-limits';
import { startSession } from './start-session';
import { type UserRow, users } from './tables';

const DEFAULT_NAMES: Record<Language, string> = { 'pt-BR': 'Cliente', en: 'Customer' };

export async function requestSignInCode(
  context: AppContext,
  { phone, language }: PhoneCodeRequest,
  ipAddress: string,
): Promise<void> {
  await enforceRateLimit(context, CODES_PER_ADDRESS, ipAddress);
  await enforceCodeLimits(context, 'sign_in', phone);
  const user = await findUser(context.db, hasVerifiedPhone(phone));
  await sendCode(context, {
    purpose: 'sign_in',
    subject: phone,
    channel: 'sms',
    recipient: phone,
    language: language ?? user?.language ?? 'pt-BR',
    userId: user?.id ?? null,
  });
}

async function createPhoneUser(
  tx: Transaction,
  { phone, name, requireName, language = 'pt-BR' }: PhoneSignIn,
  now: Date,
): Promise<UserRow> {
  if (!name && requireName)
    throw new ApiError('name_required', 'name is required for a new account; send it with the same code');
  const [user] = await tx
    .insert(users)
    .values({ name: name ?? DEFAULT_NAMES[language], phone, language, isPhoneVerified: true, createdAt: now })
    .onConflictDoNothing()
    .returning();
  // A concurrent request with the same code created the account first.
  if (!user) throw createInvalidCodeError();
  return user;
}

/** Signs in to the account that verified the number. Accounts that only typed it are ignored. */
export async function signInWithPhone(
  context: AppContext,
  input: PhoneSignIn,
  ipAddress: string,
): Promise<Session> {
  const storedCode = await checkCode(context, { purpose: 'sign_in', subject: input.phone }, input.code);
  const now = context.clock.now();
  return runTransaction(context.db, async (tx) => {
    const user =
      (await lockUser(tx, hasVerifiedPhone(input.phone))) ?? (await createPhoneUser(tx, input, now));
    await consumeCode(tx, storedCode);
    return startSession(tx, user, ipAddress, now);
  });
}
