import { randomUUID } from 'node:crypto';
import { listFulfilmentSteps } from '@freguesia/core/order-states';
import { getRemainingCents } from '../../dev/server/stand-ins/books';
import { generateWebhookOptions } from './customer-scenario';
import type { Random } from './random';
import { getProvider, type OrderRecord, sendWithDuplicates, type SoakRun } from './run-state';

interface Fulfilment {
  run: SoakRun;
  random: Random;
  record: OrderRecord;
}

/** Returns the reply's HTTP status. */
async function requestTransition({ run, random, record }: Fulfilment, token: string, status: string) {
  const request = {
    method: 'PATCH',
    path: `/orders/${record.order.id}/status`,
    body: { status, reason: 'Soak' },
  };
  const reply = await sendWithDuplicates(run, random, token, request);
  if (reply.status === 200) record.acknowledgedStatuses.add(status);
  return reply.status;
}

/** Returns whether the step succeeded. The owner repeats a step that a removed staff member was denied. */
async function requestMerchantTransition(fulfilment: Fulfilment, status: string) {
  const { run, random, record } = fulfilment;
  const { owner, staff, temporaryStaff } = record.shop;
  const member = random.pickOne([owner, owner, staff, staff, temporaryStaff]);
  const isRemoved = member === temporaryStaff && run.isTemporaryStaffRemoved;
  const replyStatus = await requestTransition(fulfilment, member.token, status);
  if (isRemoved && replyStatus !== 404)
    run.unexpectedReplies.push(`A removed staff member got status ${replyStatus}`);
  return (
    (replyStatus === 404 ? await requestTransition(fulfilment, owner.token, status) : replyStatus) === 200
  );
}

async function removeMissingUnit({ run, random, record }: Fulfilment) {
  const { order, shop } = record;
  const lineIndex = random.nextInteger(0, order.lines.length - 1);
  const line = order.lines[lineIndex];
  const request = {
    method: 'POST',
    path: `/orders/${order.id}/adjustments`,
    body: { lineIndex, remainingQty: line.qty - 1 },
  };
  if ((await sendWithDuplicates(run, random, shop.staff.token, request)).status === 200)
    record.removedLine = line;
}

async function refundAsOperator({ run, random, record }: Fulfilment) {
  const amountCents = random.nextInteger(100, 300);
  const reply = await sendWithDuplicates(run, random, run.fixtures.operator.token, {
    method: 'POST',
    path: `/operator/orders/${record.order.id}/refunds`,
    body: { amountCents, reason: 'Soak' },
    idempotencyKey: randomUUID(),
  });
  if (reply.status < 300) record.operatorRefundCents = amountCents;
  else if (reply.status !== 409)
    run.unexpectedReplies.push(`An operator's refund got status ${reply.status}`);
}

async function reversePayment({ run, random, record: { order } }: Fulfilment) {
  const provider = getProvider(run, order);
  const [payment] = provider.getCharge(order.paymentId).payments;
  if (payment && getRemainingCents(payment) > 0)
    await provider.reverse(order.paymentId, generateWebhookOptions(random));
}

/** Returns whether the order was accepted. An ignored order is left to the accept timeout. */
async function resolvePaidOrder(fulfilment: Fulfilment) {
  const { random, record } = fulfilment;
  const behavior = random.pickWeighted({ accept: 70, race: 15, reject: 6, cancel: 6, ignore: 3 });
  const [isAccepted] = await Promise.all([
    (behavior === 'accept' || behavior === 'race') && requestMerchantTransition(fulfilment, 'accepted'),
    (behavior === 'cancel' || behavior === 'race') &&
      requestTransition(fulfilment, record.customer.token, 'cancelled'),
    behavior === 'reject' && requestMerchantTransition(fulfilment, 'rejected'),
    random.nextBoolean(0.15) && removeMissingUnit(fulfilment),
  ]);
  return isAccepted;
}

/** Takes a paid order to its end, then sometimes refunds or reverses it, or redelivers its webhooks. */
export async function runFulfilmentScenario(run: SoakRun, random: Random, record: OrderRecord) {
  const fulfilment = { run, random, record };
  const { order } = record;
  if (await resolvePaidOrder(fulfilment)) {
    const steps = listFulfilmentSteps(order.mode);
    for (const step of steps.slice(steps.indexOf('accepted') + 1)) {
      const status = random.nextBoolean(0.02) ? 'cancelled' : step;
      if (!(await requestMerchantTransition(fulfilment, status))) break;
    }
  }
  if (random.nextBoolean(0.05)) await refundAsOperator(fulfilment);
  if (random.nextBoolean(0.03)) await reversePayment(fulfilment);
  // Late, and newest first.
  if (random.nextBoolean(0.1)) await getProvider(run, order).resendWebhooks(order.paymentId);
}
