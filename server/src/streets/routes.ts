import { createPageSchema } from '@freguesia/core/api/pages';
import {
  geocodeQuerySchema,
  geocodeResultSchema,
  nearbyStreetSchema,
  nearbyStreetsQuerySchema,
} from '@freguesia/core/api/streets';
import { defineRoute, type Route } from '../http/route';
import { geocodeAddress } from './geocode';
import { listNearbyStreets } from './nearby-streets';

export const streetRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/geocode',
    summary: "Search a city's streets by name or postal code, with an optional house number",
    access: 'public',
    query: geocodeQuerySchema,
    response: createPageSchema(geocodeResultSchema),
    handle: async ({ context, query }) => ({
      items: await geocodeAddress(context.db, query.cityId, query.q),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/streets/nearby',
    summary: 'List the streets around a position, nearest first',
    access: 'public',
    query: nearbyStreetsQuerySchema,
    response: createPageSchema(nearbyStreetSchema),
    handle: async ({ context, query }) => ({
      items: await listNearbyStreets(context.db, query),
      nextCursor: null,
    }),
  }),
];
