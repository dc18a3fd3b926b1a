import type { Section } from '@freguesia/core/api/catalog';
import type { SectionInput } from '@freguesia/core/api/catalog-inputs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import type { CatalogSection } from '@/lib/catalog-editor/catalog-updates';
import { showErrorToast } from '@/lib/toast';
import { useMyCatalogCache } from './useMyCatalog';

/** Renames the section, or creates one when `sectionId` is undefined. */
export function useSaveSection(
  sectionId: string | undefined,
): UseMutationResult<Section, Error, SectionInput> {
  const { businessId, updateCatalog } = useMyCatalogCache();
  return useMutation({
    mutationFn: async (input) => {
      const request = sectionId
        ? api.patch<Section>(`/sections/${sectionId}`, input)
        : api.post<Section>(`/businesses/${businessId}/sections`, input);
      return (await request).data;
    },
    onSuccess: (saved) =>
      updateCatalog(({ sections }) => ({
        sections: sections.some(({ id }) => id === saved.id)
          ? sections.map((section) => (section.id === saved.id ? { ...section, ...saved } : section))
          : [...sections, { ...saved, items: [] }],
      })),
  });
}

/** The mutation takes the section's id. */
export function useDeleteSection(): UseMutationResult<unknown, Error, string> {
  const { updateCatalog } = useMyCatalogCache();
  return useMutation({
    mutationFn: (sectionId): Promise<unknown> => api.delete(`/sections/${sectionId}`),
    onSuccess: (_, sectionId) =>
      updateCatalog(({ sections }) => ({ sections: sections.filter(({ id }) => id !== sectionId) })),
  });
}

interface Reordering {
  sections: CatalogSection[];
  previousSections: CatalogSection[];
}

/** Shows the new order at once and reverts it on failure. Orders are sent in sequence. */
export function useReorderSections(): (reordering: Reordering) => void {
  const { businessId, updateCatalog, refetchCatalog } = useMyCatalogCache();
  return useMutation({
    scope: { id: 'section-order' },
    mutationFn: ({ sections }: Reordering) =>
      api.put(`/businesses/${businessId}/sections/order`, { sectionIds: sections.map(({ id }) => id) }),
    onMutate: ({ sections }) => updateCatalog(() => ({ sections })),
    onError: async (error, { previousSections }) => {
      showErrorToast(error);
      await updateCatalog(() => ({ sections: previousSections }));
      refetchCatalog();
    },
  }).mutate;
}
