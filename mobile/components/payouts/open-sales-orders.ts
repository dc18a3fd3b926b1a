import { router } from 'expo-router';
import type { SalesFilter } from '@/hooks/usePayouts';

/** Opens the orders behind a figure. `itemName` titles the list of a best seller. */
export function openSalesOrders(params: SalesFilter & { itemName?: string }): void {
  router.navigate({ pathname: '/merchant/sales', params: { ...params } });
}
