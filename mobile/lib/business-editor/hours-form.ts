import type { HoursSlot } from '@freguesia/core/hours';

export const DAY_MODES = ['slots', 'allDay', 'closed'] as const;
export type DayMode = (typeof DAY_MODES)[number];

export const DEFAULT_SLOT: HoursSlot = ['08:00', '18:00'];
const MIDNIGHT = '00:00';
const TYPED_TIME_PATTERN = /^(\d{1,2})\s*[:h.,]?\s*(\d\d)?h?$/i;

/** Converts a time as people type it ("8", "830", "18h30", "24:00") to "HH:MM". Other text is unchanged. */
export function normalizeTime(text: string): string {
  const [, hours, minutes = '00'] = TYPED_TIME_PATTERN.exec(text.trim()) ?? [];
  if (hours === undefined) return text;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return time === '24:00' ? MIDNIGHT : time;
}

export function getDayMode(slots: readonly HoursSlot[]): DayMode {
  if (slots.length === 0) return 'closed';
  return slots.flat().every((time) => time === MIDNIGHT) ? 'allDay' : 'slots';
}

export function toDaySlots(mode: DayMode, typedSlots: readonly HoursSlot[]): HoursSlot[] {
  if (mode === 'closed') return [];
  if (mode === 'allDay') return [[MIDNIGHT, MIDNIGHT]];
  return typedSlots.map(([open, close]) => [normalizeTime(open), normalizeTime(close)]);
}

export function isOvernightSlot(typedSlot: HoursSlot): boolean {
  const [open, close] = typedSlot.map(normalizeTime);
  return Boolean(open && close && close !== MIDNIGHT && close <= open);
}
