import { describe, expect, test } from 'vitest';
import {
  receiveCode,
  requestSignInCode,
  signInByPhone,
  submitLogin,
  verifyContact,
} from '../support/account-factories';
import { createUser, generateEmail, generatePhone, PASSWORD } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const NEW_PASSWORD = 'a new password';

function requestResetCode(email: string) {
  return receiveCode(server, email, () => server.api.post('/auth/password/request', { email }));
}

function submitReset(email: string, code: string) {
  return server.api.request('POST', '/auth/password/reset', { email, code, password: NEW_PASSWORD });
}

describe('profile', () => {
  test('is unchanged by an empty patch', async () => {
    const { api } = await createUser(server);
    const user = await api.get('/me');
    expect(await api.patch('/me', {})).toEqual(user);
  });

  test('saves the editable fields and ignores the others', async () => {
    const { api, user } = await createUser(server);
    const changes = { name: 'Ana Maria', language: 'pt-BR', notificationsEnabled: false };
    const updatedUser = await api.patch('/me', { ...changes, isOperator: true, email: generateEmail() });
    expect(updatedUser).toEqual({ ...user, ...changes });
  });

  test('refuses an unknown city', async () => {
    const { api } = await createUser(server);
    expect((await api.request('PATCH', '/me', { cityId: '0000000' })).status).toBe(400);
  });

  test('a phone stays verified only while it is the same number', async () => {
    const { api, user } = await verifyContact(server, await createUser(server), 'phone');
    expect((await api.patch('/me', { phone: user.phone.slice(3) })).isPhoneVerified).toBe(true);
    expect((await api.patch('/me', { phone: generatePhone() })).isPhoneVerified).toBe(false);
  });

  test('does not let an account lose its only way to sign in', async () => {
    const { api } = await signInByPhone(server);
    const { body } = await api.request('PATCH', '/me', { phone: generatePhone() });
    expect(body.error.code).toBe('phone_verification_required');
  });

  test('a session alone cannot verify a phone that it set', async () => {
    const { api } = await createUser(server);
    await api.patch('/me', { phone: generatePhone() });
    expect((await api.request('POST', '/me/phone/request', {})).status).toBeGreaterThanOrEqual(400);
    expect((await api.request('POST', '/me/phone/request', { password: PASSWORD })).status).toBeLessThan(300);
  });
});

describe('verification', () => {
  test('a number that another account typed can still be verified', async () => {
    const { user } = await createUser(server);
    const owner = await verifyContact(server, await createUser(server, { phone: user.phone }), 'phone');
    expect(owner.user.isPhoneVerified).toBe(true);
  });

  test('a number is verified by one account only', async () => {
    const { phone } = (await signInByPhone(server)).user;
    await expect(verifyContact(server, await createUser(server, { phone }), 'phone')).rejects.toThrow(
      'phone_taken',
    );
  });

  test('a code verifies the number that received it, not one typed afterwards', async () => {
    const { api, user } = await createUser(server);
    const code = await receiveCode(server, user.phone, () => api.post('/me/phone/request', {}));
    await api.patch('/me', { phone: generatePhone() });
    expect((await api.post('/me/phone/verify', { code })).phone).toBe(user.phone);
  });

  test('a code serves only its own purpose', async () => {
    const { api, user } = await createUser(server);
    const code = await receiveCode(server, user.email, () => api.post('/me/email/request', {}));
    expect((await api.request('POST', '/me/phone/verify', { code })).status).toBe(400);
    expect((await submitReset(user.email, code)).status).toBe(400);
  });

  test('changing the e-mail needs the password', async () => {
    const { api } = await createUser(server);
    const email = generateEmail();
    const refusal = await api.request('POST', '/me/email/request', { email, password: 'wrong password' });
    expect(refusal.body.error.code).toBe('wrong_password');

    const code = await receiveCode(server, email, () =>
      api.post('/me/email/request', { email, password: PASSWORD }),
    );
    expect(await api.post('/me/email/verify', { code })).toMatchObject({ email, isEmailVerified: true });
  });

  test('with no password, changing the phone needs a code sent to the old one', async () => {
    const { api, user } = await signInByPhone(server);
    const phone = generatePhone();
    expect((await api.request('POST', '/me/phone/request', { phone })).status).toBe(400);

    const identityCode = await receiveCode(server, user.phone, () => api.post('/me/identity/request'));
    const code = await receiveCode(server, phone, () =>
      api.post('/me/phone/request', { phone, code: identityCode }),
    );
    await api.post('/me/phone/verify', { code });
    expect((await signInByPhone(server, phone)).user.id).toBe(user.id);
  });

  test('an account with a password cannot confirm its identity by code', async () => {
    const { api } = await verifyContact(server, await createUser(server), 'phone');
    expect((await api.request('POST', '/me/identity/request')).status).toBe(403);
  });

  test("verification requests do not use up the number's sign-in codes", async () => {
    const { api, user } = await createUser(server);
    await Promise.all(Array.from({ length: 6 }, () => api.request('POST', '/me/phone/request', {})));
    expect(await requestSignInCode(server, user.phone)).toHaveLength(6);
  });
});

describe('password reset', () => {
  test('replaces the password and proves the address', async () => {
    const { email } = (await createUser(server)).user;
    const { body } = await submitReset(email, await requestResetCode(email));
    expect(body.user.isEmailVerified).toBe(true);
    expect((await submitLogin(server, email, PASSWORD)).status).toBe(401);
    expect((await submitLogin(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  test('revokes the sessions of whoever registered the address', async () => {
    const { api, user } = await createUser(server);
    await submitReset(user.email, await requestResetCode(user.email));
    expect((await api.request('GET', '/me')).status).toBe(401);
  });

  test('releases an unverified address from an account with a verified phone', async () => {
    const { api, user } = await verifyContact(server, await createUser(server), 'phone');
    const { body } = await submitReset(user.email, await requestResetCode(user.email));
    expect(body.error.code).toBe('email_released');
    expect(await api.get('/me')).toMatchObject({ id: user.id, email: null });
    expect((await createUser(server, { email: user.email })).user.email).toBe(user.email);
  });

  test('accepts its code once', async () => {
    const { email } = (await createUser(server)).user;
    const code = await requestResetCode(email);
    await submitReset(email, code);
    expect((await submitReset(email, code)).body.error.code).toBe('invalid_code');
  });

  test('replies the same for an address with no account, and mails nothing', async () => {
    const email = generateEmail();
    const { status } = await server.api.request('POST', '/auth/password/request', { email });
    await server.runWorkers();
    expect(status).toBe(204);
    expect(server.standIns.outbox.listMessagesTo(email)).toEqual([]);
  });
});

describe('password change', () => {
  test('needs the current password', async () => {
    const { api } = await createUser(server);
    const reply = await api.request('POST', '/me/password', {
      currentPassword: 'wrong',
      newPassword: NEW_PASSWORD,
    });
    expect(reply.body.error.code).toBe('wrong_password');
  });

  test('keeps this device signed in and signs the others out', async () => {
    const { api, user } = await createUser(server);
    const { token } = (await submitLogin(server, user.email, PASSWORD)).body;
    await api.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
    expect((await api.request('GET', '/me')).status).toBe(200);
    expect((await api.request('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status).toBe(
      401,
    );
    expect((await submitLogin(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });
});
