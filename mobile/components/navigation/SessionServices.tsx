import type { ReactNode } from 'react';
import { usePush } from '@/hooks/usePush';
import { useUserSync } from '@/hooks/useUser';

/** What runs for as long as someone is signed in, on every screen and in every role. */
export function SessionServices(): ReactNode {
  useUserSync();
  usePush();
  return null;
}
