import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '@/constants/navigation';
import { useUser } from '@/hooks/useUser';

export default function MerchantLayout(): ReactNode {
  const isMember = useUser().memberships.length > 0;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={isMember}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={!isMember}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
    </Stack>
  );
}
