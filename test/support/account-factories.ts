import { ApiClient } from '../../dev/server/api-client';
import { waitUntil } from '../../dev/server/wait-until';
import { type Actor, createUser, generatePhone, PASSWORD, type Shop } from './factories';

interface ServerWithOutbox {
  url: string;
  standIns: { url: string };
}

/** Runs `requestCode` and returns the code that it sends to `recipient`. */
export async function receiveCode(
  server: ServerWithOutbox,
  recipient: string,
  requestCode: () => Promise<unknown>,
) {
  async function listCodes() {
    const messages: { to: string; text: string }[] = await new ApiClient(server.standIns.url).get('/outbox');
    return messages
      .filter(({ to }) => to === recipient)
      .flatMap(({ text }) => /\b\d{6}\b/.exec(text)?.[0] ?? []);
  }
  const earlierCount = (await listCodes()).length;
  await requestCode();
  return waitUntil(`a code reaches ${recipient}`, async () => (await listCodes())[earlierCount]);
}

export async function verifyContact(server: ServerWithOutbox, actor: Actor, kind: 'phone' | 'email') {
  const code = await receiveCode(server, actor.user[kind], () => actor.api.post(`/me/${kind}/request`, {}));
  actor.user = await actor.api.post(`/me/${kind}/verify`, { code });
  return actor;
}

export function requestSignInCode(server: ServerWithOutbox, phone: string) {
  return receiveCode(server, phone, () => new ApiClient(server.url).post('/auth/phone/request', { phone }));
}

/** Creates an account with no password, unless one has already verified `phone`. */
export async function signInByPhone(server: ServerWithOutbox, phone = generatePhone()) {
  const code = await requestSignInCode(server, phone);
  const { token, user } = await new ApiClient(server.url).post('/auth/phone/verify', {
    phone,
    code,
    name: 'Davi Rocha',
    language: 'en',
  });
  return { api: new ApiClient(server.url, token), user, token: token as string };
}

export async function createStaffMember(server: ServerWithOutbox, shop: Shop, name = 'Carla Dias') {
  const member = await verifyContact(server, await createUser(server, { name }), 'email');
  const invitation = await shop.owner.api.post(`/businesses/${shop.business.id}/invitations`, {
    email: member.user.email,
  });
  member.user = await member.api.post(`/me/invitations/${invitation.id}/accept`);
  return member;
}

/** Returns the whole reply, for tests of refusals. */
export function submitLogin(
  server: { api: ApiClient },
  email: string,
  password = PASSWORD,
  headers?: Record<string, string>,
) {
  return server.api.request('POST', '/auth/login', { email, password }, headers);
}
