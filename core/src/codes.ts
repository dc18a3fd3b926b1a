import { MINUTE_MS, SECOND_MS } from './durations';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
/** How long the app waits before it offers to send another code. */
export const CODE_RESEND_DELAY_MS = 30 * SECOND_MS;
