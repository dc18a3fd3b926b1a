import { eq } from 'drizzle-orm';
import type { User } from '@freguesia/core/api/users';
import { findCity } from '@freguesia/core/cities';
import { businesses, businessMembers } from '../businesses/tables';
import type { Executor } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { users } from './tables';

export async function readUser(executor: Executor, userId: string): Promise<User> {
  const { passwordHash, ...user } = getOnlyRow(
    await executor.select().from(users).where(eq(users.id, userId)),
  );
  const memberships = await executor
    .select({ businessId: businesses.id, businessName: businesses.name, role: businessMembers.role })
    .from(businessMembers)
    .innerJoin(businesses, eq(businesses.id, businessMembers.businessId))
    .where(eq(businessMembers.userId, userId))
    .orderBy(businessMembers.createdAt);

  const roles: User['roles'] = ['customer'];
  if (memberships.length > 0) roles.push('merchant');
  if (user.isOperator) roles.push('operator');
  return {
    ...user,
    hasPassword: passwordHash !== null,
    roles,
    memberships,
    city: findCity(user.cityId ?? '') ?? null,
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}
