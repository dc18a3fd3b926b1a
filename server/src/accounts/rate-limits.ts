import { DAY_MS, MINUTE_MS } from '@freguesia/core/durations';
import type { RateLimit } from '../http/rate-limit';

/** Loose, because a mobile carrier puts many customers behind one address. */
export const AUTH_REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'auth-address',
  maxCount: 600,
  windowMs: MINUTE_MS,
};

/** Counted per e-mail, whether or not it has an account. A correct password resets it. */
export const LOGINS_PER_EMAIL: RateLimit = { name: 'login', maxCount: 10, windowMs: 15 * MINUTE_MS };
export const PASSWORD_CHECKS_PER_USER: RateLimit = {
  name: 'password-check',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export const CODES_PER_RECIPIENT: RateLimit[] = [
  { name: 'code-burst', maxCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'code-daily', maxCount: 20, windowMs: DAY_MS },
];
/** Stops one caller from exhausting the daily SMS quota. */
export const CODES_PER_ADDRESS: RateLimit = { name: 'code-address', maxCount: 300, windowMs: DAY_MS };
/** Stops one account from sending codes to many numbers. */
export const VERIFICATIONS_PER_USER: RateLimit = { name: 'verification', maxCount: 20, windowMs: DAY_MS };
