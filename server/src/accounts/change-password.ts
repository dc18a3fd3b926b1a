import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { PasswordChange } from '@freguesia/core/api/accounts';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { confirmIdentity } from './confirm-identity';
import { lockSessionUser } from './find-user';
import { revokeCredentials, type SessionUser } from './sessions';
import { users } from './tables';

/** Signs every other device out. */
export async function changePassword(
  context: AppContext,
  caller: SessionUser,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await confirmIdentity(context, caller.id, { password: currentPassword });
  const passwordHash = await hash(newPassword);
  await runTransaction(context.db, async (tx) => {
    await lockSessionUser(tx, caller);
    await tx.update(users).set({ passwordHash }).where(eq(users.id, caller.id));
    await revokeCredentials(tx, caller.id, caller.sessionId);
  });
}
