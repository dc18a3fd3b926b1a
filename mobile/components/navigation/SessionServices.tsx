import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { SECOND_MS } from '@freguesia/core/durations';
import { usePush } from '@/hooks/usePush';
import { useRoleRestoration } from '@/hooks/useRoleRestoration';
import { usePaymentResumption, usePaymentWatcher } from '@/hooks/useUnpaidOrder';
import { useMembershipSync } from '@/hooks/useMembershipSync';
import { useOptionalUser, useUserSync } from '@/hooks/useUser';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

const DOWNLOAD_RETRY_DELAY_MS = 3 * SECOND_MS;

/** Retries until the script arrives: `lazy` would keep a failure, and throw it on every screen. */
async function loadOrderAlarm(): Promise<{ default: ComponentType }> {
  try {
    return await import('@/components/alarm/OrderAlarm');
  } catch {
    showToast(i18n.t('counter.alarm.notLoaded'), 'danger');
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_RETRY_DELAY_MS));
    return loadOrderAlarm();
  }
}

// Customers never load the alarm's code or sounds.
const OrderAlarm = lazy(loadOrderAlarm);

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
