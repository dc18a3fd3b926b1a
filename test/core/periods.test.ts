import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countPeriodDays,
  getLocalDate,
  getPeriod,
  listPeriodDates,
  PERIOD_UNITS,
} from '@freguesia/core/periods';

const unitArbitrary = fc.constantFrom(...PERIOD_UNITS);
const dateArbitrary = fc
  .date({ min: new Date('2024-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

test("the local date follows the city's time zone", () => {
  const instant = new Date('2027-03-01T03:30:00Z');
  expect(getLocalDate(instant, 'America/Sao_Paulo')).toBe('2027-03-01');
  expect(getLocalDate(instant, 'America/Manaus')).toBe('2027-02-28');
});

test('the month before 31 March of a leap year is all of February', () => {
  expect(getPeriod('month', '2028-03-31', -1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('the current period holds today', () => {
  fc.assert(
    fc.property(unitArbitrary, dateArbitrary, (unit, today) => {
      expect(listPeriodDates(getPeriod(unit, today, 0))).toContain(today);
    }),
  );
});

test('consecutive periods neither overlap nor leave a gap', () => {
  fc.assert(
    fc.property(unitArbitrary, dateArbitrary, fc.integer({ min: -20, max: 0 }), (unit, today, offset) => {
      const boundary = {
        from: getPeriod(unit, today, offset - 1).to,
        to: getPeriod(unit, today, offset).from,
      };
      expect(countPeriodDays(boundary)).toBe(2);
    }),
  );
});
