import type { Slot } from './api/slots';
import { DAY_MS, MINUTE_MS } from './durations';
import { type Hours, isWithinHours, shiftToTimeZone } from './hours';
import { LIMITS } from './limits';

/** Brazil's UTC offsets are whole hours, so UTC half hours are local half hours too. */
export const SLOT_DURATION_MS = 30 * MINUTE_MS;
const SCHEDULE_HORIZON_MS = LIMITS.scheduleDaysAhead * DAY_MS;

export interface SchedulingRules {
  hours: Hours;
  timeZone: string;
  prepMinutes: number;
}

/** True when `start` is a half hour inside opening hours, between the prep time and seven days ahead. */
export function isSchedulableSlot(rules: SchedulingRules, start: Date, now: Date): boolean {
  const leadTimeMs = start.getTime() - now.getTime();
  return (
    start.getTime() % SLOT_DURATION_MS === 0 &&
    leadTimeMs >= rules.prepMinutes * MINUTE_MS &&
    leadTimeMs <= SCHEDULE_HORIZON_MS &&
    isWithinHours(rules.hours, rules.timeZone, start)
  );
}

export function listSchedulableSlots(rules: SchedulingRules, now: Date): Date[] {
  const firstStartMs = Math.ceil(now.getTime() / SLOT_DURATION_MS) * SLOT_DURATION_MS;
  return Array.from(
    { length: SCHEDULE_HORIZON_MS / SLOT_DURATION_MS + 1 },
    (_, index) => new Date(firstStartMs + index * SLOT_DURATION_MS),
  ).filter((start) => isSchedulableSlot(rules, start, now));
}

function getLocalDayNumber(instant: Date, timeZone: string): number {
  return Math.floor(shiftToTimeZone(instant, timeZone).getTime() / DAY_MS);
}

export function describeSlot(start: Date, timeZone: string, now: Date): Slot {
  const localDateTime = shiftToTimeZone(start, timeZone).toISOString();
  return {
    startsAt: start.toISOString(),
    date: localDateTime.slice(0, 10),
    time: localDateTime.slice(11, 16),
    daysAhead: getLocalDayNumber(start, timeZone) - getLocalDayNumber(now, timeZone),
  };
}
