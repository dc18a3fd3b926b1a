import type { Charge, NewCharge, PaymentGateway } from '../payment-gateway';

export interface PixCharge extends Charge {
  /** The copy-paste BR Code, which is also the content of the QR code. */
  code: string;
}

export interface PixGateway extends PaymentGateway {
  /** Idempotent on `charge.id`: a repeated id returns the existing charge and its code. */
  createCharge(charge: NewCharge): Promise<PixCharge>;
  /** Idempotent. The bank then posts to `url` plus `/pix`. */
  registerWebhook(url: string): Promise<void>;
}
