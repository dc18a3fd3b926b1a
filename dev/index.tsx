import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppRoot } from '@/components/AppRoot';
import { longPollSource } from '@/lib/push/long-poll-source';
import { createPushGateway } from '@/lib/push/push-gateway';
import { loadDevNotifier } from './mobile/dev-notifier';

// The API runs on the machine that serves the bundle, so a phone on the network reaches both.
const bundlerHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname } = new URL(`http://${bundlerHost ?? 'localhost'}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

const routeContext = require.context('../mobile/app', true, /\.tsx$/);
const gateways = { push: createPushGateway(longPollSource, loadDevNotifier()) };

function DevApp(): ReactNode {
  return <AppRoot apiUrl={apiUrl} gateways={gateways} routeContext={routeContext} />;
}

registerRootComponent(DevApp);
