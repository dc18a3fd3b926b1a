import { DAY_MS } from './durations';
import { shiftToTimeZone } from './hours';

/** Calendar dates as YYYY-MM-DD. Both ends are included. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return formatUtcDate(shiftToTimeZone(instant, timeZone).getTime());
}

export function countPeriodDays({ from, to }: Period): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listPeriodDates(period: Period): string[] {
  return Array.from({ length: countPeriodDays(period) }, (_, index) => addDays(period.from, index));
}

/** The period `offset` units after the one that holds `today`. A week is the seven days that end on `today`. */
export function getPeriod(unit: PeriodUnit, today: string, offset: number): Period {
  const year = Number(today.slice(0, 4));
  const monthIndex = Number(today.slice(5, 7)) - 1;
  switch (unit) {
    case 'day':
      return { from: addDays(today, offset), to: addDays(today, offset) };
    case 'week':
      return { from: addDays(today, offset * 7 - 6), to: addDays(today, offset * 7) };
    case 'month':
      return {
        from: formatUtcDate(Date.UTC(year, monthIndex + offset, 1)),
        to: formatUtcDate(Date.UTC(year, monthIndex + offset + 1, 0)),
      };
    case 'year':
      return { from: `${year + offset}-01-01`, to: `${year + offset}-12-31` };
  }
}
