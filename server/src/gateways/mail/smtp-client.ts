import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import { GatewayError, type GatewayErrorKind } from '../gateway-error';
import type { MailGateway, MailMessage } from './mail-gateway';
import type { MailSettings } from './mail-settings';

const smtpErrorSchema = z
  .object({ code: z.string().optional(), responseCode: z.number().optional() })
  .catch({});

export class SmtpClient implements MailGateway {
  private readonly transporter: Transporter;

  constructor(private readonly settings: MailSettings) {
    this.transporter = createTransport({
      host: settings.host,
      port: settings.port,
      secure: settings.tlsMode === 'implicit',
      requireTLS: settings.tlsMode === 'starttls',
      ignoreTLS: settings.tlsMode === 'none',
      auth: settings.username ? { user: settings.username, pass: settings.password } : undefined,
      connectionTimeout: settings.timeoutMs,
      greetingTimeout: settings.timeoutMs,
      socketTimeout: settings.timeoutMs,
    });
  }

  async send({ to, subject, text }: MailMessage): Promise<void> {
    try {
      // An address object is one recipient, whereas a string is parsed as a list.
      await this.transporter.sendMail({
        from: this.settings.from,
        to: { name: '', address: to },
        subject,
        text,
      });
    } catch (error) {
      // The original error quotes the recipient's address, so it is not attached as the cause.
      const { code = 'unknown error', responseCode } = smtpErrorSchema.parse(error);
      const message = `SMTP delivery failed: ${code}${responseCode ? ` (${responseCode})` : ''}`;
      throw new GatewayError(getSmtpErrorKind(code, responseCode), message, { providerCode: code });
    }
  }
}

function getSmtpErrorKind(code: string, responseCode = 0): GatewayErrorKind {
  if (code === 'EAUTH' || responseCode === 530) return 'unauthorized';
  return responseCode >= 500 ? 'refused' : 'unknown_outcome';
}
