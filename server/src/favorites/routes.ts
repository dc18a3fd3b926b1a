import { favoriteParamsSchema, favoriteSchema, favoriteStateSchema } from '@freguesia/core/api/favorites';
import { createPageSchema, pageQuerySchema } from '@freguesia/core/api/pages';
import { defineRoute, type Route } from '../http/route';
import { addFavorite, readFavoriteState, removeFavorite } from './favorite-state';
import { listFavorites } from './list-favorites';

export const favoriteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/favorites',
    summary: 'List saved businesses, each with the last order from it',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(favoriteSchema),
    handle: ({ context, user, query }) => listFavorites(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/favorites/:businessId',
    summary: 'Read whether a business is saved',
    access: 'user',
    params: favoriteParamsSchema,
    response: favoriteStateSchema,
    handle: ({ context, user, params }) => readFavoriteState(context, user.id, params.businessId),
  }),
  defineRoute({
    method: 'put',
    path: '/favorites/:businessId',
    summary: 'Save a business',
    access: 'user',
    params: favoriteParamsSchema,
    handle: ({ context, user, params }) => addFavorite(context, user.id, params.businessId),
  }),
  defineRoute({
    method: 'delete',
    path: '/favorites/:businessId',
    summary: 'Remove a saved business',
    access: 'user',
    params: favoriteParamsSchema,
    handle: ({ context, user, params }) => removeFavorite(context, user.id, params.businessId),
  }),
];
