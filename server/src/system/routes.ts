import { sql } from 'drizzle-orm';
import { type Config, configSchema, legalSchema } from '@freguesia/core/api/config';
import { PAYMENT_METHODS } from '@freguesia/core/order-states';
import { defineRoute, type Route } from '../http/route';

export const systemRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Liveness: the process is answering',
    access: 'public',
    handle: () => undefined,
  }),
  defineRoute({
    method: 'get',
    path: '/ready',
    summary: 'Readiness: the database is reachable',
    access: 'public',
    handle: ({ context }) => context.db.execute(sql`select 1`),
  }),
  defineRoute({
    method: 'get',
    path: '/config',
    summary: 'The payment and sign-in methods on offer',
    access: 'public',
    response: configSchema,
    handle: ({ context: { gateways, settings } }): Config => ({
      paymentMethods: PAYMENT_METHODS.filter((method) => gateways[method] !== null),
      signInMethods: gateways.sms ? ['email', 'phone'] : ['email'],
      mapTileUrl: settings.mapTileUrl,
      appUrl: settings.appUrl,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/legal',
    summary: "The operator's terms, privacy notice and contact",
    access: 'public',
    response: legalSchema,
    handle: ({ context }) => context.settings.legal,
  }),
];
