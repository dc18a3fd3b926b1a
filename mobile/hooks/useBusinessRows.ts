import type { Catalog } from '@freguesia/core/api/catalog';
import type { Review } from '@freguesia/core/api/reviews';
import { useMemo } from 'react';
import {
  buildCatalogRows,
  listSectionAnchors,
  searchCatalog,
  type CatalogRow,
  type SectionAnchor,
} from '@/lib/catalog-rows';
import { useColumnCount } from './useColumnCount';
import type { PagedQuery } from './usePagedQuery';
import { useReviews } from './useReviews';

export type BusinessTab = 'catalog' | 'reviews';
export type BusinessListRow = CatalogRow | { type: 'review'; key: string; review: Review };

interface BusinessRows {
  /** Undefined until the tab's data arrives. */
  rows: BusinessListRow[] | undefined;
  /** Empty when there is nothing to jump between. */
  anchors: SectionAnchor[];
  reviewsQuery: PagedQuery<Review>;
}

/** The rows of the Business screen. Both tabs share one list, so that switching keeps the scroll offset. */
export function useBusinessRows(
  businessId: string,
  catalog: Catalog | undefined,
  tab: BusinessTab,
  searchText: string,
): BusinessRows {
  const columnCount = useColumnCount();
  const reviewsQuery = useReviews(businessId, 'all', tab === 'reviews');
  const catalogRows = useMemo(
    () => catalog && buildCatalogRows(searchCatalog(catalog, searchText), columnCount),
    [catalog, searchText, columnCount],
  );
  const anchors = useMemo(() => listSectionAnchors(catalogRows ?? []), [catalogRows]);
  const reviewRows = useMemo(
    () => reviewsQuery.items?.map((review): BusinessListRow => ({ type: 'review', key: review.id, review })),
    [reviewsQuery.items],
  );

  if (tab === 'reviews') return { rows: reviewRows, anchors: [], reviewsQuery };
  return { rows: catalogRows, anchors: searchText === '' && anchors.length > 1 ? anchors : [], reviewsQuery };
}
