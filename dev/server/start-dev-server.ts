import pg from 'pg';
import type { Logger } from 'pino';
import { PinoPretty } from 'pino-pretty';
import { createLogger } from '@freguesia/server/logger';
import { startServer } from '@freguesia/server/server';
import { claimDevDatabase, markSeedCompleted } from './dev-database';
import { createDevSettings } from './dev-settings';
import { findFreePort } from './free-port';
import { createDatabaseIfMissing, findDatabaseUrl, SetupError } from './local-postgres';
import { rescheduleJobs } from './reschedule-jobs';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample-town/logins';
import { seedSampleTown } from './sample-town/seed-sample-town';
import { SAMPLE_CITY, SECOND_CITY } from './sample-town/streets';
import { Outbox } from './stand-ins/outbox';
import { createPostgresStore } from './stand-ins/postgres-store';
import { type StandIns, startStandIns } from './stand-ins/start-stand-ins';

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

/** Seeds through a server on another port, so that the API answers only once the town is complete. */
async function seedDatabase(databaseUrl: string, standIns: StandIns, logger: Logger): Promise<void> {
  const settings = createDevSettings(databaseUrl, await findFreePort());
  const { mail, sms } = new Outbox();
  standIns.setApiUrl(settings.publicUrl);
  const server = await startServer(settings, { ...standIns.gateways, mail, sms }, logger);
  await seedSampleTown(server.context, standIns);
  await server.stop();
}

function printSummary(port: number, standInsPort: number): void {
  console.log(`API        http://localhost:${port}`);
  console.log(
    `Stand-ins  http://localhost:${standInsPort} (pay a PIX code, read SMS and mail, move the clock)`,
  );
  console.log(`Cities     ${SAMPLE_CITY.name} and ${SECOND_CITY.name}`);
  console.log(`Logins     password ${SAMPLE_PASSWORD}`);
  for (const { email, description } of Object.values(SAMPLE_LOGINS))
    console.log(`  ${email.padEnd(26)}${description}`);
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
  if (needsSeed) {
    await seedDatabase(databaseUrl, standIns, logger);
    await markSeedCompleted(pool);
  }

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
  standIns.clock.onRewind = (now) => rescheduleJobs(pool, now);
  printSummary(port, standInsPort);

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
