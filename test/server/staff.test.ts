import { describe, expect, test } from 'vitest';
import { DAY_MS } from '@freguesia/core/durations';
import { createStaffMember, signInByPhone, verifyContact } from '../support/account-factories';
import { createShop, createUser, generateEmail, generatePhone, type Shop } from '../support/factories';
import { createPaidOrder } from '../support/order-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

function createInvitation(shop: Shop, contact: { phone: string } | { email: string }) {
  return shop.owner.api.post(`/businesses/${shop.business.id}/invitations`, contact);
}

async function createStaffedShop() {
  const optionGroups = [{ name: 'Borda', min: 0, max: 1, choices: [{ name: 'Catupiry', extraCents: 800 }] }];
  const shop = await createShop(server, {}, { optionGroups });
  return {
    shop,
    member: await createStaffMember(server, shop),
    businessPath: `/businesses/${shop.business.id}`,
  };
}

describe('invitations', () => {
  test('someone who signs up after being invited joins the staff', async () => {
    const shop = await createShop(server);
    const invitation = await createInvitation(shop, { phone: generatePhone() });
    const { api } = await signInByPhone(server, invitation.phone);
    expect((await api.get('/me/invitations')).items).toEqual([invitation]);

    await api.post(`/me/invitations/${invitation.id}/accept`);
    expect((await shop.owner.api.get(`/businesses/${shop.business.id}/staff`)).items).toMatchObject([
      { name: 'Bruno Lima', role: 'owner' },
      { name: 'Davi Rocha', role: 'staff' },
    ]);
  });

  test.each(['phone', 'email'] as const)(
    'an unverified %s gives no access to its invitation',
    async (kind) => {
      const { api, user } = await createUser(server);
      const { id } = await createInvitation(
        await createShop(server),
        kind === 'phone' ? { phone: user.phone } : { email: user.email },
      );
      expect((await api.get('/me/invitations')).items).toEqual([]);
      expect((await api.request('POST', `/me/invitations/${id}/accept`)).status).toBe(404);
    },
  );

  test('the reply does not reveal whether the contact has an account', async () => {
    const shop = await createShop(server);
    const { email } = (await verifyContact(server, await createUser(server), 'email')).user;
    const unknownInvitation = await createInvitation(shop, { email: generateEmail() });
    expect(await createInvitation(shop, { email })).toEqual({
      ...unknownInvitation,
      email,
      id: expect.any(String),
      expiresAt: expect.any(String),
    });
  });

  test('the account that verified the contact is notified', async () => {
    const { api, user } = await signInByPhone(server);
    await createInvitation(await createShop(server), { phone: user.phone });
    await server.runWorkers();
    expect((await api.get('/notifications')).items).toMatchObject([{ title: 'Staff invitation' }]);
  });

  test('inviting a contact twice keeps one invitation', async () => {
    const shop = await createShop(server);
    const { id, email } = await createInvitation(shop, { email: generateEmail() });
    expect((await createInvitation(shop, { email: email.toUpperCase() })).id).toBe(id);
  });

  test.each(['revoked', 'declined', 'expired'] as const)(
    'one that was %s cannot be accepted',
    async (outcome) => {
      const shop = await createShop(server);
      const { api, user } = await signInByPhone(server);
      const { id } = await createInvitation(shop, { phone: user.phone });
      await {
        revoked: () => shop.owner.api.delete(`/businesses/${shop.business.id}/invitations/${id}`),
        declined: () => api.delete(`/me/invitations/${id}`),
        expired: () => server.standIns.clock.advance(7 * DAY_MS),
      }[outcome]();
      expect((await api.request('POST', `/me/invitations/${id}/accept`)).status).toBe(404);
    },
  );

  test('an owner who accepts their own invitation stays the owner', async () => {
    const shop = await createShop(server);
    const { api, user } = await verifyContact(server, shop.owner, 'email');
    const { id } = await createInvitation(shop, { email: user.email });
    expect((await api.post(`/me/invitations/${id}/accept`)).memberships).toMatchObject([{ role: 'owner' }]);
  });
});

// access-control.test.ts checks that every other route refuses staff.
describe('permissions', async () => {
  const { shop, member, businessPath } = await createStaffedShop();
  const itemPath = `/items/${shop.item.id}`;

  test("staff accept an order, and the owner's history names them", async () => {
    const order = await createPaidOrder(server, await createUser(server), shop);
    await member.api.patch(`/orders/${order.id}/status`, { status: 'accepted' });
    const { statusHistory } = await shop.owner.api.get(`/orders/${order.id}`);
    expect(statusHistory.at(-1)).toMatchObject({ status: 'accepted', actorName: 'Carla Dias' });
  });

  test('staff mark an item and a choice sold out', async () => {
    const { shop, member } = await createStaffedShop();
    await member.api.patch(`/choices/${shop.item.optionGroups[0].choices[0].id}`, { available: false });
    expect(await member.api.patch(`/items/${shop.item.id}`, { available: false })).toMatchObject({
      available: false,
      optionGroups: [{ choices: [{ available: false }] }],
    });
  });

  test('staff pause and reopen the shop', async () => {
    expect((await member.api.post(`${businessPath}/pause`, { minutes: 15 })).isOpen).toBe(false);
    expect((await member.api.patch(businessPath, { isOpenManual: true })).isOpen).toBe(true);
  });

  test.each([
    ['a price', itemPath, { available: true, priceCents: 1 }],
    ['options', itemPath, { available: true, optionGroups: [] }],
    ['the delivery fee', businessPath, { isOpenManual: true, deliveryFeeCents: 0 }],
    ['legal details', businessPath, { isOpenManual: true, legalName: 'Outra Ltda' }],
  ])('staff cannot change %s alongside an allowed field', async (_description, path, body) => {
    expect((await member.api.request('PATCH', path, body)).status).toBe(403);
  });
});

describe('removal', () => {
  test("takes effect on the member's next request", async () => {
    const { shop, member, businessPath } = await createStaffedShop();
    const order = await createPaidOrder(server, await createUser(server), shop);
    await shop.owner.api.delete(`${businessPath}/staff/${member.user.id}`);

    expect((await member.api.request('GET', `${businessPath}/orders`)).status).toBe(404);
    expect((await member.api.request('GET', `/orders/${order.id}`)).status).toBe(404);
    expect((await member.api.get('/notifications')).items).not.toContainEqual(
      expect.objectContaining({ orderId: order.id }),
    );
  });

  test('a member can leave', async () => {
    const { member, businessPath } = await createStaffedShop();
    await member.api.delete(`${businessPath}/staff/${member.user.id}`);
    expect(await member.api.get('/me')).toMatchObject({ roles: ['customer'], memberships: [] });
  });

  test('the owner cannot leave', async () => {
    const { owner, business } = await createShop(server);
    expect(
      (await owner.api.request('DELETE', `/businesses/${business.id}/staff/${owner.user.id}`)).status,
    ).toBe(404);
  });
});
