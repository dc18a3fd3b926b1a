import { expect, test } from 'vitest';
import { DAY_MS } from '@freguesia/core/durations';
import { createFailingRefund, createOperator, REASON } from '../support/operator-factories';
import { createPaidScenario, startAuditedServer } from '../support/order-suite';

const server = await startAuditedServer();
const { bank } = server.standIns;
const [operator, otherOperator] = await Promise.all([createOperator(server), createOperator(server)]);

/** A flagged refund whose next automatic attempt would succeed. */
async function createFlaggedRefund() {
  const scenario = await createPaidScenario(server);
  const { id } = await createFailingRefund(server, operator, scenario.order);
  return {
    ...scenario,
    getRefundedCents: () => bank.getTotals(scenario.chargeId).refundedCents,
    getDetails: () => operator.api.get(`/operator/orders/${scenario.order.id}`),
    /** Returns the error code, or "ok". */
    async requestAction(action: string, actor = operator) {
      const reply = await actor.api.request('POST', `/operator/refunds/${id}/${action}`, {
        ...REASON,
        bankReference: 'E77',
      });
      return reply.body.error?.code ?? 'ok';
    },
  };
}

test('a refund that is taken over is not retried, however late it is recorded', async () => {
  const { requestAction, getRefundedCents, getOrder } = await createFlaggedRefund();
  await requestAction('take-over');
  await server.advanceClock(DAY_MS);

  expect(await requestAction('settle')).toBe('ok');
  expect((await getOrder()).refunds).toMatchObject([{ status: 'done' }]);
  expect(getRefundedCents()).toBe(0);
});

test('a retry that was claimed before the takeover starts no attempt', async () => {
  const { order, requestAction, getRefundedCents } = await createFlaggedRefund();
  await requestAction('take-over');
  await server.query('update refunds set due_at = created_at where order_id = $1', [order.id]);
  await server.runWorkers();
  expect(getRefundedCents()).toBe(0);
});

test('a refund cannot be recorded as paid unless it is taken over', async () => {
  const { requestAction } = await createFlaggedRefund();
  expect(await requestAction('settle')).toBe('refund_not_taken_over');
});

test('a refund cannot be taken over while the provider holds an attempt', async () => {
  const { chargeId, requestAction } = await createFlaggedRefund();
  bank.queueRefundOutcomes(chargeId, ['pending']);
  await requestAction('retry');
  await server.runWorkers();
  expect(await requestAction('take-over')).toBe('refund_in_flight');
});

test.each(['take-over', 'retry', 'hand-back'])(
  'another operator cannot %s a refund that is taken over',
  async (action) => {
    const { requestAction } = await createFlaggedRefund();
    await requestAction('take-over');
    expect(await requestAction(action, otherOperator)).toBe('refund_taken_over');
  },
);

test('another operator can hand back a refund whose holder has lost the role', async () => {
  const { requestAction } = await createFlaggedRefund();
  const formerOperator = await createOperator(server);
  await requestAction('take-over', formerOperator);
  await formerOperator.api.delete('/me');
  await requestAction('hand-back');
  expect(await requestAction('retry')).toBe('ok');
});

test('a refund that is handed back is paid by the provider', async () => {
  const { requestAction, waitForRefunds, getRefundedCents } = await createFlaggedRefund();
  await requestAction('take-over');
  await requestAction('hand-back');
  await waitForRefunds();
  expect(getRefundedCents()).toBe(4000);
});

test("a reversal after the takeover does not stop the operator's payment from being recorded", async () => {
  const { chargeId, requestAction, getDetails } = await createFlaggedRefund();
  await requestAction('take-over');
  await bank.reverse(chargeId);
  await server.runWorkers();

  expect(await requestAction('settle')).toBe('ok');
  expect((await getDetails()).ledger).toMatchObject({ refunded: 4000, reversed: 4000, commission: -4000 });
});
