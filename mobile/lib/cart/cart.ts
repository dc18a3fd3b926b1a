import type { CouponTerms } from '@freguesia/core/api/coupons';
import type { PlacedLine } from '@freguesia/core/api/orders';
import { LIMITS } from '@freguesia/core/limits';
import { sumCents } from '@freguesia/core/money';
import type { FulfilmentMode } from '@freguesia/core/order-states';
import { calculateCartLineCents, type CartLine, getLineKey } from './cart-lines';

export interface Cart {
  businessId: string;
  businessName: string;
  lines: CartLine[];
  /** Null until the customer chooses. */
  mode: FulfilmentMode | null;
  coupon: CouponTerms | null;
  /** Null for as soon as possible. */
  scheduledFor: string | null;
  /** Explains a refused order or an incomplete reorder, until the customer goes to Checkout. */
  notice?: { title: string; message: string };
}

export function createCart(business: { id: string; name: string }): Cart {
  return {
    businessId: business.id,
    businessName: business.name,
    lines: [],
    mode: null,
    coupon: null,
    scheduledFor: null,
  };
}

/** Merges lines with the same key, at the position of the first and with the prices of the last. */
function mergeLines(lines: readonly CartLine[]): CartLine[] {
  const linesByKey = new Map<string, CartLine>();
  for (const line of lines) {
    const qty = line.qty + (linesByKey.get(line.key)?.qty ?? 0);
    linesByKey.set(line.key, { ...line, qty: Math.min(qty, LIMITS.lineQuantity) });
  }
  return [...linesByKey.values()];
}

export function addLines(cart: Cart, lines: readonly CartLine[]): Cart {
  return { ...cart, lines: mergeLines([...cart.lines, ...lines]) };
}

export function replaceLine(cart: Cart, key: string, newLine: CartLine): Cart {
  return { ...cart, lines: mergeLines(cart.lines.map((line) => (line.key === key ? newLine : line))) };
}

export function setLineQuantity(cart: Cart, key: string, qty: number): Cart {
  return { ...cart, lines: cart.lines.map((line) => (line.key === key ? { ...line, qty } : line)) };
}

export function removeLine(cart: Cart, key: string): Cart {
  return { ...cart, lines: cart.lines.filter((line) => line.key !== key) };
}

/** Removes what a paid order bought, and keeps whatever was added while the payment was pending. */
export function removePaidLines(cart: Cart, paidLines: readonly PlacedLine[]): Cart {
  const paidQuantities = new Map(
    paidLines.map(({ itemId, choices, note, qty }) => {
      const choiceIds = choices.map((choice) => choice.id);
      return [getLineKey(itemId, choiceIds, note ?? ''), qty];
    }),
  );
  const lines = cart.lines
    .map((line) => ({ ...line, qty: line.qty - (paidQuantities.get(line.key) ?? 0) }))
    .filter((line) => line.qty > 0);
  return { ...cart, lines, coupon: null, scheduledFor: null };
}

export function calculateSubtotalCents(cart: Cart): number {
  return sumCents(cart.lines.map((line) => calculateCartLineCents(line)));
}
