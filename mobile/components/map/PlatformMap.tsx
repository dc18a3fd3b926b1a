import type { Coordinates } from '@freguesia/core/distance';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { colors } from '@/constants/theme';
import { getInitialArea, type MapArea, type MapProps } from './map-props';

const KM_PER_DEGREE = 111;
/** The brand colour at 8% opacity. */
const AREA_FILL = `${colors.brand}14`;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ center, radiusKm }: MapArea): Region {
  const delta = (2 * radiusKm) / KM_PER_DEGREE;
  return { ...toLatLng(center), latitudeDelta: delta, longitudeDelta: delta };
}

export function PlatformMap(props: MapProps): ReactNode {
  const { accessibilityLabel, pin, onPinChange, deliveryArea, shop } = props;
  const mapRef = useRef<MapView>(null);
  const lastTouched = useRef<Coordinates>(null);
  const isEditable = onPinChange !== undefined;
  const { lat, lng } = pin ?? {};

  // Follows a pin that a search moved, but not one that the user placed on the map.
  useEffect(() => {
    if (lat === undefined || lng === undefined || lastTouched.current?.lat === lat) return;
    mapRef.current?.animateToRegion(toRegion(getInitialArea({ pin: { lat, lng } })));
  }, [lat, lng]);

  function placePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    lastTouched.current = { lat: coordinate.latitude, lng: coordinate.longitude };
    onPinChange?.(lastTouched.current);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(getInitialArea(props))}
      userInterfaceStyle="light"
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={placePin}
      onPoiClick={placePin}
    >
      {deliveryArea && (
        <Circle
          center={toLatLng(deliveryArea.center)}
          radius={deliveryArea.radiusKm * 1000}
          strokeColor={colors.brand}
          fillColor={AREA_FILL}
        />
      )}
      {shop && <Marker coordinate={toLatLng(shop)} title={shop.name} pinColor={colors.info} />}
      {pin && (
        <Marker
          coordinate={toLatLng(pin)}
          pinColor={colors.brand}
          draggable={isEditable}
          onDragEnd={placePin}
        />
      )}
    </MapView>
  );
}
