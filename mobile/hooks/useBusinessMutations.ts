import type { BusinessInput, BusinessPatch } from '@freguesia/core/api/business-inputs';
import type { Business } from '@freguesia/core/api/businesses';
import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { getBusinessQueryKey } from './useBusiness';
import { refreshUser, saveUser, useUser } from './useUser';

async function storeBusiness(queryClient: QueryClient, business: Business): Promise<void> {
  const queryKey = getBusinessQueryKey(business.id);
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, business);
}

export function useCreateBusiness(): UseMutationResult<Business, Error, BusinessInput> {
  const queryClient = useQueryClient();
  const user = useUser();
  return useMutation({
    mutationFn: async (input) => (await api.post<Business>('/businesses', input)).data,
    // The membership is added locally: if a refetch failed, the form would stay open and allow a duplicate.
    onSuccess: async (business) => {
      await storeBusiness(queryClient, business);
      await saveUser({
        ...user,
        roles: [...user.roles, 'merchant'],
        memberships: [
          ...user.memberships,
          { businessId: business.id, businessName: business.name, role: 'owner' },
        ],
      });
    },
    // The business may exist even though the reply was lost.
    onError: () => void refreshUser(),
  });
}

export function useUpdateBusiness(businessId: string): UseMutationResult<Business, Error, BusinessPatch> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (patch) => (await api.patch<Business>(`/businesses/${businessId}`, patch)).data,
    onSuccess: async (business, patch) => {
      await storeBusiness(queryClient, business);
      // Memberships carry the business's name.
      if (patch.name) void refreshUser();
    },
  });
}

/** The mutation takes the pause's length in minutes. */
export function usePauseBusiness(businessId: string): UseMutationResult<Business, Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (minutes) =>
      (await api.post<Business>(`/businesses/${businessId}/pause`, { minutes })).data,
    onSuccess: (business) => storeBusiness(queryClient, business),
  });
}
