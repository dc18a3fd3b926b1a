import { and, eq, not } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { users } from './tables';

/**
 * Frees `email`, which someone has just proved, from an account that only typed it and has a verified phone.
 * That account belongs to whoever holds the phone, and now signs in by code. Returns whether there was one.
 */
export async function releaseUnverifiedEmail(tx: Transaction, email: string): Promise<boolean> {
  const { rowCount } = await tx
    .update(users)
    .set({ email: null, passwordHash: null })
    .where(and(eq(users.email, email), not(users.isEmailVerified), users.isPhoneVerified));
  return rowCount === 1;
}
