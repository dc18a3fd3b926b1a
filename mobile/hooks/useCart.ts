import { useSyncExternalStore } from 'react';
import type { Cart } from '@/lib/cart/cart';
import { countUnits } from '@/lib/cart/cart-lines';
import { cartStore } from '@/lib/cart/cart-store';

/** Null while the cart is empty. */
export function useCart(): Cart | null {
  return useSyncExternalStore(cartStore.subscribe, () => cartStore.get().cart);
}

export function useCartUnitCount(): number {
  return useSyncExternalStore(cartStore.subscribe, () => countUnits(cartStore.get().cart?.lines ?? []));
}

/** The units of one item in the cart, over all its lines. */
export function useItemUnitCount(itemId: string): number {
  return useSyncExternalStore(cartStore.subscribe, () =>
    countUnits(cartStore.get().cart?.lines.filter((line) => line.itemId === itemId) ?? []),
  );
}
