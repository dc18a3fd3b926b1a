import { describe, expect, it } from 'vitest';
import { createProviderId } from '@freguesia/server/gateways/payment-gateway';
import { buildCharge, buildRefund, selectMethod, startTestStandIns } from '../../support/gateway-fixtures';

const METHODS = ['pix', 'card'] as const;

async function setUpGateway(method: (typeof METHODS)[number]) {
  return { ...selectMethod(await startTestStandIns(), method), charge: buildCharge() };
}

async function setUpOpenCharge(method: (typeof METHODS)[number]) {
  const context = await setUpGateway(method);
  await context.gateway.createCharge(context.charge);
  return context;
}

async function setUpPaidCharge(method: (typeof METHODS)[number]) {
  const context = await setUpOpenCharge(method);
  return { ...context, payment: await context.provider.pay(context.charge.id) };
}

describe.each(METHODS)('%s charges', (method) => {
  it('returns the same charge for a repeated id', async () => {
    const { gateway, charge } = await setUpGateway(method);
    const created = await gateway.createCharge(charge);
    expect(created).toMatchObject({ id: charge.id, status: 'open', payments: [] });
    expect(await gateway.createCharge(charge)).toEqual(created);
  });

  it('recovers a charge whose response was lost', async () => {
    const { gateway, provider, charge } = await setUpGateway(method);
    provider.requests.failNext({ operation: 'createCharge', phase: 'after' }, 'drop');
    await expect(gateway.createCharge(charge)).rejects.toMatchObject({ kind: 'unknown_outcome' });
    await gateway.createCharge(charge);
    expect(provider.listCharges()).toMatchObject([{ id: charge.id, amountCents: 5000 }]);
  });

  it('reports a paid charge as paid when its id is repeated', async () => {
    const { gateway, charge } = await setUpPaidCharge(method);
    expect(await gateway.createCharge(charge)).toMatchObject({ status: 'paid' });
  });

  it('keeps a refusal when no charge exists under the id', async () => {
    const { gateway } = await setUpGateway(method);
    await expect(gateway.createCharge(buildCharge({ amountCents: 0 }))).rejects.toMatchObject({
      kind: 'refused',
    });
  });

  it('reports the amount received and the time of payment', async () => {
    const { gateway, provider, charge } = await setUpOpenCharge(method);
    const paidAt = new Date('2030-01-02T03:04:05Z');
    const { reference } = await provider.pay(charge.id, { amountCents: 4999, paidAt });
    expect((await gateway.getCharge(charge.id)).payments).toEqual([{ reference, amountCents: 4999, paidAt }]);
  });

  it('closes an open charge, and again without error', async () => {
    const { gateway, charge } = await setUpOpenCharge(method);
    expect(await gateway.closeCharge(charge.id)).toMatchObject({ status: 'closed' });
    expect(await gateway.closeCharge(charge.id)).toMatchObject({ status: 'closed' });
  });

  it('reports a payment that arrives while the charge is being closed', async () => {
    const { gateway, provider, charge } = await setUpOpenCharge(method);
    const pausedRequest = provider.requests.pauseNext({ operation: 'closeCharge' });
    const closing = gateway.closeCharge(charge.id);
    await pausedRequest.reached;
    await provider.pay(charge.id);
    pausedRequest.resume();
    expect(await closing).toMatchObject({ status: 'paid', payments: [{ amountCents: 5000 }] });
  });

  it('reports money that arrives after the charge was closed', async () => {
    const { gateway, provider, charge } = await setUpOpenCharge(method);
    await gateway.closeCharge(charge.id);
    await provider.pay(charge.id);
    expect(await gateway.getCharge(charge.id)).toMatchObject({
      status: 'paid',
      payments: [{ amountCents: 5000 }],
    });
  });

  it('lists a reversal but not our own refund', async () => {
    const { gateway, provider, charge, payment } = await setUpPaidCharge(method);
    await gateway.createRefund(buildRefund(payment, 1000));
    await provider.reverse(charge.id);
    const { reversals } = await gateway.getCharge(charge.id);
    expect(reversals).toMatchObject([{ paymentReference: payment.reference, amountCents: 4000 }]);
  });

  it('names the charge in payment, refund and reversal webhooks', async () => {
    const { gateway, provider, charge, payment } = await setUpPaidCharge(method);
    await gateway.createRefund(buildRefund(payment, 1000));
    await provider.reverse(charge.id);
    const hints = provider.webhooks.history.flatMap(({ body, headers }) =>
      gateway.parseWebhook({ body, headers: new Headers(headers) }),
    );
    expect(hints).toEqual(Array(3).fill({ chargeId: charge.id }));
  });
});

