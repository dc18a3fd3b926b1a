import type { Page } from '@freguesia/core/api/pages';
import type { Invitation, InvitationInput, Member } from '@freguesia/core/api/staff';
import { SECOND_MS } from '@freguesia/core/durations';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchJson } from '@/lib/api';
import { useMembership } from './useMyBusiness';

/** The owner often watches the screen while the invitee accepts. */
const REFETCH_INTERVAL_MS = 5 * SECOND_MS;

export interface Staff {
  members: Member[];
  invitations: Invitation[];
}

export function useStaff(): UseQueryResult<Staff> {
  const { businessId } = useMembership();
  return useQuery({
    queryKey: ['staff', businessId],
    queryFn: async ({ signal }) => {
      // In this order, so that someone who accepts between the two requests is not missing from both.
      const invitations = await fetchJson<Page<Invitation>>(`/businesses/${businessId}/invitations`, {
        signal,
      });
      const members = await fetchJson<Page<Member>>(`/businesses/${businessId}/staff`, { signal });
      return { members: members.items, invitations: invitations.items };
    },
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.invitations.length ? REFETCH_INTERVAL_MS : false),
  });
}

function useStaffMutation<Input>(
  send: (businessPath: string, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { businessId } = useMembership();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => send(`/businesses/${businessId}`, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['staff', businessId] }),
  });
}

export function useSendInvitation(): UseMutationResult<unknown, Error, InvitationInput> {
  return useStaffMutation((businessPath, contact) => api.post(`${businessPath}/invitations`, contact));
}

export function useRevokeInvitation(): UseMutationResult<unknown, Error, string> {
  return useStaffMutation((businessPath, id) => api.delete(`${businessPath}/invitations/${id}`));
}

export function useRemoveMember(): UseMutationResult<unknown, Error, string> {
  return useStaffMutation((businessPath, userId) => api.delete(`${businessPath}/staff/${userId}`));
}
