import path from 'node:path';
import { cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { Linking } from 'react-native';
import { AppRoot } from '@/components/AppRoot';
import { longPollSource } from '@/lib/push/long-poll-source';
import { createPushGateway } from '@/lib/push/push-gateway';
import { endSession, startSession } from '@/lib/session';
import type { Actor } from '../../support/factories';
import type { TestServer } from '../../support/test-server';

declare const testServer: TestServer;

/** This file's own server and database. */
export const server = testServer;

export const notifier = {
  readPermission: async () => 'allowed',
  requestPermission: jest.fn(),
  show: jest.fn(),
  onTap: () => () => undefined,
  dismissAll: jest.fn(),
};

configure({ asyncUtilTimeout: 60_000 });

function createRouteContext() {
  return requireContext(path.join(__dirname, '../../../mobile/app'));
}

// Compiling blocks the event loop, which during a test would use up the timeouts of its requests and queries.
beforeAll(() => {
  const loadRoute = createRouteContext();
  for (const filePath of loadRoute.keys()) loadRoute(filePath);
});

afterEach(async () => {
  await cleanupAsync();
  await endSession('signed_out');
});

/** Launches the whole app as a link to `routePath` would, signed in as `actor` unless it is null. */
export async function renderApp(
  actor: Actor | null,
  routePath = '/',
  push = createPushGateway(longPollSource, notifier),
) {
  if (actor) await startSession({ token: actor.token, user: await actor.api.get('/me') });
  const url = `freguesia:/${routePath}`;
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  // On Android the router restores its last state when it is given the same context again.
  const routeContext = createRouteContext();
  await renderAsync(<AppRoot apiUrl={server.url} gateways={{ push }} routeContext={routeContext} />);
}
