import type { CardGateway } from './card/card-gateway';
import type { Clock } from './clock';
import type { MailGateway } from './mail/mail-gateway';
import type { PixGateway } from './pix/pix-gateway';
import type { SmsGateway } from './sms/sms-gateway';

/** Every external dependency of the server. A null gateway has no settings and its feature is off. */
export interface Gateways {
  clock: Clock;
  mail: MailGateway;
  sms: SmsGateway | null;
  pix: PixGateway | null;
  card: CardGateway | null;
}
