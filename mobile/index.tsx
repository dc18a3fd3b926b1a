import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRoot } from '@/components/AppRoot';
import { routeContext } from '@/components/navigation/route-context';
import { resolveApiUrl } from '@/lib/api-url';
import { longPollSource } from '@/lib/push/long-poll-source';
import { createPushGateway } from '@/lib/push/push-gateway';
import { systemNotifier } from '@/lib/push/system-notifier';

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin);
const gateways = { push: createPushGateway(longPollSource, systemNotifier) };

function App(): ReactNode {
  return <AppRoot apiUrl={apiUrl} gateways={gateways} routeContext={routeContext} />;
}

registerRootComponent(App);
