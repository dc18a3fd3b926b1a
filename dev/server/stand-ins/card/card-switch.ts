import type { Clock } from '@freguesia/server/gateways/clock';
import {
  getExpiry,
  type ChargeRecord,
  type PaymentRecord,
  type RefundRecord,
  type ReversalRecord,
} from '../books';
import { PaymentProvider, type PayOptions } from '../payment-provider';
import type { Store } from '../store';
import type { Webhook, WebhookOptions } from '../webhook-sender';
import { buildWebhook, serializeDispute, serializePayment, serializeRefund } from './hyperswitch-resources';

const EVENT_TYPES = {
  processing: 'payment_processing',
  succeeded: 'payment_succeeded',
  failed: 'payment_failed',
  cancelled: 'payment_cancelled',
  expired: 'payment_expired',
  requires_customer_action: 'action_required',
  requires_merchant_action: 'action_required',
  requires_capture: 'payment_authorized',
};

type ReportedStatus = keyof typeof EVENT_TYPES;

export interface CardChargeRecord extends ChargeRecord {
  status: 'requires_payment_method' | ReportedStatus;
  updatedAt: string;
  returnUrl: string;
  declineCode: string | null;
}

export interface DeclineOptions extends WebhookOptions {
  /** Defaults to `card_declined`. */
  declineCode?: string;
}

/** The stand-in for the operator's Hyperswitch server and the acquirer behind it. */
export class CardSwitch extends PaymentProvider<CardChargeRecord> {
  private readonly refundsById = new Map<string, { charge: CardChargeRecord; refund: RefundRecord }>();

  constructor(clock: Clock, store: Store) {
    super(clock, store, 'card/');
  }

  /** Succeeds in any status, so paying a cancelled or failed charge produces late money. Charges only once. */
  async pay(chargeKey: string, options: PayOptions = {}): Promise<PaymentRecord> {
    const charge = this.getCharge(chargeKey);
    const payment = charge.payments[0] ?? this.addPayment(charge, charge.id, options);
    charge.declineCode = null;
    await this.updateStatus(charge, 'succeeded', options);
    return payment;
  }

  async decline(chargeKey: string, options: DeclineOptions = {}): Promise<void> {
    const charge = this.getUnpaidCharge(chargeKey);
    charge.declineCode = options.declineCode ?? 'card_declined';
    await this.updateStatus(charge, 'failed', options);
  }

  /** Moves an unpaid charge to a status that moves no money, such as `processing`. */
  async setStatus(
    chargeKey: string,
    status: Exclude<ReportedStatus, 'succeeded' | 'failed'>,
    options: WebhookOptions = {},
  ): Promise<void> {
    await this.updateStatus(this.getUnpaidCharge(chargeKey), status, options);
  }

  /** Does not wait for the webhook, whose receiver is the caller. */
  async cancel(charge: CardChargeRecord): Promise<void> {
    void this.webhooks.send(await this.saveStatus(charge, 'cancelled'));
  }

  /** Whether the card page still accepts a card for `charge`. */
  isPayable(charge: CardChargeRecord): boolean {
    return charge.status === 'requires_payment_method' && this.clock.now() < getExpiry(charge);
  }

  findRefund(refundId: string): { charge: CardChargeRecord; refund: RefundRecord } | undefined {
    return this.refundsById.get(refundId);
  }

  protected parseChargeId(pageUrl: string): string {
    return /\/payment_link\/[^/]+\/([^/?]+)/.exec(pageUrl)?.[1] ?? pageUrl;
  }

  protected buildRefundWebhook(
    charge: CardChargeRecord,
    _payment: PaymentRecord,
    refund: RefundRecord,
  ): Webhook {
    const content = { type: 'refund_details', object: serializeRefund(charge, refund) };
    return buildWebhook(charge, `refund_${refund.status}`, content, this.clock.now());
  }

  protected buildReversalWebhook(
    charge: CardChargeRecord,
    _payment: PaymentRecord,
    reversal: ReversalRecord,
  ): Webhook {
    const content = { type: 'dispute_details', object: serializeDispute(charge, reversal) };
    return buildWebhook(charge, 'dispute_lost', content, this.clock.now());
  }

  protected override indexCharge(charge: CardChargeRecord): void {
    super.indexCharge(charge);
    for (const refund of charge.payments[0]?.refunds ?? [])
      this.refundsById.set(refund.id, { charge, refund });
  }

  private getUnpaidCharge(chargeKey: string): CardChargeRecord {
    const charge = this.getCharge(chargeKey);
    if (charge.status === 'succeeded') throw new Error(`Charge ${charge.id} has already succeeded`);
    return charge;
  }

  private async updateStatus(
    charge: CardChargeRecord,
    status: ReportedStatus,
    options: WebhookOptions,
  ): Promise<void> {
    await this.webhooks.send(await this.saveStatus(charge, status), options.webhooks);
  }

  /** Returns the webhook that reports the change. */
  private async saveStatus(charge: CardChargeRecord, status: ReportedStatus): Promise<Webhook> {
    charge.status = status;
    charge.updatedAt = charge.payments[0]?.paidAt ?? this.clock.now().toISOString();
    const content = { type: 'payment_details', object: serializePayment(charge) };
    await this.saveCharge(charge);
    return buildWebhook(charge, EVENT_TYPES[status], content, this.clock.now());
  }
}
