import { createContext, use } from 'react';

/** The device services that an entry point hands to the app. */
export type Gateways = Record<string, never>;

export const GatewaysContext = createContext<Gateways | null>(null);

export function useGateways(): Gateways {
  const gateways = use(GatewaysContext);
  if (!gateways) throw new Error('useGateways must be called inside AppRoot.');
  return gateways;
}
