import { hash } from 'node:crypto';
import { eq, lte, sql } from 'drizzle-orm';
import { MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import { getOnlyRow, prepareQuery } from '../database/queries';
import type { Worker } from '../jobs/scheduler';
import { ApiError } from './errors';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const incrementQuery = prepareQuery((executor) => {
  const isWindowOver = sql`${rateLimits.resetAt} <= ${sql.placeholder('now')}`;
  return executor
    .insert(rateLimits)
    .values({ key: sql.placeholder('key'), count: 1, resetAt: sql.placeholder('resetAt') })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${isWindowOver} then 1 else ${rateLimits.count} + 1 end`,
        resetAt: sql`case when ${isWindowOver} then excluded.reset_at else least(${rateLimits.resetAt}, excluded.reset_at) end`,
      },
    })
    .returning()
    .prepare('increment_rate_limit');
});

function createKey(limit: RateLimit, subject: string): string {
  return hash('sha256', `${limit.name}:${subject}`, 'base64url');
}

/** Counts one use by `subject` in a fixed window, and throws 429 past the limit. Call it outside transactions. */
export async function enforceRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const { count, resetAt } = getOnlyRow(
    await incrementQuery(context.db).execute({
      key: createKey(limit, subject),
      now,
      resetAt: new Date(now.getTime() + limit.windowMs),
    }),
  );
  if (count <= limit.maxCount) return;
  const retryAfterSeconds = Math.ceil((resetAt.getTime() - now.getTime()) / SECOND_MS);
  throw new ApiError('rate_limited', `Too many requests; retry in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}

export async function resetRateLimit({ db }: AppContext, limit: RateLimit, subject: string): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.key, createKey(limit, subject)));
}

export const rateLimitCleanupWorker: Worker = {
  name: 'rate-limit-cleanup',
  intervalMs: MINUTE_MS,
  run: ({ db, clock }) => db.delete(rateLimits).where(lte(rateLimits.resetAt, clock.now())),
};
