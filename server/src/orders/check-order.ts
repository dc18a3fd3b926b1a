import { and, eq, sql } from 'drizzle-orm';
import { type AddressFields, addressFieldsSchema } from '@freguesia/core/api/addresses';
import type { Item } from '@freguesia/core/api/catalog';
import type { OrderInput } from '@freguesia/core/api/order-inputs';
import type { PlacedLine } from '@freguesia/core/api/orders';
import { calculateDistanceKm } from '@freguesia/core/distance';
import { isBusinessOpen } from '@freguesia/core/hours';
import { LIMITS } from '@freguesia/core/limits';
import { sumCents } from '@freguesia/core/money';
import { calculateOrderTotals, isWithinDeliveryRadius, type OrderTotals } from '@freguesia/core/pricing';
import { addresses } from '../addresses/tables';
import { isBusinessListed } from '../businesses/access';
import { businesses, type BusinessRow } from '../businesses/tables';
import { reserveCoupon } from '../coupons/reserve-coupon';
import type { CouponRow } from '../coupons/tables';
import type { Transaction } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { ApiError, requireFound } from '../http/errors';
import { reserveSlot } from '../scheduling/reserve-slot';
import { checkLines } from './check-lines';
import { loadItemsForReservation } from './stock';
import type { CouponSnapshot, DeliveryQuote } from './tables';

/** An order that passed the re-check, priced by the server. */
export interface CheckedOrder extends OrderTotals {
  lines: PlacedLine[];
  items: Item[];
  addressSnapshot: AddressFields | null;
  deliveryQuote: DeliveryQuote | null;
  couponId: string | null;
  couponCode: string | null;
  couponSnapshot: CouponSnapshot | null;
  scheduledFor: Date | null;
  slotCapacity: number | null;
}

const businessQuery = prepareQuery((executor) =>
  executor
    .select({ business: businesses, isListed: sql<boolean>`${isBusinessListed}` })
    .from(businesses)
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .prepare('load_business_for_placement'),
);

const addressQuery = prepareQuery((executor) =>
  executor
    .select()
    .from(addresses)
    .where(
      and(
        eq(addresses.id, sql.placeholder('addressId')),
        eq(addresses.userId, sql.placeholder('customerId')),
      ),
    )
    .prepare('load_address_for_placement'),
);

async function loadDeliveryAddress(
  tx: Transaction,
  customerId: string,
  input: OrderInput,
): Promise<AddressFields | null> {
  if (input.mode === 'pickup') return null;
  const [address] = await addressQuery(tx).execute({ addressId: input.addressId, customerId });
  return addressFieldsSchema.parse(requireFound(address, 'Address'));
}

async function requireOpenBusiness(tx: Transaction, input: OrderInput, now: Date): Promise<BusinessRow> {
  const [row] = await businessQuery(tx).execute({ businessId: input.businessId });
  const { business, isListed } = requireFound(row, 'Business');
  if (!isListed || !isBusinessOpen(business, now))
    throw new ApiError('business_closed', 'The business is closed');
  if (!business.modes.includes(input.mode))
    throw new ApiError('mode_unavailable', `The business does not offer ${input.mode}`);
  return business;
}

function quoteDelivery(business: BusinessRow, distanceKm: number): DeliveryQuote {
  const { deliveryFeeCents, deliveryRadiusKm, deliveryBands, freeDeliveryAboveCents } = business;
  if (!isWithinDeliveryRadius(business, distanceKm))
    throw new ApiError('outside_delivery_area', 'Outside delivery area — choose pickup.', {
      deliveryRadiusKm,
    });
  const limitsKm = [deliveryRadiusKm, ...deliveryBands.map((band) => band.upToKm)];
  const distanceLimitKm = Math.min(...limitsKm.filter((limitKm) => distanceKm <= limitKm));
  return { deliveryFeeCents, deliveryRadiusKm, deliveryBands, freeDeliveryAboveCents, distanceLimitKm };
}

function createCouponSnapshot(coupon: CouponRow): CouponSnapshot {
  const { amountOffCents, percentOff, freeDelivery, maxUses, maxUsesPerCustomer } = coupon;
  return { amountOffCents, percentOff, freeDelivery, maxUses, maxUsesPerCustomer };
}

function checkSubtotal(business: BusinessRow, subtotalCents: number): void {
  if (subtotalCents > LIMITS.amountCents)
    throw new ApiError('limit_reached', `subtotalCents is ${subtotalCents}, above ${LIMITS.amountCents}`);
  // An item may cost nothing, but an order may not.
  const minOrderCents = Math.max(business.minOrderCents, 1);
  if (subtotalCents >= minOrderCents) return;
  throw new ApiError(
    'below_minimum',
    `subtotalCents is ${subtotalCents}, below the minimum of ${minOrderCents}`,
    {
      minOrderCents,
    },
  );
}

/**
 * The re-check: compares the order with the business, its catalog, slot and coupon as they are now, and
 * throws 409 on any difference. The locks that it takes hold the stock, slot and coupon until the commit.
 */
export async function checkOrder(
  tx: Transaction,
  customerId: string,
  input: OrderInput,
  now: Date,
): Promise<CheckedOrder> {
  const { businessId, mode, couponCode } = input;
  const addressSnapshot = await loadDeliveryAddress(tx, customerId, input);
  const business = await requireOpenBusiness(tx, input, now);
  const distanceKm = addressSnapshot ? calculateDistanceKm(business, addressSnapshot) : 0;
  const deliveryQuote = addressSnapshot && quoteDelivery(business, distanceKm);

  const itemIds = input.lines.map((line) => line.itemId);
  const items = await loadItemsForReservation(tx, businessId, itemIds);
  const lines = checkLines(input.lines, items);
  const lineTotalsCents = lines.map((line) => line.totalCents);
  const subtotalCents = sumCents(lineTotalsCents);
  checkSubtotal(business, subtotalCents);

  const scheduledFor = input.scheduledFor ? new Date(input.scheduledFor) : null;
  if (scheduledFor) await reserveSlot(tx, business, scheduledFor, now);
  const coupon = couponCode
    ? await reserveCoupon(tx, { businessId, customerId, code: couponCode, subtotalCents, mode, now })
    : null;

  const totals = calculateOrderTotals({
    lineTotalsCents,
    mode,
    deliveryPolicy: business,
    distanceKm,
    coupon,
  });
  if (totals.totalCents !== input.totalCents)
    throw new ApiError('total_changed', `totalCents is ${totals.totalCents}, not ${input.totalCents}`, {
      ...totals,
    });
  return {
    ...totals,
    lines,
    items,
    addressSnapshot,
    deliveryQuote,
    couponId: coupon?.id ?? null,
    couponCode: coupon?.code ?? null,
    couponSnapshot: coupon && createCouponSnapshot(coupon),
    scheduledFor,
    slotCapacity: scheduledFor && business.slotCapacity,
  };
}
