import type { SalesReport } from '@freguesia/core/api/sales';
import { sumCents } from '@freguesia/core/money';
import { getPeriod, type Period, type PeriodUnit } from '@freguesia/core/periods';
import { formatDate, formatInstant } from './format';

const MAX_DAILY_BAR_COUNT = 31;
const WEEK_DAY_COUNT = 7;

export interface SalesBar {
  period: Period;
  title: string;
  axisLabel: string;
  salesCents: number;
  orderCount: number;
}

/** A date without a time parses as midnight UTC, so it must be formatted in UTC too. */
function formatCalendarDate(date: string, options: Intl.DateTimeFormatOptions): string {
  const text = formatInstant(date, { ...options, timeZone: 'UTC' });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDateRange({ from, to }: Period): string {
  return from === to ? formatDate(from, 'UTC') : `${formatDate(from, 'UTC')} – ${formatDate(to, 'UTC')}`;
}

export function formatPeriod(unit: PeriodUnit, period: Period): string {
  if (unit === 'week') return formatDateRange(period);
  if (unit === 'year') return period.from.slice(0, 4);
  if (unit === 'month') return formatCalendarDate(period.from, { month: 'long', year: 'numeric' });
  return formatCalendarDate(period.from, { weekday: 'long', day: 'numeric', month: 'long' });
}

function listMonthlyBars(days: SalesReport['days']): SalesBar[] {
  return days
    .filter(({ date }) => date.endsWith('-01'))
    .map(({ date: firstDate }) => {
      const period = getPeriod('month', firstDate, 0);
      const monthDays = days.filter(({ date }) => date >= period.from && date <= period.to);
      return {
        period,
        title: formatPeriod('month', period),
        axisLabel: formatCalendarDate(firstDate, { month: 'narrow' }),
        salesCents: sumCents(monthDays.map((day) => day.salesCents)),
        orderCount: monthDays.reduce((orderCount, day) => orderCount + day.orderCount, 0),
      };
    });
}

/** One bar a day, or one a month for a year. */
export function listSalesBars(days: SalesReport['days']): SalesBar[] {
  if (days.length > MAX_DAILY_BAR_COUNT) return listMonthlyBars(days);
  return days.map(({ date, ...figures }) => {
    const period = { from: date, to: date };
    const axisLabel = formatCalendarDate(
      date,
      days.length <= WEEK_DAY_COUNT ? { weekday: 'short' } : { day: 'numeric' },
    );
    return { ...figures, period, axisLabel, title: formatPeriod('day', period) };
  });
}

/** The lowest round amount, of at least R$ 10, that covers `maxCents` and halves into whole reais. */
export function getAxisLimitCents(maxCents: number): number {
  const magnitude = Math.max(1000, 10 ** Math.floor(Math.log10(maxCents)));
  return magnitude * ([1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find((step) => step * magnitude >= maxCents) ?? 10);
}
