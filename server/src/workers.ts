import { accountCleanupWorker } from './accounts/cleanup-worker';
import { rateLimitCleanupWorker } from './http/rate-limit';
import type { Worker } from './jobs/scheduler';
import { messageWorker } from './messages/message-queue';
import { backstopWorker } from './notifications/backstop';
import { deviceListenerWorker } from './notifications/device-events';
import { pushDeliveryCleanupWorker } from './notifications/push-deliveries';
import { photoCleanupWorker } from './photos/delete-unused-photos';

export const workers: Worker[] = [
  // Each runs on its own timer, in every process.
  rateLimitCleanupWorker,
  accountCleanupWorker,
  deviceListenerWorker,
  pushDeliveryCleanupWorker,
  backstopWorker,
  messageWorker,
  photoCleanupWorker,
];
