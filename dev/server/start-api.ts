import { exitWithError, startDevServer } from './start-dev-server';
import { waitForStopSignal } from '@freguesia/server/stop-signal';

const server = await startDevServer().catch(exitWithError);
await waitForStopSignal();
await server.stop();
process.exit(0);
