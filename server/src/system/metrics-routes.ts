import { timingSafeEqual } from 'hono/utils/buffer';
import { ApiError } from '../http/errors';
import { defineRoute, type Route } from '../http/route';
import { getMetrics } from './metrics';

export const metricsRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/metrics',
    summary: 'Prometheus metrics; 404 unless the bearer token is METRICS_TOKEN',
    access: 'public',
    responseMediaType: 'text/plain',
    async handle({ context, hono }) {
      const { metricsToken } = context.settings;
      const authorization = hono.req.header('authorization') ?? '';
      if (!metricsToken || !(await timingSafeEqual(authorization, `Bearer ${metricsToken}`))) {
        throw new ApiError('not_found', 'Route not found');
      }
      const { registry } = getMetrics(context);
      return hono.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType });
    },
  }),
];
