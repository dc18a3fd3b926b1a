import { createShop, createUser } from '../support/factories';
import { createStaffMember } from '../support/account-factories';
import { addFirstItem, completeSetup, saveChanges, saveItem } from './support/editor-page';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { choosePhoto } from './support/photos';
import { decodeQrCode } from './support/qr-code';
import { captureDialog, captureScreen } from './support/screens';
import { submitCredentials } from './support/sign-in-page';
import { WIDE_VIEWPORT } from './support/viewports';

const SOBRAL_ID = '2312908';

test('Acceptance check 2: a new business with hours and two items appears to customers under its category', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server, { cityId: SOBRAL_ID }), '/merchant/setup');
  await completeSetup(page);
  await expect(page.getByText('Your catalog is empty')).toBeVisible();
  await captureScreen(page, 'catalog-editor-empty');
  await addFirstItem(page, 'Protetor solar', '19,90');
  await getButton(page, 'New item').click();
  await saveItem(page, 'Sabonete', '8,20');

  const customerPage = await openApp(await createUser(server, { cityId: SOBRAL_ID }));
  const card = customerPage.getByText('Farmácia do Beco');
  await expect(card).toBeVisible();
  await customerPage.getByRole('button', { name: /^Restaurants?$/ }).click();
  await expect(card).toBeHidden();
  await customerPage.getByRole('button', { name: /^Pharmac(y|ies)$/ }).click();
  await card.click();
  await expect(customerPage.getByRole('button', { name: /Protetor solar.*19,90/ })).toBeVisible();
  await expect(customerPage.getByRole('button', { name: /Sabonete.*8,20/ })).toBeVisible();
});

test('a set-up step with missing fields does not advance', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/merchant/setup');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText(['Fill in this field.', 'Choose a category.']);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('a day takes several periods, one overnight, and is copied to another day', async ({
  server,
  openApp,
}) => {
  const { owner, business } = await createShop(server, { hours: {} });
  const page = await openApp(owner, '/merchant/business');
  await getButton(page, 'Friday, Closed').click();
  await page.getByRole('tab', { name: 'Set hours' }).click();
  await getField(page, 'Opens').fill('11');
  await getField(page, 'Closes').fill('1430');
  await getButton(page, 'Add a period').click();
  await getField(page, 'Opens').last().fill('18h');
  await getField(page, 'Closes').last().fill('2:00');
  await getButton(page, 'Saturday').click();
  await expect(page.getByText('On the next day')).toBeVisible();
  await captureScreen(page, 'business-editor-hours');
  await getButton(page, 'Apply').click();
  await saveChanges(page);

  const slots = [
    ['11:00', '14:30'],
    ['18:00', '02:00'],
  ];
  expect((await owner.api.get(`/businesses/${business.id}`)).hours).toMatchObject({
    4: [],
    5: slots,
    6: slots,
  });
});

test('the editor saves fees, scheduling, legal details and pictures', async ({ server, openApp }) => {
  const { owner, business } = await createShop(server);
  const page = await openApp(owner, '/merchant/business', { viewport: WIDE_VIEWPORT });
  for (const label of ['Logo', 'Cover']) {
    await choosePhoto(page, label);
    await expect(getButton(page, `Remove ${label}`)).toBeEnabled();
  }
  await page.getByRole('switch', { name: 'Scheduled orders' }).click();
  await getField(page, 'Orders per half hour').fill('4');
  await getField(page, 'Free delivery on orders from').fill('80');
  await getButton(page, 'Add a band').click();
  await getField(page, 'Up to').fill('2,5');
  await getField(page, 'Fee').fill('4,50');
  await captureScreen(page, 'business-editor-wide');
  await getField(page, 'Legal name').fill('Central Ltda.');
  await getField(page, 'CPF or CNPJ').fill('12.abc.345/01de-35');
  await getField(page, 'Contact e-mail').fill('loja@example.test');
  await saveChanges(page);

  await expect(getField(page, 'CPF or CNPJ')).toHaveValue('12.ABC.345/01DE-35');
  expect(await owner.api.get(`/businesses/${business.id}`)).toMatchObject({
    logoUrl: expect.any(String),
    coverUrl: expect.any(String),
    acceptsScheduled: true,
    slotCapacity: 4,
    freeDeliveryAboveCents: 8000,
    deliveryBands: [{ upToKm: 2.5, feeCents: 450 }],
    legalName: 'Central Ltda.',
    contactEmail: 'loja@example.test',
  });
});

