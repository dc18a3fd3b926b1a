import type { Charge, NewCharge, PaymentGateway } from '../payment-gateway';

export interface NewCardCharge extends NewCharge {
  /** Where the card page redirects the payer afterwards. */
  returnUrl: string;
  /** The card page's language, as a BCP 47 tag such as `pt-BR` or `en`. */
  language: string;
}

export interface CardCharge extends Charge {
  /** The card page. */
  url: string;
}

export interface CardGateway extends PaymentGateway {
  /** Idempotent on `charge.id`: a repeated id returns the existing charge and its card page. */
  createCharge(charge: NewCardCharge): Promise<CardCharge>;
}
