import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { Agent, fetch as fetchWithAgent } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../dev/server/free-port';
import { runStatement } from '../../dev/server/local-postgres';
import { waitUntil } from '../../dev/server/wait-until';
import { spawnNpmScript } from '../support/npm-script';
import { startProductionDependencies, startProductionProcess } from '../support/production-server';

async function startDependencies() {
  const dependencies = await startProductionDependencies();
  onTestFinished(dependencies.stop);
  return dependencies;
}

test('names every missing setting at once and exits', async () => {
  const requiredNames = [
    'DATABASE_URL',
    'PUBLIC_URL',
    'OPERATOR_NAME',
    'OPERATOR_CONTACT',
    'TERMS_FILE',
    'PRIVACY_FILE',
    'SMTP_HOST',
  ];
  const { exitCode, output } = await spawnNpmScript(
    'start',
    [],
    Object.fromEntries(requiredNames.map((name) => [name, ''])),
  ).result;
  expect(exitCode).toBe(1);
  for (const name of requiredNames) expect(output).toContain(`${name} is required`);
});

test('refuses a development database', async () => {
  const { databaseUrl, environment } = await startDependencies();
  await runStatement(databaseUrl, 'create schema freguesia_dev');
  expect(await spawnNpmScript('start', [], environment).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('development database'),
  });
});

test('three processes that start together on an empty database all become ready', async () => {
  const { environment } = await startDependencies();
  const statuses = await Promise.all(
    Array.from({ length: 3 }, async () => {
      const server = await startProductionProcess({ ...environment, PORT: String(await findFreePort()) });
      const { status } = await fetch(`${server.url}/ready`);
      await server.stop();
      return status;
    }),
  );
  expect(statuses).toEqual([204, 204, 204]);
});

test('serves HTTPS directly when given a certificate', async () => {
  const { environment } = await startDependencies();
  const directory = mkdtempSync(join(tmpdir(), 'freguesia-tls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const pemFile = join(directory, 'server.pem');
  writeFileSync(pemFile, `${cert}\n${key}`);

  const url = `https://127.0.0.1:${environment.PORT}`;
  const server = spawnNpmScript('start', [], {
    ...environment,
    PUBLIC_URL: url,
    TLS_CERT_FILE: pemFile,
    TLS_KEY_FILE: pemFile,
  });
  onTestFinished(() => server.stop());
  const dispatcher = new Agent({ connect: { ca: cert } });
  const response = await waitUntil('HTTPS answers', () =>
    fetchWithAgent(`${url}/health`, { dispatcher }).catch(() => null),
  );
  expect(response.headers.get('strict-transport-security')).toBe('max-age=31536000');
});
