import { addMinutes } from 'date-fns/addMinutes';
import { MINUTE_MS } from './durations';

/** Sunday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** "HH:MM" times. A slot whose `close` is not after `open` ends on the next day. */
export type HoursSlot = [open: string, close: string];
export type Hours = Record<Weekday, HoursSlot[]>;

/** Minutes since Sunday 00:00; `end` is exclusive. */
export type WeekMinuteRange = [start: number, end: number];

export interface NextOpening {
  /** 0 for today and 1 for tomorrow, in the city's time zone. */
  daysAhead: number;
  weekday: number;
  time: string;
}

export interface OpeningRules {
  hours: Hours;
  isOpenManual: boolean;
  /** When a timed pause ends; null when only the merchant can reopen. */
  reopenAt: Date | null;
  timeZone: string;
}

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

function parseTime(time: string): number {
  const [hour, minute] = time.split(':');
  return Number(hour) * 60 + Number(minute);
}

function formatDayMinute(dayMinute: number): string {
  return [Math.floor(dayMinute / 60), dayMinute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

const timeFormatsByZone = new Map<string, Intl.DateTimeFormat>();

/**
 * Compares times of day, because Hermes formats zone offsets unreliably. That is exact for
 * any zone less than 12 hours from UTC, and also when Android writes midnight as 24:00.
 */
function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const timeFormat =
    timeFormatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat('pt-BR', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  timeFormatsByZone.set(timeZone, timeFormat);
  const difference =
    parseTime(timeFormat.format(instant)) - (instant.getUTCHours() * 60 + instant.getUTCMinutes());
  return difference - DAY_MINUTES * Math.round(difference / DAY_MINUTES);
}

/** Returns a Date whose UTC fields are the local date and time of `instant` in `timeZone`. */
export function shiftToTimeZone(instant: Date, timeZone: string): Date {
  return addMinutes(instant, getUtcOffsetMinutes(instant, timeZone));
}

function getWeekMinute(instant: Date, timeZone: string): number {
  const local = shiftToTimeZone(instant, timeZone);
  return local.getUTCDay() * DAY_MINUTES + local.getUTCHours() * 60 + local.getUTCMinutes();
}

export function getWeekday(instant: Date, timeZone: string): Weekday {
  return Math.floor(getWeekMinute(instant, timeZone) / DAY_MINUTES) as Weekday;
}

/** A slot that runs from Saturday into Sunday gives two ranges. */
function listOpenRanges(hours: Hours): WeekMinuteRange[] {
  const ranges: WeekMinuteRange[] = [];
  for (const weekday of WEEKDAYS) {
    for (const [open, close] of hours[weekday]) {
      const start = weekday * DAY_MINUTES + parseTime(open);
      const end = (close > open ? weekday : weekday + 1) * DAY_MINUTES + parseTime(close);
      ranges.push([start, Math.min(end, WEEK_MINUTES)]);
      if (end > WEEK_MINUTES) ranges.push([0, end - WEEK_MINUTES]);
    }
  }
  return ranges;
}

function containsWeekMinute(ranges: readonly WeekMinuteRange[], weekMinute: number): boolean {
  return ranges.some(([start, end]) => start <= weekMinute && weekMinute < end);
}

export function isWithinHours(hours: Hours, timeZone: string, instant: Date): boolean {
  return containsWeekMinute(listOpenRanges(hours), getWeekMinute(instant, timeZone));
}

/** The manual switch as of `now`: a pause that has run out counts as switched on. */
export function isManuallyOpen(rules: Pick<OpeningRules, 'isOpenManual' | 'reopenAt'>, now: Date): boolean {
  return rules.isOpenManual || (rules.reopenAt !== null && rules.reopenAt <= now);
}

export function isBusinessOpen(rules: OpeningRules, now: Date): boolean {
  return isManuallyOpen(rules, now) && isWithinHours(rules.hours, rules.timeZone, now);
}

/** When a closed business opens next; null if it is open, has no hours, or is closed indefinitely. */
export function findNextOpening(rules: OpeningRules, now: Date): NextOpening | null {
  const earliest = isManuallyOpen(rules, now) ? now : rules.reopenAt;
  const ranges = listOpenRanges(rules.hours);
  if (earliest === null || ranges.length === 0 || isBusinessOpen(rules, now)) return null;

  const nowMinute = getWeekMinute(now, rules.timeZone);
  const pauseMinutes = Math.floor(earliest.getTime() / MINUTE_MS) - Math.floor(now.getTime() / MINUTE_MS);
  const earliestMinute = (nowMinute + pauseMinutes) % WEEK_MINUTES;
  const waitMinutes = containsWeekMinute(ranges, earliestMinute)
    ? 0
    : Math.min(...ranges.map(([start]) => (start - earliestMinute + WEEK_MINUTES) % WEEK_MINUTES));
  const openingMinute = nowMinute + pauseMinutes + waitMinutes;
  const openingDay = Math.floor(openingMinute / DAY_MINUTES);
  return {
    daysAhead: openingDay - Math.floor(nowMinute / DAY_MINUTES),
    weekday: openingDay % 7,
    time: formatDayMinute(openingMinute % DAY_MINUTES),
  };
}
