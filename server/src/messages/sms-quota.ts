import { DAY_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rate-limit';

/** Each purpose has its own share of `dailySmsLimit`, so that a flood of codes cannot silence the backstop. */
const PERCENT_BY_PURPOSE = { code: 50, backstop: 40, notice: 5, reminder: 5 };

/** Counts one SMS against the day's quota for `purpose`. Returns false if the quota is exhausted. */
export async function consumeSmsQuota(
  context: AppContext,
  purpose: keyof typeof PERCENT_BY_PURPOSE,
): Promise<boolean> {
  const maxCount = Math.floor((context.settings.dailySmsLimit * PERCENT_BY_PURPOSE[purpose]) / 100);
  try {
    await enforceRateLimit(context, { name: 'sms-daily', maxCount, windowMs: DAY_MS }, purpose);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    context.logger.error({ purpose, maxCount }, 'SMS not sent: its share of DAILY_SMS_LIMIT is exhausted');
    return false;
  }
}
