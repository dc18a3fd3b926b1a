import { CODE_RESEND_DELAY_MS } from '@freguesia/core/codes';
import { receiveCode, verifyContact } from '../support/account-factories';
import { createShop, createUser, generateEmail, generatePhone } from '../support/factories';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screens';
import { submitCredentials, submitPhone, submitRegistration } from './support/sign-in-page';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

test('sign-up leads to City select, where the phone can be verified', async ({ server, openApp }) => {
  const phone = generatePhone();
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Create account' }).click();
  await submitRegistration(page, generateEmail(), phone);
  await expect(page.getByText('Hi, Marina!')).toBeVisible();

  await page.getByRole('button', { name: 'Verify phone' }).click();
  const code = await receiveCode(server, phone, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);

  await expect(page.getByText('Phone verified')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Verify phone' })).toHaveCount(0);
});

test('sign-up shows each problem beside its field', async ({ server, openApp }) => {
  const { user } = await createUser(server);
  const page = await openApp(null, '/sign-up');

  await submitRegistration(page, 'marina@', '4191');
  await expect(page.getByRole('alert')).toHaveText([/valid phone number/, /valid e-mail/]);
  await captureScreen(page, 'sign-up-errors');

  await submitRegistration(page, user.email);
  await expect(page.getByRole('alert')).toHaveText(['An account already uses this e-mail.']);
});

test('the phone field masks landlines, mobiles and prefixed numbers', async ({ openApp }) => {
  const field = (await openApp(null, '/sign-up')).getByRole('textbox', { name: 'Mobile number' });
  const expectedTexts = {
    '4133334444': '(41) 3333-4444',
    '41912345678': '(41) 91234-5678',
    '+55 41 99234-5678': '(41) 99234-5678',
    '041992345678': '(41) 99234-5678',
  };
  for (const [typedText, expectedText] of Object.entries(expectedTexts)) {
    await field.clear();
    await field.pressSequentially(typedText);
    await expect(field).toHaveValue(expectedText);
  }
});

test('a wrong password is refused with a message', async ({ server, openApp }) => {
  const page = await openApp(null);
  await submitCredentials(page, (await createUser(server)).user.email, 'not the password');

  await expect(page.getByRole('alert')).toHaveText('Incorrect e-mail or password.');
  await captureScreen(page, 'sign-in-refused');
});

test('a slow sign-in shows progress, then times out after 15 seconds', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/auth/login', () => undefined);
  // Playwright's clock does not drive XMLHttpRequest, so the test keeps the request to raise its timeout.
  const requests = await page.evaluateHandle(() => {
    const sentRequests: XMLHttpRequest[] = [];
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body) sentRequests.push(this);
      send.call(this, body);
    };
    return sentRequests;
  });

  await submitCredentials(page, generateEmail());
  await expect(page.getByRole('button', { name: 'Sign in' })).toHaveAttribute('aria-busy', 'true');
  await expect.poll(() => requests.evaluate(([request]) => request?.timeout)).toBe(15_000);
  await requests.evaluate(([request]) => request?.dispatchEvent(new ProgressEvent('timeout')));

  await expect(page.getByText('The server took too long to answer.')).toBeVisible();
});

test('an unreachable server shows Offline and signs nobody in', async ({ server, openApp }) => {
  const page = await openApp(null);
  await page.route(/\/(auth\/login|health)$/, (route) => route.abort());

  await submitCredentials(page, (await createUser(server)).user.email);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page).toHaveURL('/app/sign-in');
  await captureScreen(page, 'sign-in-offline');
});

test('phone sign-in is not offered when the server has no SMS gateway', async ({ server, openApp }) => {
  const config = { ...(await server.api.get('/config')), signInMethods: ['email'] };
  const page = await openApp(null);
  await expect(page.getByRole('tab', { name: 'Phone' })).toBeVisible();
  await page.route('**/config', (route) => route.fulfill({ json: config }));

  await Promise.all([page.waitForResponse('**/config'), page.reload()]);

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a new number is asked for a name after its code', async ({ server, openApp }) => {
  const phone = generatePhone();
  const page = await openApp(null);
  const code = await receiveCode(server, phone, () => submitPhone(page, phone));

  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('textbox', { name: 'Name' }).fill('Davi Rocha');
  await captureScreen(page, 'sign-in-code');
  await page.getByRole('button', { name: 'Sign up' }).click();

  await expect(page.getByText('Hi, Davi!')).toBeVisible();
});

