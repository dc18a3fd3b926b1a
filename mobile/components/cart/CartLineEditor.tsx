import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemSheet } from '@/components/item/ItemSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalog } from '@/hooks/useCatalog';
import { removeLine, replaceLine, type Cart } from '@/lib/cart/cart';
import { createCartLine, getLineSelection, type CartLine } from '@/lib/cart/cart-lines';
import { updateCart } from '@/lib/cart/cart-store';
import { indexCatalogItems } from '@/lib/cart/line-changes';

interface CartLineEditorProps {
  businessId: string;
  line: CartLine;
  onClose: () => void;
}

export function CartLineEditor({ businessId, line, onClose }: CartLineEditorProps): ReactNode {
  const { t } = useTranslation();
  const catalogQuery = useCatalog(businessId);
  const catalog = catalogQuery.data;
  const item = useMemo(() => catalog && indexCatalogItems(catalog).get(line.itemId), [catalog, line.itemId]);

  function applyAndClose(update: (cart: Cart) => Cart): void {
    updateCart(update);
    onClose();
  }

  if (item) {
    return (
      <ItemSheet
        item={item}
        initialSelection={getLineSelection(line)}
        onSubmit={(selection) =>
          applyAndClose((cart) => replaceLine(cart, line.key, createCartLine(item, selection)))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={line.name} onClose={onClose}>
      <QueryState query={catalogQuery}>
        {() => (
          <>
            <Notice tone="danger" message={t('cart.changes.unavailable')} />
            <Button
              label={t('common.remove')}
              onPress={() => applyAndClose((cart) => removeLine(cart, line.key))}
            />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
