import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '@/constants/navigation';
import { useMembership, usePermission } from '@/hooks/useMyBusiness';

export default function MemberLayout(): ReactNode {
  const { businessId } = useMembership();
  const canEditCatalog = usePermission('edit_catalog');
  const canManagePayouts = usePermission('manage_payouts');
  return (
    // The key discards one business's forms and filters when another is selected.
    <Stack key={businessId} screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(drawer)" />
      <Stack.Protected guard={canEditCatalog}>
        <Stack.Screen name="item/[id]" />
        <Stack.Screen name="sections" />
        <Stack.Screen name="import" />
      </Stack.Protected>
      <Stack.Protected guard={canManagePayouts}>
        <Stack.Screen name="sales" />
      </Stack.Protected>
    </Stack>
  );
}
