import { randomUUID } from 'node:crypto';
import type { Address } from '@freguesia/core/api/addresses';
import type { Item } from '@freguesia/core/api/catalog';
import type { Order } from '@freguesia/core/api/orders';
import { calculateDistanceKm } from '@freguesia/core/distance';
import { calculateSelectionCents } from '@freguesia/core/options';
import { listFulfilmentSteps } from '@freguesia/core/order-states';
import { calculateOrderTotals, isWithinDeliveryRadius } from '@freguesia/core/pricing';
import type { StandIns } from '../stand-ins/start-stand-ins';
import { waitUntil } from '../wait-until';
import type { SampleAccount } from './seed-accounts';
import type { SeededBusiness } from './seed-business';

export interface SampleCustomer extends SampleAccount {
  address: Address;
}

export interface SampleLine {
  item: Item;
  qty: number;
  note?: string;
}

interface SampleOrderOptions {
  mode?: Order['mode'];
  paymentMethod?: Order['paymentMethod'];
  scheduledFor?: string;
}

const POPULAR_ITEM_COUNT = 3;

function listRequiredChoices({ optionGroups }: Item): Item['optionGroups'][number]['choices'] {
  return optionGroups.flatMap((group) => group.choices.slice(0, group.min));
}

function calculateLineCents({ item, qty }: SampleLine): number {
  const choiceIds = listRequiredChoices(item).map((choice) => choice.id);
  return calculateSelectionCents(item, choiceIds, qty);
}

/** By default a PIX order, for delivery if the business delivers to the customer's address. */
export function placeSampleOrder(
  { business }: SeededBusiness,
  customer: SampleCustomer,
  lines: SampleLine[],
  options: SampleOrderOptions = {},
): Promise<Order> {
  const distanceKm = calculateDistanceKm(business, customer.address);
  const canDeliver = business.modes.includes('delivery') && isWithinDeliveryRadius(business, distanceKm);
  const { mode = canDeliver ? 'delivery' : 'pickup', paymentMethod = 'pix', scheduledFor } = options;
  const { totalCents } = calculateOrderTotals({
    lineTotalsCents: lines.map(calculateLineCents),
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
      paymentMethod,
      scheduledFor,
      totalCents,
      lines: lines.map(({ item, ...line }) => ({
        ...line,
        itemId: item.id,
        unitCents: item.priceCents,
        choices: listRequiredChoices(item),
      })),
    },
    { 'idempotency-key': randomUUID() },
  );
}

function buildPopularLine({ business, items }: SeededBusiness, orderIndex: number): SampleLine {
  const item = items[orderIndex % POPULAR_ITEM_COUNT];
  if (!item) throw new Error(`${business.name} needs at least ${POPULAR_ITEM_COUNT} items`);
  const minQty = Math.ceil(business.minOrderCents / calculateLineCents({ item, qty: 1 }));
  return { item, qty: Math.max(1 + (orderIndex % 2), minQty) };
}

/** Places, pays and completes one order, and gives it the business's review at `orderIndex`, if there is one. */
export async function seedCompletedOrder(
  standIns: StandIns,
  shop: SeededBusiness,
  customer: SampleCustomer,
  orderIndex: number,
): Promise<void> {
  const order = await placeSampleOrder(shop, customer, [buildPopularLine(shop, orderIndex)]);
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
