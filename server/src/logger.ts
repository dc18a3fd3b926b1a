import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Keeps only allow-listed fields: Drizzle's message holds query parameters, and pg's `detail` row values. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query.slice(0, 2000) };
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

/** Log errors under the key `err`, which the serializer strips of personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: undefined, serializers: { err: serializeError } }, destination);
}
