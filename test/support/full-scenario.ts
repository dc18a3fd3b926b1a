import sharp from 'sharp';
import { createStaffMember, verifyContact } from './account-factories';
import { buildAddress, createAddress, createShop, createUser } from './factories';
import {
  createOperator,
  createPayout,
  LEGAL_DETAILS,
  refundOrder,
  reportProblem,
  setPayoutKey,
} from './operator-factories';
import { buildOrder, createCompletedOrder, createPaidOrder } from './order-factories';
import type { TestServer } from './test-server';

export type FullScenario = Awaited<ReturnType<typeof createFullScenario>>;

async function createPhotoForm() {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.set('file', new File([new Uint8Array(image)], 'photo.png'));
  return form;
}

async function createMarkedShop(server: TestServer, secret: string, published: string) {
  const shop = await createShop(
    server,
    {
      ...LEGAL_DETAILS,
      name: published,
      description: published,
      legalName: published,
      contactEmail: `${published}@example.test`,
      address: buildAddress({
        label: published,
        street: published,
        complement: published,
        district: published,
        reference: published,
      }),
    },
    {
      description: published,
      optionGroups: [{ name: 'Borda', min: 0, max: 1, choices: [{ name: 'Catupiry', extraCents: 0 }] }],
    },
  );
  const { api } = shop.owner;
  const businessPath = `/businesses/${shop.business.id}`;
  const photo = await api.post('/photos', await createPhotoForm());
  await api.patch('/me', { name: secret });
  await api.patch(businessPath, { logoPhotoId: photo.id });
  await api.patch(`/items/${shop.item.id}`, { photoId: photo.id });
  await setPayoutKey(shop, { type: 'email', value: `${secret}@example.test` });
  return {
    ...shop,
    photo,
    coupon: await api.post(`${businessPath}/coupons`, { code: 'DEZ', percentOff: 10 }),
  };
}

async function createMarkedCustomer(server: TestServer, secret: string) {
  const customer = await createUser(server, { name: `Ana ${secret}`, email: `${secret}@example.test` });
  await verifyContact(server, customer, 'email');
  const textFields = ['label', 'street', 'number', 'complement', 'district', 'reference'];
  const address = await createAddress(
    customer,
    Object.fromEntries(textFields.map((field) => [field, secret])),
  );
  return { ...customer, address, device: await customer.api.post('/devices') };
}

/**
 * A customer and a shop with one record of every kind. Each free-text field holds a marker made of `tag`,
 * its owner and its visibility, such as "ab-buyer-secret" or "ab-seller-public".
 * The server needs `payoutHoldDays: 0`.
 */
export async function createFullScenario(server: TestServer, tag: string) {
  const [buyerSecret, sellerSecret] = [`${tag}-buyer-secret`, `${tag}-seller-secret`];
  const [shop, customer, operator, neighbor] = await Promise.all([
    createMarkedShop(server, sellerSecret, `${tag}-seller-public`),
    createMarkedCustomer(server, buyerSecret),
    createOperator(server),
    createUser(server),
  ]);
  const { owner, business } = shop;
  const member = await createStaffMember(server, shop);
  const invitation = await owner.api.post(`/businesses/${business.id}/invitations`, {
    email: customer.user.email,
  });
  await customer.api.put(`/favorites/${business.id}`);
  for (const action of ['suspend', 'restore'])
    await operator.api.post(`/operator/businesses/${business.id}/${action}`, { reason: sellerSecret });

  const lines = [{ ...buildOrder(shop).lines[0], note: buyerSecret }];
  const delivery = { mode: 'delivery', addressId: customer.address.id, totalCents: 4700, lines };
  const completedOrder = await createCompletedOrder(server, customer, shop, delivery);
  const rejectedOrder = await createPaidOrder(server, customer, shop, delivery);
  const { refunds } = await owner.api.patch(`/orders/${rejectedOrder.id}/status`, {
    status: 'rejected',
    reason: `${buyerSecret} ${sellerSecret}`,
  });
  await refundOrder(operator, completedOrder, 100, buyerSecret);
  const review = await customer.api.post('/reviews', {
    orderId: completedOrder.id,
    stars: 4,
    comment: `${tag}-buyer-public`,
  });
  await owner.api.put(`/reviews/${review.id}/reply`, { reply: `${tag}-seller-public ${tag}-buyer-public` });

  const neighborOrder = await createCompletedOrder(server, neighbor, shop);
  const neighborReview = await neighbor.api.post('/reviews', { orderId: neighborOrder.id, stars: 1 });
  await customer.api.post(`/reviews/${neighborReview.id}/reports`, { reason: 'offensive' });
  await customer.api.put(`/reviews/${neighborReview.id}/author-block`);

  const payout = await createPayout(operator, shop);
  const problemReport = await reportProblem(customer, completedOrder, buyerSecret);
  await operator.api.post(`/operator/problem-reports/${problemReport.id}/answer`, { answer: buyerSecret });
  const unreviewedOrder = await createCompletedOrder(server, customer, shop, delivery);
  const paidOrder = await createPaidOrder(server, customer, shop, delivery);
  await server.runWorkers();

  const [notification] = (await customer.api.get('/notifications')).items;
  const [authorBlock] = (await customer.api.get('/me/author-blocks')).items;
  return {
    shop,
    customer,
    member,
    operator,
    paidOrder,
    unreviewedOrder,
    refund: refunds[0],
    invitation,
    review,
    payout,
    problemReport,
    notification,
    authorBlock,
  };
}
