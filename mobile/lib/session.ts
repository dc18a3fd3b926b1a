import type { Session, User } from '@freguesia/core/api/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { clearAccountStorage, getAccountStorageKey } from './account-storage';
import { restoreCart, unloadCart } from './cart/cart-store';
import { confirmationStore } from './confirm';
import { restorePreferences } from './preferences';
import { createQueryClient, persistQueries } from './query-client';
import { createStore } from './store';
import { deleteToken, readToken, writeToken } from './token-storage';

const USER_KEY = 'freguesia.user';
export const USER_QUERY_KEY = ['session-user'];

type SessionEndReason = 'signed_out' | 'expired';

interface SessionState {
  session: Session | null;
  /** Replaced with each session, so that no account sees another's data. */
  queryClient: QueryClient;
  endReason?: SessionEndReason;
}

export const sessionStore = createStore<SessionState>({ session: null, queryClient: createQueryClient() });
let deleteQueryCache: (() => Promise<void>) | undefined;

async function activateSession(session: Session): Promise<void> {
  const queryClient = createQueryClient();
  await Promise.all([restorePreferences(session.user.id), restoreCart(session.user.id)]);
  deleteQueryCache = await persistQueries(queryClient, getAccountStorageKey(session.user.id, 'queries'));
  sessionStore.set({ session, queryClient });
}

/** Reads only the device, so that a cold start works offline. */
export async function restoreSession(): Promise<void> {
  // Android mounts the app again in the same process when it recreates the activity.
  if (sessionStore.get().session) return;
  const [token, userJson] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
  if (token && userJson) await activateSession({ token, user: JSON.parse(userJson) as User });
}

export async function startSession(session: Session): Promise<void> {
  await clearAccountStorage(session.user.id);
  await writeToken(session.token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
  await activateSession(session);
}

/** Replaces the signed-in user with a newer copy from the server. */
export async function updateSessionUser(user: User): Promise<void> {
  const { session, queryClient } = sessionStore.get();
  const userJson = JSON.stringify(user);
  if (session?.user.id !== user.id || JSON.stringify(session.user) === userJson) return;
  sessionStore.set({ session: { ...session, user }, queryClient });
  await AsyncStorage.setItem(USER_KEY, userJson);
}

/** An expired session keeps the account's stored data, such as the cart; a sign-out removes it. */
export async function endSession(endReason: SessionEndReason): Promise<void> {
  if (!sessionStore.get().session && endReason === 'expired') return;
  confirmationStore.get()?.resolve(false);
  sessionStore.set({ session: null, queryClient: createQueryClient(), endReason });
  unloadCart();
  await Promise.all([deleteToken(), AsyncStorage.removeItem(USER_KEY), deleteQueryCache?.()]);
  if (endReason === 'signed_out') await clearAccountStorage();
}
