import { z } from 'zod';
import { LIMITS } from '../limits';
import { NOTIFICATION_KINDS } from '../notification-kinds';
import { idSchema, instantSchema } from './fields';

const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  orderId: z.string().nullable(),
  businessId: z.string().nullable(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  sentAt: instantSchema,
  read: z.boolean(),
});
export type NotificationRecord = z.output<typeof notificationSchema>;

export const notificationPageSchema = z.object({
  items: z.array(notificationSchema),
  nextCursor: z.string().nullable(),
  /** Over all pages, counted up to `LIMITS.unreadCount`. */
  unreadCount: z.number(),
});
export type NotificationPage = z.output<typeof notificationPageSchema>;

/** Names the newest notification that the user saw, so that one arriving meanwhile stays unread. */
export const readMarkerSchema = z.object({ throughId: idSchema });

export const deviceSchema = z.object({ id: z.string() });
export type Device = z.output<typeof deviceSchema>;

export const pushQuerySchema = z.object({
  /** The previous reply's `nextCursor`. It acknowledges that reply's messages. */
  cursor: z.string().max(2000).optional(),
  waitSeconds: z.coerce.number().int().min(0).max(LIMITS.pushWaitSeconds).default(LIMITS.pushWaitSeconds),
});
export type PushQuery = z.output<typeof pushQuerySchema>;

const pushMessageSchema = notificationSchema.extend({
  /** The app refreshes its data but shows nothing: notifications are off, or this one is read or stale. */
  isSilent: z.boolean(),
});
export type PushMessage = z.output<typeof pushMessageSchema>;

export const pushBatchSchema = z.object({
  items: z.array(pushMessageSchema),
  nextCursor: z.string().nullable(),
  /** A shutdown or a sign-out ended the wait, so the device must back off before polling again. */
  isInterrupted: z.boolean(),
});
export type PushBatch = z.output<typeof pushBatchSchema>;
