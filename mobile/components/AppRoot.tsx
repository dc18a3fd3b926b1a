import '../global.css';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { GatewaysContext, type Gateways } from '@/context/gateways';
import { prefetchAddresses } from '@/hooks/useAddresses';
import { startApp } from '@/lib/start-app';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  apiUrl: string;
  gateways: Gateways;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

/** The whole app. An entry point hands it the API's address, the gateways and the route files. */
export function AppRoot({ apiUrl, gateways, routeContext }: AppRootProps): ReactNode {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startApp(apiUrl).then(() => {
      prefetchAddresses();
      setIsStarted(true);
    });
  }, [apiUrl]);

  useEffect(() => {
    if (isStarted) SplashScreen.hide();
  }, [isStarted]);

  if (!isStarted) return null;
  return (
    <GatewaysContext value={gateways}>
      <ExpoRoot context={routeContext} />
    </GatewaysContext>
  );
}
