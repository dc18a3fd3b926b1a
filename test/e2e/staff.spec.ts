import { createStaffMember, signInByPhone } from '../support/account-factories';
import { createShop, createUser, CURITIBA } from '../support/factories';
import { createPaidOrder, waitForOrderStatus } from '../support/order-factories';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screens';
import { WIDE_VIEWPORT } from './support/viewports';

test('the owner invites a phone, and its holder joins from Profile', async ({ server, openApp }) => {
  const invitee = await signInByPhone(server);
  await invitee.api.patch('/me', { cityId: CURITIBA.cityId });
  const ownerPage = await openApp((await createShop(server)).owner, '/merchant/staff');
  await ownerPage.getByRole('button', { name: 'Invite someone' }).click();
  await ownerPage.getByLabel('Their mobile number').fill(invitee.user.phone);
  await captureScreen(ownerPage, 'staff-invite');
  await ownerPage.getByRole('button', { name: 'Invite', exact: true }).click();
  await expect(ownerPage.getByRole('heading', { name: 'Awaiting an answer' })).toBeVisible();
  await captureScreen(ownerPage, 'staff');

  const inviteePage = await openApp(invitee, '/profile');
  await expect(inviteePage.getByText('Pizzaria Central invited you')).toBeVisible();
  await captureScreen(inviteePage, 'profile-invitation');
  await inviteePage.getByRole('button', { name: 'Join' }).click();
  await expect(inviteePage).toHaveURL(/\/merchant\/orders$/);
  await expect(ownerPage.getByRole('button', { name: 'Remove Davi Rocha' })).toBeVisible();
});

test('the owner invites an e-mail and cancels the invitation', async ({ server, openApp }) => {
  const page = await openApp((await createShop(server)).owner, '/merchant/staff');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('Their e-mail').fill('Carla@Example.test');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel the invitation to carla@example.test' }).click();
  await expect(page.getByText('Awaiting an answer')).toBeHidden();
});

test('staff accept an order and are offered none of the owner’s screens', async ({ server, openApp }) => {
  const [shop, customer] = await Promise.all([createShop(server), createUser(server)]);
  const member = await createStaffMember(server, shop);
  const order = await createPaidOrder(server, customer, shop);
  const page = await openApp(member, '/merchant/payouts', { viewport: WIDE_VIEWPORT });

  await expect(page).toHaveURL(/\/merchant\/orders$/);
  await expect(page.getByText('Catalog', { exact: true })).toBeVisible();
  await expect(page.getByText(/^(Payouts|Coupons)$/)).toHaveCount(0);
  await page.getByRole('button', { name: /^Accept/ }).click();
  await waitForOrderStatus(customer, order.id, 'accepted');
});

test('a removed member loses the open order screen', async ({ server, openApp }) => {
  const shop = await createShop(server);
  const memberPage = await openApp(await createStaffMember(server, shop), '/merchant/orders');
  await expect(memberPage.getByRole('heading', { name: 'Incoming orders' })).toBeVisible();
  const ownerPage = await openApp(shop.owner, '/merchant/staff', { viewport: WIDE_VIEWPORT });
  await expect(ownerPage.getByText('Carla Dias')).toBeVisible();
  await captureScreen(ownerPage, 'staff-wide');

  await ownerPage.getByRole('button', { name: 'Remove Carla Dias' }).click();
  await ownerPage.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(memberPage.getByText('You are no longer on the staff of Pizzaria Central.')).toBeVisible();
  await expect(memberPage).not.toHaveURL(/merchant/);
});

test('a member leaves from Profile', async ({ server, openApp }) => {
  const member = await createStaffMember(server, await createShop(server));
  const page = await openApp(member, '/profile');
  await page.getByRole('button', { name: 'Leave the staff of Pizzaria Central' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(page.getByText('You are on the staff')).toBeHidden();
  expect((await member.api.get('/me')).memberships).toEqual([]);
});
