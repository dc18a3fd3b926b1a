import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionHost } from '@/components/operator/ActionHost';
import { STACK_OPTIONS } from '@/constants/navigation';

export default function OperatorLayout(): ReactNode {
  return (
    <ActionHost>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(drawer)" />
      </Stack>
    </ActionHost>
  );
}
