import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppRoot } from '@/components/AppRoot';
import { routeContext } from '@/components/navigation/route-context';
import { resolveApiUrl } from '@/lib/api-url';
import { schedulePreload } from '@/lib/preload';
import { longPollSource } from '@/lib/push/long-poll-source';
import { createPushGateway } from '@/lib/push/push-gateway';
import { systemNotifier } from '@/lib/push/system-notifier';

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin);
const gateways = { push: createPushGateway(longPollSource, systemNotifier) };

function App(): ReactNode {
  return <AppRoot apiUrl={apiUrl} gateways={gateways} routeContext={routeContext} />;
}

registerRootComponent(App);

// Asynchronous, so that a browser without service workers causes a rejection, which the preload ignores.
if (Platform.OS === 'web')
  schedulePreload(async () =>
    navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/service-worker.js`),
  );
