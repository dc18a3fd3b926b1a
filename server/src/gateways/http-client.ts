import { Agent, request, type Dispatcher } from 'undici';
import type { z } from 'zod';
import { GatewayError, type GatewayErrorKind } from './gateway-error';

export interface HttpRequest {
  /** Names the request in error messages, which must not hold URLs, credentials or bodies. */
  label: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  url: string | URL;
  headers: Record<string, string>;
  body?: string;
  timeoutMs: number;
  dispatcher?: Dispatcher;
}

export interface HttpResponse {
  label: string;
  status: number;
  isSuccess: boolean;
  /** Undefined if the body is not JSON. */
  json: unknown;
  retryAfterMs: number | null;
}

const ERROR_KIND_BY_STATUS: Record<number, GatewayErrorKind> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'not_found',
  408: 'unknown_outcome',
  429: 'rate_limited',
};

/** The global dispatcher may belong to Node's bundled undici, which is another major version. */
const defaultDispatcher = new Agent();

/** Resolves with a response of any status. Rejects with `unknown_outcome` if none arrives in time. */
export async function sendRequest({ label, url, timeoutMs, ...options }: HttpRequest): Promise<HttpResponse> {
  try {
    const response = await request(url, {
      dispatcher: defaultDispatcher,
      ...options,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      label,
      status: response.statusCode,
      isSuccess: response.statusCode >= 200 && response.statusCode < 300,
      json: parseJson(await response.body.text()),
      retryAfterMs: parseRetryAfter(response.headers['retry-after']),
    };
  } catch (cause) {
    throw new GatewayError('unknown_outcome', `${label} got no response`, { cause });
  }
}

export function getErrorKind(status: number): GatewayErrorKind {
  return ERROR_KIND_BY_STATUS[status] ?? (status >= 400 && status < 500 ? 'refused' : 'unknown_outcome');
}

export function createResponseError(
  { label, status, retryAfterMs }: HttpResponse,
  kind: GatewayErrorKind,
  providerCode?: string,
): GatewayError {
  const message = `${label} returned HTTP ${status}${providerCode ? ` (${providerCode})` : ''}`;
  return new GatewayError(kind, message, { providerCode, retryAfterMs });
}

/** Parses the body of a successful response. The request took effect, so a mismatch is `unknown_outcome`. */
export function parseResponse<Schema extends z.ZodType>(
  response: HttpResponse,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(response.json);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => issue.path.join('.') || 'body').join(', ');
  throw new GatewayError('unknown_outcome', `${response.label} returned an invalid ${fields}`);
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `Retry-After` is a number of seconds or an HTTP date (RFC 9110). */
function parseRetryAfter(header: string | string[] | undefined): number | null {
  if (typeof header !== 'string') return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}
