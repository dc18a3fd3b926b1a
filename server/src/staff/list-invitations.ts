import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Invitation } from '@freguesia/core/api/staff';
import type { UserRow } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import { staffInvitations } from './tables';

/** Matches only the contacts that `user` has verified. */
export function isAddressedTo(user: UserRow): SQL {
  const phone = user.isPhoneVerified ? user.phone : null;
  const email = user.isEmailVerified ? user.email : null;
  return sql`(${staffInvitations.phone} = ${phone} or ${staffInvitations.email} = ${email})`;
}

/** The unexpired invitations that match `condition`, newest first. */
export async function listInvitations({ db, clock }: AppContext, condition: SQL): Promise<Invitation[]> {
  const rows = await db
    .select({ invitation: staffInvitations, businessName: businesses.name })
    .from(staffInvitations)
    .innerJoin(businesses, eq(businesses.id, staffInvitations.businessId))
    .where(and(condition, gt(staffInvitations.expiresAt, clock.now())))
    .orderBy(desc(staffInvitations.expiresAt));
  return rows.map(({ invitation, businessName }) => ({
    ...invitation,
    businessName,
    expiresAt: invitation.expiresAt.toISOString(),
  }));
}
