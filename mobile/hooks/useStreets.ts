import type { Page } from '@freguesia/core/api/pages';
import type { GeocodeResult, NearbyStreet } from '@freguesia/core/api/streets';
import type { Coordinates } from '@freguesia/core/distance';
import { HOUR_MS } from '@freguesia/core/durations';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

/** About 100 m, so that a small pan reuses the cached reply. */
const CENTER_DECIMALS = 3;

export async function fetchGeocodeResults(
  cityId: string,
  text: string,
  signal?: AbortSignal,
): Promise<GeocodeResult[]> {
  return (await fetchJson<Page<GeocodeResult>>('/geocode', { params: { cityId, q: text }, signal })).items;
}

export async function fetchNearbyStreets(
  { lat, lng }: Coordinates,
  signal?: AbortSignal,
): Promise<NearbyStreet[]> {
  return (await fetchJson<Page<NearbyStreet>>('/streets/nearby', { params: { lat, lng }, signal })).items;
}

export function useStreetSearch(cityId: string, text: string): UseQueryResult<GeocodeResult[]> {
  return useQuery({
    queryKey: ['geocode', cityId, text],
    queryFn: ({ signal }) => fetchGeocodeResults(cityId, text, signal),
    placeholderData: keepPreviousData,
  });
}

export function useNearbyStreets(center: Coordinates, enabled: boolean): UseQueryResult<NearbyStreet[]> {
  const lat = Number(center.lat.toFixed(CENTER_DECIMALS));
  const lng = Number(center.lng.toFixed(CENTER_DECIMALS));
  return useQuery({
    queryKey: ['nearby-streets', lat, lng],
    queryFn: ({ signal }) => fetchNearbyStreets({ lat, lng }, signal),
    enabled,
    staleTime: HOUR_MS,
    placeholderData: keepPreviousData,
  });
}
