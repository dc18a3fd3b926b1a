import { accountCleanupWorker } from './accounts/cleanup-worker';
import { rateLimitCleanupWorker } from './http/rate-limit';
import type { Worker } from './jobs/scheduler';
import { messageWorker } from './messages/message-queue';

export const workers: Worker[] = [
  // Each runs on its own timer, in every process.
  rateLimitCleanupWorker,
  accountCleanupWorker,
  messageWorker,
];
