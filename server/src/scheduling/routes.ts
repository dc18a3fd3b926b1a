import { idParamsSchema } from '@freguesia/core/api/fields';
import { createPageSchema } from '@freguesia/core/api/pages';
import { slotSchema } from '@freguesia/core/api/slots';
import { defineRoute, type Route } from '../http/route';
import { listFreeSlots } from './list-free-slots';

export const schedulingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses/:id/slots',
    summary: 'List the half-hour slots that still accept scheduled orders',
    access: 'optional',
    params: idParamsSchema,
    response: createPageSchema(slotSchema),
    handle: ({ context, user, params }) => listFreeSlots(context, params.id, user?.id),
  }),
];
