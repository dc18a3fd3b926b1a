import { calculateDistanceKm } from '@freguesia/core/distance';
import { calculateSelectionCents } from '@freguesia/core/options';
import { FULFILMENT_MODES } from '@freguesia/core/order-states';
import { calculateOrderTotals } from '@freguesia/core/pricing';
import type { Json } from '../../dev/server/api-client';
import type { SoakCustomer, SoakShop } from './fixtures';
import type { Random } from './random';

/** The probability that each of a shop's items is in a cart. The last item is the scarce one. */
const ITEM_PROBABILITIES = [0.7, 0.6, 0.25];

function generateLine(random: Random, item: Json) {
  const choices: Json[] = item.optionGroups[0]?.choices.slice(0, random.nextInteger(1, 2)) ?? [];
  const qty = random.nextInteger(1, 3);
  const choiceIds = choices.map((choice) => choice.id);
  return {
    itemId: item.id,
    unitCents: item.priceCents,
    qty,
    choices,
    totalCents: calculateSelectionCents(item, choiceIds, qty),
  };
}

/** The body of `POST /orders`, with the total that the app's cart would show. */
export function generateCart(random: Random, shop: SoakShop, customer: SoakCustomer, slots: Date[]) {
  const items = shop.items.filter((_, index) => random.nextBoolean(ITEM_PROBABILITIES[index] ?? 0));
  const lines = (items.length > 0 ? items : [shop.item]).map((item) => generateLine(random, item));
  const mode = random.pickOne(FULFILMENT_MODES);
  const usableCoupons = shop.coupons.filter((coupon) => mode === 'delivery' || !coupon.freeDelivery);
  const coupon = random.nextBoolean(0.2) ? random.pickOne(usableCoupons) : null;
  const { totalCents } = calculateOrderTotals({
    lineTotalsCents: lines.map((line) => line.totalCents),
    mode,
    deliveryPolicy: shop.business,
    distanceKm: calculateDistanceKm(shop.business, customer.address),
    coupon,
  });
  return {
    businessId: shop.business.id,
    mode,
    addressId: customer.address.id,
    paymentMethod: random.pickWeighted({ pix: 3, card: 2 }),
    couponCode: coupon?.code,
    scheduledFor: random.nextBoolean(0.12) ? random.pickOne(slots) : undefined,
    lines,
    totalCents,
  };
}
