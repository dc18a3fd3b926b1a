import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import { createPostgresStore } from '../../../dev/server/stand-ins/postgres-store';
import { buildCharge, buildRefund, startTestStandIns } from '../../support/gateway-fixtures';
import { createTestDatabase, dropDatabase } from '../../support/test-database';

function postJson(url: string, body: object) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function postForm(url: string, fields: Record<string, string>) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

describe('control routes', () => {
  it.each([0, 1, 3])('pays a code once and sends %i webhooks', async (webhooks) => {
    const { url, bank, gateways } = await startTestStandIns();
    const deliver = vi.spyOn(bank.webhooks, 'deliver');
    const { code } = await gateways.pix.createCharge(buildCharge());
    await postJson(`${url}/bank/pay`, { code, webhooks });
    expect(bank.getTotals().receivedCents).toBe(5000);
    expect(deliver).toHaveBeenCalledTimes(webhooks);
  });

  it('refuses a code with a wrong checksum', async () => {
    const { url, gateways } = await startTestStandIns();
    const { code } = await gateways.pix.createCharge(buildCharge());
    expect((await postJson(`${url}/bank/pay`, { code: code.replace('SAO', 'SAN') })).status).toBe(404);
  });

  it('lists only the refunds that were carried out', async () => {
    const { url, bank, gateways } = await startTestStandIns();
    const { code } = await gateways.pix.createCharge(buildCharge());
    const payment = await bank.pay(code);
    bank.queueRefundOutcomes(code, ['failed', 'pending', 'succeeded']);
    for (const amountCents of [100, 200, 300])
      await gateways.pix.createRefund(buildRefund(payment, amountCents));
    expect(await (await fetch(`${url}/bank/refunds`)).json()).toEqual([{ code, amountCents: 300 }]);
  });

  it('lists the outbox oldest first', async () => {
    const { url, gateways } = await startTestStandIns();
    await gateways.sms.send({ to: '+5582991234567', text: 'first' });
    await gateways.mail.send({ to: 'ana@example.com', subject: 'Subject', text: 'second' });
    expect(await (await fetch(`${url}/outbox`)).json()).toMatchObject([
      { channel: 'sms', to: '+5582991234567', text: 'first' },
      { channel: 'mail', to: 'ana@example.com', text: 'second' },
    ]);
  });

  it('moves the clock that the server is given', async () => {
    const { url, gateways } = await startTestStandIns();
    await postJson(`${url}/clock`, { now: '2040-05-06T09:00:00-03:00' });
    expect(gateways.clock.now().toISOString()).toMatch(/^2040-05-06T12:/);
  });

  it('refuses an invalid time', async () => {
    const { url } = await startTestStandIns();
    expect((await postJson(`${url}/clock`, { now: 'tomorrow' })).status).toBe(400);
  });
});

describe('card page', () => {
  it.each([
    ['4242 4242 4242 4242', { status: 'paid' }],
    ['4000000000000002', { status: 'declined', declineCode: 'card_declined' }],
    ['4000 0000 0000 9995', { status: 'declined', declineCode: 'insufficient_funds' }],
    ['4000 0000 0000 0259', { status: 'processing' }],
  ])('ends test card %s as %j and returns to return_url', async (number, expectedCharge) => {
    const { card } = (await startTestStandIns()).gateways;
    const charge = buildCharge();
    const response = await postForm((await card.createCharge(charge)).url, { number });
    expect(response.headers.get('location')).toContain(`${charge.returnUrl}?`);
    expect(await card.getCharge(charge.id)).toMatchObject(expectedCharge);
  });

  it('takes no payment after the link has expired', async () => {
    const { gateways, clock, cardGateway } = await startTestStandIns();
    const { url } = await gateways.card.createCharge(buildCharge());
    await clock.advance(HOUR_MS);
    await postForm(url, { number: '4242 4242 4242 4242' });
    expect(cardGateway.getTotals().receivedCents).toBe(0);
  });

  it('links to publicUrl, also for a repeated id', async () => {
    const { card } = (await startTestStandIns({ publicUrl: 'http://laptop.example:3001' })).gateways;
    const charge = buildCharge();
    const charges = [await card.createCharge(charge), await card.createCharge(charge)];
    expect(charges.map(({ url }) => new URL(url).host)).toEqual([
      'laptop.example:3001',
      'laptop.example:3001',
    ]);
  });
});

describe('front page', () => {
  it('pays a charge through its form', async () => {
    const { url, gateways } = await startTestStandIns();
    const { id } = await gateways.pix.createCharge(buildCharge());
    const formPath = /action="(\/actions\/bank\/\w+)"/.exec(await (await fetch(url)).text())?.[1];
    await postForm(url + formPath, { action: 'pay' });
    expect(await gateways.pix.getCharge(id)).toMatchObject({ status: 'paid' });
  });

  it('shows markup in a message as text', async () => {
    const { url, gateways } = await startTestStandIns();
    await gateways.sms.send({ to: '+5582991234567', text: '<b>Padaria</b>' });
    expect(await (await fetch(url)).text()).toContain('&lt;b&gt;Padaria&lt;/b&gt;');
  });
});

describe('PostgreSQL store', () => {
  it('restores the books and the clock without a clean shutdown', async () => {
    const databaseUrl = await createTestDatabase();
    const pool = new pg.Pool({ connectionString: databaseUrl });
    // Dropping the database may terminate a connection that is still closing.
    pool.on('error', () => undefined);
    onTestFinished(() => pool.end().then(() => dropDatabase(databaseUrl)));
    const original = await startTestStandIns({ store: createPostgresStore(pool) });
    const charge = buildCharge();
    await Promise.all([
      original.gateways.pix.createCharge(charge),
      original.gateways.card.createCharge(charge),
    ]);
    await Promise.all(Array.from({ length: 5 }, () => original.bank.pay(charge.id)));
    const refund = buildRefund(await original.cardGateway.pay(charge.id), 1250);
    await original.gateways.card.createRefund(refund);
    await original.clock.advance(DAY_MS);

    const restarted = await startTestStandIns({ store: createPostgresStore(pool) });
    expect(restarted.bank.listCharges()).toEqual(original.bank.listCharges());
    expect(await restarted.gateways.card.getRefund(refund)).toMatchObject({
      status: 'succeeded',
      amountCents: 1250,
    });
    expect(Math.round((restarted.clock.now().getTime() - Date.now()) / HOUR_MS)).toBe(24);
  });
});
