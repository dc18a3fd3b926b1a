import type { Item } from '@freguesia/core/api/catalog';
import { isItemOrderable } from '@freguesia/core/options';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { i18n } from '@/lib/i18n';

const MAX_SHOWN_STOCK = 5;

/** "Sold out" or "Only 3 left"; null for an item that is plainly available. */
export function describeStock(item: Item): string | null {
  if (!isItemOrderable(item)) return i18n.t('business.soldOut');
  if (item.stock === null || item.stock > MAX_SHOWN_STOCK) return null;
  return i18n.t('business.unitsLeft', { count: item.stock });
}

export function StockBadge({ item, className }: { item: Item; className?: string }): ReactNode {
  const label = describeStock(item);
  if (!label) return null;
  return <Badge label={label} tone={isItemOrderable(item) ? 'warning' : 'neutral'} className={className} />;
}
