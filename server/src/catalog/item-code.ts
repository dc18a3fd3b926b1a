import { isUniqueViolation } from '../database/queries';
import { ApiError } from '../http/errors';

/** Rethrows the failure of an item write, as 409 if its cause is a repeated `code`. */
export function rethrowCodeConflict(error: unknown): never {
  if (isUniqueViolation(error, 'items_code'))
    throw new ApiError('item_code_taken', 'Another item of this business has the same code');
  throw error;
}
