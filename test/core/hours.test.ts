import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import { findNextOpening, isBusinessOpen, WEEKDAYS } from '@freguesia/core/hours';
import { isSchedulableSlot, listSchedulableSlots } from '@freguesia/core/scheduling';

function buildRules(hours, overrides = {}) {
  const closedWeek = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, []]));
  return {
    hours: { ...closedWeek, ...hours },
    isOpenManual: true,
    reopenAt: null,
    timeZone: 'America/Sao_Paulo',
    prepMinutes: 40,
    ...overrides,
  };
}

/** A São Paulo time in January 2027, whose 8th is a Friday. */
function createInstant(dayOfMonth, time) {
  return new Date(`2027-01-${String(dayOfMonth).padStart(2, '0')}T${time}:00-03:00`);
}

const FRIDAY_NIGHT = { 5: [['18:00', '02:00']] };
const timeArbitrary = fc
  .integer({ min: 0, max: 1439 })
  .map((minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16));

test.each([
  [8, '01:30', false],
  [8, '17:59', false],
  [8, '18:00', true],
  [9, '01:30', true],
  [9, '02:00', false],
])('Friday 18:00 to 02:00: on day %i at %s, isOpen is %s', (dayOfMonth, time, expected) => {
  expect(isBusinessOpen(buildRules(FRIDAY_NIGHT), createInstant(dayOfMonth, time))).toBe(expected);
});

test('a Saturday slot continues into Sunday', () => {
  expect(isBusinessOpen(buildRules({ 6: [['22:00', '03:00']] }), createInstant(10, '02:59'))).toBe(true);
});

test("hours are in the city's time zone", () => {
  expect(
    isBusinessOpen(buildRules(FRIDAY_NIGHT, { timeZone: 'America/Manaus' }), createInstant(8, '18:30')),
  ).toBe(false);
});

test('00:00 to 00:00 covers its own day and no other', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 9 }), timeArbitrary, (dayOfMonth, time) => {
      expect(isBusinessOpen(buildRules({ 5: [['00:00', '00:00']] }), createInstant(dayOfMonth, time))).toBe(
        dayOfMonth === 8,
      );
    }),
  );
});

test.each([
  ['19:29', false],
  ['19:30', true],
])('paused until 19:30: at %s, isOpen is %s', (time, expected) => {
  const rules = buildRules(FRIDAY_NIGHT, { isOpenManual: false, reopenAt: createInstant(8, '19:30') });
  expect(isBusinessOpen(rules, createInstant(8, time))).toBe(expected);
});

test('a paused business opens next when the pause ends', () => {
  const rules = buildRules(FRIDAY_NIGHT, { isOpenManual: false, reopenAt: createInstant(9, '00:15') });
  expect(findNextOpening(rules, createInstant(8, '23:45'))).toEqual({
    daysAhead: 1,
    weekday: 6,
    time: '00:15',
  });
});

test('a business that is switched off has no next opening', () => {
  expect(
    findNextOpening(buildRules(FRIDAY_NIGHT, { isOpenManual: false }), createInstant(8, '12:00')),
  ).toBeNull();
});

test('the next opening is the first open minute', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...WEEKDAYS),
      timeArbitrary,
      timeArbitrary,
      timeArbitrary,
      (weekday, open, close, time) => {
        const rules = buildRules({ [weekday]: [[open, close]] });
        const now = createInstant(8, time);
        fc.pre(!isBusinessOpen(rules, now));
        const next = findNextOpening(rules, now);
        const opening = createInstant(8 + next.daysAhead, next.time);
        expect(opening.getTime()).toBeGreaterThan(now.getTime());
        expect(isBusinessOpen(rules, opening)).toBe(true);
        expect(isBusinessOpen(rules, new Date(opening.getTime() - MINUTE_MS))).toBe(false);
      },
    ),
  );
});

test('slots start after the prep time, stay inside hours and end seven days ahead', () => {
  const slots = listSchedulableSlots(buildRules({ 5: [['18:00', '20:00']] }), createInstant(8, '18:10'));
  expect(slots).toEqual([createInstant(8, '19:00'), createInstant(8, '19:30'), createInstant(15, '18:00')]);
});

test('a time that is not on a half hour is not a slot', () => {
  expect(
    isSchedulableSlot(buildRules(FRIDAY_NIGHT), createInstant(8, '20:10'), createInstant(8, '18:00')),
  ).toBe(false);
});
