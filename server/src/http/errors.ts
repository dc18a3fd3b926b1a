import type { ErrorCode } from '@freguesia/core/api/errors';

/** An expected refusal. `details` are merged into the reply's `error` object. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Returns `value` or throws 404, which is also the reply for someone else's resource. */
export function requireFound<Value>(value: Value | null | undefined, resourceName: string): Value {
  if (value == null) throw new ApiError('not_found', `${resourceName} not found`);
  return value;
}

/** A 400 for one field, in the same shape as a schema failure. */
export function createFieldError(path: string, message: string): ApiError {
  return new ApiError('invalid_input', `${path}: ${message}`, { issues: [{ path, message }] });
}
