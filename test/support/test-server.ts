import type { Gateways } from '@freguesia/server/gateways/gateways';
import { createLogger } from '@freguesia/server/logger';
import { startServer } from '@freguesia/server/server';
import type { ServerSettings } from '@freguesia/server/settings';
import { workers } from '@freguesia/server/workers';
import { ApiClient, type Json } from '../../dev/server/api-client';
import { createDevSettings } from '../../dev/server/dev-settings';
import { findFreePort } from '../../dev/server/free-port';
import { startStandIns } from '../../dev/server/stand-ins/start-stand-ins';
import { createTestDatabase, dropDatabase } from './test-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestServerOptions = Partial<ServerSettings> & { gateways?: Partial<Gateways> };

/** Starts the real server on a database of its own, with the stand-ins handed in. */
export async function startTestServer({
  gateways: gatewayOverrides,
  ...settingOverrides
}: TestServerOptions = {}) {
  const databaseUrl = await createTestDatabase();
  const standIns = await startStandIns({ port: 0 });
  const settings = {
    ...createDevSettings(databaseUrl, await findFreePort()),
    trustedProxies: ['127.0.0.1'],
    ...settingOverrides,
  };
  const gateways = { ...standIns.gateways, ...gatewayOverrides };
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (process.env.PRINT_SERVER_ERRORS && line.includes('"err":')) process.stderr.write(line);
    },
  });

  standIns.setApiUrl(settings.publicUrl);
  let server = await startServer(settings, gateways, logger);

  /** Runs every worker once, in registry order, and waits for the work that they start. */
  async function runWorkers() {
    for (const worker of workers) await server.scheduler.runWorker(worker.name);
    await server.scheduler.waitForPendingTasks();
  }

  return {
    url: settings.publicUrl,
    databaseUrl,
    standIns,
    logLines,
    /** A client with no token. */
    api: new ApiClient(settings.publicUrl),
    getContext: () => server.context,
    runWorkers,
    async query(statement: string, parameters?: unknown[]): Promise<Json[]> {
      return (await server.context.db.$client.query(statement, parameters)).rows;
    },
    /** Jobs that earlier requests started finish first, so they never read the clock on both sides of the jump. */
    async advanceClock(durationMs: number) {
      await server.scheduler.waitForPendingTasks();
      await standIns.clock.advance(durationMs);
      await runWorkers();
    },
    /** Stops the server, runs `whileStopped`, and starts a new one on the same port and database. */
    async restart(whileStopped?: () => unknown) {
      await server.stop();
      await whileStopped?.();
      server = await startServer(settings, gateways, logger);
    },
    /** Starts another server on the same database. The caller stops it. */
    async startReplica() {
      const port = await findFreePort();
      const { stop } = await startServer({ ...settings, port }, gateways, logger);
      return { url: `http://127.0.0.1:${port}`, stop };
    },
    async stop() {
      await server.stop();
      await standIns.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
