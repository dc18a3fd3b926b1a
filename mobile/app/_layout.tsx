import { ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionServices } from '@/components/navigation/SessionServices';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { NAVIGATION_THEME, STACK_OPTIONS } from '@/constants/navigation';
import { UserContext } from '@/context/user';
import { usePendingLink } from '@/hooks/usePendingLink';
import { useStore } from '@/hooks/useStore';
import { sessionStore } from '@/lib/session';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactNode {
  const { session, queryClient } = useStore(sessionStore);
  const user = session?.user;
  usePendingLink(user);

  return (
    <QueryClientProvider client={queryClient}>
      <UserContext value={user}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="dark" />
          {/* Measures the insets of the space that the alarm's bars leave to the screens. */}
          <SafeAreaProvider>
            {/* A guarded route leads to the first screen in this list that is allowed. */}
            <Stack screenOptions={STACK_OPTIONS}>
              <Stack.Protected guard={!user}>
                <Stack.Screen name="(auth)" />
              </Stack.Protected>
              <Stack.Protected guard={Boolean(user?.cityId)}>
                <Stack.Screen name="(customer)" />
              </Stack.Protected>
              <Stack.Protected guard={Boolean(user)}>
                <Stack.Screen name="(onboarding)/city" />
                <Stack.Screen name="merchant" />
              </Stack.Protected>
              <Stack.Protected guard={Boolean(user?.roles.includes('operator'))}>
                <Stack.Screen name="operator" />
              </Stack.Protected>
            </Stack>
          </SafeAreaProvider>
          {user && <SessionServices key={user.id} />}
          <OverlayHost />
        </ThemeProvider>
      </UserContext>
    </QueryClientProvider>
  );
}
