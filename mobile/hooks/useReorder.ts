import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { confirmCartReplacement } from '@/lib/cart/add-to-cart';
import { cartStore, saveCart } from '@/lib/cart/cart-store';
import { buildReorder, type Reorder, type RepeatableOrder } from '@/lib/cart/reorder';
import { i18n } from '@/lib/i18n';
import { showErrorToast, showToast } from '@/lib/toast';
import { fetchCurrentCatalog } from './useCatalog';

function describeOmissions({ skippedNames, reducedNames }: Reorder): string {
  return [
    skippedNames.length > 0 && i18n.t('cart.reorder.skipped', { names: skippedNames.join(', ') }),
    reducedNames.length > 0 && i18n.t('cart.reorder.reduced', { names: reducedNames.join(', ') }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Fills the cart from a past order, at today's prices. The result is false if the cart was left as it was. */
export function useReorder(): UseMutationResult<boolean, Error, RepeatableOrder> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (order) => {
      const reorder = buildReorder(order, await fetchCurrentCatalog(queryClient, order.businessId));
      if (reorder.cart.lines.length === 0) {
        showToast(i18n.t('cart.reorder.nothingAvailable'), 'info');
        return false;
      }
      const { cart } = cartStore.get();
      if (cart && !(await confirmCartReplacement(cart))) return false;

      const message = describeOmissions(reorder);
      saveCart({
        ...reorder.cart,
        notice: message ? { title: i18n.t('cart.reorder.title'), message } : undefined,
      });
      return true;
    },
    onError: (error) => showErrorToast(error),
  });
}
