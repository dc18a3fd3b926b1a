import {
  businessInputSchema,
  businessPatchSchema,
  pauseInputSchema,
} from '@freguesia/core/api/business-inputs';
import { businessSchema } from '@freguesia/core/api/businesses';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { defineRoute, type Route } from '../http/route';
import { createBusiness } from './create-business';
import { readBusiness } from './read-business';
import { pauseBusiness, updateBusiness } from './update-business';

export const businessRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/businesses',
    summary: 'Create a business, which grants the merchant role and is listed at once',
    access: 'user',
    body: businessInputSchema,
    response: businessSchema,
    handle: async ({ context, user, body }) => {
      const businessId = await createBusiness(context, user.id, body);
      return readBusiness(context, user, businessId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id',
    summary: 'Read a business',
    access: 'optional',
    params: idParamsSchema,
    response: businessSchema,
    handle: ({ context, user, params }) => readBusiness(context, user, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/businesses/:id',
    summary: 'Change a business; staff may change isOpenManual only',
    access: 'user',
    params: idParamsSchema,
    body: businessPatchSchema,
    response: businessSchema,
    handle: async ({ context, user, params, body }) => {
      await updateBusiness(context, user.id, params.id, body);
      return readBusiness(context, user, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/businesses/:id/pause',
    summary: 'Close a business for some minutes, after which it reopens by itself',
    access: 'user',
    params: idParamsSchema,
    body: pauseInputSchema,
    response: businessSchema,
    handle: async ({ context, user, params, body }) => {
      await pauseBusiness(context, user.id, params.id, body.minutes);
      return readBusiness(context, user, params.id);
    },
  }),
];
