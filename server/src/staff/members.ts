import { and, eq, inArray } from 'drizzle-orm';
import type { Member } from '@freguesia/core/api/staff';
import { MERCHANT_NOTIFICATION_KINDS } from '@freguesia/core/notification-kinds';
import { users } from '../accounts/tables';
import { requirePermission } from '../businesses/access';
import { businessMembers } from '../businesses/tables';
import { type Database, type Executor, runTransaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { notifications } from '../notifications/tables';

/** The owner, then the staff in the order that they joined. */
export async function listMembers(executor: Executor, businessId: string): Promise<Member[]> {
  const rows = await executor
    .select({
      userId: users.id,
      name: users.name,
      role: businessMembers.role,
      createdAt: businessMembers.createdAt,
    })
    .from(businessMembers)
    .innerJoin(users, eq(users.id, businessMembers.userId))
    .where(eq(businessMembers.businessId, businessId))
    .orderBy(businessMembers.role, businessMembers.createdAt);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** The owner removes any staff member, and staff remove themselves. The owner cannot be removed. */
export async function removeStaffMember(
  db: Database,
  callerId: string,
  businessId: string,
  userId: string,
): Promise<void> {
  if (userId !== callerId) await requirePermission(db, callerId, businessId, 'manage_staff');
  await runTransaction(db, async (tx) => {
    const [member] = await tx
      .delete(businessMembers)
      .where(
        and(
          eq(businessMembers.businessId, businessId),
          eq(businessMembers.userId, userId),
          eq(businessMembers.role, 'staff'),
        ),
      )
      .returning();
    requireFound(member, 'Staff member');
    // They describe the business's orders, and some may still be queued for push or SMS.
    await tx
      .delete(notifications)
      .where(
        and(
          eq(notifications.userId, userId),
          eq(notifications.businessId, businessId),
          inArray(notifications.kind, MERCHANT_NOTIFICATION_KINDS),
        ),
      );
  });
}
