import { and, eq, type SQL, sql } from 'drizzle-orm';
import { hasPermission, type MemberRole, type Permission } from '@freguesia/core/permissions';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { ApiError, requireFound } from '../http/errors';
import { businesses, businessMembers } from './tables';

/** The condition for businesses that customers can see and order from. */
export const isBusinessListed: SQL = sql`(${businesses.suspendedAt} is null and ${businesses.closedAt} is null)`;

const memberRoleQuery = prepareQuery((executor) =>
  executor
    .select({ role: businessMembers.role })
    .from(businessMembers)
    .where(
      and(
        eq(businessMembers.businessId, sql.placeholder('businessId')),
        eq(businessMembers.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('find_member_role'),
);

export async function findMemberRole(
  executor: Executor,
  userId: string,
  businessId: string,
): Promise<MemberRole | undefined> {
  const [member] = await memberRoleQuery(executor).execute({ userId, businessId });
  return member?.role;
}

/** Throws 404 for someone outside the business, and 403 for a member whose role lacks `permission`. */
export async function requirePermission(
  executor: Executor,
  userId: string,
  businessId: string,
  permission: Permission,
): Promise<MemberRole> {
  const role = requireFound(await findMemberRole(executor, userId, businessId), 'Business');
  if (!hasPermission(role, permission))
    throw new ApiError('forbidden', `The ${role} role lacks the ${permission} permission`);
  return role;
}

/** Throws 404 unless customers can see the business. */
export async function requireListedBusiness(executor: Executor, businessId: string): Promise<void> {
  const [business] = await executor
    .select({ id: businesses.id })
    .from(businesses)
    .where(and(eq(businesses.id, businessId), isBusinessListed));
  requireFound(business, 'Business');
}
