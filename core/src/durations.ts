export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Time to pay, counted from placement. */
export const PAYMENT_TIMEOUT_MS = 15 * MINUTE_MS;
/** Time for the merchant to accept, counted from when `paid` is recorded. */
export const ACCEPT_TIMEOUT_MS = 10 * MINUTE_MS;
/** The longest wait between an account's deletion and its erasure. Leaves two of the 30 days for retries. */
export const MAX_ERASURE_DELAY_MS = 28 * DAY_MS;
