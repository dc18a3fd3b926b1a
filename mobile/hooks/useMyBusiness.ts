import type { Business } from '@freguesia/core/api/businesses';
import type { User } from '@freguesia/core/api/users';
import { hasPermission, type Permission } from '@freguesia/core/permissions';
import type { UseQueryResult } from '@tanstack/react-query';
import { preferencesStore } from '@/lib/preferences';
import { useBusiness } from './useBusiness';
import { useStore } from './useStore';
import { useUser } from './useUser';

type Membership = User['memberships'][number];

function useOptionalMembership(): Membership | undefined {
  const { memberships } = useUser();
  const { businessId } = useStore(preferencesStore);
  return memberships.find((membership) => membership.businessId === businessId) ?? memberships[0];
}

/** The selected business and the user's role in it, for screens behind the membership guard. */
export function useMembership(): Membership {
  const membership = useOptionalMembership();
  if (!membership) throw new Error('useMembership requires a user who belongs to a business.');
  return membership;
}

/** The selected business among those that the user owns or works at. Disabled when there is none. */
export function useMyBusiness(options?: { refetchInterval?: number }): UseQueryResult<Business> {
  return useBusiness(useOptionalMembership()?.businessId, options);
}

export function usePermission(permission: Permission): boolean {
  const membership = useOptionalMembership();
  return membership !== undefined && hasPermission(membership.role, permission);
}
