import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import { buildAddress, buildBusiness, createShop, createUser } from '../support/factories';
import { createStaffMember } from '../support/account-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const MANAUS = { cityId: '1302603', lat: -3.119, lng: -60.021 };

async function createBusiness(overrides = {}) {
  const shop = await createShop(server, overrides);
  return { ...shop, path: `/businesses/${shop.business.id}` };
}

describe('creating a business', async () => {
  const applicant = await createUser(server);

  test('grants the merchant role', async () => {
    const { owner, business } = await createBusiness();
    expect(owner.user).toMatchObject({
      roles: ['customer', 'merchant'],
      memberships: [{ businessId: business.id, role: 'owner' }],
    });
  });

  test('makes it readable and open to an anonymous caller at once', async () => {
    const { path } = await createBusiness();
    expect(await server.api.get(path)).toMatchObject({
      name: 'Pizzaria Central',
      phone: '+554133334444',
      timeZone: 'America/Sao_Paulo',
      address: { street: 'Rua das Flores' },
      isOpen: true,
    });
  });

  test("does not add its address to the owner's delivery addresses", async () => {
    const { owner } = await createBusiness();
    expect((await owner.api.get('/me/addresses')).items).toEqual([]);
  });

  test.each([
    ['name', { name: '   ' }],
    ['category', { category: 'casino' }],
    ['modes', { modes: [] }],
    ['hours.1.0.1', { hours: { 1: [['08:00', '25:00']] } }],
    ['address.cityId', { address: buildAddress({ cityId: '9999999' }) }],
    ['deliveryFeeCents', { deliveryFeeCents: 7.5 }],
    ['taxId', { taxId: '111.111.111-11' }],
  ])('with an invalid %s is 400 and writes nothing', async (path, overrides) => {
    const reply = await applicant.api.request('POST', '/businesses', buildBusiness(overrides));
    expect(reply).toMatchObject({ status: 400, body: { error: { issues: [{ path }] } } });
    expect((await applicant.api.get('/me')).memberships).toEqual([]);
  });

  test('stops at the limit per owner, also under concurrent requests', async () => {
    const { api } = await createUser(server);
    const replies = await Promise.all(
      Array.from({ length: LIMITS.businessesPerOwner + 2 }, () =>
        api.request('POST', '/businesses', buildBusiness()),
      ),
    );
    const errorCodes = replies.flatMap((reply) => reply.body.error?.code ?? []);
    expect(errorCodes).toEqual(['limit_reached', 'limit_reached']);
  });
});

describe('editing a business', async () => {
  const { owner, path } = await createBusiness({ address: buildAddress({ complement: 'Loja 2' }) });

  test('changes only the fields sent', async () => {
    const before = await owner.api.get(path);
    expect(await owner.api.patch(path, { name: 'Pizzaria Nova' })).toEqual({
      ...before,
      name: 'Pizzaria Nova',
    });
  });

  test('ignores fields that the server owns', async () => {
    const before = await owner.api.get(path);
    expect(await owner.api.patch(path, { ratingCount: 9, ratingSum: 45, ownerId: before.id })).toEqual(
      before,
    );
  });

  test('to a new address replaces the whole address and the time zone', async () => {
    expect(await owner.api.patch(path, { address: buildAddress(MANAUS) })).toMatchObject({
      ...MANAUS,
      timeZone: 'America/Manaus',
      address: { ...MANAUS, complement: null },
    });
  });

  test.each([
    ['529.982.247-25', '52998224725'],
    ['11.222.333/0001-81', '11222333000181'],
    ['12.abc.345/01de-35', '12ABC34501DE35'],
  ])('stores the tax id %s as %s', async (taxId, expected) => {
    expect((await owner.api.patch(path, { taxId })).taxId).toBe(expected);
  });

  test('sorts delivery bands by distance', async () => {
    const [near, far] = [
      { upToKm: 2, feeCents: 300 },
      { upToKm: 4, feeCents: 500 },
    ];
    expect((await owner.api.patch(path, { deliveryBands: [far, near] })).deliveryBands).toEqual([near, far]);
  });

  test("is 404 for another business's owner", async () => {
    const otherShop = await createBusiness();
    expect((await otherShop.owner.api.request('PATCH', path, { isOpenManual: false })).status).toBe(404);
  });
});

describe('the open/closed switch', () => {
  test('a pause closes the business and says until when', async () => {
    const { owner, path } = await createBusiness();
    expect(await owner.api.post(`${path}/pause`, { minutes: 15 })).toMatchObject({
      isOpen: false,
      isOpenManual: false,
      reopenAt: expect.any(String),
    });
  });

  test('a pause ends by itself', async () => {
    const { owner, path } = await createBusiness();
    await owner.api.post(`${path}/pause`, { minutes: 15 });
    await server.advanceClock(15 * MINUTE_MS);
    expect(await server.api.get(path)).toMatchObject({ isOpen: true, isOpenManual: true, reopenAt: null });
  });

  test('closing during a pause cancels the reopening', async () => {
    const { owner, path } = await createBusiness();
    await owner.api.post(`${path}/pause`, { minutes: 15 });
    await owner.api.patch(path, { isOpenManual: false });
    await server.advanceClock(20 * MINUTE_MS);
    expect((await server.api.get(path)).isOpen).toBe(false);
  });

  test('editing another field leaves a pause running', async () => {
    const { owner, path } = await createBusiness();
    const { reopenAt } = await owner.api.post(`${path}/pause`, { minutes: 30 });
    expect(await owner.api.patch(path, { prepMinutes: 45 })).toMatchObject({ isOpen: false, reopenAt });
  });

  test('reopening clears the automatic pause and the timeout count', async () => {
    const { owner, business, path } = await createBusiness({ isOpenManual: false });
    await server.query(
      'update businesses set is_auto_paused = true, consecutive_timeout_count = 2 where id = $1',
      [business.id],
    );
    expect(await owner.api.patch(path, { isOpenManual: true })).toMatchObject({
      isOpen: true,
      isAutoPaused: false,
    });
    expect(
      await server.query('select consecutive_timeout_count from businesses where id = $1', [business.id]),
    ).toEqual([{ consecutive_timeout_count: 0 }]);
  });
});

describe('staff', async () => {
  const shop = await createBusiness();
  const staff = await createStaffMember(server, shop);

  test('can pause and reopen', async () => {
    expect((await staff.api.post(`${shop.path}/pause`, { minutes: 60 })).isOpen).toBe(false);
    expect((await staff.api.patch(shop.path, { isOpenManual: true })).isOpen).toBe(true);
  });

  test('cannot send another field along with the switch', async () => {
    const reply = await staff.api.request('PATCH', shop.path, { isOpenManual: true, deliveryFeeCents: 0 });
    expect(reply.status).toBe(403);
  });
});

describe('a suspended business', async () => {
  const { owner, business, path } = await createBusiness();
  await server.api.get(`${path}/catalog`);
  await server.query('update businesses set suspended_at = now() where id = $1', [business.id]);

  test.each(['', '/catalog'])('is 404 to an anonymous caller at /businesses/:id%s', async (suffix) => {
    expect((await server.api.request('GET', path + suffix)).status).toBe(404);
  });

  test('is shown to its owner as suspended and closed', async () => {
    expect(await owner.api.get(path)).toMatchObject({ isSuspended: true, isOpen: false });
  });

  test('still serves its catalog to its owner', async () => {
    expect((await owner.api.get(`${path}/catalog`)).sections).toHaveLength(1);
  });
});
