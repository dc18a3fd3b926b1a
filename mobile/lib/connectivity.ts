import { SECOND_MS } from '@freguesia/core/durations';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Probes the server now instead of at NetInfo's next interval. */
export function checkConnection(): void {
  void NetInfo.refresh();
}

/** Feeds react-query's online and focus state. Online means that our own server answers. */
export function watchConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShortTimeout: 3 * SECOND_MS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // Null while a probe is in progress.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status === 'active');
      if (status === 'active') checkConnection();
    });
    return () => subscription.remove();
  });
  if (Platform.OS === 'web') {
    // NetInfo ignores these events in browsers that have the Network Information API.
    window.addEventListener('online', checkConnection);
    window.addEventListener('offline', checkConnection);
  }
}
