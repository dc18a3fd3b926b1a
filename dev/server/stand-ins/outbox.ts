import type { MailGateway } from '@freguesia/server/gateways/mail/mail-gateway';
import type { SmsGateway } from '@freguesia/server/gateways/sms/sms-gateway';

export interface OutboxMessage {
  channel: 'sms' | 'mail';
  to: string;
  subject?: string;
  text: string;
}

/** Collects SMS and mail in memory instead of delivering them. */
export class Outbox {
  /** Oldest first. */
  readonly messages: OutboxMessage[] = [];

  readonly sms: SmsGateway = {
    send: async (message) => {
      this.messages.push({ channel: 'sms', ...message });
    },
  };

  readonly mail: MailGateway = {
    send: async (message) => {
      this.messages.push({ channel: 'mail', ...message });
    },
  };

  listMessagesTo(recipient: string): OutboxMessage[] {
    return this.messages.filter((message) => message.to === recipient);
  }
}
