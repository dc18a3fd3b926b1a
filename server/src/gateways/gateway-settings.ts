import { z } from 'zod';
import { cardSettingsSchema, cardVariablesSchema, type CardSettings } from './card/card-settings';
import { HyperswitchClient } from './card/hyperswitch-client';
import { systemClock, type Clock } from './clock';
import type { Gateways } from './gateways';
import { mailSettingsSchema, type MailSettings } from './mail/mail-settings';
import { SmtpClient } from './mail/smtp-client';
import { ApiPixClient } from './pix/api-pix-client';
import { pixSettingsSchema, pixVariablesSchema, type PixSettings } from './pix/pix-settings';
import { KannelClient } from './sms/kannel-client';
import { smsSettingsSchema, smsVariablesSchema, type SmsSettings } from './sms/sms-settings';

export interface GatewaySettings {
  mail: MailSettings;
  sms: SmsSettings | null;
  pix: PixSettings | null;
  card: CardSettings | null;
}

/**
 * Parses `process.env`, with one issue per missing or invalid variable; an issue's path is the variable's
 * name. An empty variable counts as unset. Setting any variable of a gateway turns that gateway on.
 */
export const gatewaySettingsSchema = z.looseObject({}).transform((environment, context): GatewaySettings => {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));

  function isConfigured({ shape }: z.ZodObject): boolean {
    return Object.keys(shape).some((name) => name in variables);
  }

  function parseSettings<Settings>(schema: z.ZodType<Settings>): Settings | null {
    const { data, error } = schema.safeParse(variables);
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return data ?? null;
  }

  const mail = parseSettings(mailSettingsSchema);
  const sms = isConfigured(smsVariablesSchema) ? parseSettings(smsSettingsSchema) : null;
  const pix = isConfigured(pixVariablesSchema) ? parseSettings(pixSettingsSchema) : null;
  const card = isConfigured(cardVariablesSchema) ? parseSettings(cardSettingsSchema) : null;
  if (!isConfigured(pixVariablesSchema) && !isConfigured(cardVariablesSchema)) {
    context.addIssue({
      code: 'custom',
      path: ['PIX_API_URL'],
      message: 'is required unless CARD_API_URL is set: the server needs a payment method',
    });
  }
  return mail ? { mail, sms, pix, card } : z.NEVER;
});

export function createGateways(
  { mail, sms, pix, card }: GatewaySettings,
  clock: Clock = systemClock,
): Gateways {
  return {
    clock,
    mail: new SmtpClient(mail),
    sms: sms && new KannelClient(sms),
    pix: pix && new ApiPixClient(pix, clock),
    card: card && new HyperswitchClient(card, clock),
  };
}
