import type { OrderInput } from '@freguesia/core/api/order-inputs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStorageKey } from '../account-storage';
import { createStore } from '../store';
import { showErrorToast } from '../toast';
import type { Cart } from './cart';

/** A placement that was sent, or is about to be, and has had no definite reply. */
export interface PlacementAttempt {
  idempotencyKey: string;
  request: OrderInput;
  sentAt: string;
}

/** The latest order placed from the cart, until it is paid. */
export interface UnpaidOrder {
  id: string;
  request: OrderInput;
  paymentExpiresAt: string;
  hasFailed: boolean;
}

/** Saved as one value, so that a killed app never finds one part updated without the others. */
interface CartState {
  cart: Cart | null;
  attempt: PlacementAttempt | null;
  unpaidOrder: UnpaidOrder | null;
}

const EMPTY_STATE: CartState = { cart: null, attempt: null, unpaidOrder: null };

export const cartStore = createStore(EMPTY_STATE);
let storageKey: string | undefined;

export async function restoreCart(userId: string): Promise<void> {
  storageKey = getAccountStorageKey(userId, 'cart');
  const json = await AsyncStorage.getItem(storageKey);
  cartStore.set(json ? (JSON.parse(json) as CartState) : EMPTY_STATE);
}

/** Detaches the store from the account's storage, so that a reply arriving after sign-out saves nothing. */
export function unloadCart(): void {
  storageKey = undefined;
  cartStore.set(EMPTY_STATE);
}

export async function saveCartState(changes: Partial<CartState>): Promise<void> {
  if (!storageKey) return;
  cartStore.set({ ...cartStore.get(), ...changes });
  await AsyncStorage.setItem(storageKey, JSON.stringify(cartStore.get()));
}

/** A cart with no lines is stored as null. */
export function discardIfEmpty(cart: Cart | null): Cart | null {
  return cart?.lines.length ? cart : null;
}

export function saveCart(cart: Cart | null): void {
  saveCartState({ cart: discardIfEmpty(cart) }).catch(showErrorToast);
}

export function patchCart(changes: Partial<Cart>): void {
  updateCart((cart) => ({ ...cart, ...changes }));
}

export function updateCart(update: (cart: Cart) => Cart): void {
  const { cart } = cartStore.get();
  if (cart) saveCart(update(cart));
}
