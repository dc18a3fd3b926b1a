import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { waitForStopSignal } from '@freguesia/server/stop-signal';
import { exitWithError, startDevServer } from './start-dev-server';

const expoPort = process.env.EXPO_PORT ?? '8081';

/** The address at which a phone on the same network reaches this machine. */
function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function startExpo(): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', '--port', expoPort, ...process.argv.slice(2)], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      // These stop Expo's version checks, telemetry and DevTools download, which need the internet.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise the first sheet to open waits for Metro to compile it.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_PORT: process.env.PORT ?? '3000',
      ...process.env,
    },
  });
}

const publicHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findNetworkAddress() ?? 'localhost';
const server = await startDevServer({ publicHost, appUrl: `http://${publicHost}:${expoPort}` }).catch(
  exitWithError,
);
console.log(`Web app    http://localhost:${expoPort}\nExpo Go    exp://${publicHost}:${expoPort}`);

const expo = startExpo();
const expoExit = once(expo, 'exit');
await Promise.race([waitForStopSignal(), expoExit]);
const exitCode = expo.exitCode ?? 0;
expo.kill('SIGINT');
await Promise.all([server.stop(), expoExit]);
process.exit(exitCode);
