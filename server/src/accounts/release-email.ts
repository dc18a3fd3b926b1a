import { and, eq, not, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { users } from './tables';

/** Takes `email` from an account that only typed it, after its real owner has proved it. */
export async function releaseUnverifiedEmail(tx: Transaction, email: string): Promise<void> {
  await tx
    .update(users)
    .set({
      email: null,
      // The password can no longer be reset, so an account with a verified phone switches to codes.
      passwordHash: sql`case when not ${users.isPhoneVerified} then ${users.passwordHash} end`,
    })
    .where(and(eq(users.email, email), not(users.isEmailVerified)));
}
