import { addressesQuery, findDeliveryAddress } from '@/hooks/useAddresses';
import { getBusinessListOptions } from '@/hooks/useBusinessList';
import { getPagedQueryOptions } from '@/hooks/usePagedQuery';
import { DEFAULT_SORT } from '@/lib/business-filters';
import { preferencesStore } from '@/lib/preferences';
import { sessionStore } from '@/lib/session';

/** Requests the addresses and then Home's list, unless they are cached, while the navigators render. */
export async function prefetchHome(): Promise<void> {
  const { session, queryClient } = sessionStore.get();
  const cityId = session?.user.cityId;
  if (!cityId) return;

  const addresses = await queryClient.query({ ...addressesQuery, staleTime: Infinity });
  const address = findDeliveryAddress(addresses, cityId, preferencesStore.get());
  if (!address) return;

  const listOptions = getBusinessListOptions({
    cityId,
    category: undefined,
    searchText: '',
    sort: DEFAULT_SORT,
    origin: { source: 'address', lat: address.lat, lng: address.lng },
  });
  await queryClient.infiniteQuery(getPagedQueryOptions({ ...listOptions, staleTime: Infinity }));
}
