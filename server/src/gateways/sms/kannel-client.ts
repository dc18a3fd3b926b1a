import { removeAccents } from '@brazilian-utils/brazilian-utils/remove-accents';
import { createResponseError, getErrorKind, sendRequest } from '../http-client';
import type { SmsGateway, SmsMessage } from './sms-gateway';
import type { SmsSettings } from './sms-settings';

/** Codes and order alerts are useless after this long, so the carrier may drop them. */
const VALIDITY_MINUTES = 15;

/** Client of Kannel's `sendsms` HTTP interface. Credentials go in headers, which access logs omit. */
export class KannelClient implements SmsGateway {
  constructor(private readonly settings: SmsSettings) {}

  async send({ to, text }: SmsMessage): Promise<void> {
    const response = await sendRequest({
      label: 'Kannel sendsms',
      method: 'POST',
      url: this.settings.url,
      headers: {
        'content-type': 'text/plain',
        'x-kannel-username': this.settings.username,
        'x-kannel-password': this.settings.password,
        'x-kannel-from': this.settings.from,
        'x-kannel-to': to,
        'x-kannel-validity': String(VALIDITY_MINUTES),
      },
      body: toAscii(text),
      timeoutMs: this.settings.timeoutMs,
    });
    if (!response.isSuccess) throw createResponseError(response, getErrorKind(response.status));
  }
}

/** Kannel's default 7-bit coding delivers `código` as `c?digo`, and UCS-2 fits only 70 characters. */
function toAscii(text: string): string {
  return removeAccents(text.normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—·]/g, '-')
    .replace(/[^\n -~]/g, '');
}
