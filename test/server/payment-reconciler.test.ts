import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { GatewayError } from '@freguesia/server/gateways/gateway-error';
import { CircuitBreaker } from '@freguesia/server/payments/circuit-breaker';
import { advanceOrder } from '../support/order-factories';
import { createChargedScenario, createPaidScenario, startAuditedServer } from '../support/order-suite';
import { raceOnOrder } from '../support/race-on-order';

const server = await startAuditedServer();
const { bank, cardGateway, clock } = server.standIns;

afterEach(() => {
  bank.requests.clear();
  cardGateway.requests.clear();
});

/** Returns a list that gains an entry for each read of the charge. */
function recordChargeReads(chargeId: string) {
  const reads: string[] = [];
  bank.requests.intercept((request) => {
    if (request.chargeId === chargeId && request.phase === 'before') reads.push(request.url);
    return undefined;
  });
  return reads;
}

describe('the payment deadline', () => {
  test('a payment that lands just before the charge is closed wins', async () => {
    const { chargeId, getOrder } = await createChargedScenario(server);
    const paidAt = clock.now();
    const closure = bank.requests.pauseNext({ operation: 'closeCharge', chargeId });
    const sweep = server.advanceClock(15 * MINUTE_MS);
    await closure.reached;
    await bank.pay(chargeId, { paidAt, webhooks: 0 });
    closure.resume();
    await sweep;
    expect(await getOrder()).toMatchObject({ status: 'paid', refunds: [] });
  });

  test('an order expires once when two servers reconcile it', async () => {
    const { order, listNotificationKinds } = await createChargedScenario(server);
    await raceOnOrder(
      server,
      order.id,
      () => server.advanceClock(15 * MINUTE_MS),
      async () => {
        await clock.advance(MINUTE_MS);
        onTestFinished((await server.startReplica()).stop);
      },
    );
    await expect.poll(listNotificationKinds).toEqual(['payment_failed']);
  });

  test('a card that is processing at the deadline gets 60 seconds more', async () => {
    const { order, chargeId, getOrder } = await createChargedScenario(server, { paymentMethod: 'card' });
    await cardGateway.setStatus(chargeId, 'processing');
    await clock.set(new Date(Date.parse(order.paymentExpiresAt) + SECOND_MS));
    await server.runWorkers();
    await cardGateway.pay(chargeId);
    expect((await getOrder()).status).toBe('paid');
  });

  test('an unresponsive bank delays the expiry by 60 seconds only', async () => {
    const { order, chargeId, getOrder } = await createChargedScenario(server);
    bank.requests.failAll({ chargeId }, 'drop');
    await clock.set(new Date(order.paymentExpiresAt));
    await server.runWorkers();
    expect((await getOrder()).status).toBe('pending_payment');
    await server.advanceClock(MINUTE_MS);
    expect((await getOrder()).status).toBe('payment_failed');
  });

  test("a failed order's charge is reconciled until it settles", async () => {
    const { chargeId, waitForRefunds } = await createChargedScenario(server, { paymentMethod: 'card' });
    await cardGateway.setStatus(chargeId, 'processing');
    await server.advanceClock(HOUR_MS);
    await cardGateway.pay(chargeId, { webhooks: 0 });
    await server.advanceClock(HOUR_MS);
    expect(await waitForRefunds()).toMatchObject([{ amountCents: 4000, reason: 'late_payment' }]);
  });
});

describe('backoff', () => {
  async function advanceInSteps(stepCount: number) {
    for (let step = 0; step < stepCount; step += 1) await server.advanceClock(5 * SECOND_MS);
  }

  test('a failing charge is read less often than every 5 seconds', async () => {
    const { chargeId } = await createChargedScenario(server);
    const reads = recordChargeReads(chargeId);
    bank.requests.failAll({ chargeId }, { status: 503 });
    await advanceInSteps(12);
    expect(reads.length).toBeGreaterThan(1);
    expect(reads.length).toBeLessThan(7);
  });

  test('a paid charge that the bank no longer has is retried only three times', async () => {
    const { shop, order, chargeId } = await createPaidScenario(server);
    await advanceOrder(shop, order);
    const reads = recordChargeReads(chargeId);
    bank.requests.failAll({ chargeId }, { status: 404 });
    for (let hour = 0; hour < 6; hour += 1) await server.advanceClock(HOUR_MS);
    expect(reads).toHaveLength(4);
  });

  test('the circuit breaker closes when the clock moves back', () => {
    const circuitBreaker = new CircuitBreaker();
    circuitBreaker.recordFailure(new GatewayError('rate_limited', 'HTTP 429'), new Date(HOUR_MS));
    expect([HOUR_MS, 0].map((nowMs) => circuitBreaker.isOpen(new Date(nowMs)))).toEqual([true, false]);
  });

  test("nothing is read until the bank's Retry-After has passed", async () => {
    const { chargeId } = await createChargedScenario(server);
    const reads = recordChargeReads(chargeId);
    bank.requests.failNext({ chargeId }, { status: 429, retryAfterSeconds: 240 });
    await advanceInSteps(8);
    expect(reads).toHaveLength(1);
    await server.advanceClock(4 * MINUTE_MS);
    expect(reads.length).toBeGreaterThan(1);
  });
});
