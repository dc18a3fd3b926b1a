import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { CardGateway } from '@freguesia/server/gateways/card/card-gateway';
import { cardSettingsSchema } from '@freguesia/server/gateways/card/card-settings';
import { HyperswitchClient } from '@freguesia/server/gateways/card/hyperswitch-client';
import type { Gateways } from '@freguesia/server/gateways/gateways';
import { ApiPixClient } from '@freguesia/server/gateways/pix/api-pix-client';
import type { PixGateway } from '@freguesia/server/gateways/pix/pix-gateway';
import { pixSettingsSchema } from '@freguesia/server/gateways/pix/pix-settings';
import type { SmsGateway } from '@freguesia/server/gateways/sms/sms-gateway';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { createApiPixRoutes } from './bank/api-pix-routes';
import { Bank } from './bank/bank';
import { BANK_ACCOUNT } from './bank/bank-account';
import { createTokenRoute } from './bank/oauth-routes';
import { CARD_ACCOUNT } from './card/card-account';
import { CardSwitch } from './card/card-switch';
import { createHyperswitchRoutes } from './card/hyperswitch-routes';
import { createControlRoutes, type StandInServices } from './control-routes';
import { Outbox } from './outbox';
import { createCardPageRoutes } from './pages/card-page';
import { createFrontPageRoutes } from './pages/front-page-routes';
import { SettableClock } from './settable-clock';
import { nullStore, type Store } from './store';

export interface StandInOptions {
  /** 0 picks a free port. */
  port: number;
  /** The interface to bind. Defaults to loopback; `0.0.0.0` lets a phone reach the card page. */
  host?: string;
  /** The origin of card page links, such as `http://192.168.0.10:3001`. Defaults to `url`. */
  publicUrl?: string;
  /** Keeps the providers' books and the clock's offset across restarts. */
  store?: Store;
}

export interface StandIns extends StandInServices {
  url: string;
  /** The real PIX and card clients pointed at the stand-ins, with the outbox and the settable clock. */
  gateways: Gateways & { pix: PixGateway; card: CardGateway; sms: SmsGateway };
  /** The `PIX_*` and `CARD_*` variables that point another process at the stand-ins. */
  environment: Record<string, string>;
  /** Sets the API server that receives both providers' webhooks. */
  setApiUrl(apiUrl: string): void;
  stop(): Promise<void>;
}

export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const { port, host = '127.0.0.1', store = nullStore } = options;
  const clock = new SettableClock(store);
  const outbox = new Outbox();
  const bank = new Bank(clock, store);
  const cardGateway = new CardSwitch(clock, store);
  const services = { clock, outbox, bank, cardGateway };
  await Promise.all([clock.load(), bank.load(), cardGateway.load()]);

  // The routes need the server's URL, which is known only once it is listening.
  const server = createServer({ keepAliveTimeout: 60_000 }).listen(port, host);
  await once(server, 'listening');
  const hostname = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const url = `http://${hostname}:${(server.address() as AddressInfo).port}`;
  const cardPublicUrl = `${options.publicUrl ?? url}/card`;
  server.on('request', getRequestListener(createRoutes(services, cardPublicUrl).fetch));

  const environment = buildEnvironment(url);
  const pix = new ApiPixClient(pixSettingsSchema.parse(environment), clock);
  const card = new HyperswitchClient(
    { ...cardSettingsSchema.parse(environment), publicUrl: cardPublicUrl },
    clock,
  );
  return {
    ...services,
    url,
    environment,
    gateways: { clock, mail: outbox.mail, sms: outbox.sms, pix, card },
    setApiUrl(apiUrl) {
      bank.registerWebhook(`${apiUrl}/webhooks/bank`);
      cardGateway.webhooks.url = `${apiUrl}/webhooks/card`;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createRoutes(services: StandInServices, cardPublicUrl: string): Hono {
  return new Hono()
    .route('/', createFrontPageRoutes(services))
    .route('/', createControlRoutes(services))
    .route('/card', createCardPageRoutes(services.cardGateway))
    .route('/bank/oauth/token', createTokenRoute(services.bank))
    .route('/bank/v2', createApiPixRoutes(services.bank))
    .route('/card', createHyperswitchRoutes(services.cardGateway, cardPublicUrl));
}

function buildEnvironment(url: string): Record<string, string> {
  return {
    PIX_API_URL: `${url}/bank/v2`,
    PIX_TOKEN_URL: `${url}/bank/oauth/token`,
    PIX_CLIENT_ID: BANK_ACCOUNT.clientId,
    PIX_CLIENT_SECRET: BANK_ACCOUNT.clientSecret,
    PIX_KEY: BANK_ACCOUNT.pixKey,
    PIX_RECEIVER_NAME: BANK_ACCOUNT.receiver.name,
    PIX_RECEIVER_CITY: BANK_ACCOUNT.receiver.city,
    CARD_API_URL: `${url}/card`,
    CARD_API_KEY: CARD_ACCOUNT.apiKey,
    CARD_PROFILE_ID: CARD_ACCOUNT.profileId,
    CARD_WEBHOOK_SECRET: CARD_ACCOUNT.webhookSecret,
  };
}
