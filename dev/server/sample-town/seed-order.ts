import { randomUUID } from 'node:crypto';
import type { Address } from '@freguesia/core/api/addresses';
import type { Order } from '@freguesia/core/api/orders';
import { calculateDistanceKm } from '@freguesia/core/distance';
import { calculateSelectionCents } from '@freguesia/core/options';
import { listFulfilmentSteps } from '@freguesia/core/order-states';
import { calculateOrderTotals, isWithinDeliveryRadius } from '@freguesia/core/pricing';
import { waitUntil } from '../../../test/support/wait-until';
import type { StandIns } from '../stand-ins/start-stand-ins';
import type { SampleAccount } from './seed-accounts';
import type { SeededBusiness } from './seed-business';

export interface SampleCustomer extends SampleAccount {
  address: Address;
}

const POPULAR_ITEM_COUNT = 3;

function placeOrder(
  { business, items }: SeededBusiness,
  customer: SampleCustomer,
  orderIndex: number,
): Promise<Order> {
  const item = items[orderIndex % POPULAR_ITEM_COUNT];
  if (!item) throw new Error(`${business.name} needs at least ${POPULAR_ITEM_COUNT} items`);
  const choices = item.optionGroups.flatMap((group) => group.choices.slice(0, group.min));
  const unitTotalCents = calculateSelectionCents(
    item,
    choices.map((choice) => choice.id),
    1,
  );
  const qty = Math.max(1 + (orderIndex % 2), Math.ceil(business.minOrderCents / unitTotalCents));

  const distanceKm = calculateDistanceKm(business, customer.address);
  const mode =
    business.modes.includes('delivery') && isWithinDeliveryRadius(business, distanceKm)
      ? 'delivery'
      : 'pickup';
  const { totalCents } = calculateOrderTotals({
    lineTotalsCents: [unitTotalCents * qty],
    mode,
    deliveryPolicy: business,
    distanceKm,
    coupon: null,
  });
  return customer.api.post(
    '/orders',
    {
      businessId: business.id,
      mode,
      addressId: customer.address.id,
      paymentMethod: 'pix',
      totalCents,
      lines: [{ itemId: item.id, qty, unitCents: item.priceCents, choices }],
    },
    { 'idempotency-key': randomUUID() },
  );
}

/** Places, pays and completes one order, and gives it the business's review at `orderIndex`, if there is one. */
export async function seedCompletedOrder(
  standIns: StandIns,
  shop: SeededBusiness,
  customer: SampleCustomer,
  orderIndex: number,
): Promise<void> {
  const order = await placeOrder(shop, customer, orderIndex);
  const { code } = await customer.api.post(`/orders/${order.id}/pix`);
  await standIns.bank.pay(code);
  await waitUntil(
    'the order is paid',
    async () => (await customer.api.get(`/orders/${order.id}`)).status === 'paid',
  );
  for (const status of listFulfilmentSteps(order.mode).slice(1))
    await shop.owner.api.patch(`/orders/${order.id}/status`, { status });

  const [stars, comment, reply] = shop.sample.reviews[orderIndex] ?? [];
  if (!stars) return;
  const review = await customer.api.post('/reviews', { orderId: order.id, stars, comment });
  if (reply) await shop.owner.api.put(`/reviews/${review.id}/reply`, { reply });
}
