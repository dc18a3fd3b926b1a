import { and, eq, lte, sql } from 'drizzle-orm';
import type { Invitation, InvitationInput } from '@freguesia/core/api/staff';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import { findUser, hasVerifiedPhone } from '../accounts/find-user';
import { users } from '../accounts/tables';
import { businesses, businessMembers } from '../businesses/tables';
import type { AppContext } from '../context';
import { type Executor, runTransaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { ApiError, requireFound } from '../http/errors';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import type { Worker } from '../jobs/scheduler';
import { notifyUser } from '../notifications/notify-user';
import { staffInvitations } from './tables';

const INVITATION_LIFETIME_MS = 7 * DAY_MS;
const INVITATIONS_PER_BUSINESS: RateLimit = { name: 'invitation', maxCount: 200, windowMs: DAY_MS };

async function notifyInvitee(context: AppContext, { phone, email }: Invitation): Promise<void> {
  const invitee = await findUser(
    context.db,
    phone ? hasVerifiedPhone(phone) : sql`${users.email} = ${email} and ${users.isEmailVerified}`,
  );
  if (!invitee) return;
  await notifyUser(context, context.db, {
    userId: invitee.id,
    texts: {
      'pt-BR': {
        title: 'Convite para uma equipe',
        body: 'Uma loja convidou você para a equipe. Responda no seu Perfil.',
      },
      en: { title: 'Staff invitation', body: 'A business invited you to its staff. Answer in your Profile.' },
    },
  });
}

/** Inviting the same contact again renews the invitation. */
export async function sendInvitation(
  context: AppContext,
  businessId: string,
  contact: InvitationInput,
): Promise<Invitation> {
  await enforceRateLimit(context, INVITATIONS_PER_BUSINESS, businessId);
  const expiresAt = new Date(context.clock.now().getTime() + INVITATION_LIFETIME_MS);
  const invitation = await runTransaction(context.db, async (tx) => {
    const business = getOnlyRow(
      await tx.select().from(businesses).where(eq(businesses.id, businessId)).for('no key update'),
    );
    const rows = await tx
      .insert(staffInvitations)
      .values({ ...contact, businessId, expiresAt })
      .onConflictDoUpdate({
        target: [
          contact.phone ? staffInvitations.phone : staffInvitations.email,
          staffInvitations.businessId,
        ],
        set: { expiresAt },
      })
      .returning();

    const invitationCount = await tx.$count(staffInvitations, eq(staffInvitations.businessId, businessId));
    const memberCount = await tx.$count(businessMembers, eq(businessMembers.businessId, businessId));
    if (invitationCount + memberCount > LIMITS.staffPerBusiness)
      throw new ApiError(
        'limit_reached',
        `A business has at most ${LIMITS.staffPerBusiness} members and invitations`,
      );
    return { ...getOnlyRow(rows), businessName: business.name, expiresAt: expiresAt.toISOString() };
  });
  // In the background, so that the reply's timing does not reveal whether the contact has an account.
  context.jobs.runInBackground('invitation-notification', () => notifyInvitee(context, invitation));
  return invitation;
}

export async function revokeInvitation(
  executor: Executor,
  businessId: string,
  invitationId: string,
): Promise<void> {
  const [invitation] = await executor
    .delete(staffInvitations)
    .where(and(eq(staffInvitations.id, invitationId), eq(staffInvitations.businessId, businessId)))
    .returning();
  requireFound(invitation, 'Invitation');
}

export const invitationCleanupWorker: Worker = {
  name: 'invitation-cleanup',
  intervalMs: HOUR_MS,
  run: ({ db, clock }) => db.delete(staffInvitations).where(lte(staffInvitations.expiresAt, clock.now())),
};
