import type { Item } from '@freguesia/core/api/catalog';
import { LIMITS } from '@freguesia/core/limits';
import { confirm } from '../confirm';
import { i18n } from '../i18n';
import { showToast } from '../toast';
import { addLines, type Cart, createCart } from './cart';
import { createCartLine, type ItemSelection } from './cart-lines';
import { cartStore, saveCart } from './cart-store';

export function confirmCartReplacement(cart: Cart): Promise<boolean> {
  return confirm({
    title: i18n.t('cart.replace.title'),
    message: i18n.t('cart.replace.message', { business: cart.businessName }),
    confirmLabel: i18n.t('cart.replace.confirm'),
    cancelLabel: i18n.t('cart.replace.cancel'),
  });
}

/** Asks before replacing another business's cart. Resolves to false when nothing was added. */
export async function addToCart(
  business: { id: string; name: string },
  item: Item,
  selection: ItemSelection,
): Promise<boolean> {
  const { cart } = cartStore.get();
  const isSameBusiness = cart?.businessId === business.id;
  if (cart && !isSameBusiness && !(await confirmCartReplacement(cart))) return false;

  const nextCart = addLines(isSameBusiness ? cart : createCart(business), [createCartLine(item, selection)]);
  if (nextCart.lines.length > LIMITS.linesPerOrder) {
    showToast(i18n.t('cart.full', { count: LIMITS.linesPerOrder }), 'danger');
    return false;
  }
  saveCart(nextCart);
  return true;
}
