import type { Address, AddressInput } from '@freguesia/core/api/addresses';
import type { Page } from '@freguesia/core/api/pages';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchJson } from '@/lib/api';
import { preferencesStore, savePreferences } from '@/lib/preferences';
import { sessionStore } from '@/lib/session';
import { showErrorToast } from '@/lib/toast';
import { useStore } from './useStore';
import { useUser } from './useUser';

const NO_ADDRESSES: Address[] = [];

export const addressesQuery = queryOptions({
  queryKey: ['addresses'],
  queryFn: async ({ signal }) => (await fetchJson<Page<Address>>('/me/addresses', { signal })).items,
  meta: { persist: true },
});

interface DeliveryAddress {
  address: Address | undefined;
  addresses: Address[];
  isPending: boolean;
  selectAddress: (addressId: string) => void;
}

/** Home's list waits for the addresses, so this requests them while the first screen renders. */
export function prefetchAddresses(): void {
  const { session, queryClient } = sessionStore.get();
  if (session) void queryClient.prefetchQuery({ ...addressesQuery, staleTime: Infinity });
}

/** Newest first. */
export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery(addressesQuery);
}

/** The address chosen while browsing the current city, else the newest one in that city. */
export function useDeliveryAddress(): DeliveryAddress {
  const { id: userId, cityId } = useUser();
  const { data: addresses = NO_ADDRESSES, isPending } = useAddresses();
  const { delivery } = useStore(preferencesStore);
  const selectedId = delivery?.cityId === cityId ? delivery.addressId : undefined;
  return {
    address:
      addresses.find(({ id }) => id === selectedId) ?? addresses.find((address) => address.cityId === cityId),
    addresses,
    isPending,
    selectAddress: (addressId) => void savePreferences(userId, { delivery: { cityId, addressId } }),
  };
}

function useUpdateAddressCache(): (update: (addresses: Address[]) => Address[]) => void {
  const queryClient = useQueryClient();
  return (update) => {
    queryClient.setQueryData(addressesQuery.queryKey, (addresses = []) => update(addresses));
    void queryClient.invalidateQueries(addressesQuery);
  };
}

/** Updates the address `addressId`, or creates one when it is undefined. */
export function useSaveAddress(
  addressId: string | undefined,
): UseMutationResult<Address, Error, AddressInput> {
  const updateCache = useUpdateAddressCache();
  return useMutation({
    mutationFn: async (input) => {
      const request = addressId
        ? api.patch<Address>(`/me/addresses/${addressId}`, input)
        : api.post<Address>('/me/addresses', input);
      return (await request).data;
    },
    onSuccess: (saved) =>
      updateCache((addresses) =>
        addressId
          ? addresses.map((address) => (address.id === addressId ? saved : address))
          : [saved, ...addresses],
      ),
  });
}

export function useDeleteAddress(): UseMutationResult<unknown, Error, string> {
  const updateCache = useUpdateAddressCache();
  return useMutation({
    mutationFn: (addressId) => api.delete(`/me/addresses/${addressId}`),
    onSuccess: (_reply, addressId) =>
      updateCache((addresses) => addresses.filter(({ id }) => id !== addressId)),
    onError: (error) => showErrorToast(error),
  });
}
