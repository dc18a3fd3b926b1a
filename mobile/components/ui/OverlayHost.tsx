import { useEffect, useId, type ReactNode } from 'react';
import { useStore } from '@/hooks/useStore';
import { createStore } from '@/lib/store';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

const hostIdsStore = createStore<string[]>([]);

/**
 * Renders the toast and the confirmation dialog. The root and each open sheet mount a host and only the
 * newest renders, because a native modal covers everything outside it.
 */
export function OverlayHost(): ReactNode {
  const hostId = useId();
  const hostIds = useStore(hostIdsStore);
  useEffect(() => {
    hostIdsStore.set([...hostIdsStore.get(), hostId]);
    return () => hostIdsStore.set(hostIdsStore.get().filter((id) => id !== hostId));
  }, [hostId]);
  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
