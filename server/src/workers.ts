import { accountCleanupWorker, codeCleanupWorker } from './accounts/cleanup-worker';
import { preparationWorker } from './counter/preparation-worker';
import { stuckOrderWorker } from './counter/stuck-orders';
import { rateLimitCleanupWorker } from './http/rate-limit';
import type { Worker } from './jobs/scheduler';
import { messageWorker } from './messages/message-queue';
import { backstopWorker } from './notifications/backstop';
import { deviceListenerWorker } from './notifications/device-events';
import { pushDeliveryCleanupWorker } from './notifications/push-deliveries';
import { acceptTimeoutWorker } from './orders/accept-timeout-worker';
import { reconcilerWorkers } from './payments/reconciler';
import { webhookRegistrationWorker } from './payments/webhook-registration';
import { photoCleanupWorker } from './photos/delete-unused-photos';
import { refundWorker } from './refunds/refund-worker';
import { erasureWorker } from './privacy/erasure-worker';
import { invitationCleanupWorker } from './staff/send-invitation';

export const workers: Worker[] = [
  // Each runs on its own timer, in every process.
  rateLimitCleanupWorker,
  accountCleanupWorker,
  codeCleanupWorker,
  invitationCleanupWorker,
  erasureWorker,
  deviceListenerWorker,
  pushDeliveryCleanupWorker,
  webhookRegistrationWorker,
  ...reconcilerWorkers,
  acceptTimeoutWorker,
  refundWorker,
  preparationWorker,
  stuckOrderWorker,
  backstopWorker,
  messageWorker,
  photoCleanupWorker,
];
