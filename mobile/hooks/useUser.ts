import type { User, UserPatch } from '@freguesia/core/api/users';
import { queryOptions, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { UserContext } from '@/context/user';
import { api, fetchJson } from '@/lib/api';
import { getLanguage } from '@/lib/i18n';
import { sessionStore, updateSessionUser, USER_QUERY_KEY } from '@/lib/session';

const userQuery = queryOptions({
  queryKey: USER_QUERY_KEY,
  queryFn: async ({ signal }) => {
    const user = await fetchJson<User>('/me', { signal });
    await updateSessionUser(user);
    return user;
  },
});

export function useOptionalUser(): User | undefined {
  return use(UserContext);
}

/** The signed-in user, for screens behind the sign-in guard. */
export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useUser requires a session; use useOptionalUser on public screens.');
  return user;
}

/** Refetches the user on start, focus and reconnect, and tells the server which language to write in. */
export function useUserSync(): void {
  const { isSuccess, dataUpdatedAt } = useQuery(userQuery);
  const { mutate } = useUpdateUser();
  const { i18n } = useTranslation();
  useEffect(() => {
    if (isSuccess && sessionStore.get().session?.user.language !== i18n.language)
      mutate({ language: getLanguage() });
  }, [isSuccess, dataUpdatedAt, i18n.language, mutate]);
}

/** Refetches the user after a request that changed them, such as creating a business. */
export async function refreshUser(): Promise<void> {
  const { queryClient } = sessionStore.get();
  await queryClient.cancelQueries(userQuery);
  await queryClient.refetchQueries(userQuery);
}

/** Stores the user that a mutation returned, and drops any older copy that is still in flight. */
export async function saveUser(user: User): Promise<void> {
  await sessionStore.get().queryClient.cancelQueries(userQuery);
  await updateSessionUser(user);
}

export function useUpdateUser(): UseMutationResult<User, Error, UserPatch> {
  return useMutation({
    mutationFn: async (patch) => (await api.patch<User>('/me', patch)).data,
    onSuccess: saveUser,
    // Sends rapid changes in order, so that the last one wins.
    scope: { id: 'user' },
  });
}
