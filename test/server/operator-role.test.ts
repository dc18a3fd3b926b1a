import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { describe, expect, test } from 'vitest';
import { changeOperatorRole } from '@freguesia/server/operator/role-commands';
import { routes } from '@freguesia/server/routes';
import { verifyContact } from '../support/account-factories';
import { createShop, createUser } from '../support/factories';
import { createOperator, LEGAL_DETAILS, REASON } from '../support/operator-factories';
import { runOperatorCommand } from '../support/npm-script';
import { advanceOrder, buildOrder, createPaidOrder, submitOrder } from '../support/order-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const [operator, customer] = await Promise.all([createOperator(server), createUser(server)]);

async function getLastAction() {
  return (await operator.api.get('/operator/actions?limit=1')).items[0];
}

describe('the operator role', () => {
  test('is granted by the command, whatever the case of the address, and recorded', async () => {
    const { api, user } = await verifyContact(
      server,
      await createUser(server, { name: 'Nina Reis' }),
      'email',
    );
    expect((await runOperatorCommand(server.databaseUrl, 'grant', user.email.toUpperCase())).exitCode).toBe(
      0,
    );
    expect((await api.get('/me')).roles).toContain('operator');
    expect(await getLastAction()).toMatchObject({
      type: 'grant_operator',
      operator: null,
      systemUserName: expect.stringContaining(userInfo().username),
      accountName: 'Nina Reis',
    });
  });

  test('is revoked by the command, for open sessions too', async () => {
    const { api, user } = await createOperator(server);
    await runOperatorCommand(server.databaseUrl, 'revoke', user.email);
    expect((await api.request('GET', '/operator/overview')).status).toBe(403);
  });

  test.each([
    ['is not verified', customer.user.email],
    ['No account has', 'nobody@example.test'],
    ['is not an e-mail address', 'nobody'],
  ])('is refused with the message "%s"', async (message, email) => {
    await expect(changeOperatorRole(server.getContext().db, 'grant', email)).rejects.toThrow(message);
  });

  test('is required by every route under /operator', async () => {
    const { owner } = await createShop(server);
    const consoleRoutes = routes.filter(({ path }) => path.startsWith('/operator'));
    expect(consoleRoutes).not.toEqual([]);
    for (const { method, path } of consoleRoutes) {
      const url = path.replace(':id', randomUUID());
      const replies = await Promise.all([server.api, owner.api].map((api) => api.request(method, url)));
      expect(
        replies.map((reply) => reply.status),
        `${method} ${path}`,
      ).toEqual([401, 403]);
    }
  });
});

describe('the action log', () => {
  test('says who acted, when and why', async () => {
    const { business } = await createShop(server, { name: 'Bar do Zé' });
    await operator.api.post(`/operator/businesses/${business.id}/suspend`, REASON);
    expect(await getLastAction()).toMatchObject({
      ...REASON,
      type: 'suspend_business',
      businessName: 'Bar do Zé',
      operator: { name: 'Olga Prado', email: operator.user.email },
      createdAt: expect.any(String),
    });
  });

  test('requires a reason', async () => {
    const { business } = await createShop(server);
    const reply = await operator.api.request('POST', `/operator/businesses/${business.id}/suspend`, {
      reason: ' ',
    });
    expect(reply.status).toBe(400);
  });

  test('undoes an action that it cannot record', async () => {
    const { business } = await createShop(server);
    await server.query("alter table operator_actions add check (reason <> 'Unrecordable')");
    await operator.api.request('POST', `/operator/businesses/${business.id}/suspend`, {
      reason: 'Unrecordable',
    });
    expect((await operator.api.get(`/operator/businesses/${business.id}`)).isSuspended).toBe(false);
  });
});

describe('a business', async () => {
  const { business } = await createShop(server, {
    ...LEGAL_DETAILS,
    name: 'Açaí d’Ávila',
    phone: '4130301234',
  });

  test.each(["acai d'avila", 'lima alimentos', '(41) 3030-1234', '11.222.333/0001-81'])(
    'is found by %s',
    async (q) => {
      const { items } = await operator.api.get(`/operator/businesses?${new URLSearchParams({ q })}`);
      expect(items).toMatchObject([{ id: business.id }]);
    },
  );

  test('is not found by a wildcard', async () => {
    expect((await operator.api.get('/operator/businesses?q=%25')).items).toEqual([]);
  });

  test('takes no orders from its suspension until it is restored', async () => {
    const shop = await createShop(server);
    await operator.api.post(`/operator/businesses/${shop.business.id}/suspend`, REASON);
    expect((await submitOrder(customer, buildOrder(shop))).status).toBeGreaterThanOrEqual(404);
    await operator.api.post(`/operator/businesses/${shop.business.id}/restore`, REASON);
    expect((await submitOrder(customer, buildOrder(shop))).status).toBe(200);
  });

  test('can finish a paid order while suspended', async () => {
    const shop = await createShop(server);
    const order = await createPaidOrder(server, customer, shop);
    await operator.api.post(`/operator/businesses/${shop.business.id}/suspend`, REASON);
    expect((await advanceOrder(shop, order)).status).toBe('picked_up');
  });
});

describe('an account', () => {
  test('is signed out by its suspension, and can sign in again once restored', async () => {
    const { api, user, password } = await createUser(server);
    const requestLogin = () => server.api.request('POST', '/auth/login', { email: user.email, password });
    await operator.api.post(`/operator/accounts/${user.id}/suspend`, REASON);
    expect((await requestLogin()).body.error.code).toBe('account_suspended');
    await operator.api.post(`/operator/accounts/${user.id}/restore`, REASON);
    expect((await api.request('GET', '/me')).status).toBe(401);
    expect((await requestLogin()).status).toBe(200);
  });

  test('is listed among the suspended ones', async () => {
    const { user } = await createUser(server);
    await operator.api.post(`/operator/accounts/${user.id}/suspend`, REASON);
    expect((await operator.api.get('/operator/accounts?suspendedOnly=true')).items).toMatchObject([
      { id: user.id },
    ]);
  });

  test('is found by its e-mail, without its password hash', async () => {
    const { items } = await operator.api.get(`/operator/accounts?q=${customer.user.email.toUpperCase()}`);
    expect(items).toMatchObject([{ id: customer.user.id }]);
    expect(items[0]).not.toHaveProperty('passwordHash');
  });

  test("cannot be suspended while it is an operator's", async () => {
    const reply = await operator.api.request(
      'POST',
      `/operator/accounts/${operator.user.id}/suspend`,
      REASON,
    );
    expect(reply.status).toBe(403);
  });
});
