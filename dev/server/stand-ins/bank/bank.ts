import { randomBytes, randomUUID } from 'node:crypto';
import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import type { Clock } from '@freguesia/server/gateways/clock';
import type { ChargeRecord, PaymentRecord } from '../books';
import { PaymentProvider, type PayOptions } from '../payment-provider';
import type { Store } from '../store';
import type { Webhook } from '../webhook-sender';
import { serializePayment } from './api-pix-resources';

export interface BankCharge extends ChargeRecord {
  status: 'ATIVA' | 'CONCLUIDA' | 'REMOVIDA_PELO_USUARIO_RECEBEDOR';
  revision: number;
  code: string;
}

export const TOKEN_LIFETIME_SECONDS = 3600;

export class Bank extends PaymentProvider<BankCharge> {
  private readonly tokens = new Map<string, { scopes: string[]; expiresAtMs: number }>();

  constructor(clock: Clock, store: Store) {
    super(clock, store, 'bank/');
  }

  /** Always moves money, so paying an expired, removed or paid charge produces late or duplicate money. */
  async pay(chargeKey: string, options: PayOptions = {}): Promise<PaymentRecord> {
    const charge = this.getCharge(chargeKey);
    const payment = this.addPayment(charge, createEndToEndId(this.clock.now()), options);
    if (charge.status === 'ATIVA') charge.status = 'CONCLUIDA';
    await this.saveCharge(charge);
    await this.webhooks.send(buildWebhook(charge, payment), options.webhooks);
    return payment;
  }

  /** One entry for each refund carried out. */
  listRefunds(): { code: string; amountCents: number }[] {
    return this.listCharges().flatMap(({ code, payments }) =>
      payments
        .flatMap((payment) => payment.refunds)
        .filter((refund) => refund.status === 'succeeded')
        .map(({ amountCents }) => ({ code, amountCents })),
    );
  }

  registerWebhook(url: string): void {
    this.webhooks.url = `${url}/pix`;
  }

  issueToken(scopes: string[]): string {
    const token = randomUUID();
    this.tokens.set(token, {
      scopes,
      expiresAtMs: this.clock.now().getTime() + TOKEN_LIFETIME_SECONDS * 1000,
    });
    return token;
  }

  /** Returns null if `token` is unknown or expired. */
  getTokenScopes(token: string): string[] | null {
    const grant = this.tokens.get(token);
    return grant && this.clock.now().getTime() < grant.expiresAtMs ? grant.scopes : null;
  }

  revokeTokens(): void {
    this.tokens.clear();
  }

  protected parseChargeId(code: string): string {
    return getPixPayloadInfo(code.trim())?.url?.split('/').at(-1) ?? code;
  }

  protected buildRefundWebhook = buildWebhook;
  protected buildReversalWebhook = buildWebhook;
}

/** API Pix has one webhook for every event: the payment with its refunds. */
function buildWebhook(charge: BankCharge, payment: PaymentRecord): Webhook {
  return {
    chargeId: charge.id,
    headers: {},
    body: JSON.stringify({ pix: [serializePayment(charge, payment)] }),
  };
}

/** `E`, the payer's bank (8 digits), the UTC minute (12 digits) and 11 random characters. */
function createEndToEndId(now: Date): string {
  const minute = now.toISOString().replace(/\D/g, '').slice(0, 12);
  return `E99999999${minute}${randomBytes(6).toString('hex').slice(1)}`;
}
