import { idParamsSchema } from '@freguesia/core/api/fields';
import {
  deviceSchema,
  notificationPageSchema,
  pushBatchSchema,
  pushQuerySchema,
  readMarkerSchema,
} from '@freguesia/core/api/notifications';
import { pageQuerySchema } from '@freguesia/core/api/pages';
import { defineRoute, type Route } from '../http/route';
import { listNotifications, markNotificationsRead } from './notification-list';
import { pollMessages } from './poll-messages';
import { registerDevice } from './push-deliveries';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ context, user, query }) => listNotifications(context.db, user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark a notification and all older ones as read',
    access: 'user',
    body: readMarkerSchema,
    handle: ({ context, user, body }) => markNotificationsRead(context.db, user.id, body.throughId),
  }),
  defineRoute({
    method: 'post',
    path: '/devices',
    summary: 'Register this session for push messages',
    access: 'user',
    response: deviceSchema,
    handle: ({ context, user }) => registerDevice(context, user),
  }),
  defineRoute({
    method: 'get',
    path: '/devices/:id/messages',
    summary: "Acknowledge the previous push messages and wait for the device's next ones",
    access: 'user',
    params: idParamsSchema,
    query: pushQuerySchema,
    response: pushBatchSchema,
    handle: ({ context, user, params, query, hono }) =>
      pollMessages(
        context,
        { deviceId: params.id, sessionId: user.sessionId },
        query,
        hono.env.incoming.socket,
      ),
  }),
];
