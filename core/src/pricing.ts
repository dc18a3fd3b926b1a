import { sumCents } from './money';
import type { FulfilmentMode } from './order-states';

export const GROUP_PRICINGS = ['sum', 'average', 'highest'] as const;
export type GroupPricing = (typeof GROUP_PRICINGS)[number];

export interface SelectedGroup {
  pricing: GroupPricing;
  choices: readonly { extraCents: number }[];
}

export interface DeliveryBand {
  upToKm: number;
  feeCents: number;
}

export interface DeliveryPolicy {
  deliveryFeeCents: number;
  deliveryRadiusKm: number;
  /** Sorted by `upToKm`. Past the last band, `deliveryFeeCents` applies. */
  deliveryBands: readonly DeliveryBand[];
  freeDeliveryAboveCents: number | null;
}

/** Exactly one of the three fields is set. */
export interface CouponBenefit {
  amountOffCents: number | null;
  percentOff: number | null;
  freeDelivery: boolean;
}

export interface OrderTotalsInput {
  lineTotalsCents: readonly number[];
  mode: FulfilmentMode;
  deliveryPolicy: DeliveryPolicy;
  /** From the business to the delivery address; ignored for pickup. */
  distanceKm: number;
  coupon: CouponBenefit | null;
}

export interface OrderTotals {
  subtotalCents: number;
  deliveryFeeCents: number;
  discountCents: number;
  /** The part of `discountCents` taken off the items; the rest is taken off the delivery fee. */
  itemDiscountCents: number;
  totalCents: number;
}

export function calculateGroupExtraCents({ pricing, choices }: SelectedGroup): number {
  const extras = choices.map((choice) => choice.extraCents);
  if (extras.length === 0) return 0;
  if (pricing === 'highest') return Math.max(...extras);
  if (pricing === 'average') return Math.floor(sumCents(extras) / extras.length);
  return sumCents(extras);
}

export function calculateLineCents(unitCents: number, groups: readonly SelectedGroup[], qty: number): number {
  return (unitCents + sumCents(groups.map(calculateGroupExtraCents))) * qty;
}

export function isWithinDeliveryRadius(
  policy: Pick<DeliveryPolicy, 'deliveryRadiusKm'>,
  distanceKm: number,
): boolean {
  return distanceKm <= policy.deliveryRadiusKm;
}

export function calculateDeliveryFeeCents(
  policy: DeliveryPolicy,
  distanceKm: number,
  subtotalCents: number,
): number {
  if (policy.freeDeliveryAboveCents !== null && subtotalCents >= policy.freeDeliveryAboveCents) return 0;
  return policy.deliveryBands.find((band) => distanceKm <= band.upToKm)?.feeCents ?? policy.deliveryFeeCents;
}

function calculateItemDiscountCents(
  coupon: CouponBenefit,
  subtotalCents: number,
  deliveryFeeCents: number,
): number {
  const nominalCents = coupon.amountOffCents ?? Math.floor((subtotalCents * (coupon.percentOff ?? 0)) / 100);
  // Providers refuse a charge of zero, so at least one centavo stays payable.
  return Math.max(0, Math.min(nominalCents, subtotalCents, subtotalCents + deliveryFeeCents - 1));
}

/** The one calculation behind both the cart's display and the server's charge. */
export function calculateOrderTotals(input: OrderTotalsInput): OrderTotals {
  const { coupon } = input;
  const subtotalCents = sumCents(input.lineTotalsCents);
  const deliveryFeeCents =
    input.mode === 'delivery'
      ? calculateDeliveryFeeCents(input.deliveryPolicy, input.distanceKm, subtotalCents)
      : 0;
  const itemDiscountCents = coupon ? calculateItemDiscountCents(coupon, subtotalCents, deliveryFeeCents) : 0;
  const discountCents = itemDiscountCents + (coupon?.freeDelivery ? deliveryFeeCents : 0);
  const totalCents = subtotalCents + deliveryFeeCents - discountCents;
  return { subtotalCents, deliveryFeeCents, discountCents, itemDiscountCents, totalCents };
}

/**
 * The total refund owed once items worth `removedCents` (cumulative, at list price) are removed.
 * One removal's refund is the difference between two results, so rounding never accumulates.
 */
export function calculateRemovalRefundCents(
  order: Pick<OrderTotals, 'subtotalCents' | 'itemDiscountCents'>,
  removedCents: number,
): number {
  return Math.floor((removedCents * (order.subtotalCents - order.itemDiscountCents)) / order.subtotalCents);
}

interface AdjustableLine {
  qty: number;
  removedQty: number;
  totalCents: number;
}

/** The refund for removing `missingQty` more units of `line`, after the removals already made to `order`. */
export function calculateMissingUnitsRefundCents(
  order: Pick<OrderTotals, 'subtotalCents' | 'itemDiscountCents'> & { lines: readonly AdjustableLine[] },
  line: AdjustableLine,
  missingQty: number,
): number {
  const earlierCents = sumCents(
    order.lines.map(({ totalCents, qty, removedQty }) => (totalCents / qty) * removedQty),
  );
  const missingCents = (line.totalCents / line.qty) * missingQty;
  return (
    calculateRemovalRefundCents(order, earlierCents + missingCents) -
    calculateRemovalRefundCents(order, earlierCents)
  );
}

/** The operator's commission on the part of an order that was not refunded, rounded down. */
export function calculateCommissionCents(retainedCents: number, commissionBasisPoints: number): number {
  return Math.floor((retainedCents * commissionBasisPoints) / 10_000);
}
