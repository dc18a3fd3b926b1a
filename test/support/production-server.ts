import { fileURLToPath } from 'node:url';
import { findFreePort } from '../../dev/server/free-port';
import { startStandIns } from '../../dev/server/stand-ins/start-stand-ins';
import { startKannelServer } from './kannel-server';
import { spawnNpmScript } from './npm-script';
import { startSmtpServer } from './smtp-server';
import { createTestDatabase, dropDatabase } from './test-database';

const LEGAL_TEXT_FILE = fileURLToPath(new URL('legal-text.txt', import.meta.url));

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** Runs `npm start`, which needs `npm run build` first, and waits until it answers. */
export async function startProductionProcess(environment: Record<string, string>) {
  const url = `http://127.0.0.1:${environment.PORT}`;
  const script = spawnNpmScript('start', [], environment);
  await script.waitUntilHealthy(url);
  return { ...script, url };
}

/** Creates an empty database and loopback PIX, card, SMTP and SMS servers, and the settings that name them. */
export async function startProductionDependencies(overrides: Record<string, string> = {}) {
  const [databaseUrl, standIns, smtp, kannel, port] = await Promise.all([
    createTestDatabase(),
    startStandIns({ port: 0 }),
    startSmtpServer(),
    startKannelServer(),
    findFreePort(),
  ]);
  const environment: Record<string, string> = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    HOST: '127.0.0.1',
    PORT: String(port),
    TRUSTED_PROXIES: '127.0.0.1',
    OPERATOR_NAME: 'Test Operator Ltda.',
    OPERATOR_CONTACT: 'contact@example.test',
    TERMS_FILE: LEGAL_TEXT_FILE,
    PRIVACY_FILE: LEGAL_TEXT_FILE,
    ...standIns.environment,
    ...smtp.environment,
    ...kannel.environment,
    ...overrides,
  };
  // The server registers its own PIX webhook. The card webhook is set in the gateway's dashboard.
  standIns.cardGateway.webhooks.url = `${environment.PUBLIC_URL}/webhooks/card`;

  return {
    databaseUrl,
    standIns,
    smtp,
    kannel,
    environment,
    async stop() {
      await Promise.all([standIns.stop(), smtp.stop(), kannel.stop(), dropDatabase(databaseUrl)]);
    },
  };
}

export async function startProductionServer(overrides: Record<string, string> = {}) {
  const dependencies = await startProductionDependencies(overrides);
  const serverProcess = await startProductionProcess(dependencies.environment);
  return {
    ...dependencies,
    url: serverProcess.url,
    serverProcess,
    async stop() {
      await serverProcess.stop();
      await dependencies.stop();
    },
  };
}
