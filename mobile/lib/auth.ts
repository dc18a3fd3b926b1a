import type { PasswordReset, PhoneSignIn } from '@freguesia/core/api/accounts';
import type { Credentials, Registration, Session } from '@freguesia/core/api/users';
import { api, getAuthorizationHeader } from './api';
import { getLanguage } from './i18n';
import { endSession, startSession } from './session';

async function requestSession(path: string, body: object): Promise<void> {
  const { data } = await api.post<Session>(path, body);
  await startSession(data);
}

export function signUp(registration: Registration): Promise<void> {
  return requestSession('/auth/register', { ...registration, language: getLanguage() });
}

export function signInWithPassword(credentials: Credentials): Promise<void> {
  return requestSession('/auth/login', credentials);
}

export async function requestSignInCode(phone: string): Promise<void> {
  await api.post('/auth/phone/request', { phone, language: getLanguage() });
}

export function signInWithCode(signIn: PhoneSignIn): Promise<void> {
  return requestSession('/auth/phone/verify', { ...signIn, requireName: true, language: getLanguage() });
}

export async function requestPasswordReset(email: string): Promise<void> {
  await api.post('/auth/password/request', { email });
}

export function resetPassword(reset: PasswordReset): Promise<void> {
  return requestSession('/auth/password/reset', reset);
}

/** Signs out at once, offline too. If the request fails, the session expires on the server by itself. */
export async function signOut(): Promise<void> {
  const headers = { Authorization: getAuthorizationHeader() };
  await Promise.allSettled([endSession('signed_out'), api.post('/auth/logout', undefined, { headers })]);
}
