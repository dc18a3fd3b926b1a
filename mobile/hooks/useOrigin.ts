import type { Coordinates } from '@freguesia/core/distance';
import { MINUTE_MS } from '@freguesia/core/durations';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Origin } from '@/lib/business-format';
import { readKnownPosition } from '@/lib/location';
import { useDeliveryAddress } from './useAddresses';
import { useUser } from './useUser';

/** Rounded to about 100 m, so that GPS jitter does not reload the list. */
async function readApproximatePosition(): Promise<Coordinates | null> {
  const position = await readKnownPosition();
  return position && { lat: Number(position.lat.toFixed(3)), lng: Number(position.lng.toFixed(3)) };
}

/** The chosen address, else the device's position, else the city centre, which a few cities lack. */
export function useOrigin(): Origin | null {
  const { lat = null, lng = null } = useUser().city ?? {};
  const { address, isPending } = useDeliveryAddress();
  const { data: position } = useQuery({
    queryKey: ['device-position'],
    queryFn: readApproximatePosition,
    enabled: !isPending && !address,
    staleTime: 5 * MINUTE_MS,
    meta: { persist: true },
  });

  return useMemo(() => {
    if (address) return { source: 'address', lat: address.lat, lng: address.lng };
    if (position) return { source: 'device', ...position };
    return lat === null || lng === null ? null : { source: 'centre', lat, lng };
  }, [address, position, lat, lng]);
}
