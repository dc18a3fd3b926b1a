import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * Picks below the ephemeral range, so that no outgoing connection takes the port while a server restarts.
 * The UDP port of the same number stays bound until this process exits, so no other caller picks it.
 */
export async function findFreePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const reservation = createSocket('udp4').unref();
  const probe = createServer();
  try {
    await once(reservation.bind(port, '127.0.0.1'), 'listening');
    await once(probe.listen(port, '127.0.0.1'), 'listening');
  } catch {
    reservation.close();
    return findFreePort();
  }
  await once(probe.close(), 'close');
  return port;
}
