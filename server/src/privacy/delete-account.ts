import { eq } from 'drizzle-orm';
import type { User } from '@freguesia/core/api/users';
import { lockUser } from '../accounts/find-user';
import { readUser } from '../accounts/read-user';
import { revokeCredentials } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { businessMembers } from '../businesses/tables';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { isAddressedTo } from '../staff/list-invitations';
import { staffInvitations } from '../staff/tables';
import { closeBusinesses } from './close-businesses';
import { erasureWorker } from './erasure-worker';

/** Ends the account at once, frees its phone and e-mail for a new one, and schedules the erasure. */
export async function deleteAccount(context: AppContext, userId: string): Promise<User> {
  // A transaction of its own: holding a business's lock while deleting devices could deadlock with an order.
  await closeBusinesses(context, userId);

  const now = context.clock.now();
  const deletedUser = await runTransaction(context.db, async (tx) => {
    const user = requireFound(await lockUser(tx, eq(users.id, userId)), 'User');
    await revokeCredentials(tx, userId);
    await tx.delete(staffInvitations).where(isAddressedTo(user));
    await tx.delete(businessMembers).where(eq(businessMembers.userId, userId));
    await tx
      .update(users)
      .set({
        deletionRequestedAt: now,
        erasureDueAt: now,
        email: null,
        isEmailVerified: false,
        isPhoneVerified: false,
        passwordHash: null,
        isOperator: false,
      })
      .where(eq(users.id, userId));
    return readUser(tx, userId);
  });
  context.jobs.wake(erasureWorker.name);
  return deletedUser;
}
