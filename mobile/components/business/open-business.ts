import { router } from 'expo-router';
import { getBusinessQueryOptions } from '@/hooks/useBusiness';
import { getCatalogQueryOptions } from '@/hooks/useCatalog';
import { sessionStore } from '@/lib/session';

/** Sends the screen's requests before navigating, so that they are in flight while it renders. */
export function openBusiness(businessId: string): void {
  const { queryClient } = sessionStore.get();
  // The screen shows any error.
  void Promise.allSettled([
    queryClient.query(getBusinessQueryOptions(businessId)),
    queryClient.query(getCatalogQueryOptions(businessId)),
  ]);
  router.navigate(`/business/${businessId}`);
}
