import type { IdentityProof, PasswordChange } from '@freguesia/core/api/accounts';
import type { User } from '@freguesia/core/api/users';
import { api, fetchJson } from './api';
import { saveFile } from './save-file';
import { endSession } from './session';

export type ContactKind = 'phone' | 'email';
export type ContactRequest = IdentityProof & Partial<Record<ContactKind, string>>;

export async function requestIdentityCode(): Promise<void> {
  await api.post('/me/identity/request');
}

export async function requestContactCode(kind: ContactKind, request: ContactRequest): Promise<void> {
  await api.post(`/me/${kind}/request`, request);
}

export async function verifyContact(kind: ContactKind, code: string): Promise<User> {
  return (await api.post<User>(`/me/${kind}/verify`, { code })).data;
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await api.post('/me/password', change);
}

export async function downloadAccountData(): Promise<void> {
  const data = await fetchJson<unknown>('/me/export');
  await saveFile({
    name: 'freguesia.json',
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  });
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/me');
  await endSession('signed_out');
}
