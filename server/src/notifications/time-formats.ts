import type { Language } from '@freguesia/core/languages';

interface TimeFormats {
  time: Intl.DateTimeFormat;
  dateTime: Intl.DateTimeFormat;
}

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

const formatsByKey = new Map<string, TimeFormats>();

/** Cached, because each `Intl.DateTimeFormat` is slow to build and holds native memory until it is collected. */
export function getTimeFormats(language: Language, timeZone: string): TimeFormats {
  const key = `${language} ${timeZone}`;
  const formats = formatsByKey.get(key) ?? {
    time: new Intl.DateTimeFormat(language, { ...TIME_OPTIONS, timeZone }),
    dateTime: new Intl.DateTimeFormat(language, {
      ...TIME_OPTIONS,
      day: 'numeric',
      month: 'short',
      timeZone,
    }),
  };
  formatsByKey.set(key, formats);
  return formats;
}
