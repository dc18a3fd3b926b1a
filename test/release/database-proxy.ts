import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { findFreePort } from '../../dev/server/free-port';

/** A loopback proxy in front of the test database, so that a test can take PostgreSQL away without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    sockets.add(socket).add(upstream);
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await findFreePort()}`;
  proxyUrl.searchParams.delete('host');

  async function listen() {
    await once(proxy.listen(Number(proxyUrl.port), '127.0.0.1'), 'listening');
  }
  async function close() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
    await once(proxy, 'close');
  }
  await listen();
  return { url: proxyUrl.href, listen, close };
}
