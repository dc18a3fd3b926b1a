import { sendRequest } from '@freguesia/server/gateways/http-client';

export interface Webhook {
  chargeId: string;
  headers: Record<string, string>;
  body: string;
}

export interface WebhookOptions {
  /** How many copies of the webhook to send at once. Defaults to 1; 0 sends none. */
  webhooks?: number;
}

const DELIVERY_TIMEOUT_MS = 10_000;
const MAX_HISTORY_LENGTH = 20_000;

export class WebhookSender {
  /** Nothing is delivered while this is null. */
  url: string | null = null;
  /** The latest webhooks, oldest first, including those sent zero times. */
  readonly history: Webhook[] = [];

  /** Resolves when every copy has been answered or has failed. A failed delivery is not retried. */
  async send(webhook: Webhook, copyCount = 1): Promise<void> {
    if (this.history.push(webhook) > MAX_HISTORY_LENGTH) this.history.shift();
    await Promise.allSettled(Array.from({ length: copyCount }, () => this.deliver(webhook)));
  }

  /** Returns the response status, or null if there is no URL or no response. */
  async deliver({ headers, body }: Webhook): Promise<number | null> {
    if (!this.url) return null;
    const response = await sendRequest({
      label: 'Webhook',
      method: 'POST',
      url: this.url,
      headers: { 'content-type': 'application/json', ...headers },
      body,
      timeoutMs: DELIVERY_TIMEOUT_MS,
    }).catch(() => null);
    return response?.status ?? null;
  }
}
