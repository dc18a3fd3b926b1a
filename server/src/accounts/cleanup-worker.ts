import { lte } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import type { Worker } from '../jobs/scheduler';
import { accessRecords, oneTimeCodes, sessions } from './tables';

/** The longest span of six calendar months. */
const ACCESS_RECORD_RETENTION_MS = 184 * DAY_MS;

export const accountCleanupWorker: Worker = {
  name: 'account-cleanup',
  intervalMs: 5 * MINUTE_MS,
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(sessions).where(lte(sessions.expiresAt, now));
    await db
      .delete(accessRecords)
      .where(lte(accessRecords.createdAt, new Date(now.getTime() - ACCESS_RECORD_RETENTION_MS)));
  },
};

/** A code's row holds a phone or e-mail that may belong to no account, so no erasure reaches it. */
export const codeCleanupWorker: Worker = {
  name: 'code-cleanup',
  intervalMs: SECOND_MS,
  run: ({ db, clock }) => db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.now())),
};