describe.each(METHODS)('%s refunds', (method) => {
  it('stays pending until the provider settles it', async () => {
    const { gateway, provider, charge, payment } = await setUpPaidCharge(method);
    const refund = buildRefund(payment, 1250);
    provider.queueRefundOutcomes(charge.id, ['pending']);
    await gateway.createRefund(refund);
    expect(await gateway.getRefund(refund)).toMatchObject({ status: 'pending' });
    await provider.settleRefunds(charge.id, 'succeeded');
    expect(await gateway.getRefund(refund)).toEqual({ ...refund, status: 'succeeded', failureReason: null });
  });

  it('refunds once when a lost response is retried', async () => {
    const { gateway, provider, payment } = await setUpPaidCharge(method);
    const refund = buildRefund(payment, 1250);
    provider.requests.failNext({ operation: 'createRefund', phase: 'after' }, { status: 504 });
    await expect(gateway.createRefund(refund)).rejects.toMatchObject({ kind: 'unknown_outcome' });
    expect(await gateway.createRefund(refund)).toMatchObject({ status: 'succeeded' });
    expect(provider.getTotals().refundedCents).toBe(1250);
  });

  it('refunds once when the same id is sent concurrently', async () => {
    const { gateway, provider, payment } = await setUpPaidCharge(method);
    const refund = buildRefund(payment, 1000);
    await Promise.all(Array.from({ length: 4 }, () => gateway.createRefund(refund)));
    expect(provider.getTotals().refundedCents).toBe(1000);
  });

  it('does not report a repeated id as refused while the read is failing', async () => {
    const { gateway, provider, payment } = await setUpPaidCharge(method);
    const refund = buildRefund(payment, 1000);
    await gateway.createRefund(refund);
    provider.requests.failNext({ operation: 'getRefund' }, { status: 400 });
    await expect(gateway.createRefund(refund)).rejects.toMatchObject({ kind: 'unknown_outcome' });
  });

  it('reports a refund that fails after it was accepted', async () => {
    const { gateway, provider, charge, payment } = await setUpPaidCharge(method);
    const refund = buildRefund(payment, 5000);
    provider.queueRefundOutcomes(charge.id, ['failed']);
    expect(await gateway.createRefund(refund)).toMatchObject({ status: 'pending' });
    expect(await gateway.getRefund(refund)).toMatchObject({
      status: 'failed',
      failureReason: expect.any(String),
    });
  });

  it('accepts a new attempt for the amount of a failed refund', async () => {
    const { gateway, provider, charge, payment } = await setUpPaidCharge(method);
    provider.queueRefundOutcomes(charge.id, ['failed']);
    await gateway.createRefund(buildRefund(payment, 5000));
    await gateway.createRefund(buildRefund(payment, 5000));
    expect(provider.getTotals().refundedCents).toBe(5000);
  });

  it('refuses one centavo more than remains, counting pending refunds', async () => {
    const { gateway, provider, charge, payment } = await setUpPaidCharge(method);
    provider.queueRefundOutcomes(charge.id, ['pending']);
    await gateway.createRefund(buildRefund(payment, 3000));
    await expect(gateway.createRefund(buildRefund(payment, 2001))).rejects.toMatchObject({ kind: 'refused' });
  });

  it('refuses less than minimumRefundCents', async () => {
    const { gateway, payment } = await setUpPaidCharge(method);
    await gateway.createRefund(buildRefund(payment, gateway.minimumRefundCents));
    const refund = buildRefund(payment, gateway.minimumRefundCents - 1);
    await expect(gateway.createRefund(refund)).rejects.toMatchObject({ kind: 'refused' });
  });
});

describe.each(METHODS)('%s errors', (method) => {
  it('reports an unknown charge as not_found', async () => {
    const { gateway } = await setUpGateway(method);
    await expect(gateway.getCharge(createProviderId())).rejects.toMatchObject({ kind: 'not_found' });
    await expect(gateway.closeCharge(createProviderId())).rejects.toMatchObject({ kind: 'not_found' });
  });

  it('reports an unknown refund as not_found', async () => {
    const { gateway, payment } = await setUpPaidCharge(method);
    await expect(gateway.getRefund(buildRefund(payment, 100))).rejects.toMatchObject({ kind: 'not_found' });
  });

  it.each([
    [{ status: 500 }, { kind: 'unknown_outcome' }],
    [
      { status: 503, retryAfterSeconds: 5 },
      { kind: 'unknown_outcome', retryAfterMs: 5000 },
    ],
    [
      { status: 429, retryAfterSeconds: 30 },
      { kind: 'rate_limited', retryAfterMs: 30_000 },
    ],
    [{ status: 429 }, { kind: 'rate_limited', retryAfterMs: null }],
    [{ status: 403 }, { kind: 'unauthorized' }],
    [{ status: 200, body: '{}' }, { kind: 'unknown_outcome' }],
    [{ status: 404, body: '<h1>Proxy: no such backend</h1>' }, { kind: 'unknown_outcome' }],
  ])('maps the response %j to %j', async (fault, expectedError) => {
    const { gateway, provider, charge } = await setUpOpenCharge(method);
    provider.requests.failNext({ operation: 'getCharge' }, fault);
    await expect(gateway.getCharge(charge.id)).rejects.toMatchObject(expectedError);
  });
});
