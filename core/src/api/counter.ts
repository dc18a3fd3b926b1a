import { z } from 'zod';
import { MEMBER_ROLES } from '../permissions';
import { instantSchema } from './fields';
import { pageQuerySchema } from './pages';

export const businessOrderQuerySchema = pageQuerySchema.extend({
  /** `active` is `new` and `in_progress` together. `scheduled` orders are accepted but not yet due. */
  filter: z.enum(['new', 'in_progress', 'active', 'scheduled', 'finished']).optional(),
});
export type BusinessOrderQuery = z.output<typeof businessOrderQuerySchema>;
export type BusinessOrderFilter = NonNullable<BusinessOrderQuery['filter']>;

const orderAlertSchema = z.object({
  id: z.string(),
  code: z.string(),
  businessId: z.string(),
  /** The accept deadline of a waiting order; the scheduled time of a due one. */
  deadline: instantSchema,
});

/** What needs attention in all the businesses that the user owns or works at. Orders come most urgent first. */
export const alarmStateSchema = z.object({
  /** Paid and not yet answered. */
  waitingOrders: z.array(orderAlertSchema),
  /** Scheduled orders whose preparation should have started. */
  dueOrders: z.array(orderAlertSchema),
  businesses: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      role: z.enum(MEMBER_ROLES),
      isOpen: z.boolean(),
      isAutoPaused: z.boolean(),
    }),
  ),
});
export type AlarmState = z.output<typeof alarmStateSchema>;
