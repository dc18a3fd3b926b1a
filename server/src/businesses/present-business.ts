import type { BusinessSummary } from '@freguesia/core/api/businesses';
import { findNextOpening, isBusinessOpen, isManuallyOpen } from '@freguesia/core/hours';
import { getPhotoUrl } from '../photos/photo-url';
import type { BusinessRow } from './tables';

function calculateRatingAverage({
  ratingSum,
  ratingCount,
}: Pick<BusinessRow, 'ratingSum' | 'ratingCount'>): number {
  return ratingCount === 0 ? 0 : ratingSum / ratingCount;
}

export function presentBusinessSummary(business: BusinessRow, now: Date): BusinessSummary {
  const isOpen = isBusinessOpen(business, now);
  return {
    ...business,
    logoUrl: getPhotoUrl(business.logoPhotoId, 'thumbnail'),
    coverThumbnailUrl: getPhotoUrl(business.coverPhotoId, 'thumbnail'),
    // No job ends a timed pause, so the stored switch may be stale.
    isOpenManual: isManuallyOpen(business, now),
    isOpen,
    nextOpening: isOpen ? null : findNextOpening(business, now),
    ratingAvg: calculateRatingAverage(business),
    createdAt: business.createdAt.toISOString(),
  };
}
