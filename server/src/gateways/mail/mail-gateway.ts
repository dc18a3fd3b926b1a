export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  /** Resolves once the message is accepted for delivery. Rejects with `GatewayError`. */
  send(message: MailMessage): Promise<void>;
}
