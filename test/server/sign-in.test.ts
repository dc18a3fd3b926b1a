import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@freguesia/core/durations';
import { ApiClient, type Json } from '../../dev/server/api-client';
import { requestSignInCode, signInByPhone, submitLogin, verifyContact } from '../support/account-factories';
import { listTablesContaining } from '../support/database-dump';
import { createUser, generateEmail, generatePhone, PASSWORD } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

function submitCode(phone: string, code: string, fields: Json = { name: 'Davi' }) {
  return server.api.request('POST', '/auth/phone/verify', { phone, code, ...fields });
}

function repeatConcurrently<Result>(count: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

function submitWrongCodes(phone: string, code: string, count: number) {
  return repeatConcurrently(count, (index) =>
    submitCode(phone, String((Number(code) + index + 1) % 1e6).padStart(6, '0')),
  );
}

describe('e-mail and password', () => {
  test('signs in with the e-mail as it was pasted', async () => {
    const { user } = await createUser(server);
    const { body } = await submitLogin(server, ` Ana <${user.email.toUpperCase()}> `);
    expect(await new ApiClient(server.url, body.token).get('/me')).toEqual(user);
  });

  test('accepts an accented password however the keyboard encodes it', async () => {
    const { user } = await createUser(server, { password: 'pão de queijo'.normalize('NFC') });
    expect((await submitLogin(server, user.email, 'pão de queijo'.normalize('NFD'))).status).toBe(200);
  });

  test('gives a wrong password and an unknown e-mail the same reply', async () => {
    const { user } = await createUser(server);
    const wrongPassword = await submitLogin(server, user.email, 'wrong password');
    expect(wrongPassword.status).toBe(401);
    expect((await submitLogin(server, generateEmail())).body).toEqual(wrongPassword.body);
  });

  test('creates one account from concurrent registrations of an e-mail', async () => {
    const registration = { name: 'Ana', phone: generatePhone(), email: generateEmail(), password: PASSWORD };
    const replies = await repeatConcurrently(3, () =>
      server.api.request('POST', '/auth/register', registration),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('ignores privileged fields in a registration', async () => {
    const { user } = await createUser(server, {
      isOperator: true,
      isPhoneVerified: true,
      roles: ['operator'],
    });
    expect(user).toMatchObject({ roles: ['customer'], isPhoneVerified: false });
  });

  test('stores the password as an Argon2id hash', async () => {
    const { user } = await createUser(server);
    const [row] = await server.query('select password_hash from users where id = $1', [user.id]);
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('locks an e-mail for 15 minutes after ten wrong passwords', async () => {
    const { user } = await createUser(server);
    await repeatConcurrently(10, () => submitLogin(server, user.email, 'wrong password'));
    expect((await submitLogin(server, user.email)).status).toBe(429);
    await server.advanceClock(15 * MINUTE_MS);
    expect((await submitLogin(server, user.email)).status).toBe(200);
  });

  test('does not count successful sign-ins against the limit', async () => {
    const { user } = await createUser(server);
    await repeatConcurrently(10, () => submitLogin(server, user.email));
    expect((await submitLogin(server, user.email)).status).toBe(200);
  });

  test('reveals a suspension only to someone with the password', async () => {
    const { user } = await createUser(server);
    await server.query('update users set suspended_at = now() where id = $1', [user.id]);
    expect((await submitLogin(server, user.email, 'wrong password')).body.error.code).toBe(
      'invalid_credentials',
    );
    expect((await submitLogin(server, user.email)).body.error.code).toBe('account_suspended');
  });
});

describe('phone code', () => {
  test('creates an account with a verified phone, and signs in to it again', async () => {
    const { user } = await signInByPhone(server);
    expect(user).toMatchObject({ isPhoneVerified: true, hasPassword: false, email: null });
    expect((await signInByPhone(server, user.phone)).user.id).toBe(user.id);
  });

  test('accepts the number and the code as they were typed', async () => {
    const code = await requestSignInCode(server, '+5541991234567');
    const { body } = await submitCode('0 (41) 9 9123-4567', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.user.phone).toBe('+5541991234567');
  });

  test('asks a new user for a name without spending the code or its last try', async () => {
    const phone = generatePhone();
    const code = await requestSignInCode(server, phone);
    await submitWrongCodes(phone, code, 4);
    expect((await submitCode(phone, code, { requireName: true })).body.error.code).toBe('name_required');
    expect((await submitCode(phone, code)).body.user.name).toBe('Davi');
  });

  test('opens a new account for a number that another account only typed', async () => {
    const { user } = await createUser(server);
    expect((await signInByPhone(server, user.phone)).user.id).not.toBe(user.id);
  });

  test('signs in to the e-mail account that verified the number', async () => {
    const { user } = await verifyContact(server, await createUser(server), 'phone');
    expect((await signInByPhone(server, user.phone)).user.id).toBe(user.id);
  });

  test('accepts a code once under concurrent use', async () => {
    const { user } = await signInByPhone(server);
    const code = await requestSignInCode(server, user.phone);
    const replies = await repeatConcurrently(4, () => submitCode(user.phone, code));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('compares only five of many concurrent guesses, then refuses the right code', async () => {
    const phone = generatePhone();
    const code = await requestSignInCode(server, phone);
    await submitWrongCodes(phone, code, 15);
    const rows = await server.query('select failure_count from one_time_codes where recipient = $1', [phone]);
    expect(rows).toEqual([{ failure_count: 5 }]);
    expect((await submitCode(phone, code)).body.error.code).toBe('invalid_code');
  });

  test('refuses a code after five minutes', async () => {
    const phone = generatePhone();
    const code = await requestSignInCode(server, phone);
    await server.standIns.clock.advance(5 * MINUTE_MS);
    expect((await submitCode(phone, code)).body.error.code).toBe('invalid_code');
  });

  test('replaces the code when it is sent again', async () => {
    const phone = generatePhone();
    const firstCode = await requestSignInCode(server, phone);
    expect((await submitCode(phone, await requestSignInCode(server, phone))).status).toBe(200);
    expect((await submitCode(phone, firstCode)).status).toBe(400);
  });

  test('sends a number at most five codes in 15 minutes', async () => {
    const phone = generatePhone();
    const replies = await repeatConcurrently(7, () =>
      server.api.request('POST', '/auth/phone/request', { phone }),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
    expect(server.standIns.outbox.listMessagesTo(phone)).toHaveLength(5);
  });

  test("writes in the account's language, and in Portuguese to a new number", async () => {
    const { user } = await signInByPhone(server);
    await requestSignInCode(server, user.phone);
    expect(server.standIns.outbox.listMessagesTo(user.phone).map(({ text }) => text)).toEqual([
      expect.stringContaining('para entrar'),
      expect.stringContaining('to sign in'),
    ]);
  });

  test('says that a landline cannot receive a code', async () => {
    const { body } = await server.api.request('POST', '/auth/phone/request', { phone: '4133334444' });
    expect(body.error.message).toContain('landline');
  });

  test('keeps codes and tokens out of the database and the log', async () => {
    const { user, token } = await signInByPhone(server);
    const secrets = new RegExp(`${token}|[" ]${await requestSignInCode(server, user.phone)}[" ]`);
    expect(await listTablesContaining(server, secrets)).toEqual([]);
    expect(server.logLines.join()).not.toMatch(secrets);
  });
});

describe('limit per IP address', () => {
  test('refuses only the address that reached it', async () => {
    const { user } = await createUser(server);
    const headers = { 'x-forwarded-for': '203.0.113.9' };
    await server.query('delete from rate_limits');
    await submitLogin(server, user.email, PASSWORD, headers);
    await server.query('update rate_limits set count = 599');
    expect((await submitLogin(server, user.email, PASSWORD, headers)).status).toBe(200);
    expect((await submitLogin(server, user.email, PASSWORD, headers)).status).toBe(429);
    expect((await submitLogin(server, user.email)).status).toBe(200);
  });
});

describe('sessions', () => {
  test('signing out revokes only that session', async () => {
    const { api, user } = await createUser(server);
    const otherDevice = new ApiClient(server.url, (await submitLogin(server, user.email)).body.token);
    await api.post('/auth/logout');
    expect((await api.request('GET', '/me')).status).toBe(401);
    expect((await otherDevice.request('GET', '/me')).status).toBe(200);
  });

  test('a session expires 90 days after its last use', async () => {
    const [active, idle] = [await createUser(server), await createUser(server)];
    await server.standIns.clock.advance(60 * DAY_MS);
    await active.api.get('/me');
    await server.standIns.clock.advance(31 * DAY_MS);
    expect((await active.api.request('GET', '/me')).status).toBe(200);
    expect((await idle.api.request('GET', '/me')).status).toBe(401);
  });

  test('expired sessions and codes are deleted', async () => {
    await requestSignInCode(server, (await signInByPhone(server)).user.phone);
    await server.advanceClock(91 * DAY_MS);
    expect(await server.query('select 1 from sessions union all select 1 from one_time_codes')).toEqual([]);
  });

  test("a sign-in's IP address is kept for six months", async () => {
    const { user } = await createUser(server);
    await submitLogin(server, user.email, PASSWORD, { 'x-forwarded-for': '198.51.100.7' });
    await server.advanceClock(183 * DAY_MS);
    expect(await listTablesContaining(server, /198\.51\.100\.7/)).toEqual(['access_records']);
    await server.advanceClock(2 * DAY_MS);
    expect(await listTablesContaining(server, /198\.51\.100\.7/)).toEqual([]);
  });
});
