import { and, eq, gt } from 'drizzle-orm';
import type { User } from '@freguesia/core/api/users';
import { lockSessionUser } from '../accounts/find-user';
import { readUser } from '../accounts/read-user';
import type { SessionUser } from '../accounts/sessions';
import { businessMembers } from '../businesses/tables';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { isAddressedTo } from './list-invitations';
import { staffInvitations } from './tables';

/** Deletes the caller's invitation and returns its business's id. */
async function consumeInvitation(
  tx: Transaction,
  caller: SessionUser,
  invitationId: string,
  now: Date,
): Promise<string> {
  const user = await lockSessionUser(tx, caller);
  const [invitation] = await tx
    .delete(staffInvitations)
    .where(
      and(eq(staffInvitations.id, invitationId), gt(staffInvitations.expiresAt, now), isAddressedTo(user)),
    )
    .returning();
  return requireFound(invitation, 'Invitation').businessId;
}

export function acceptInvitation(
  { db, clock }: AppContext,
  caller: SessionUser,
  invitationId: string,
): Promise<User> {
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    const businessId = await consumeInvitation(tx, caller, invitationId, now);
    await tx
      .insert(businessMembers)
      .values({ businessId, userId: caller.id, role: 'staff', createdAt: now })
      .onConflictDoNothing();
    return readUser(tx, caller.id);
  });
}

export async function declineInvitation(
  { db, clock }: AppContext,
  caller: SessionUser,
  invitationId: string,
): Promise<void> {
  await runTransaction(db, (tx) => consumeInvitation(tx, caller, invitationId, clock.now()));
}
