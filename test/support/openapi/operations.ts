import type { Scheduler } from '@freguesia/server/jobs/scheduler';
import type { Json } from '../../../dev/server/api-client';
import { dumpTables } from '../database-dump';
import type { TestServer } from '../test-server';

export interface Operation {
  /** Such as "GET /orders/{id}". */
  name: string;
  method: string;
  path: string;
  access: 'public' | 'user' | 'operator';
  parameters: { name: string; in: 'path' | 'query' | 'header'; required: boolean; schema: Json }[];
  mediaType?: string;
  bodySchema?: Json;
}

export interface OperationInput {
  path: Json;
  query: Json;
  header: Json;
  body?: Json;
  /** Sent as it is, instead of `body`. */
  rawBody?: string;
}

function readAccess([requirement]: Json[]): Operation['access'] {
  if (!requirement?.bearer) return 'public';
  return requirement.bearer.includes('operator') ? 'operator' : 'user';
}

export async function listOperations(server: TestServer): Promise<Operation[]> {
  const { paths } = await server.api.get('/openapi.json');
  return Object.keys(paths).flatMap((path) =>
    Object.entries<Json>(paths[path]).map(([verb, { security, parameters = [], requestBody }]) => {
      const method = verb.toUpperCase();
      const [mediaType] = Object.keys(requestBody?.content ?? {});
      const bodySchema = mediaType && requestBody.content[mediaType].schema;
      return {
        name: `${method} ${path}`,
        method,
        path,
        access: readAccess(security),
        parameters,
        mediaType,
        bodySchema,
      };
    }),
  );
}

export function toTestCases(operations: Operation[]) {
  return operations.map((operation) => [operation.name, operation] as const);
}

function encodeBody({ mediaType }: Operation, { body, rawBody }: OperationInput) {
  if (rawBody !== undefined || mediaType !== 'multipart/form-data') return rawBody ?? JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries<Json>(body)) form.set(name, value);
  return form;
}

export async function sendOperation(
  server: TestServer,
  operation: Operation,
  input: OperationInput,
  token?: string,
) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(input.path[name]));
  const body = encodeBody(operation, input);
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(input.query)}`, {
    method: operation.method,
    headers: {
      ...input.header,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(typeof body === 'string' && { 'content-type': operation.mediaType }),
    },
    body,
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}

/** After this, every change to the database comes from a request. */
export function stopWorkers(server: TestServer) {
  return (server.getContext().jobs as Scheduler).stop();
}

/** Runs `action` and returns the rows that it removed or added, and both versions of those it updated. */
export async function recordChanges(server: TestServer, action: () => Promise<unknown>) {
  async function listRows() {
    const tables = Object.entries(await dumpTables(server, ['rate_limits']));
    return new Set(
      tables.flatMap(([name, rows]) =>
        rows
          .split('\n')
          .filter(Boolean)
          .map((row) => `${name} ${row}`),
      ),
    );
  }
  const rowsBefore = await listRows();
  await action();
  const rowsAfter = await listRows();
  return [...rowsBefore, ...rowsAfter].filter((row) => rowsBefore.has(row) !== rowsAfter.has(row));
}
