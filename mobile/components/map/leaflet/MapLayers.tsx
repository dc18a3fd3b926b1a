import type { Coordinates } from '@freguesia/core/distance';
import { latLng, tileLayer, type Layer, type LeafletMouseEvent, type Map } from 'leaflet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useConfig } from '@/hooks/useConfig';
import { useNearbyStreets } from '@/hooks/useStreets';
import { getInitialArea, type MapArea, type MapProps } from '../map-props';
import { createAreaCircle, createPin, createShopMarker } from './markers';
import { createStreetLayer } from './street-layer';

/** Below this zoom a tap is too coarse to pick a house, so the map zooms in on it. */
const MIN_PRECISE_ZOOM = 15;

/** Returns the effect's clean-up. */
function showLayer(map: Map, layer: Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

export function showArea(map: Map, { center, radiusKm }: MapArea): void {
  map.fitBounds(latLng(center).toBounds(radiusKm * 2000), { animate: false, padding: [8, 8] });
}

/** The operator's tiles if there are any, else the streets drawn from our own database. */
export function BaseLayer({ map }: { map: Map }): ReactNode {
  const { t } = useTranslation();
  const tileUrl = useConfig().data?.mapTileUrl;
  const [center, setCenter] = useState(() => map.getCenter());
  const { data: streets } = useNearbyStreets(center, tileUrl === null);

  useEffect(() => {
    function trackCenter(): void {
      setCenter(map.getCenter().wrap());
    }
    map.on('moveend', trackCenter);
    return () => void map.off('moveend', trackCenter);
  }, [map]);

  useEffect(() => (tileUrl ? showLayer(map, tileLayer(tileUrl)) : undefined), [map, tileUrl]);
  // Labels are placed for the current view, so they are redrawn when `center` changes.
  useEffect(() => streets && showLayer(map, createStreetLayer(map, streets)), [map, streets, center]);

  if (streets?.length !== 0) return null;
  return (
    <Text variant="caption" className="pointer-events-none absolute inset-x-3 top-3 text-center">
      {t('addresses.map.noStreets')}
    </Text>
  );
}

export function AreaLayer({ map, center: { lat, lng }, radiusKm }: MapArea & { map: Map }): null {
  useEffect(
    () => showLayer(map, createAreaCircle({ center: { lat, lng }, radiusKm })),
    [map, lat, lng, radiusKm],
  );
  return null;
}

export function ShopLayer({
  map,
  shop: { lat, lng, name },
}: {
  map: Map;
  shop: Coordinates & { name: string };
}): null {
  useEffect(() => showLayer(map, createShopMarker({ lat, lng }, name)), [map, lat, lng, name]);
  return null;
}

export function PinLayer({
  map,
  pin,
  onPinChange,
}: Pick<MapProps, 'pin' | 'onPinChange'> & { map: Map }): null {
  const lastTouched = useRef<Coordinates>(null);
  const isEditable = onPinChange !== undefined;
  const { lat, lng } = pin ?? {};

  useEffect(() => {
    function placePin(event: LeafletMouseEvent): void {
      const position = event.latlng.wrap();
      lastTouched.current = { lat: position.lat, lng: position.lng };
      onPinChange?.(lastTouched.current);
    }
    map.on('click', placePin);
    return () => void map.off('click', placePin);
  }, [map, onPinChange]);

  useEffect(() => {
    if (lat === undefined || lng === undefined) return undefined;
    if (lastTouched.current?.lat !== lat || map.getZoom() < MIN_PRECISE_ZOOM)
      showArea(map, getInitialArea({ pin: { lat, lng } }));
    const marker = createPin({ lat, lng }, isEditable);
    // Dropping the pin is handled as a tap where it lands.
    marker.on('dragend', () => map.fire('click', { latlng: marker.getLatLng() }));
    return showLayer(map, marker);
  }, [map, lat, lng, isEditable]);
  return null;
}
