import { DAY_MS, SECOND_MS } from '@freguesia/core/durations';
import { i18n } from './i18n';
import { getServerNow } from './server-time';

/** A date, an ISO 8601 instant or epoch milliseconds. */
type Instant = Date | string | number;

const SUNDAY_EPOCH_MS = Date.UTC(2023, 0, 1);
// Constructing a formatter is slow on Hermes, and lists format a date in every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats in the app's language. Without `options.timeZone` the device's zone applies. */
export function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const key = i18n.language + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(i18n.language, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** "18:30" in both languages, like opening hours. */
export function formatTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone });
}

function getDayAndMonthOptions(): Intl.DateTimeFormatOptions {
  return i18n.language === 'en' ? { day: 'numeric', month: 'short' } : { day: '2-digit', month: '2-digit' };
}

/** "08/01" or "Jan 8". */
export function formatDayAndMonth(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { ...getDayAndMonthOptions(), timeZone });
}

/** "08/01/2027" or "Jan 8, 2027". */
export function formatDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { ...getDayAndMonthOptions(), year: 'numeric', timeZone });
}

/** "Today", "Yesterday", "Tomorrow" or the date, by the server's clock. */
export function formatDay(instant: Instant, timeZone?: string): string {
  const date = formatDate(instant, timeZone);
  const nowMs = getServerNow().getTime();
  if (date === formatDate(nowMs, timeZone)) return i18n.t('common.today');
  if (date === formatDate(nowMs - DAY_MS, timeZone)) return i18n.t('common.yesterday');
  if (date === formatDate(nowMs + DAY_MS, timeZone)) return i18n.t('common.tomorrow');
  return date;
}

/** "Today, 18:30". */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** `weekday` counts from Sunday, which is 0. */
export function formatWeekday(weekday: number, style: 'long' | 'short' = 'long'): string {
  return formatInstant(SUNDAY_EPOCH_MS + weekday * DAY_MS, { weekday: style, timeZone: 'UTC' });
}

/** "14:05", rounded up and never negative. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "1.234,5" or "1,234.5". */
export function formatNumber(value: number, fractionDigits = 0): string {
  return i18n.t('common.number', {
    value,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Portuguese weekday names are lowercase, also where they start a label. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Curitiba, PR". */
export function formatCity({ name, state }: { name: string; state: string }): string {
  return `${name}, ${state}`;
}
