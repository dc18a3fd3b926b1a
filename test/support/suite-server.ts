import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

/** Starts a server for the calling Vitest file and stops it after the file's last test. */
export async function startSuiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
