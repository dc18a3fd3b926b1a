import type { BusinessSummary } from '@freguesia/core/api/businesses';
import { calculateDistanceKm, type Coordinates } from '@freguesia/core/distance';
import type { HoursSlot } from '@freguesia/core/hours';
import { formatMoney } from '@freguesia/core/money';
import { calculateDeliveryFeeCents, isWithinDeliveryRadius } from '@freguesia/core/pricing';
import { formatNumber, formatWeekday } from './format';
import { i18n } from './i18n';

/** Where distances are measured from. */
export interface Origin extends Coordinates {
  source: 'address' | 'device' | 'centre';
}

export interface DeliveryDescription {
  text: string;
  tone: 'body' | 'success' | 'warning';
}

/** "0,4 km", or "12 km" from ten up. */
export function formatDistance(distanceKm: number): string {
  return `${formatNumber(Math.max(distanceKm, 0.1), distanceKm < 10 ? 1 : 0)}\u00a0km`;
}

export function describeDistance(business: Coordinates, origin: Origin | null): string | null {
  return origin && formatDistance(calculateDistanceKm(business, origin));
}

/** "Opens tomorrow at 18:00"; null when the business is open or has no reopening time. */
export function describeNextOpening({ nextOpening }: BusinessSummary): string | null {
  if (!nextOpening) return null;
  const { daysAhead, weekday, time } = nextOpening;
  if (daysAhead === 0) return i18n.t('business.opensToday', { time });
  if (daysAhead === 1) return i18n.t('business.opensTomorrow', { time });
  return i18n.t('business.opensOnWeekday', { weekday: formatWeekday(weekday, 'short'), time });
}

/** "Open", "Closed" or "Closed · Opens at 18:00". */
export function describeOpenStatus(business: BusinessSummary): string {
  if (business.isOpen) return i18n.t('business.open');
  return [i18n.t('business.closed'), describeNextOpening(business)].filter(Boolean).join(' · ');
}

export function describeDayHours(slots: readonly HoursSlot[]): string {
  if (slots.length === 0) return i18n.t('business.closed');
  return slots
    .map(([open, close]) =>
      open === '00:00' && close === '00:00' ? i18n.t('business.allDay') : `${open}–${close}`,
    )
    .join(', ');
}

function describeRating({ ratingAvg, ratingCount }: BusinessSummary): string {
  return i18n.t('business.ratingLabel', { average: formatNumber(ratingAvg, 1), count: ratingCount });
}

export function formatFee(feeCents: number): string {
  return feeCents === 0 ? i18n.t('business.free') : formatMoney(feeCents);
}

function describeFee(feeCents: number): DeliveryDescription {
  return { text: formatFee(feeCents), tone: feeCents === 0 ? 'success' : 'body' };
}

/** The fee that Cart charges for the chosen address. Without one, a fee by distance shows its lowest band. */
export function describeDelivery(business: BusinessSummary, origin: Origin | null): DeliveryDescription {
  if (!business.modes.includes('delivery')) return { text: i18n.t('business.pickupOnly'), tone: 'body' };
  if (origin?.source === 'address') {
    const distanceKm = calculateDistanceKm(business, origin);
    return isWithinDeliveryRadius(business, distanceKm)
      ? describeFee(calculateDeliveryFeeCents(business, distanceKm, 0))
      : { text: i18n.t('business.outsideArea'), tone: 'warning' };
  }

  const fees = listDeliveryFees(business).map(({ feeCents }) => feeCents);
  const lowestCents = Math.min(...fees);
  return lowestCents === Math.max(...fees)
    ? describeFee(lowestCents)
    : { text: i18n.t('business.fromFee', { price: formatMoney(lowestCents) }), tone: 'body' };
}

/** The fee for each stretch of distance, out to the delivery radius. */
export function listDeliveryFees(business: BusinessSummary): { upToKm: number; feeCents: number }[] {
  const { deliveryBands, deliveryRadiusKm } = business;
  const innerLimitsKm = deliveryBands
    .map((band) => band.upToKm)
    .filter((upToKm) => upToKm < deliveryRadiusKm);
  return [...innerLimitsKm, deliveryRadiusKm].map((upToKm) => ({
    upToKm,
    feeCents: calculateDeliveryFeeCents(business, upToKm, 0),
  }));
}

export function describeMinimum({ minOrderCents }: BusinessSummary): string {
  return minOrderCents > 0
    ? i18n.t('business.minimumShort', { price: formatMoney(minOrderCents) })
    : i18n.t('business.noMinimum');
}

export function describeModes({ modes }: BusinessSummary): string {
  if (!modes.includes('delivery')) return i18n.t('business.pickupOnly');
  return i18n.t(modes.includes('pickup') ? 'business.bothModes' : 'business.deliveryOnly');
}

/** Every fact on a business's card, for screen readers. */
export function describeBusiness(business: BusinessSummary, origin: Origin | null): string {
  return [
    business.name,
    describeOpenStatus(business),
    describeRating(business),
    describeDistance(business, origin),
    i18n.t('business.deliveryLabel', { fee: describeDelivery(business, origin).text }),
    describeMinimum(business),
  ]
    .filter(Boolean)
    .join(', ');
}
