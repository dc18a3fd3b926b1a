import pg from 'pg';
import { destination } from 'pino';
import { collectDefaultMetrics } from 'prom-client';
import { hasDevelopmentMarker } from './database/development-marker';
import { loadEnvFile } from './env-file';
import { parseEnvironment } from './environment';
import { createGateways } from './gateways/gateway-settings';
import { createLogger } from './logger';
import { startServer } from './server';
import { waitForStopSignal } from './stop-signal';
import { getMetrics } from './system/metrics';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function refuseDevelopmentDatabase(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  const isMarked = await hasDevelopmentMarker(pool).catch((error: Error) =>
    exitWithMessage(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message}`),
  );
  await pool.end();
  if (isMarked)
    exitWithMessage(
      'DATABASE_URL names a development database, which holds sample accounts. Use another database.',
    );
}

loadEnvFile();
const environment = parseEnvironment(process.env);
if (!environment.ok) {
  exitWithMessage(['Missing or invalid settings (see .env.example):', ...environment.problems].join('\n  '));
}
const { settings, gatewaySettings, logLevel } = environment;
await refuseDevelopmentDatabase(settings.databaseUrl);

// Buffering saves one system call per request. Pino flushes the rest on exit.
const logger = createLogger(logLevel, destination({ sync: false, minLength: 4096, periodicFlush: 250 }));
const server = await startServer(settings, createGateways(gatewaySettings), logger);
collectDefaultMetrics({ register: getMetrics(server.context).registry });
logger.info({ port: settings.port }, 'Listening');

logger.info({ signal: await waitForStopSignal() }, 'Shutting down');
await server.stop();
process.exit(0);
