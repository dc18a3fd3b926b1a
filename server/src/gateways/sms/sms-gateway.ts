export interface SmsMessage {
  /** E.164, such as `+5582991234567`. */
  to: string;
  /** Sent as ASCII: the gateway removes accents. */
  text: string;
}

export interface SmsGateway {
  /** Resolves once the message is accepted for delivery. Rejects with `GatewayError`. */
  send(message: SmsMessage): Promise<void>;
}
