import { afterAll, expect, test } from 'vitest';
import { ApiClient } from '../../dev/server/api-client';
import { startProductionServer } from '../support/production-server';

const METRICS_TOKEN = 'metrics-token-for-tests';
const ALLOWED_ORIGIN = 'https://partner.example';
const server = await startProductionServer({
  METRICS_TOKEN,
  CORS_ORIGINS: ALLOWED_ORIGIN,
  WELL_KNOWN_DIRECTORY: 'test/release/well-known',
});
afterAll(server.stop);

test.each(['/', '/app', '/app/merchant/orders'])(
  '%s serves the web app, uncached, under a CSP',
  async (path) => {
    const response = await fetch(server.url + path);
    expect(await response.text()).toContain('<div id="root">');
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
  },
);

test.each(['br', 'gzip'])('scripts are served immutable with %s compression', async (encoding) => {
  const [, scriptPath] = /src="([^"]+\.js)"/.exec(await (await fetch(`${server.url}/app/`)).text());
  const response = await fetch(server.url + scriptPath, { headers: { 'accept-encoding': encoding } });
  await response.arrayBuffer();
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('app-link files are served as JSON', async () => {
  expect(await new ApiClient(server.url).get('/.well-known/apple-app-site-association')).toHaveProperty(
    'applinks',
  );
});

test('a missing script returns 404, not the page', async () => {
  expect((await fetch(`${server.url}/app/_expo/missing.js`)).status).toBe(404);
});

test.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['https://other.example', null],
])('CORS answers origin %s with %s', async (origin, expected) => {
  const response = await fetch(`${server.url}/config`, { headers: { origin } });
  expect(response.headers.get('access-control-allow-origin')).toBe(expected);
});

test.each([undefined, 'wrong-token'])('/metrics returns 404 for the token %s', async (token) => {
  expect((await new ApiClient(server.url, token).request('GET', '/metrics')).status).toBe(404);
});

test('/metrics counts requests by route', async () => {
  const metrics = await new ApiClient(server.url, METRICS_TOKEN).get('/metrics');
  expect(metrics.toString()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/health",status="204"}',
  );
});