test('after a wrong code, a resent one signs in', async ({ server, openApp }) => {
  const { user } = await verifyContact(server, await createUser(server), 'phone');
  const page = await openApp(null);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  const firstCode = await receiveCode(server, user.phone, () => submitPhone(page, user.phone));
  await codeField.fill(firstCode === '000000' ? '111111' : '000000');
  await expect(page.getByText('This code is wrong or has expired.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resend in' })).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + CODE_RESEND_DELAY_MS);
  const resendButton = page.getByRole('button', { name: 'Resend code' });
  await codeField.fill(await receiveCode(server, user.phone, () => resendButton.click()));

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ server, openApp }) => {
  const { email } = (await createUser(server)).user;
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await expect(page.getByRole('heading', { name: 'Reset password' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  const code = await receiveCode(server, email, () => page.keyboard.press('Enter'));

  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await captureScreen(page, 'reset-password');
  await page.getByRole('button', { name: 'Save new password' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await server.api.post('/auth/login', { email, password: 'a new password' })).toHaveProperty('token');
});

test('a link opened while signed out resumes after sign-in and the choice of a city', async ({
  server,
  openApp,
}) => {
  const { business, item } = await createShop(server);
  const page = await openApp(null, `/business/${business.id}`);

  await submitCredentials(page, (await createUser(server, { cityId: null })).user.email);
  await page
    .getByRole('button', { name: /\d+ business/ })
    .first()
    .click();

  await expect(page.getByText(item.name)).toBeVisible();
  await expect(page).toHaveURL(`/app/business/${business.id}`);
});

test('an expired session returns to Sign-in and keeps the cart', async ({ server, openApp }) => {
  const { business, item } = await createShop(server);
  const customer = await createUser(server);
  const page = await openApp(customer, `/business/${business.id}`);
  await page.getByText(item.name).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).click();
  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();

  // The app is closed first, since a running one would notice before the restart.
  await page.goto('about:blank');
  await customer.api.post('/auth/logout');
  await page.goto(`/app/business/${business.id}`);
  await expect(page.getByText('Your session expired.')).toBeVisible();
  await submitCredentials(page, customer.user.email);

  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
});

test("the operator's terms, privacy notice and contact are readable before sign-up", async ({
  server,
  openApp,
}) => {
  const { terms, privacyNotice, contact } = await server.api.get('/legal');
  const page = await openApp(null, '/sign-up');

  for (const [name, text] of Object.entries({ Terms: terms, Privacy: privacyNotice, Contact: contact })) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByText(text)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('Contact offers to send an e-mail', async ({ openApp }) => {
  const page = await openApp(null, '/legal/contact');

  await expect(page.getByRole('button', { name: 'Send an e-mail' })).toBeEnabled();
});

test('the sign-in tabs stay in place when the method changes', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in', { viewport: SMALL_PHONE_VIEWPORT });
  const phoneTab = page.getByRole('tab', { name: 'Phone' });
  await expect(phoneTab).toBeVisible();
  await page.evaluate('document.fonts.ready');
  const initialBox = await phoneTab.boundingBox();

  await phoneTab.click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await phoneTab.boundingBox())?.y).toBe(initialBox?.y);
});

test('Back leads to the first screen after a link with no history', async ({ openApp }) => {
  const page = await openApp(null, '/legal/privacy');
  await expect(page.getByText('Operated by')).toBeVisible();
  await captureScreen(page, 'legal');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an unknown link offers a way to the first screen', async ({ openApp }) => {
  const page = await openApp(null, '/missing');
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'not-found');

  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
