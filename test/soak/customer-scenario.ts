import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Json } from '../../dev/server/api-client';
import type { SoakCustomer, SoakShop } from './fixtures';
import { generateCart } from './generate-cart';
import type { Random } from './random';
import { getProvider, type OrderRecord, sendWithDuplicates, type SoakRun } from './run-state';

const POLL_INTERVAL_MS = 400;
const MAX_POLL_COUNT = 300;

/** Dropped, delivered once, or delivered several times at once. */
export function generateWebhookOptions(random: Random) {
  return { webhooks: Number(random.pickWeighted({ '0': 3, '1': 13, '2': 3, '4': 1 })) };
}

/** Returns null if no order was placed. */
async function placeOrder(run: SoakRun, random: Random, customer: SoakCustomer, shop: SoakShop, body: Json) {
  const request = { method: 'POST', path: '/orders', body, idempotencyKey: randomUUID() };
  const reply = await sendWithDuplicates(run, random, customer.token, request);
  if (reply.status !== 200) {
    const { code } = reply.body.error;
    run.refusalCounts[code] = (run.refusalCounts[code] ?? 0) + 1;
    if (reply.status !== 409 || code === 'total_changed')
      run.unexpectedReplies.push(`POST /orders returned ${code}`);
    // The shop has paused itself after two timeouts.
    if (code === 'business_closed')
      await run.cluster.sendRequest(shop.owner.token, {
        method: 'PATCH',
        path: `/businesses/${shop.business.id}`,
        body: { isOpenManual: true },
      });
    return null;
  }

  const order = reply.body;
  if (order.id === body.replacesOrderId) return null;
  const record: OrderRecord = {
    order,
    customer,
    shop,
    acknowledgedStatuses: new Set(),
    operatorRefundCents: 0,
  };
  run.records.push(record);
  return record;
}

async function requestCharge(run: SoakRun, random: Random, { order, customer }: OrderRecord) {
  const request = { method: 'POST', path: `/orders/${order.id}/${order.paymentMethod}` };
  return (await sendWithDuplicates(run, random, customer.token, request)).status === 200;
}

/** Polls as the app does. Returns whether the order became paid. */
async function waitForPaymentResult(run: SoakRun, { order, customer, acknowledgedStatuses }: OrderRecord) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const { body } = await run.cluster.sendRequest(customer.token, {
      method: 'GET',
      path: `/orders/${order.id}`,
    });
    acknowledgedStatuses.add(body.status);
    if (body.status !== 'pending_payment') return body.status !== 'payment_failed';
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Order ${order.id} is still pending_payment after ${MAX_POLL_COUNT} polls`);
}

async function payCharge(run: SoakRun, random: Random, record: OrderRecord) {
  const { paymentId, paymentMethod, totalCents } = record.order;
  const { cardGateway } = run.standIns;
  const provider = getProvider(run, record.order);
  const methodWeights =
    paymentMethod === 'card'
      ? { decline: 10, processing: 5, twice: 0 }
      : { decline: 0, processing: 0, twice: 4 };
  const behavior = random.pickWeighted({ normal: 85, late: 2, wrongAmount: 2, ...methodWeights });

  if (behavior === 'decline') {
    await cardGateway.decline(paymentId, generateWebhookOptions(random));
    if (random.nextBoolean(0.9)) return;
  }
  if (behavior === 'processing') {
    await cardGateway.setStatus(paymentId, 'processing', generateWebhookOptions(random));
    await sleep(random.nextInteger(0, 3000));
  }
  if (behavior === 'late') {
    // Just before the deadline, just after it, or after the order has failed.
    const paymentTimeMs = Date.parse(record.order.paymentExpiresAt) + random.nextInteger(-60_000, 180_000);
    while (provider.clock.now().getTime() < paymentTimeMs) await sleep(POLL_INTERVAL_MS / 4);
  }
  if (behavior === 'twice') await provider.pay(paymentId, generateWebhookOptions(random));

  const amountCents = totalCents + (behavior === 'wrongAmount' ? random.pickOne([-1, 1, 500]) : 0);
  await provider.pay(paymentId, { amountCents, ...generateWebhookOptions(random) });
}

/** Switches payment method, sometimes while the first charge is being paid. Returns the order that stands. */
async function replaceOrder(run: SoakRun, random: Random, record: OrderRecord, cart: Json) {
  const { order, customer, shop } = record;
  const racingPayment =
    random.nextBoolean(0.4) &&
    sleep(random.nextInteger(0, 300)).then(() =>
      getProvider(run, order).pay(order.paymentId, { webhooks: 0 }),
    );
  const paymentMethod = order.paymentMethod === 'pix' ? 'card' : 'pix';
  const replacement = await placeOrder(run, random, customer, shop, {
    ...cart,
    paymentMethod,
    replacesOrderId: order.id,
  });
  await racingPayment;
  if (replacement && (await requestCharge(run, random, replacement)))
    await payCharge(run, random, replacement);
  return replacement ?? record;
}

/** Places an order, then pays, abandons or replaces it. Returns the order that became paid, if any. */
export async function runCustomerScenario(run: SoakRun, random: Random) {
  const customer = random.pickOne(run.fixtures.customers);
  const shop = random.pickOne(run.fixtures.shops);
  const cart = generateCart(random, shop, customer, run.slots);
  const behavior = random.pickWeighted({ pay: 88, leaveBeforeCharge: 2, leaveAfterCharge: 3, replace: 7 });
  let record = await placeOrder(run, random, customer, shop, cart);
  if (!record || behavior === 'leaveBeforeCharge') return null;
  if (!(await requestCharge(run, random, record)) || behavior === 'leaveAfterCharge') return null;

  if (behavior === 'replace') record = await replaceOrder(run, random, record, cart);
  else await payCharge(run, random, record);
  return (await waitForPaymentResult(run, record)) ? record : null;
}
