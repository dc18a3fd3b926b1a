import pg from 'pg';
import { PinoPretty } from 'pino-pretty';
import { createLogger } from '@freguesia/server/logger';
import { startServer } from '@freguesia/server/server';
import { claimDevDatabase, markSeedCompleted } from './dev-database';
import { createDevSettings } from './dev-settings';
import { createDatabaseIfMissing, findDatabaseUrl, SetupError } from './local-postgres';
import { createPostgresStore } from './stand-ins/postgres-store';
import { startStandIns } from './stand-ins/start-stand-ins';

/** Every interface, so that a phone on the same network can connect. */
const HOST = '0.0.0.0';

export interface DevServerOptions {
  /** The host name in links that phones open, such as the card page. */
  publicHost?: string;
  /** Where Expo serves the web app. */
  appUrl?: string;
}

export interface DevServer {
  stop(): Promise<void>;
}

/** Starts the API with the stand-ins handed in, and prints the addresses. */
export async function startDevServer({
  publicHost = '127.0.0.1',
  appUrl,
}: DevServerOptions = {}): Promise<DevServer> {
  const port = Number(process.env.PORT ?? 3000);
  const standInsPort = Number(process.env.STANDINS_PORT ?? 3001);
  const logger = createLogger(process.env.LOG_LEVEL ?? 'warn', PinoPretty({ sync: true }));

  const databaseUrl = await findDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
  pool.on('error', (err) => logger.warn({ err }, "The stand-ins' database connection was lost"));
  const { needsSeed } = await claimDevDatabase(pool);

  const standIns = await startStandIns({
    port: standInsPort,
    host: HOST,
    publicUrl: `http://${publicHost}:${standInsPort}`,
    store: createPostgresStore(pool),
  });
  if (needsSeed) await markSeedCompleted(pool);

  const defaults = createDevSettings(databaseUrl, port);
  const settings = {
    ...defaults,
    host: HOST,
    publicUrl: `http://${publicHost}:${port}`,
    corsOrigins: ['*'],
    appUrl: appUrl ?? defaults.appUrl,
  };
  standIns.setApiUrl(defaults.publicUrl);
  const server = await startServer(settings, standIns.gateways, logger);
  console.log(`API        http://localhost:${port}\nStand-ins  http://localhost:${standInsPort}`);

  return {
    async stop() {
      await server.stop();
      await standIns.stop();
      await pool.end();
    },
  };
}

/** Prints a set-up problem as one line, anything else in full, and exits. */
export function exitWithError(error: unknown): never {
  const isPortInUse = error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
  if (isPortInUse) console.error(`${error.message}. Stop the other process, or set PORT and STANDINS_PORT.`);
  else console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
