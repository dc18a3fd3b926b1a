import {
  businessListQuerySchema,
  itemSearchPageSchema,
  itemSearchQuerySchema,
  listedBusinessSchema,
  servedCitySchema,
} from '@freguesia/core/api/discovery';
import { createPageSchema } from '@freguesia/core/api/pages';
import { defineRoute, type Route } from '../http/route';
import { listBusinesses } from './list-businesses';
import { listServedCities } from './list-served-cities';
import { searchItems } from './search-items';

export const discoveryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses',
    summary: "List a city's businesses, open ones first",
    access: 'public',
    query: businessListQuerySchema,
    response: createPageSchema(listedBusinessSchema),
    handle: ({ context, query }) => listBusinesses(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cities/served',
    summary: 'List the cities that have businesses',
    access: 'public',
    response: createPageSchema(servedCitySchema),
    handle: ({ context }) => listServedCities(context.db),
  }),
  defineRoute({
    method: 'get',
    path: '/search',
    summary: "Find items across a city: each business's ten best matches, open businesses first",
    access: 'public',
    query: itemSearchQuerySchema,
    response: itemSearchPageSchema,
    handle: ({ context, query }) => searchItems(context, query),
  }),
];
