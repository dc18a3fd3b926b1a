// The entry point of the process that `forkReplica` starts.
import { createGateways, gatewaySettingsSchema } from '@freguesia/server/gateways/gateway-settings';
import { createLogger } from '@freguesia/server/logger';
import { startServer } from '@freguesia/server/server';
import { createDevSettings } from '../../dev/server/dev-settings';

const settings = createDevSettings(String(process.env.DATABASE_URL), Number(process.env.PORT));
const gateways = createGateways(gatewaySettingsSchema.parse(process.env));
const server = await startServer(settings, gateways, createLogger('error'));
process.once('disconnect', () => server.stop().then(() => process.exit()));
process.send?.(settings.publicUrl);
