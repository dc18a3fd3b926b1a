import type { BusinessSummary } from '@freguesia/core/api/businesses';
import { calculateDistanceKm, type Coordinates } from '@freguesia/core/distance';
import { isWithinDeliveryRadius } from '@freguesia/core/pricing';

export function isOutsideDeliveryArea(business: BusinessSummary, position: Coordinates): boolean {
  return !isWithinDeliveryRadius(business, calculateDistanceKm(business, position));
}
