import { expect, test } from 'vitest';
import { createUser } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer({ gateways: { card: null, sms: null } });

test.each(['/health', '/ready'])('GET %s returns 204', async (path) => {
  expect((await server.api.request('GET', path)).status).toBe(204);
});

test('/config offers only the methods that have settings', async () => {
  expect(await server.api.get('/config')).toMatchObject({
    paymentMethods: ['pix'],
    signInMethods: ['email'],
  });
});

test("/legal returns the operator's texts", async () => {
  expect(await server.api.get('/legal')).toEqual(server.getContext().settings.legal);
});

test('/openapi.json describes request bodies from their schemas', async () => {
  const { paths } = await server.api.get('/openapi.json');
  const { schema } = paths['/auth/register'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['name', 'phone', 'email', 'password']);
});

test('an unknown route returns 404 in the error format', async () => {
  expect(await server.api.request('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('a body over the size limit returns 413', async () => {
  const reply = await server.api.request('POST', '/auth/register', { name: 'a'.repeat(300_000) });
  expect(reply).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
});

test("a reply carries its log line's request id", async () => {
  const { headers } = await server.api.request('GET', '/config');
  const logLine = server.logLines.find((line) =>
    line.includes(`"requestId":"${headers.get('x-request-id')}"`),
  );
  expect(JSON.parse(logLine ?? '{}')).toMatchObject({ route: '/config', status: 200 });
});

test('logs hold no token, e-mail or query string', async () => {
  const { api, token, user } = await createUser(server, { cityId: null });
  await api.get('/me?street=Rua+Secreta');
  const log = server.logLines.join('');
  for (const secret of [token, user.email, 'Secreta']) expect(log).not.toContain(secret);
});
