import type { Logger } from 'pino';
import { ERROR_STATUSES } from '@freguesia/core/api/errors';
import { isDatabaseUnavailable } from '../database/queries';
import { isGatewayError } from '../gateways/gateway-error';
import { ApiError } from './errors';
import type { HonoContext } from './request-listener';

function describeUnexpectedError(error: unknown): ApiError {
  if (isGatewayError(error))
    return new ApiError('provider_unavailable', 'An external provider did not answer; retry');
  if (isDatabaseUnavailable(error))
    return new ApiError('service_unavailable', 'The database is unavailable; retry');
  return new ApiError('internal_error', 'Unexpected error; quote the X-Request-Id header when reporting it');
}

export function createErrorResponse(error: unknown, hono: HonoContext, logger: Logger): Response {
  if (!(error instanceof ApiError))
    logger.error({ err: error, requestId: hono.env.record.requestId }, 'Request failed');
  const { code, message, details } = error instanceof ApiError ? error : describeUnexpectedError(error);
  if (details.retryAfterSeconds) hono.header('Retry-After', String(details.retryAfterSeconds));
  return hono.json({ error: { ...details, code, message } }, ERROR_STATUSES[code]);
}
