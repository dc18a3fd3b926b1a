import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';

const USERNAME = 'freguesia';
const PASSWORD = 'kannel-test-password';

/** Starts a server for Kannel's `sendsms` protocol on loopback. `environment` holds the `SMS_*` variables. */
export async function startKannelServer() {
  const messages: { from: string; to: string; text: string }[] = [];
  const app = new Hono().post('/cgi-bin/sendsms', async (context) => {
    const [username, password, from, to] = ['username', 'password', 'from', 'to'].map((name) =>
      context.req.header(`x-kannel-${name}`),
    );
    if (username !== USERNAME || password !== PASSWORD) return context.text('Authorization failed', 403);
    if (!from || !to) return context.text('Missing sender or receiver', 400);
    // Kannel's default coding replaces every character outside ASCII.
    messages.push({ from, to, text: (await context.req.text()).replace(/\P{ASCII}/gu, '?') });
    return context.text('0: Accepted for delivery', 202);
  });
  const server = createServer(getRequestListener(app.fetch)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    messages,
    environment: {
      SMS_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/cgi-bin/sendsms`,
      SMS_USERNAME: USERNAME,
      SMS_PASSWORD: PASSWORD,
      SMS_FROM: 'Freguesia',
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
