import { useQueryClient } from '@tanstack/react-query';
import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getApiError } from '@/lib/errors';
import { i18n } from '@/lib/i18n';
import { getStartHref } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { refreshUser, useUser } from './useUser';

/** Detects the user's removal from a business, whose routes then return 404, and notifies them. Mounted once. */
export function useMembershipSync(): void {
  const queryClient = useQueryClient();
  const { memberships } = useUser();
  const previousMemberships = useRef(memberships);
  const isInMerchantArea = useSegments()[0] === 'merchant';
  const isStaff = memberships.some(({ role }) => role === 'staff');

  useEffect(() => {
    if (!isStaff) return undefined;
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (getApiError(event.action.error)?.code === 'not_found') void refreshUser();
    });
  }, [queryClient, isStaff]);

  useEffect(() => {
    const removed = previousMemberships.current.find(
      ({ businessId }) => !memberships.some((membership) => membership.businessId === businessId),
    );
    previousMemberships.current = memberships;
    if (!removed) return;
    showToast(i18n.t('staff.noLongerMember', { name: removed.businessName }), 'info');
    if (memberships.length === 0 && isInMerchantArea) router.dismissTo(getStartHref());
  }, [memberships, isInMerchantArea]);
}
