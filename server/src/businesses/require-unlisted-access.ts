import type { SessionUser } from '../accounts/sessions';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { findMemberRole } from './access';

/** A suspended or closed business is 404 to everyone but its members and operators. */
export async function requireUnlistedAccess(
  executor: Executor,
  user: SessionUser | null,
  businessId: string,
): Promise<void> {
  if (user?.isOperator) return;
  requireFound(user && (await findMemberRole(executor, user.id, businessId)), 'Business');
}
