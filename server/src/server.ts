import { once, setMaxListeners } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { AppContext } from './context';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { Gateways } from './gateways/gateways';
import { createRequestListener } from './http/request-listener';
import { Scheduler } from './jobs/scheduler';
import type { ServerSettings } from './settings';
import { workers } from './workers';

/** Longer than the idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 50;
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  context: AppContext;
  scheduler: Scheduler;
  /** Finishes the requests and jobs in flight, then closes the database pool. */
  stop(): Promise<void>;
}

async function drainConnections(server: http.Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** The one constructor behind every entry point: migrates, listens and starts the workers. */
export async function startServer(
  settings: ServerSettings,
  gateways: Gateways,
  logger: Logger,
): Promise<RunningServer> {
  const db = connectDatabase(settings.databaseUrl, settings.databasePoolSize, logger);
  const scheduler = new Scheduler(logger);
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const context: AppContext = {
    db,
    settings,
    gateways,
    clock: gateways.clock,
    logger,
    jobs: scheduler,
    shutdownSignal: shutdown.signal,
  };

  const listener = createRequestListener(context, createApp(context));
  const server = settings.tls ? https.createServer(settings.tls, listener) : http.createServer(listener);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  try {
    await migrateDatabase(db);
    await once(server.listen(settings.port, settings.host, LISTEN_BACKLOG), 'listening');
  } catch (error) {
    await db.$client.end();
    throw error;
  }
  scheduler.start(context, workers);

  async function stop(): Promise<void> {
    shutdown.abort();
    await drainConnections(server);
    await scheduler.stop();
    await db.$client.end();
  }
  return { context, scheduler, stop };
}
