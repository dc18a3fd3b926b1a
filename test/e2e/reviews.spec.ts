import { createAddress, createShop, createUser } from '../support/factories';
import { createCompletedOrder } from '../support/order-factories';
import { createReview } from '../support/review-factories';
import type { TestServer } from '../support/test-server';
import { expect, test, type OpenApp } from './support/fixtures';
import { captureScreen } from './support/screens';

async function createReviewedShop(server: TestServer) {
  const shop = await createShop(server);
  const author = await createUser(server, { name: 'Caio Reis' });
  return { ...shop, review: await createReview(server, author, shop, { stars: 2, comment: 'Chegou fria' }) };
}

async function openReviewsTab(server: TestServer, openApp: OpenApp, businessId: string) {
  const page = await openApp(await createUser(server), `/business/${businessId}`);
  await page.getByRole('tab', { name: 'Reviews' }).click();
  return page;
}

test('Acceptance check 9: four stars raise the rating count by one, and a second review is refused', async ({
  server,
  openApp,
}) => {
  const shop = await createShop(server);
  const customer = await createUser(server);
  const { id: addressId } = await createAddress(customer);
  const order = await createCompletedOrder(server, customer, shop, {
    mode: 'delivery',
    addressId,
    totalCents: 4700,
  });
  const page = await openApp(customer, `/order/${order.id}`);

  await page.getByRole('button', { name: 'Rate order' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: /^Comment/ }).fill('Massa leve');
  await captureScreen(page, 'review-form');
  await page.getByRole('button', { name: 'Send review' }).click();

  await expect(page.getByText('You reviewed this order. Thank you!')).toBeVisible();
  const secondReply = await customer.api.request('POST', '/reviews', { orderId: order.id, stars: 1 });
  expect(secondReply).toMatchObject({ status: 409, body: { error: { code: 'already_reviewed' } } });
  expect(await server.api.get(`/businesses/${shop.business.id}`)).toMatchObject({
    ratingCount: 1,
    ratingAvg: 4,
  });
});

test("the Reviews tab shows first names and the business's replies", async ({ server, openApp }) => {
  const { business, owner, review } = await createReviewedShop(server);
  await owner.api.put(`/reviews/${review.id}/reply`, { reply: 'Desculpe!' });

  const page = await openReviewsTab(server, openApp, business.id);

  await expect(page.getByRole('article')).toHaveText(/Caio(?! Reis).*Chegou fria.*Desculpe!/);
  await captureScreen(page, 'business-reviews');
});

test('a customer reports a review', async ({ server, openApp }) => {
  const { business, review } = await createReviewedShop(server);
  const page = await openReviewsTab(server, openApp, business.id);

  await page.getByRole('button', { name: /review by Caio/ }).click();
  await page.getByRole('button', { name: /^Report review/ }).click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(page, 'review-report');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText(/^Report sent/)).toBeVisible();
  expect(await server.query('select reason from review_reports where review_id = $1', [review.id])).toEqual([
    { reason: 'spam' },
  ]);
});

test("blocking hides an author's reviews until they are unblocked", async ({ server, openApp }) => {
  const { business } = await createReviewedShop(server);
  const page = await openReviewsTab(server, openApp, business.id);

  await page.getByRole('button', { name: /review by Caio/ }).click();
  await page.getByRole('button', { name: /^Block Caio/ }).click();
  await expect(page.getByText('Chegou fria')).toBeHidden();

  await page.getByRole('button', { name: 'Blocked people' }).click();
  await page.getByRole('button', { name: 'Unblock Caio' }).click();
  await expect(page.getByText('Chegou fria')).toBeVisible();
});

test('a reply takes the review out of the unanswered filter', async ({ server, openApp }) => {
  const { owner } = await createReviewedShop(server);
  const page = await openApp(owner, '/merchant/reviews');
  await page.getByRole('button', { name: 'Unanswered' }).click();

  await page.getByRole('button', { name: 'Reply' }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Desculpe!');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('You are all caught up')).toBeVisible();
  await page.getByRole('button', { name: 'All', exact: true }).click();
  await expect(page.getByRole('article')).toHaveText(/Desculpe!.*Replied/);
  await captureScreen(page, 'merchant-reviews');
});
