import { addressInputSchema, addressPatchSchema, addressSchema } from '@freguesia/core/api/addresses';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { createPageSchema } from '@freguesia/core/api/pages';
import { defineRoute, type Route } from '../http/route';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './user-addresses';

export const addressRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/addresses',
    summary: 'List the saved addresses, newest first',
    access: 'user',
    response: createPageSchema(addressSchema),
    handle: async ({ context, user }) => ({
      items: await listAddresses(context.db, user.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/addresses',
    summary: 'Save an address',
    access: 'user',
    body: addressInputSchema,
    response: addressSchema,
    handle: ({ context, user, body }) => createAddress(context, user, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/addresses/:id',
    summary: 'Update a saved address',
    access: 'user',
    params: idParamsSchema,
    body: addressPatchSchema,
    response: addressSchema,
    handle: ({ context, user, params, body }) => updateAddress(context.db, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/addresses/:id',
    summary: 'Delete a saved address',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteAddress(context.db, user.id, params.id),
  }),
];
