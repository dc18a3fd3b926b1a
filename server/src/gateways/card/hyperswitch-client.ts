import { createHmac, timingSafeEqual } from 'node:crypto';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Clock } from '../clock';
import { createOrRecover } from '../create-or-recover';
import { isGatewayError } from '../gateway-error';
import {
  createResponseError,
  getErrorKind,
  parseJson,
  parseResponse,
  sendRequest,
  type HttpResponse,
} from '../http-client';
import type { Charge, NewRefund, Refund, RefundKey, WebhookHint, WebhookRequest } from '../payment-gateway';
import type { CardCharge, CardGateway, NewCardCharge } from './card-gateway';
import type { CardSettings } from './card-settings';
import {
  errorCodeSchema,
  paymentResponseSchema,
  refundResponseSchema,
  toCharge,
  toRefund,
  webhookSchema,
  type PaymentResponse,
} from './hyperswitch-schemas';

/** Hyperswitch refuses a shorter `session_expiry`. */
const MIN_SESSION_SECONDS = 60;
const NOT_FOUND_CODE = 'HE_02';

/** Client of the operator's Hyperswitch server. Card numbers go only to that server's own page. */
export class HyperswitchClient implements CardGateway {
  readonly minimumRefundCents = 100;

  constructor(
    private readonly settings: CardSettings,
    private readonly clock: Clock,
  ) {}

  async createCharge(charge: NewCardCharge): Promise<CardCharge> {
    const payment = await createOrRecover(
      () => this.createPayment(charge),
      () => this.getPayment(charge.id),
    );
    // Only the response to the first request has `payment_link`.
    const url = new URL(
      payment.payment_link?.link ??
        `${this.settings.publicUrl}/payment_link/${payment.merchant_id}/${charge.id}`,
    );
    url.searchParams.set('locale', new Intl.Locale(charge.language).language);
    return { ...toCharge(payment, this.clock.now()), url: url.href };
  }

  async getCharge(chargeId: string): Promise<Charge> {
    return toCharge(await this.getPayment(chargeId), this.clock.now());
  }

  async closeCharge(chargeId: string): Promise<Charge> {
    try {
      await this.request('POST', `/payments/${chargeId}/cancel`, { cancellation_reason: 'abandoned' });
    } catch (error) {
      // Hyperswitch refuses to cancel a payment that is processing or final.
      if (!isGatewayError(error, 'refused')) throw error;
    }
    return this.getCharge(chargeId);
  }

  createRefund(refund: NewRefund): Promise<Refund> {
    const body = { refund_id: refund.id, payment_id: refund.paymentReference, amount: refund.amountCents };
    return createOrRecover(
      async () => toRefund(parseResponse(await this.request('POST', '/refunds', body), refundResponseSchema)),
      () => this.getRefund(refund),
    );
  }

  async getRefund({ id }: RefundKey): Promise<Refund> {
    return toRefund(parseResponse(await this.request('GET', `/refunds/${id}`), refundResponseSchema));
  }

  parseWebhook({ body, headers }: WebhookRequest): WebhookHint[] | null {
    const signature = Buffer.from(headers.get('x-webhook-signature-512') ?? '', 'hex');
    const expectedSignature = createHmac('sha512', this.settings.webhookSecret).update(body).digest();
    if (signature.length !== expectedSignature.length || !timingSafeEqual(signature, expectedSignature))
      return null;
    const webhook = webhookSchema.safeParse(parseJson(body)).data;
    if (!webhook) return null;
    const chargeId = webhook.content.object.payment_id;
    return chargeId ? [{ chargeId }] : [];
  }

  private async createPayment(charge: NewCardCharge): Promise<PaymentResponse> {
    const response = await this.request('POST', '/payments', {
      payment_id: charge.id,
      profile_id: this.settings.profileId,
      amount: charge.amountCents,
      currency: 'BRL',
      description: charge.description,
      payment_link: true,
      confirm: false,
      return_url: charge.returnUrl,
      capture_method: 'automatic',
      authentication_type: 'three_ds',
      allowed_payment_method_types: ['credit', 'debit'],
      session_expiry: Math.max(MIN_SESSION_SECONDS, differenceInSeconds(charge.expiresAt, this.clock.now())),
    });
    return parseResponse(response, paymentResponseSchema);
  }

  private async getPayment(chargeId: string): Promise<PaymentResponse> {
    return parseResponse(
      await this.request('GET', `/payments/${chargeId}?force_sync=true`),
      paymentResponseSchema,
    );
  }

  private async request(method: 'GET' | 'POST', path: string, body?: object): Promise<HttpResponse> {
    const response = await sendRequest({
      label: `Hyperswitch ${method} ${path}`,
      method,
      url: this.settings.apiUrl + path,
      headers: { 'api-key': this.settings.apiKey, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      timeoutMs: this.settings.timeoutMs,
    });
    if (response.isSuccess) return response;
    const code = errorCodeSchema.safeParse(response.json).data;
    const kind = getErrorKind(response.status);
    // A proxy's error page, an unknown route or a refused read says nothing about the payment or refund.
    const isInconclusive =
      (kind === 'not_found' && code !== NOT_FOUND_CODE) ||
      (kind === 'refused' && (!code || method === 'GET'));
    throw createResponseError(response, isInconclusive ? 'unknown_outcome' : kind, code);
  }
}
