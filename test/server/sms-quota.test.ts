import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@freguesia/core/durations';
import { verifyContact } from '../support/account-factories';
import { createCounter } from '../support/counter-factories';
import { generateEmail, generatePhone } from '../support/factories';
import { setPayoutKey } from '../support/operator-factories';
import { startSuiteServer } from '../support/suite-server';

// Five codes and four backstops.
const server = await startSuiteServer({ dailySmsLimit: 10 });

beforeEach(() => server.advanceClock(DAY_MS));

/** Requests a code for each of `count` new numbers, and returns the sorted statuses. */
async function requestCodes(count: number) {
  const replies = await Promise.all(
    Array.from({ length: count }, () =>
      server.api.request('POST', '/auth/phone/request', { phone: generatePhone() }),
    ),
  );
  return replies.map(({ status }) => status).sort();
}

async function createSmsCounter() {
  const counter = await createCounter(server);
  await verifyContact(server, counter.owner, 'phone');
  return counter;
}

/** Leaves `count` paid orders unanswered, and returns the sorted channels of their backstops. */
async function triggerBackstops({ payOrder }, count: number) {
  const codes: string[] = [];
  while (codes.length < count) codes.push((await payOrder()).code);
  await server.advanceClock(2 * MINUTE_MS);
  return server.standIns.outbox.messages
    .filter(({ text }) => codes.some((code) => text.includes(`Order ${code}`)))
    .map(({ channel }) => channel)
    .sort();
}

test('codes to different numbers stop at their share of the limit', async () => {
  expect(await requestCodes(7)).toEqual([204, 204, 204, 204, 204, 409, 409]);
});

test('codes resume after 24 hours', async () => {
  await requestCodes(6);
  await server.advanceClock(DAY_MS);
  expect(await requestCodes(1)).toEqual([204]);
});

test('one IP address is refused after 300 requests for a code in a day', async () => {
  const phone = generatePhone();
  for (let index = 0; index < 300; index += 1)
    await server.api.request('POST', '/auth/phone/request', { phone });
  expect(await requestCodes(1)).toEqual([429]);
});

test('a flood of codes and notices does not silence the backstop', async () => {
  const counter = await createSmsCounter();
  await requestCodes(12);
  for (let index = 0; index < 5; index += 1)
    await setPayoutKey(counter.shop, { type: 'email', value: generateEmail() });
  await server.runWorkers();
  expect(await triggerBackstops(counter, 1)).toEqual(['sms']);
});

test('a backstop past its own share goes by e-mail', async () => {
  expect(await triggerBackstops(await createSmsCounter(), 5)).toEqual(['mail', 'sms', 'sms', 'sms', 'sms']);
});
