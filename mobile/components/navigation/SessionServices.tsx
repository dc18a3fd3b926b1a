import { lazy, Suspense, type ReactNode } from 'react';
import { usePush } from '@/hooks/usePush';
import { useRoleRestoration } from '@/hooks/useRoleRestoration';
import { usePaymentResumption, usePaymentWatcher } from '@/hooks/useUnpaidOrder';
import { useMembershipSync } from '@/hooks/useMembershipSync';
import { useOptionalUser, useUserSync } from '@/hooks/useUser';

// Customers never load the alarm's code or sounds.
const OrderAlarm = lazy(() => import('@/components/alarm/OrderAlarm'));

/** What runs for as long as someone is signed in, on every screen and in every role. */
export function SessionServices(): ReactNode {
  useUserSync();
  useMembershipSync();
  // Runs before the hooks that open an order at launch, which its redirect would otherwise replace.
  useRoleRestoration();
  usePush();
  usePaymentWatcher();
  usePaymentResumption();
  if (!useOptionalUser()?.memberships.length) return null;
  return (
    <Suspense>
      <OrderAlarm />
    </Suspense>
  );
}
