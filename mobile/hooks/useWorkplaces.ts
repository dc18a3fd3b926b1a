import type { Page } from '@freguesia/core/api/pages';
import type { Invitation } from '@freguesia/core/api/staff';
import type { User } from '@freguesia/core/api/users';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchJson } from '@/lib/api';
import { showErrorToast } from '@/lib/toast';
import { refreshUser, saveUser, useUser } from './useUser';

const INVITATIONS_QUERY_KEY = ['my-invitations'];

/** Refetches when the screen is focused and when a phone or e-mail is verified. */
export function useMyInvitations(): UseQueryResult<Invitation[]> {
  const { phone, isPhoneVerified, email, isEmailVerified } = useUser();
  return useQuery({
    queryKey: [...INVITATIONS_QUERY_KEY, isPhoneVerified && phone, isEmailVerified && email],
    queryFn: async ({ signal }) => (await fetchJson<Page<Invitation>>('/me/invitations', { signal })).items,
    subscribed: useIsFocused(),
  });
}

export function useAnswerInvitation(
  invitationId: string,
): UseMutationResult<void, Error, 'accept' | 'decline'> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (answer) => {
      if (answer === 'decline') await api.delete(`/me/invitations/${invitationId}`);
      else await saveUser((await api.post<User>(`/me/invitations/${invitationId}/accept`)).data);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY }),
    onError: (error) => showErrorToast(error),
  });
}

export function useLeaveStaff(businessId: string): UseMutationResult<unknown, Error, void> {
  const { id: userId } = useUser();
  return useMutation({
    mutationFn: () => api.delete(`/businesses/${businessId}/staff/${userId}`),
    onSuccess: refreshUser,
    onError: (error) => showErrorToast(error),
  });
}
