import { hash, randomInt } from 'node:crypto';
import { hashRaw } from '@node-rs/argon2';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { CODE_LENGTH, CODE_LIFETIME_MS } from '@freguesia/core/codes';
import type { Language } from '@freguesia/core/languages';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rate-limit';
import { consumeSmsQuota } from '../messages/sms-quota';
import { type CodePurpose, formatCodeMessage } from './code-texts';
import { CODES_PER_RECIPIENT } from './rate-limits';
import { type OneTimeCodeRow, oneTimeCodes } from './tables';

const MAX_FAILURE_COUNT = 5;

/** A code is valid for one purpose and one subject: a phone or e-mail before sign-in, a user id after. */
export interface CodeScope {
  purpose: CodePurpose;
  subject: string;
}

export interface CodeDelivery extends CodeScope {
  channel: 'sms' | 'mail';
  recipient: string;
  language: Language;
  userId: string | null;
}

function createKey({ purpose, subject }: CodeScope): string {
  return hash('sha256', `${purpose}:${subject}`, 'base64url');
}

/** Argon2, because a fast hash of six digits can be reversed well within the code's lifetime. */
async function hashCode(key: string, code: string): Promise<string> {
  return (await hashRaw(code, { salt: Buffer.from(key) })).toString('base64url');
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong, expired or already used');
}

/** Counted per purpose, so that verification codes cannot use up the number's sign-in codes. */
export async function enforceCodeLimits(
  context: AppContext,
  purpose: CodePurpose,
  recipient: string,
): Promise<void> {
  for (const limit of CODES_PER_RECIPIENT) await enforceRateLimit(context, limit, `${purpose}:${recipient}`);
}

/** Replaces the scope's code. It bypasses the message queue, which would store the code in clear text. */
export async function sendCode(context: AppContext, delivery: CodeDelivery): Promise<void> {
  const { db, gateways, clock } = context;
  const { purpose, channel, recipient, language, userId } = delivery;
  const gateway = gateways[channel];
  if (!gateway) throw new ApiError('sms_unavailable', 'This server has no SMS gateway');
  if (channel === 'sms' && !(await consumeSmsQuota(context, 'code')))
    throw new ApiError('sms_unavailable', 'The daily limit on SMS codes is exhausted');

  const key = createKey(delivery);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: await hashCode(key, code),
    userId,
    recipient,
    failureCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MS),
  };
  await db
    .insert(oneTimeCodes)
    .values({ key, ...values })
    .onConflictDoUpdate({ target: oneTimeCodes.key, set: values });
  await gateway.send({ to: recipient, ...formatCodeMessage(purpose, language, code) });
}

/**
 * Throws unless `code` is the scope's current code, which stays valid until `consumeCode`. One statement
 * compares and counts, outside any transaction, so neither concurrency nor a rollback yields extra tries.
 */
export async function checkCode(
  { db, clock }: AppContext,
  scope: CodeScope,
  code: string,
): Promise<OneTimeCodeRow> {
  const key = createKey(scope);
  const codeHash = await hashCode(key, code);
  const [storedCode] = await db
    .update(oneTimeCodes)
    .set({ failureCount: sql`${oneTimeCodes.failureCount} + (${oneTimeCodes.codeHash} <> ${codeHash})::int` })
    .where(
      and(
        eq(oneTimeCodes.key, key),
        gt(oneTimeCodes.expiresAt, clock.now()),
        lt(oneTimeCodes.failureCount, MAX_FAILURE_COUNT),
      ),
    )
    .returning();
  if (storedCode?.codeHash !== codeHash) throw createInvalidCodeError();
  return storedCode;
}

/** Of concurrent requests that passed `checkCode`, exactly one gets past this. */
export async function consumeCode(executor: Executor, { key, codeHash }: OneTimeCodeRow): Promise<void> {
  const { rowCount } = await executor
    .delete(oneTimeCodes)
    .where(and(eq(oneTimeCodes.key, key), eq(oneTimeCodes.codeHash, codeHash)));
  if (!rowCount) throw createInvalidCodeError();
}
