import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Clock } from '../clock';
import { createOrRecover } from '../create-or-recover';
import { GatewayError, isGatewayError } from '../gateway-error';
import { parseJson, parseResponse, type HttpRequest } from '../http-client';
import type {
  Charge,
  NewCharge,
  NewRefund,
  Refund,
  RefundKey,
  WebhookHint,
  WebhookRequest,
} from '../payment-gateway';
import { ApiPixConnection } from './api-pix-connection';
import {
  chargeResponseSchema,
  formatPixAmount,
  refundResponseSchema,
  toCharge,
  toRefund,
  webhookSchema,
  type ChargeResponse,
} from './api-pix-schemas';
import { buildBrCode } from './br-code';
import type { PixCharge, PixGateway } from './pix-gateway';
import type { PixSettings } from './pix-settings';

const TXID_PATTERN = /^[a-zA-Z0-9]{26,35}$/;

/** Client of Banco Central's API Pix, as served by the operator's bank. */
export class ApiPixClient implements PixGateway {
  readonly minimumRefundCents = 1;
  private readonly connection: ApiPixConnection;

  constructor(
    private readonly settings: PixSettings,
    private readonly clock: Clock,
  ) {
    this.connection = new ApiPixConnection(settings, clock);
  }

  async createCharge(charge: NewCharge): Promise<PixCharge> {
    const response = await createOrRecover(
      () => this.putCharge(charge),
      () => this.requestCharge('GET', charge.id),
    );
    return { ...toCharge(response), code: this.getBrCode(response) };
  }

  async getCharge(chargeId: string): Promise<Charge> {
    return toCharge(await this.requestCharge('GET', chargeId));
  }

  async closeCharge(chargeId: string): Promise<Charge> {
    try {
      await this.connection.request('PATCH', `/cob/${chargeId}`, {
        status: 'REMOVIDA_PELO_USUARIO_RECEBEDOR',
      });
    } catch (error) {
      // The bank refuses to remove a charge that is already paid or removed.
      if (!isGatewayError(error, 'refused')) throw error;
    }
    return this.getCharge(chargeId);
  }

  createRefund(refund: NewRefund): Promise<Refund> {
    return createOrRecover(
      () => this.requestRefund('PUT', refund, { valor: formatPixAmount(refund.amountCents) }),
      () => this.getRefund(refund),
    );
  }

  getRefund(key: RefundKey): Promise<Refund> {
    return this.requestRefund('GET', key);
  }

  async registerWebhook(url: string): Promise<void> {
    await this.connection.request('PUT', `/webhook/${encodeURIComponent(this.settings.key)}`, {
      webhookUrl: url,
    });
  }

  parseWebhook({ body }: WebhookRequest): WebhookHint[] | null {
    const webhook = webhookSchema.safeParse(parseJson(body)).data;
    if (!webhook) return null;
    const txids = new Set(webhook.pix.map((payment) => payment.txid ?? ''));
    return [...txids].filter((txid) => TXID_PATTERN.test(txid)).map((chargeId) => ({ chargeId }));
  }

  private async putCharge({ id, amountCents, expiresAt, description }: NewCharge): Promise<ChargeResponse> {
    const response = await this.requestCharge('PUT', id, {
      calendario: { expiracao: getLifetimeSeconds(this.clock.now(), expiresAt) },
      valor: { original: formatPixAmount(amountCents) },
      chave: this.settings.key,
      solicitacaoPagador: [...description].slice(0, 140).join(''),
    });
    if (!response.revisao) return response;
    // A repeated PUT revises the charge, and `expiracao` still counts from its first creation.
    return this.requestCharge('PATCH', id, {
      calendario: { expiracao: getLifetimeSeconds(response.calendario.criacao, expiresAt) },
    });
  }

  private async requestCharge(
    method: HttpRequest['method'],
    chargeId: string,
    body?: object,
  ): Promise<ChargeResponse> {
    return parseResponse(
      await this.connection.request(method, `/cob/${chargeId}`, body),
      chargeResponseSchema,
    );
  }

  private async requestRefund(method: HttpRequest['method'], key: RefundKey, body?: object): Promise<Refund> {
    const response = await this.connection.request(
      method,
      `/pix/${key.paymentReference}/devolucao/${key.id}`,
      body,
    );
    return toRefund(key, parseResponse(response, refundResponseSchema));
  }

  private getBrCode(response: ChargeResponse): string {
    const location = response.location ?? response.loc?.location;
    const code =
      response.pixCopiaECola ||
      response.brcode ||
      response.textoImagemQRcode ||
      (location && buildBrCode(location, this.settings.receiver));
    if (code) return code;
    throw new GatewayError(
      'unknown_outcome',
      `PIX charge ${response.txid} has no BR Code and no valid location`,
    );
  }
}

function getLifetimeSeconds(createdAt: Date, expiresAt: Date): number {
  return Math.max(1, differenceInSeconds(expiresAt, createdAt));
}
