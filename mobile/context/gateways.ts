import { createContext, use } from 'react';
import type { PushGateway } from '@/lib/push/push-gateway';

/** The device services that an entry point hands to the app. */
export interface Gateways {
  push: PushGateway;
}

export const GatewaysContext = createContext<Gateways | null>(null);

export function useGateways(): Gateways {
  const gateways = use(GatewaysContext);
  if (!gateways) throw new Error('useGateways must be called inside AppRoot.');
  return gateways;
}
