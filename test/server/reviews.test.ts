import { describe, expect, test } from 'vitest';
import { runTransaction } from '@freguesia/server/database/connection';
import { hideReview } from '@freguesia/server/reviews/moderate-review';
import type { ApiClient, Json } from '../../dev/server/api-client';
import { createStaffMember } from '../support/account-factories';
import { createShop, createUser, type Actor, type Shop } from '../support/factories';
import { createCompletedOrder, createPaidOrder } from '../support/order-factories';
import { createReview } from '../support/review-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const customer = await createUser(server, { name: 'Ana Maria Souza' });

async function listReviewIds(api: ApiClient, shop: Shop, query = '') {
  const { items } = await api.get(`/businesses/${shop.business.id}/reviews?${query}`);
  return items.map((review: Json) => review.id);
}

function submitReview(author: Actor, order: Json, overrides: Json = {}) {
  return author.api.request('POST', '/reviews', { orderId: order.id, stars: 4, ...overrides });
}

describe('creating a review', async () => {
  const shop = await createShop(server);

  test('simultaneous reviews of one order count once', async () => {
    const ratedShop = await createShop(server);
    const order = await createCompletedOrder(server, customer, ratedShop);

    const replies = await Promise.all([1, 2, 3].map(() => submitReview(customer, order)));

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409]);
    expect(await server.api.get(`/businesses/${ratedShop.business.id}`)).toMatchObject({
      ratingCount: 1,
      ratingAvg: 4,
    });
  });

  test('twenty at once leave the right count and average', async () => {
    const ratedShop = await createShop(server);
    const author = await createUser(server);
    const orders = [];
    while (orders.length < 20) orders.push(await createCompletedOrder(server, author, ratedShop));

    await Promise.all(orders.map((order, index) => submitReview(author, order, { stars: 2 + (index % 4) })));

    expect(await server.api.get(`/businesses/${ratedShop.business.id}`)).toMatchObject({
      ratingCount: 20,
      ratingAvg: 3.5,
    });
  });

  test('an order in progress is refused', async () => {
    const reply = await submitReview(customer, await createPaidOrder(server, customer, shop));
    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'order_not_completed' } } });
  });

  test("another customer's order returns 404", async () => {
    const order = await createCompletedOrder(server, customer, shop);
    expect((await submitReview(await createUser(server), order)).status).toBe(404);
  });

  test.each(['owner', 'staff'])('the %s cannot review the business', async (role) => {
    const member = role === 'owner' ? shop.owner : await createStaffMember(server, shop);
    const reply = await submitReview(member, await createCompletedOrder(server, member, shop));
    expect(reply).toMatchObject({ status: 403, body: { error: { code: 'own_business_review' } } });
  });

  test.each([{ stars: 0 }, { stars: 6 }, { stars: 4.5 }, { comment: 'a'.repeat(501) }])(
    'invalid input %# returns 400',
    async (input) => {
      const order = await createCompletedOrder(server, customer, shop);
      expect((await submitReview(customer, order, input)).status).toBe(400);
    },
  );
});

describe('a business with two reviews', async () => {
  const shop = await createShop(server);
  const otherAuthor = await createUser(server, { name: 'Caio Reis' });
  const older = await createReview(server, customer, shop, { stars: 5, comment: 'Ótima' });
  const newer = await createReview(server, otherAuthor, shop, { stars: 2 });
  await shop.owner.api.put(`/reviews/${older.id}/reply`, { reply: 'Obrigado!' });

  test('the list is newest first', async () => {
    expect(await listReviewIds(server.api, shop)).toEqual([newer.id, older.id]);
  });

  test('the cursor continues the list', async () => {
    const { nextCursor } = await server.api.get(`/businesses/${shop.business.id}/reviews?limit=1`);
    expect(await listReviewIds(server.api, shop, `cursor=${nextCursor}`)).toEqual([older.id]);
  });

  test('an anonymous caller sees the first name, and neither the account nor the order', async () => {
    const { items } = await server.api.get(`/businesses/${shop.business.id}/reviews`);
    expect(items[1]).toEqual({
      id: older.id,
      businessId: shop.business.id,
      authorName: 'Ana',
      isOwn: false,
      stars: 5,
      comment: 'Ótima',
      reply: 'Obrigado!',
      createdAt: older.createdAt,
    });
  });

  test('filter=unanswered leaves out reviews with a reply', async () => {
    expect(await listReviewIds(shop.owner.api, shop, 'filter=unanswered')).toEqual([newer.id]);
  });

  test('staff cannot reply', async () => {
    const staff = await createStaffMember(server, shop);
    expect((await staff.api.request('PUT', `/reviews/${newer.id}/reply`, { reply: 'Oi' })).status).toBe(403);
  });

  test('a customer cannot reply', async () => {
    expect((await customer.api.request('PUT', `/reviews/${newer.id}/reply`, { reply: 'Oi' })).status).toBe(
      404,
    );
  });

  test('a repeated report is recorded once', async () => {
    await customer.api.post(`/reviews/${newer.id}/reports`, { reason: 'spam' });
    await customer.api.post(`/reviews/${newer.id}/reports`, { reason: 'offensive' });
    expect(await server.query('select reason from review_reports where review_id = $1', [newer.id])).toEqual([
      { reason: 'spam' },
    ]);
  });

  test("a block hides the author's reviews from that user only", async () => {
    const reader = await createUser(server);
    await reader.api.put(`/reviews/${newer.id}/author-block`);
    expect(await listReviewIds(reader.api, shop)).toEqual([older.id]);
    expect(await listReviewIds(customer.api, shop)).toEqual([newer.id, older.id]);
  });

  test('unblocking shows the reviews again', async () => {
    const reader = await createUser(server);
    await reader.api.put(`/reviews/${newer.id}/author-block`);
    const [block] = (await reader.api.get('/me/author-blocks')).items;
    await reader.api.delete(`/me/author-blocks/${block.id}`);
    expect(await listReviewIds(reader.api, shop)).toEqual([newer.id, older.id]);
  });

  test('authors cannot block themselves', async () => {
    expect((await customer.api.request('PUT', `/reviews/${older.id}/author-block`)).status).toBe(400);
  });
});

describe('a review hidden twice at once', async () => {
  const shop = await createShop(server);
  const kept = await createReview(server, customer, shop, { stars: 5 });
  const hidden = await createReview(server, customer, shop, { stars: 1 });
  const { db, clock } = server.getContext();
  await Promise.all([1, 2].map(() => runTransaction(db, (tx) => hideReview(tx, hidden.id, clock.now()))));

  test('leaves the list', async () => {
    expect(await listReviewIds(server.api, shop)).toEqual([kept.id]);
  });

  test('leaves the rating once', async () => {
    expect(await server.api.get(`/businesses/${shop.business.id}`)).toMatchObject({
      ratingCount: 1,
      ratingAvg: 5,
    });
  });
});
