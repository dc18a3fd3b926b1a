import type { ErrorCode } from '@freguesia/core/api/errors';
import { type Order, orderSchema } from '@freguesia/core/api/orders';
import { ApiError } from '../http/errors';

/** A 409 that carries the current order as `error.order`, so that the loser of a race can show it. */
export function createOrderConflict(
  order: Order,
  message: string,
  code: ErrorCode = 'status_conflict',
): ApiError {
  return new ApiError(code, message, { order: orderSchema.parse(order) });
}
