import { SECOND_MS } from '@freguesia/core/durations';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useGateways } from '@/context/gateways';
import type { PushPermission } from '@/lib/push/push-gateway';

/** Polls while the screen is shown, because no event reports the answer to the system's prompt. */
export function usePushPermission(): PushPermission {
  const { push } = useGateways();
  const { data = 'allowed' } = useQuery({
    queryKey: ['push-permission'],
    queryFn: push.readPermission,
    enabled: useIsFocused(),
    networkMode: 'always',
    refetchInterval: 2 * SECOND_MS,
  });
  return data;
}
