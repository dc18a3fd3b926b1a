import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';
import { AppRoot } from '@/components/AppRoot';
import { resolveApiUrl } from '@/lib/api-url';

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin);
const gateways = {};

function App(): ReactNode {
  return <AppRoot apiUrl={apiUrl} gateways={gateways} routeContext={ctx} />;
}

registerRootComponent(App);
