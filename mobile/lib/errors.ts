import type { ErrorBody } from '@freguesia/core/api/errors';
import { AxiosError, isAxiosError } from 'axios';
import { i18n } from './i18n';

/** The API's `error` object, with its code and details, if the server refused the request. */
export function getApiError(error: unknown): ErrorBody['error'] | undefined {
  return isAxiosError<Partial<ErrorBody> | null>(error) ? error.response?.data?.error : undefined;
}

/** True when no response arrived, so the outcome of the request is unknown. */
export function isNetworkError(error: unknown): error is AxiosError {
  return isAxiosError(error) && !error.response && error.code !== AxiosError.ERR_CANCELED;
}

export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) {
    return i18n.t(error.code === AxiosError.ETIMEDOUT ? 'common.timeoutError' : 'common.offlineError');
  }
  // A newer server may send a code that this version has no text for.
  return i18n.t([`errors.${getApiError(error)?.code ?? 'internal_error'}`, 'errors.internal_error']);
}
