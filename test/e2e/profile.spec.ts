import { readFile } from 'node:fs/promises';
import { formatPhone } from '@freguesia/core/phone';
import { createStaffMember, receiveCode, signInByPhone } from '../support/account-factories';
import {
  buildBusiness,
  createShop,
  createUser,
  CURITIBA,
  generatePhone,
  PASSWORD,
} from '../support/factories';
import { createOperator } from '../support/operator-factories';
import { expect, test } from './support/fixtures';
import { captureDialog, captureScreen } from './support/screens';
import { WIDE_VIEWPORT } from './support/viewports';

test('Acceptance check 12: "Delete my data" signs out and sets deletionRequestedAt', async ({
  server,
  openApp,
}) => {
  const customer = await createUser(server);
  const page = await openApp(customer, '/profile');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await captureDialog(page, 'profile-delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const rows = await server.query('select deletion_requested_at from users where id = $1', [
    customer.user.id,
  ]);
  expect(rows).toEqual([{ deletion_requested_at: expect.anything() }]);
});

test('"Download my data" saves a JSON file', async ({ server, openApp }) => {
  const customer = await createUser(server);
  const page = await openApp(customer, '/profile');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download my data' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('freguesia.json');
  expect(await readFile(await download.path(), 'utf8')).toContain(customer.user.email);
});

test('signing out revokes the session and clears the device', async ({ server, openApp }) => {
  const customer = await createUser(server);
  const page = await openApp(customer, '/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(async () => (await customer.api.request('GET', '/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a typed name survives a declined discard and is saved', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile');
  await page.getByRole('button', { name: 'Name, Ana Souza' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Souza Prado');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Name, Ana Souza Prado' })).toBeVisible();
});

test('the e-mail is verified with a mailed code', async ({ server, openApp }) => {
  const customer = await createUser(server);
  const page = await openApp(customer, '/profile');
  await page.getByRole('button', { name: /^E-mail.*Not verified$/ }).click();

  const code = await receiveCode(server, customer.user.email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await captureScreen(page, 'profile-verify');
  await codeField.fill(code);

  await expect(page.getByText('E-mail verified')).toBeVisible();
  expect((await customer.api.get('/me')).isEmailVerified).toBe(true);
});

test('an account with no password changes its phone with a code from each number', async ({
  server,
  openApp,
}) => {
  const customer = await signInByPhone(server);
  await customer.api.patch('/me', { cityId: CURITIBA.cityId });
  const newPhone = generatePhone();
  const page = await openApp(customer, '/profile');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  const clickButton = (name: string) => page.getByRole('button', { name }).click();
  await clickButton('Mobile number');
  await page.getByRole('textbox', { name: 'New mobile number' }).fill(newPhone);

  await codeField.fill(await receiveCode(server, customer.user.phone, () => clickButton('Text me a code')));
  await captureScreen(page, 'profile-change-phone');
  const code = await receiveCode(server, newPhone, () => clickButton('Send code'));
  await expect(page.getByText('Enter the code we sent')).toBeVisible();
  await codeField.fill(code);

  await expect(page.getByRole('button', { name: formatPhone(newPhone) })).toBeVisible();
});

test('changing the password requires the current one', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');

  await page.getByRole('textbox', { name: 'Current password' }).fill('not the password');
  await page.getByRole('button', { name: 'Save new password' }).click();
  await expect(page.getByText('Incorrect password.')).toBeVisible();
  await captureScreen(page, 'profile-password');

  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Save new password' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();
});

test('the notification setting is saved', async ({ server, openApp }) => {
  const customer = await createUser(server);
  const page = await openApp(customer, '/profile');
  const notificationSwitch = page.getByRole('switch', { name: 'Notifications' });
  await expect(notificationSwitch).toBeChecked();
  await captureScreen(page, 'profile');

  await notificationSwitch.click();

  await expect.poll(async () => (await customer.api.get('/me')).notificationsEnabled).toBe(false);
  await expect(notificationSwitch).not.toBeChecked();
});

for (const [locale, badge] of [
  ['en', 'Blocked'],
  ['pt-BR', 'Bloqueadas'],
]) {
  test(`a blocked notification permission shows until it is granted, in ${locale}`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await createUser(server), '/profile', { locale, permissions: [] });
    await expect(page.getByRole('switch')).toContainText(badge);
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await captureScreen(page, `profile-notifications-blocked-${locale}`);

    await page.context().grantPermissions(['notifications']);

    await expect(page.getByRole('switch')).not.toContainText(badge);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
}

test("a chosen language overrides the device's, after a restart and on the server too", async ({
  server,
  openApp,
}) => {
  const customer = await createUser(server, { language: 'pt-BR' });
  const page = await openApp(customer, '/profile', { locale: 'pt-BR' });

  await page.getByRole('button', { name: 'Idioma' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect.poll(async () => (await customer.api.get('/me')).language).toBe('en');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Language, English' })).toBeVisible();
});

test('the role switch opens the merchant side and returns', async ({ server, openApp }) => {
  const page = await openApp((await createShop(server)).owner, '/profile');
  const roleSwitch = page.getByRole('tablist', { name: 'Use Freguesia as' });
  await expect(roleSwitch.getByRole('tab')).toHaveText(['Customer', 'Merchant']);

  await page.getByRole('tab', { name: 'Merchant' }).click();
  await expect(page.getByRole('heading', { name: 'Incoming orders' })).toBeVisible();
  await expect(page).toHaveURL('/app/merchant/orders');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Profile' }).hover();
  await captureScreen(page, 'merchant-drawer');
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Customer' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('the role switch offers set-up to a user with no business, and Back returns', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/profile');

  await page.getByRole('tab', { name: 'Merchant' }).click();
  await expect(page).toHaveURL('/app/merchant/setup');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Customer', selected: true })).toBeVisible();
});

test('the role switch offers the console to an operator', async ({ server, openApp }) => {
  const page = await openApp(await createOperator(server), '/profile');

  await page.getByRole('tab', { name: 'Operator' }).click();

  await expect(page).toHaveURL('/app/operator');
});

test("the role switch leads from the console's Profile back to Home", async ({ server, openApp }) => {
  const page = await openApp(await createOperator(server), '/operator/profile');
  const customerTab = page.getByRole('tab', { name: 'Customer' });
  await expect(customerTab).toBeVisible();
  await captureScreen(page, 'console-profile');

  await customerTab.click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("staff are kept out of the owner's screens", async ({ server, openApp }) => {
  const member = await createStaffMember(server, await createShop(server));

  const page = await openApp(member, '/merchant/payouts', { viewport: WIDE_VIEWPORT });

  await expect(page.getByRole('heading', { name: 'Incoming orders' })).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('button')).toHaveText([
    'Incoming orders',
    'Catalog',
    'Profile',
  ]);
});

test('an owner of two businesses keeps the selected one after a restart', async ({ server, openApp }) => {
  const { owner } = await createShop(server);
  await owner.api.post('/businesses', buildBusiness({ name: 'Sorveteria da Praça' }));
  const page = await openApp(owner, '/merchant/profile', { viewport: WIDE_VIEWPORT });
  const secondBusiness = page.getByRole('radio', { name: 'Sorveteria da Praça' });
  await expect(secondBusiness).not.toBeChecked();

  await secondBusiness.click();
  await expect(secondBusiness).toBeChecked();
  await page.reload();

  await expect(secondBusiness).toBeChecked();
  await captureScreen(page, 'merchant-business-switcher');
});