test('moving the business to another city asks for a new pin there', async ({ server, openApp }) => {
  const { owner, business } = await createShop(server);
  const page = await openApp(owner, '/merchant/business');
  await getButton(page, 'City: Curitiba, PR').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('parintins');
  await getButton(page, 'Parintins, AM').click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Mark the location')).toBeVisible();
  await page.locator('.leaflet-container').click();
  await saveChanges(page);
  expect(await owner.api.get(`/businesses/${business.id}`)).toMatchObject({
    cityId: '1303403',
    lat: expect.closeTo(-2.6, 0),
  });
});

test('leaving the editor with unsaved changes asks first', async ({ server, openApp }) => {
  const page = await openApp((await createShop(server)).owner, '/merchant/business');
  await getField(page, 'Business name').fill('Pizzaria Nova');
  await captureScreen(page, 'business-editor');
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Catalog').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Business name')).toHaveValue('Pizzaria Nova');
});

test('staff pause the business from the bar', async ({ server, openApp }) => {
  const page = await openApp(await createStaffMember(server, await createShop(server)), '/merchant/catalog');
  await page.getByRole('switch', { name: 'Take orders, Open' }).click();
  await captureDialog(page, 'pause-sheet');
  await page.getByRole('button', { name: 'Pause for 30 minutes' }).click();
  await expect(page.getByRole('switch', { name: /Paused, until \d\d:\d\d/ })).not.toBeChecked();
});

test('the switch closes the business and reopens it', async ({ server, openApp }) => {
  const page = await openApp((await createShop(server)).owner, '/merchant/catalog');
  await page.getByRole('switch', { name: 'Take orders, Open' }).click();
  await page.getByRole('button', { name: 'Close until I reopen' }).click();
  await page.getByRole('switch', { name: 'Take orders, Closed' }).click();
  await expect(page.getByRole('switch', { name: 'Take orders, Open' })).toBeChecked();
});

test('a suspended business shows a notice in place of the switch', async ({ server, openApp }) => {
  const { owner, business } = await createShop(server);
  await server.query('update businesses set suspended_at = now() where id = $1', [business.id]);
  const page = await openApp(owner, '/merchant/catalog');
  await expect(page.getByText('This business is suspended')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Take orders' })).toBeHidden();
  await captureScreen(page, 'business-suspended');
});

test("the poster's QR code holds the shop's link", async ({ server, openApp }) => {
  const { owner, business } = await createShop(server, { name: 'Pão & <b>Cia</b>' });
  const page = await openApp(owner, '/merchant/business', { viewport: WIDE_VIEWPORT });
  await getButton(page, 'Print poster').click();
  const markup = await page.locator('iframe[name=print]').getAttribute('srcdoc');

  const poster = await page.context().newPage();
  await poster.setContent(markup ?? '');
  await expect(poster.getByRole('heading')).toHaveText('Pão & <b>Cia</b>');
  await captureScreen(poster, 'poster');
  expect(await decodeQrCode(poster.locator('svg'))).toBe(`${server.url}/app/business/${business.id}`);
});

test('a shared link opens the shop after sign-in', async ({ server, openApp }) => {
  const { owner } = await createShop(server, {}, { name: 'Pizza do Link' });
  const page = await openApp(owner, '/merchant/business', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const customer = await createUser(server);
  const customerPage = await openApp(null, link.replace(`${server.url}/app`, ''));
  await submitCredentials(customerPage, customer.user.email);
  await expect(customerPage.getByText('Pizza do Link')).toBeVisible();
});
