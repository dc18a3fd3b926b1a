// The entry point of the processes that `ServerCluster` starts and kills.
import { cardSettingsSchema } from '@freguesia/server/gateways/card/card-settings';
import { HyperswitchClient } from '@freguesia/server/gateways/card/hyperswitch-client';
import { ApiPixClient } from '@freguesia/server/gateways/pix/api-pix-client';
import { pixSettingsSchema } from '@freguesia/server/gateways/pix/pix-settings';
import { createLogger } from '@freguesia/server/logger';
import { startServer } from '@freguesia/server/server';
import { createDevSettings } from '../../dev/server/dev-settings';
import { Outbox } from '../../dev/server/stand-ins/outbox';

let clockOffsetMs = Number(process.env.CLOCK_OFFSET_MS);
process.on('message', (offsetMs) => (clockOffsetMs = Number(offsetMs)));
process.once('disconnect', () => process.exit());

const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
const { mail, sms } = new Outbox();
const pix = new ApiPixClient(pixSettingsSchema.parse(process.env), clock);
const card = new HyperswitchClient(cardSettingsSchema.parse(process.env), clock);
const settings = {
  ...createDevSettings(String(process.env.DATABASE_URL), Number(process.env.PORT)),
  trustedProxies: ['127.0.0.1'],
  commissionBasisPoints: 1250,
};
await startServer(settings, { clock, mail, sms, pix, card }, createLogger('error'));
process.send?.('listening');
