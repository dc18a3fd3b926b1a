import type { Item } from '@freguesia/core/api/catalog';
import type { ItemPatch } from '@freguesia/core/api/catalog-inputs';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import {
  applyAvailability,
  removeItem,
  upsertItem,
  type AvailabilityChange,
} from '@/lib/catalog-editor/catalog-updates';
import { showErrorToast } from '@/lib/toast';
import { useMyCatalogCache } from './useMyCatalog';

const AVAILABILITY_KEY = 'availability';

/** Patches the item, or creates one when `itemId` is undefined. */
export function useSaveItem(itemId: string | undefined): UseMutationResult<Item, Error, ItemPatch> {
  const { businessId, updateCatalog } = useMyCatalogCache();
  return useMutation({
    mutationFn: async (fields) => {
      const request = itemId
        ? api.patch<Item>(`/items/${itemId}`, fields)
        : api.post<Item>(`/businesses/${businessId}/items`, fields);
      return (await request).data;
    },
    onSuccess: (item) => updateCatalog((catalog) => upsertItem(catalog, item)),
  });
}

export function useDuplicateItem(itemId: string): UseMutationResult<Item, Error, void> {
  const { updateCatalog } = useMyCatalogCache();
  return useMutation({
    mutationFn: async () => (await api.post<Item>(`/items/${itemId}/duplicate`)).data,
    onSuccess: (copy) => updateCatalog((catalog) => upsertItem(catalog, copy)),
  });
}

export function useDeleteItem(itemId: string): UseMutationResult<unknown, Error, void> {
  const { updateCatalog } = useMyCatalogCache();
  return useMutation({
    mutationFn: (): Promise<unknown> => api.delete(`/items/${itemId}`),
    onSuccess: () => updateCatalog((catalog) => removeItem(catalog, itemId)),
  });
}

/** Shows a change at once and reverts it on failure. Changes are sent in sequence, so the last tap wins. */
export function useSetAvailability(): (change: AvailabilityChange) => void {
  const queryClient = useQueryClient();
  const { updateCatalog, refetchCatalog } = useMyCatalogCache();
  return useMutation({
    mutationKey: [AVAILABILITY_KEY],
    scope: { id: AVAILABILITY_KEY },
    mutationFn: async ({ itemId, choiceId, available }: AvailabilityChange) =>
      (await api.patch<Item>(choiceId ? `/choices/${choiceId}` : `/items/${itemId}`, { available })).data,
    onMutate: (change) => updateCatalog((catalog) => applyAvailability(catalog, change)),
    onSuccess: async (item) => {
      const isLastChange = queryClient.isMutating({ mutationKey: [AVAILABILITY_KEY] }) === 1;
      if (isLastChange) await updateCatalog((catalog) => upsertItem(catalog, item));
    },
    onError: async (error, change) => {
      showErrorToast(error);
      await updateCatalog((catalog) =>
        applyAvailability(catalog, { ...change, available: !change.available }),
      );
      refetchCatalog();
    },
  }).mutate;
}
