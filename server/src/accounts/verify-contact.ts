import { eq } from 'drizzle-orm';
import type { IdentityProof } from '@freguesia/core/api/accounts';
import type { User } from '@freguesia/core/api/users';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { isUniqueViolation } from '../database/queries';
import { ApiError, createFieldError } from '../http/errors';
import { enforceRateLimit } from '../http/rate-limit';
import { checkCode, consumeCode, enforceCodeLimits, sendCode } from './codes';
import { confirmIdentity } from './confirm-identity';
import { getUser, lockSessionUser } from './find-user';
import { VERIFICATIONS_PER_USER } from './rate-limits';
import { readUser } from './read-user';
import { releaseUnverifiedEmail } from './release-email';
import type { SessionUser } from './sessions';
import { type UserRow, users } from './tables';

async function saveVerifiedPhone(tx: Transaction, user: UserRow, phone: string): Promise<void> {
  await tx
    .update(users)
    .set({ phone, isPhoneVerified: true, isPhoneChangeUnconfirmed: false })
    .where(eq(users.id, user.id));
}

async function saveVerifiedEmail(tx: Transaction, user: UserRow, email: string): Promise<void> {
  if (email !== user.email) await releaseUnverifiedEmail(tx, email);
  await tx.update(users).set({ email, isEmailVerified: true }).where(eq(users.id, user.id));
}

const CONTACT_KINDS = {
  phone: {
    purpose: 'verify_phone',
    channel: 'sms',
    save: saveVerifiedPhone,
    constraint: 'users_verified_phone',
    conflictCode: 'phone_taken',
  },
  email: {
    purpose: 'verify_email',
    channel: 'mail',
    save: saveVerifiedEmail,
    constraint: 'users_email',
    conflictCode: 'email_taken',
  },
} as const;
type ContactKind = keyof typeof CONTACT_KINDS;

/** Sends a code to the account's phone or e-mail, or to a new one that replaces it once verified. */
export async function requestVerificationCode(
  context: AppContext,
  userId: string,
  kind: ContactKind,
  input: IdentityProof & Partial<Record<ContactKind, string>>,
): Promise<void> {
  const { purpose, channel } = CONTACT_KINDS[kind];
  const user = await getUser(context.db, userId);
  const recipient = input[kind] ?? user[kind];
  if (!recipient) throw createFieldError(kind, `Required, because the account has no ${kind}`);
  const isNewContact = recipient !== user[kind] || (kind === 'phone' && user.isPhoneChangeUnconfirmed);
  if (isNewContact) await confirmIdentity(context, userId, input);

  await enforceRateLimit(context, VERIFICATIONS_PER_USER, userId);
  await enforceCodeLimits(context, purpose, recipient);
  await sendCode(context, { purpose, subject: userId, channel, recipient, language: user.language, userId });
}

export async function verifyContact(
  context: AppContext,
  caller: SessionUser,
  kind: ContactKind,
  code: string,
): Promise<User> {
  const { purpose, save, constraint, conflictCode } = CONTACT_KINDS[kind];
  const storedCode = await checkCode(context, { purpose, subject: caller.id }, code);
  try {
    await runTransaction(context.db, async (tx) => {
      const user = await lockSessionUser(tx, caller);
      await consumeCode(tx, storedCode);
      await save(tx, user, storedCode.recipient);
    });
  } catch (error) {
    if (isUniqueViolation(error, constraint))
      throw new ApiError(conflictCode, `Another account has verified this ${kind}`);
    throw error;
  }
  return readUser(context.db, caller.id);
}
