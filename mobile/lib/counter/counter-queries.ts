import { SECOND_MS } from '@freguesia/core/durations';

/** The prefix of every query for the orders of the user's businesses. */
export const COUNTER_QUERY_KEY = ['counter'];

/** Short enough for a paid order to appear within 5 seconds without push. */
export const COUNTER_POLL_INTERVAL_MS = 3 * SECOND_MS;
