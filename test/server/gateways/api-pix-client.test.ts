import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { createProviderId } from '@freguesia/server/gateways/payment-gateway';
import { formatPixAmount, pixAmountSchema } from '@freguesia/server/gateways/pix/api-pix-schemas';
import { buildBrCode } from '@freguesia/server/gateways/pix/br-code';
import { getExpiry } from '../../../dev/server/stand-ins/books';
import { computeBrCodeChecksum } from '../../support/br-code-checksum';
import { buildCharge, buildRefund, startTestStandIns } from '../../support/gateway-fixtures';

async function setUpCharge() {
  const { bank, clock, gateways } = await startTestStandIns();
  const issueToken = vi.spyOn(bank, 'issueToken');
  const charge = buildCharge();
  await gateways.pix.createCharge(charge);
  return { bank, clock, pix: gateways.pix, charge, issueToken };
}

describe('access token', () => {
  it('is reused while it is valid', async () => {
    const { pix, charge, issueToken } = await setUpCharge();
    await pix.getCharge(charge.id);
    expect(issueToken).toHaveBeenCalledTimes(1);
  });

  it('is renewed before it expires', async () => {
    const { pix, clock, charge, issueToken } = await setUpCharge();
    await clock.advance(HOUR_MS - 5 * MINUTE_MS);
    await pix.getCharge(charge.id);
    expect(issueToken).toHaveBeenCalledTimes(2);
  });

  it('is renewed once when concurrent requests find it revoked', async () => {
    const { pix, bank, charge, issueToken } = await setUpCharge();
    bank.revokeTokens();
    await Promise.all(Array.from({ length: 10 }, () => pix.getCharge(charge.id)));
    expect(issueToken).toHaveBeenCalledTimes(2);
  });

  it('is not renewed again after a second 401', async () => {
    const { pix, bank, charge, issueToken } = await setUpCharge();
    bank.requests.failAll({ operation: 'getCharge' }, { status: 401 });
    await expect(pix.getCharge(charge.id)).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(issueToken).toHaveBeenCalledTimes(2);
  });

  it('is requested again after a failed renewal', async () => {
    const { pix, bank, charge } = await setUpCharge();
    bank.revokeTokens();
    bank.requests.failNext({ operation: 'createToken' }, { status: 503 });
    await expect(pix.getCharge(charge.id)).rejects.toMatchObject({ kind: 'unknown_outcome' });
    expect(await pix.getCharge(charge.id)).toMatchObject({ status: 'open' });
  });

  it.each([400, 404])('is unauthorized if its endpoint returns %i', async (status) => {
    const { pix, bank, charge } = await setUpCharge();
    bank.revokeTokens();
    bank.requests.failNext({ operation: 'createToken' }, { status });
    await expect(pix.getCharge(charge.id)).rejects.toMatchObject({ kind: 'unauthorized' });
  });
});

describe('charges and refunds', () => {
  it('keeps the deadline when a charge is created again later', async () => {
    const { pix, bank, clock, charge } = await setUpCharge();
    await clock.advance(10 * MINUTE_MS);
    await pix.createCharge(charge);
    const differenceMs = charge.expiresAt.getTime() - getExpiry(bank.getCharge(charge.id)).getTime();
    expect(Math.trunc(Math.abs(differenceMs) / SECOND_MS)).toBe(0);
  });

  it('lists both payments of a code that was paid twice', async () => {
    const { pix, bank, charge } = await setUpCharge();
    const payments = [await bank.pay(charge.id), await bank.pay(charge.id)];
    expect((await pix.getCharge(charge.id)).payments).toMatchObject(
      payments.map(({ reference }) => ({ reference })),
    );
  });

  it('refuses a refund after 90 days', async () => {
    const { pix, bank, clock, charge } = await setUpCharge();
    const payment = await bank.pay(charge.id);
    await clock.advance(91 * DAY_MS);
    await expect(pix.createRefund(buildRefund(payment, 100))).rejects.toMatchObject({
      kind: 'refused',
      providerCode: 'PixDevolucaoInvalida',
    });
  });

  it("reads Efí's status 400 for a missing resource as not_found", async () => {
    const { pix, bank, charge } = await setUpCharge();
    const refund = buildRefund(await bank.pay(charge.id), 100);
    bank.requests.failNext(
      { operation: 'getRefund' },
      { status: 400, body: '{"nome":"devolucao_nao_encontrada"}' },
    );
    await expect(pix.getRefund(refund)).rejects.toMatchObject({ kind: 'not_found' });
  });

  it('converts any amount to reais and back exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999_999_999_999 }), (amountCents) => {
        expect(pixAmountSchema.parse(formatPixAmount(amountCents))).toBe(amountCents);
      }),
    );
    expect([5, 820, 123_456].map(formatPixAmount)).toEqual(['0.05', '8.20', '1234.56']);
  });
});

describe('webhooks', () => {
  it('registers the URL to which the bank appends /pix', async () => {
    const { pix, bank } = await setUpCharge();
    await pix.registerWebhook('https://freguesia.example/webhooks/bank');
    expect(bank.webhooks.url).toBe('https://freguesia.example/webhooks/bank/pix');
  });

  it('names each charge of a batch once and skips transfers without a charge', async () => {
    const { pix } = await setUpCharge();
    const [firstId, secondId] = [createProviderId(), createProviderId()];
    const body = JSON.stringify({
      pix: [firstId, secondId, firstId, '***', undefined].map((txid) => ({ txid })),
    });
    expect(pix.parseWebhook({ body, headers: new Headers() })).toEqual([
      { chargeId: firstId },
      { chargeId: secondId },
    ]);
  });

  it.each(['', 'null', '{"pix":1}'])('rejects the body %j', async (body) => {
    const { pix } = await setUpCharge();
    expect(pix.parseWebhook({ body, headers: new Headers() })).toBeNull();
  });
});

describe('BR Code', () => {
  const receiver = { name: 'Associação dos Comerciantes Unidos', city: 'São Paulo' };

  it('writes the city without accents', () => {
    expect(buildBrCode('pix.example.com/qr/1', receiver)).toContain('6009SAO PAULO');
  });

  it('truncates the name to 25 characters', () => {
    expect(buildBrCode('pix.example.com/qr/1', receiver)).toContain('5925Associacao dos Comerciant60');
  });

  it('omits the scheme of the location', () => {
    expect(buildBrCode('https://pix.example.com/qr/1', receiver)).toContain('2520pix.example.com/qr/152');
  });

  it('pads a short checksum to four digits', () => {
    const code = generatePixPayload({
      key: 'loja@example.com',
      merchantName: 'LOJA',
      merchantCity: 'MACEIO',
      amount: 20,
      txid: 'A1',
    });
    expect(code).toBe(
      '00020126380014br.gov.bcb.pix0116loja@example.com520400005303986540520.005802BR5904LOJA6006MACEIO62060502A16304003C',
    );
  });

  it('ends with the four-digit checksum of everything before it', () => {
    fc.assert(
      fc.property(fc.uuid(), (id) => {
        const code = buildBrCode(`pix.example.com/qr/${id}`, receiver) ?? '';
        expect(code.slice(-8)).toBe(`6304${computeBrCodeChecksum(code.slice(0, -4))}`);
      }),
    );
  });
});
