import type { RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';
import type { Route } from './route';

const MEDIA_TYPES = { json: 'application/json', multipart: 'multipart/form-data', text: 'text/plain' };
const SECURITY_BY_ACCESS: Record<Route['access'], RouteConfig['security']> = {
  public: [],
  optional: [{}, { bearer: [] }],
  user: [{ bearer: [] }],
  operator: [{ bearer: ['operator'] }],
};

const errorSchema = z.object({ error: z.looseObject({ code: z.string(), message: z.string() }) });

function describeSuccess({ response, responseMediaType }: Route): RouteConfig['responses'] {
  if (!response && !responseMediaType) return { 204: { description: 'No content' } };
  const schema = response ?? z.string().meta({ format: 'binary' });
  return {
    200: { description: 'Success', content: { [responseMediaType ?? MEDIA_TYPES.json]: { schema } } },
  };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      headers: route.headers as z.ZodObject | undefined,
      body: route.body && {
        required: true,
        content: { [MEDIA_TYPES[route.bodyFormat ?? 'json']]: { schema: route.body } },
      },
    },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { [MEDIA_TYPES.json]: { schema: errorSchema } } },
    },
  };
}

export async function createOpenApiDocument(routes: readonly Route[]): Promise<object> {
  // Imported on demand: it loads a second copy of zod, and most processes never serve this document.
  const { OpenAPIHono } = await import('@hono/zod-openapi');
  const generator = new OpenAPIHono();
  generator.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) generator.openAPIRegistry.registerPath(describeRoute(route));
  return generator.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Freguesia API', version: '1.0.0' },
  });
}
