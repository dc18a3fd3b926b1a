import { z } from 'zod';
import { instantSchema } from './fields';

/** A half hour that still accepts orders. Every field but `startsAt` is in the city's time zone. */
export const slotSchema = z.object({
  /** The value for an order's `scheduledFor`. */
  startsAt: instantSchema,
  /** "YYYY-MM-DD". */
  date: z.string(),
  /** "HH:MM". */
  time: z.string(),
  /** 0 for today and 1 for tomorrow. */
  daysAhead: z.number(),
});
export type Slot = z.output<typeof slotSchema>;
