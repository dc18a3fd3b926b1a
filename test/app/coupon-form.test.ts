import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Coupon } from '@freguesia/core/api/coupons';
import {
  couponFormSchema,
  type CouponFormValues,
  toCouponFormValues,
  toCouponInput,
} from '../../mobile/lib/coupon-form';

function parseForm(values: Partial<CouponFormValues>, timeZone = 'America/Sao_Paulo') {
  const validValues = { ...toCouponFormValues(undefined, timeZone), code: 'PROMO', amountOffCents: 500 };
  return couponFormSchema.safeParse(toCouponInput({ ...validValues, ...values }, timeZone));
}

test('a one-day coupon reads back as the day that was typed, in every Brazilian time zone', () => {
  const dates = fc.date({ min: new Date('2025-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
  const timeZones = fc.constantFrom(
    'America/Noronha',
    'America/Sao_Paulo',
    'America/Manaus',
    'America/Rio_Branco',
  );

  fc.assert(
    fc.property(dates, timeZones, (date, timeZone) => {
      const text = date.toLocaleDateString('pt-BR', { timeZone: 'UTC' });
      const period = { startsAt: text, endsAt: text };

      expect(toCouponFormValues(parseForm(period, timeZone).data as Coupon, timeZone)).toMatchObject(period);
    }),
  );
});

test.each(['31/04/2030', '29/02/2031', '12/31/2030', '01/01/30', '01/01', '1', '00/00/0000'])(
  'the date %s is refused',
  (endsAt) => {
    expect(parseForm({ endsAt }).error?.issues[0]?.path).toEqual(['endsAt']);
  },
);

test('a last day before the first day is refused', () => {
  expect(parseForm({ startsAt: '02/01/2030', endsAt: '01/01/2030' }).error?.issues).toMatchObject([
    { params: { rule: 'dateOrder' } },
  ]);
});

test('only the selected kind of discount is sent', () => {
  expect(parseForm({ kind: 'percent', percentOff: 10 }).data).toMatchObject({
    amountOffCents: null,
    percentOff: 10,
    freeDelivery: false,
  });
});
