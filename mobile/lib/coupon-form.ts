import { type Coupon, type CouponInput, couponInputSchema } from '@freguesia/core/api/coupons';
import { describeRule } from '@freguesia/core/api/fields';
import { isValidCouponPeriod } from '@freguesia/core/coupons';
import { DAY_MS } from '@freguesia/core/durations';
import { shiftToTimeZone } from '@freguesia/core/hours';

export const COUPON_KINDS = ['amount', 'percent', 'freeDelivery'] as const;

export interface CouponFormValues extends Pick<
  Coupon,
  'code' | 'amountOffCents' | 'percentOff' | 'maxUses' | 'maxUsesPerCustomer' | 'firstOrderOnly'
> {
  kind: (typeof COUPON_KINDS)[number];
  minOrderCents: number | null;
  /** The first and the last valid day, as "DD/MM/YYYY" in the business's time zone. */
  startsAt: string;
  endsAt: string;
}

export const couponFormSchema = couponInputSchema.refine(
  isValidCouponPeriod,
  describeRule('dateOrder', 'Must be after startsAt', ['endsAt']),
);

const BLANK_VALUES: CouponFormValues = {
  code: '',
  kind: 'amount',
  amountOffCents: null,
  percentOff: null,
  minOrderCents: null,
  startsAt: '',
  endsAt: '',
  maxUses: null,
  maxUsesPerCustomer: null,
  firstOrderOnly: false,
};

/** `endsAt` is exclusive, so the last valid day is that of the millisecond before it. */
export function getLastValidInstant(endsAt: string): Date {
  return new Date(Date.parse(endsAt) - 1);
}

function formatLocalDate(instant: Date, timeZone: string): string {
  return shiftToTimeZone(instant, timeZone).toISOString().slice(0, 10).split('-').reverse().join('/');
}

/** The local midnight `dayOffset` days after `text`. An invalid date is returned as typed, for the schema to refuse. */
function parseLocalDate(text: string, timeZone: string, dayOffset: number): string | null {
  if (text === '') return null;
  const [day = 0, month = 0, year = 0] = text.split('/').map(Number);
  const utcMidnight = new Date(Date.UTC(year, month - 1, day));
  const zoneOffsetMs = shiftToTimeZone(utcMidnight, timeZone).getTime() - utcMidnight.getTime();
  const localMidnightMs = utcMidnight.getTime() - zoneOffsetMs;
  const isValid = formatLocalDate(new Date(localMidnightMs), timeZone) === text;
  return isValid ? new Date(localMidnightMs + dayOffset * DAY_MS).toISOString() : text;
}

export function toCouponFormValues(coupon: Coupon | undefined, timeZone: string): CouponFormValues {
  if (!coupon) return BLANK_VALUES;
  const { code, amountOffCents, percentOff, maxUses, maxUsesPerCustomer, firstOrderOnly } = coupon;
  const discountKind = percentOff === null ? 'amount' : 'percent';
  return {
    code,
    kind: coupon.freeDelivery ? 'freeDelivery' : discountKind,
    amountOffCents,
    percentOff,
    minOrderCents: coupon.minOrderCents || null,
    startsAt: coupon.startsAt ? formatLocalDate(new Date(coupon.startsAt), timeZone) : '',
    endsAt: coupon.endsAt ? formatLocalDate(getLastValidInstant(coupon.endsAt), timeZone) : '',
    maxUses,
    maxUsesPerCustomer,
    firstOrderOnly,
  };
}

export function toCouponInput({ kind, ...values }: CouponFormValues, timeZone: string): CouponInput {
  return {
    ...values,
    amountOffCents: kind === 'amount' ? (values.amountOffCents ?? 0) : null,
    percentOff: kind === 'percent' ? (values.percentOff ?? 0) : null,
    freeDelivery: kind === 'freeDelivery',
    minOrderCents: values.minOrderCents ?? 0,
    startsAt: parseLocalDate(values.startsAt, timeZone, 0),
    endsAt: parseLocalDate(values.endsAt, timeZone, 1),
  };
}
