import type { Address } from '@freguesia/core/api/addresses';
import type { Business } from '@freguesia/core/api/businesses';
import type { OrderInput } from '@freguesia/core/api/order-inputs';
import { findCouponMismatch } from '@freguesia/core/coupons';
import { calculateDistanceKm } from '@freguesia/core/distance';
import { LIMITS } from '@freguesia/core/limits';
import type { FulfilmentMode, PaymentMethod } from '@freguesia/core/order-states';
import { calculateOrderTotals, isWithinDeliveryRadius, type OrderTotals } from '@freguesia/core/pricing';
import { isSchedulableSlot } from '@freguesia/core/scheduling';
import { calculateSubtotalCents, type Cart } from './cart';
import { calculateCartLineCents, listLineChoices } from './cart-lines';
import { isLineBlocked } from './line-changes';

/** Why a cart cannot go to Checkout. */
export type CartBlocker =
  | 'offline'
  | 'business_closed'
  | 'lines_blocked'
  | 'below_minimum'
  | 'address_missing'
  | 'outside_delivery_area'
  | 'slot_unavailable'
  | 'total_zero'
  | 'total_too_high';

interface QuoteInput {
  cart: Cart;
  business: Business;
  address: Address | undefined;
  now: Date;
  isOnline: boolean;
}

/** Everything that Cart and Checkout display, and all that the order request is built from. */
export interface CartQuote extends OrderTotals, Pick<QuoteInput, 'cart' | 'business' | 'address'> {
  mode: FulfilmentMode;
  distanceKm: number | undefined;
  scheduledFor: string | null;
  /** Null unless the cart's coupon gives a discount, so that no use is spent for nothing. */
  couponCode: string | null;
  couponMismatch: ReturnType<typeof findCouponMismatch>;
  minimumShortfallCents: number;
  /** What the subtotal lacks for free delivery; 0 when there is no fee or no such offer. */
  freeDeliveryShortfallCents: number;
  /** Most important first. */
  blockers: CartBlocker[];
}

/** A mode that the business withdrew is replaced. With no choice made, a saved address implies delivery. */
function resolveMode({ cart, business, address }: QuoteInput): FulfilmentMode {
  const preferredMode = cart.mode ?? (address ? 'delivery' : 'pickup');
  return business.modes.includes(preferredMode) ? preferredMode : (business.modes[0] ?? preferredMode);
}

function listBlockers(quote: Omit<CartQuote, 'blockers'>, { now, isOnline }: QuoteInput): CartBlocker[] {
  const { cart, business, distanceKm, scheduledFor } = quote;
  const isDelivery = quote.mode === 'delivery';
  const checks: [CartBlocker, boolean][] = [
    ['offline', !isOnline],
    ['business_closed', !business.isOpen],
    ['lines_blocked', cart.lines.some((line) => isLineBlocked(cart, line))],
    ['outside_delivery_area', isDelivery && !isWithinDeliveryRadius(business, distanceKm ?? 0)],
    ['below_minimum', quote.minimumShortfallCents > 0],
    ['address_missing', isDelivery && distanceKm === undefined],
    ['slot_unavailable', scheduledFor !== null && !isSchedulableSlot(business, new Date(scheduledFor), now)],
    ['total_zero', quote.subtotalCents === 0],
    ['total_too_high', Math.max(quote.subtotalCents, quote.totalCents) > LIMITS.amountCents],
  ];
  return checks.filter(([, isBlocking]) => isBlocking).map(([blocker]) => blocker);
}

export function quoteCart(input: QuoteInput): CartQuote {
  const { cart, business, address } = input;
  const mode = resolveMode(input);
  const distanceKm = address && calculateDistanceKm(business, address);
  const subtotalCents = calculateSubtotalCents(cart);
  const couponMismatch = cart.coupon && findCouponMismatch(cart.coupon, { subtotalCents, mode });
  const coupon = couponMismatch ? null : cart.coupon;
  const totals = calculateOrderTotals({
    lineTotalsCents: cart.lines.map((line) => calculateCartLineCents(line)),
    mode,
    deliveryPolicy: business,
    distanceKm: distanceKm ?? 0,
    coupon,
  });
  const quote = {
    ...totals,
    cart,
    business,
    address,
    mode,
    distanceKm,
    scheduledFor: business.acceptsScheduled ? cart.scheduledFor : null,
    couponCode: coupon && totals.discountCents > 0 ? coupon.code : null,
    couponMismatch,
    minimumShortfallCents: Math.max(0, business.minOrderCents - subtotalCents),
    freeDeliveryShortfallCents:
      totals.deliveryFeeCents > 0 ? (business.freeDeliveryAboveCents ?? subtotalCents) - subtotalCents : 0,
  };
  return { ...quote, blockers: listBlockers(quote, input) };
}

/** The request carries the displayed amounts, which the server compares with its own. */
export function buildOrderRequest(quote: CartQuote, paymentMethod: PaymentMethod): OrderInput {
  return {
    businessId: quote.business.id,
    mode: quote.mode,
    addressId: quote.mode === 'delivery' ? quote.address?.id : null,
    paymentMethod,
    totalCents: quote.totalCents,
    couponCode: quote.couponCode,
    scheduledFor: quote.scheduledFor,
    lines: quote.cart.lines.map((line) => ({
      itemId: line.itemId,
      qty: line.qty,
      unitCents: line.unitCents,
      note: line.note,
      choices: listLineChoices(line).map(({ id, extraCents }) => ({ id, extraCents })),
    })),
  };
}
