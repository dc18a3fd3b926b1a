import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '@/constants/navigation';
import { useMembership } from '@/hooks/useMyBusiness';

export default function MemberLayout(): ReactNode {
  const { businessId } = useMembership();
  return (
    // The key discards one business's forms and filters when another is selected.
    <Stack key={businessId} screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(drawer)" />
    </Stack>
  );
}
