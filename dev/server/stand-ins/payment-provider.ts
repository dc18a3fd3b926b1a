import type { Clock } from '@freguesia/server/gateways/clock';
import { createProviderId } from '@freguesia/server/gateways/payment-gateway';
import {
  getRemainingCents,
  sumPayments,
  type ChargeRecord,
  type PaymentRecord,
  type RefundOutcome,
  type RefundRecord,
  type ReversalRecord,
  type Totals,
} from './books';
import { RequestInterceptors } from './request-interceptors';
import type { Store } from './store';
import { WebhookSender, type Webhook, type WebhookOptions } from './webhook-sender';

export interface PayOptions extends WebhookOptions {
  /** Defaults to the amount charged. */
  amountCents?: number;
  /** Defaults to now. */
  paidAt?: Date;
}

export interface ReverseOptions extends WebhookOptions {
  /** Defaults to all that remains of the payment. */
  amountCents?: number;
}

export type RefundPolicy = (chargeId: string) => RefundOutcome;

/**
 * The books and test controls common to the bank and the card gateway. A `chargeKey` is a charge's id, or
 * what the payer holds: the PIX code or the card page's URL.
 */
export abstract class PaymentProvider<Charge extends ChargeRecord> {
  readonly requests = new RequestInterceptors();
  readonly webhooks = new WebhookSender();
  /** Decides how an accepted refund ends, unless `queueRefundOutcomes` has. */
  refundPolicy: RefundPolicy = () => 'succeeded';
  private readonly chargesById = new Map<string, Charge>();
  private readonly chargesByPaymentReference = new Map<string, Charge>();
  private readonly queuedRefundOutcomes = new Map<string, RefundOutcome[]>();

  constructor(
    readonly clock: Clock,
    private readonly store: Store,
    private readonly storePrefix: string,
  ) {}

  protected abstract parseChargeId(chargeKey: string): string;
  protected abstract buildRefundWebhook(
    charge: Charge,
    payment: PaymentRecord,
    refund: RefundRecord,
  ): Webhook;
  protected abstract buildReversalWebhook(
    charge: Charge,
    payment: PaymentRecord,
    reversal: ReversalRecord,
  ): Webhook;

  async load(): Promise<void> {
    const charges = await this.store.list<Charge>(this.storePrefix);
    charges.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    for (const charge of charges) this.indexCharge(charge);
  }

  saveCharge(charge: Charge): Promise<void> {
    this.indexCharge(charge);
    return this.store.set(this.storePrefix + charge.id, charge);
  }

  /** Oldest first. */
  listCharges(): Charge[] {
    return [...this.chargesById.values()];
  }

  findCharge(chargeKey: string): Charge | undefined {
    return this.chargesById.get(chargeKey) ?? this.chargesById.get(this.parseChargeId(chargeKey));
  }

  getCharge(chargeKey: string): Charge {
    const charge = this.findCharge(chargeKey);
    if (!charge) throw new Error(`No charge matches chargeKey ${chargeKey}`);
    return charge;
  }

  findPayment(reference: string): { charge: Charge; payment: PaymentRecord } | undefined {
    const charge = this.chargesByPaymentReference.get(reference);
    const payment = charge?.payments.find((candidate) => candidate.reference === reference);
    return charge && payment && { charge, payment };
  }

  /** Totals of one charge, or of all if `chargeKey` is omitted. */
  getTotals(chargeKey?: string): Totals {
    const charges = chargeKey === undefined ? this.listCharges() : [this.getCharge(chargeKey)];
    return sumPayments(charges.flatMap((charge) => charge.payments));
  }

  /** Sets how the charge's next refunds end. A `pending` one waits for `settleRefunds`. */
  queueRefundOutcomes(chargeKey: string, outcomes: RefundOutcome[]): void {
    this.queuedRefundOutcomes.set(this.getCharge(chargeKey).id, [...outcomes]);
  }

  /**
   * Returns the refund as it was when accepted, which is always pending; its outcome shows in the next read
   * and in a webhook. Returns null if `amountCents` exceeds what remains of the payment.
   */
  async acceptRefund(
    charge: Charge,
    payment: PaymentRecord,
    id: string,
    amountCents: number,
  ): Promise<RefundRecord | null> {
    if (amountCents > getRemainingCents(payment)) return null;
    const status = this.queuedRefundOutcomes.get(charge.id)?.shift() ?? this.refundPolicy(charge.id);
    const refund = { id, amountCents, status, requestedAt: this.clock.now().toISOString() };
    payment.refunds.push(refund);
    await this.saveCharge(charge);
    if (status !== 'pending') void this.webhooks.send(this.buildRefundWebhook(charge, payment, refund));
    return { ...refund, status: 'pending' };
  }

  /** Ends every pending refund of the charge with `outcome`. */
  async settleRefunds(
    chargeKey: string,
    outcome: 'succeeded' | 'failed',
    options: WebhookOptions = {},
  ): Promise<void> {
    const charge = this.getCharge(chargeKey);
    const webhooks: Webhook[] = [];
    for (const payment of charge.payments) {
      for (const refund of payment.refunds.filter(({ status }) => status === 'pending')) {
        refund.status = outcome;
        webhooks.push(this.buildRefundWebhook(charge, payment, refund));
      }
    }
    await this.saveCharge(charge);
    for (const webhook of webhooks) await this.webhooks.send(webhook, options.webhooks);
  }

  /** Takes back the charge's first payment: a MED fraud return at the bank, a lost dispute for a card. */
  async reverse(chargeKey: string, options: ReverseOptions = {}): Promise<ReversalRecord> {
    const charge = this.getCharge(chargeKey);
    const [payment] = charge.payments;
    if (!payment) throw new Error(`Charge ${charge.id} has no payment to reverse`);
    const remainingCents = getRemainingCents(payment);
    const { amountCents = remainingCents } = options;
    if (amountCents < 1 || amountCents > remainingCents) {
      throw new RangeError(
        `amountCents is ${amountCents}, but ${remainingCents} remain of charge ${charge.id}`,
      );
    }
    const reversal = { id: createProviderId(), amountCents, reversedAt: this.clock.now().toISOString() };
    payment.reversals.push(reversal);
    await this.saveCharge(charge);
    await this.webhooks.send(this.buildReversalWebhook(charge, payment, reversal), options.webhooks);
    return reversal;
  }

  /** Delivers the charge's earlier webhooks again with their original bodies, newest first. */
  async resendWebhooks(chargeKey: string): Promise<void> {
    const { id } = this.getCharge(chargeKey);
    const webhooks = this.webhooks.history.filter((webhook) => webhook.chargeId === id);
    for (const webhook of webhooks.reverse()) await this.webhooks.deliver(webhook);
  }

  protected addPayment(charge: Charge, reference: string, options: PayOptions): PaymentRecord {
    const { amountCents = charge.amountCents, paidAt = this.clock.now() } = options;
    const payment = { reference, amountCents, paidAt: paidAt.toISOString(), refunds: [], reversals: [] };
    charge.payments.push(payment);
    return payment;
  }

  protected indexCharge(charge: Charge): void {
    this.chargesById.set(charge.id, charge);
    for (const payment of charge.payments) this.chargesByPaymentReference.set(payment.reference, charge);
  }
}
