import { randomUUID } from 'node:crypto';
import { Agent } from 'undici';
import { z } from 'zod';
import type { Clock } from '../clock';
import type { GatewayError } from '../gateway-error';
import {
  createResponseError,
  getErrorKind,
  parseResponse,
  sendRequest,
  type HttpRequest,
  type HttpResponse,
} from '../http-client';
import { errorCodeSchema } from './api-pix-schemas';
import type { PixSettings } from './pix-settings';

/** A token is renewed after this fraction of its lifetime. */
const TOKEN_RENEWAL_RATIO = 0.9;

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive().default(300),
});

type Method = HttpRequest['method'];

/** Sends authenticated requests to the bank: mutual TLS plus an OAuth2 client-credentials token. */
export class ApiPixConnection {
  private readonly dispatcher: Agent;
  private token: { value: string; renewAtMs: number } | null = null;
  private pendingToken: Promise<string> | null = null;

  constructor(
    private readonly settings: PixSettings,
    private readonly clock: Clock,
  ) {
    this.dispatcher = new Agent({ connect: { ...settings.tls, timeout: settings.timeoutMs } });
  }

  /** Resolves with a 2xx response, and rejects with `GatewayError` otherwise. */
  async request(method: Method, path: string, body?: object): Promise<HttpResponse> {
    const token = await this.getToken();
    let response = await this.sendWithToken(token, method, path, body);
    if (response.status === 401) {
      // A concurrent request may have renewed the token already.
      if (this.token?.value === token) this.token = null;
      response = await this.sendWithToken(await this.getToken(), method, path, body);
    }
    if (!response.isSuccess) throw toGatewayError(method, response);
    return response;
  }

  private async getToken(): Promise<string> {
    if (this.token && this.clock.now().getTime() < this.token.renewAtMs) return this.token.value;
    // Banks rate-limit the token endpoint, so concurrent requests share one renewal.
    this.pendingToken ??= this.renewToken().finally(() => {
      this.pendingToken = null;
    });
    return this.pendingToken;
  }

  private async renewToken(): Promise<string> {
    const response = await this.send({
      label: 'PIX token request',
      method: 'POST',
      url: this.settings.tokenUrl,
      ...encodeCredentials(this.settings),
    });
    if (!response.isSuccess) {
      const kind = getErrorKind(response.status);
      // Callers would read `refused` and `not_found` as facts about their charge or refund.
      throw createResponseError(response, kind === 'refused' || kind === 'not_found' ? 'unauthorized' : kind);
    }
    const { access_token: value, expires_in: lifetimeSeconds } = parseResponse(response, tokenResponseSchema);
    this.token = {
      value,
      renewAtMs: this.clock.now().getTime() + lifetimeSeconds * 1000 * TOKEN_RENEWAL_RATIO,
    };
    return value;
  }

  private sendWithToken(token: string, method: Method, path: string, body?: object): Promise<HttpResponse> {
    return this.send({
      // Only the first segment: the webhook path holds the PIX key, which may be a CPF.
      label: `PIX ${method} /${path.split('/')[1]}`,
      method,
      url: this.settings.apiUrl + path,
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
  }

  private send(request: Omit<HttpRequest, 'timeoutMs'>): Promise<HttpResponse> {
    const { extraHeaders, extraQuery, timeoutMs } = this.settings;
    const url = new URL(request.url);
    for (const [name, value] of Object.entries(extraQuery)) url.searchParams.set(name, value);
    const headers = { ...request.headers };
    for (const [name, value] of Object.entries(extraHeaders))
      headers[name] = value.replace('{uuid}', randomUUID());
    return sendRequest({ ...request, url, headers, timeoutMs, dispatcher: this.dispatcher });
  }
}

function encodeCredentials(settings: PixSettings): Pick<HttpRequest, 'headers' | 'body'> {
  const { clientId, clientSecret, credentialStyle, scopes } = settings;
  const grant = { grant_type: 'client_credentials', scope: scopes };
  const authorization = `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
  const formHeaders = { 'content-type': 'application/x-www-form-urlencoded' };
  switch (credentialStyle) {
    case 'basic_json':
      return { headers: { authorization, 'content-type': 'application/json' }, body: JSON.stringify(grant) };
    case 'basic_form':
      return { headers: { authorization, ...formHeaders }, body: new URLSearchParams(grant).toString() };
    case 'form': {
      const form = new URLSearchParams({ ...grant, client_id: clientId });
      if (clientSecret) form.set('client_secret', clientSecret);
      return { headers: formHeaders, body: form.toString() };
    }
  }
}

function toGatewayError(method: Method, response: HttpResponse): GatewayError {
  const code = errorCodeSchema.safeParse(response.json).data;
  const kind = getErrorKind(response.status);
  if (kind !== 'refused' && kind !== 'not_found') return createResponseError(response, kind, code);
  // Efí reports a missing resource with status 400.
  if (code && /nao_?encontrad/i.test(code)) return createResponseError(response, 'not_found', code);
  // A proxy's error page or a refused read says nothing about the charge or refund.
  const isConclusive = response.json !== undefined && !(method === 'GET' && kind === 'refused');
  return createResponseError(response, isConclusive ? kind : 'unknown_outcome', code);
}
