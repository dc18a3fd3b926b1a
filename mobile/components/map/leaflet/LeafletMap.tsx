import 'leaflet/dist/leaflet.css';
import { Map } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors, shadows } from '@/constants/theme';
import { getInitialArea, type MapProps } from '../map-props';
import { AreaLayer, BaseLayer, PinLayer, ShopLayer, showArea } from './MapLayers';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: colors.divider } as const;

function createMap(container: HTMLElement, props: MapProps): Map {
  const map = new Map(container, {
    preferCanvas: true,
    attributionControl: false,
    zoomControl: false,
    // The page scrolls past the map, so the wheel, and on a read-only map a swipe, belong to the page.
    scrollWheelZoom: false,
    dragging: props.onPinChange !== undefined,
    // Leaflet throws if the map is removed during a zoom animation.
    zoomAnimation: false,
    zoomSnap: 0.25,
    minZoom: 3,
    maxZoom: 18,
  });
  showArea(map, getInitialArea(props));
  return map;
}

export function LeafletMap(props: MapProps): ReactNode {
  const { accessibilityLabel, pin, onPinChange, deliveryArea, shop } = props;
  const { t } = useTranslation();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const [initialProps] = useState(props);

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const createdMap = createMap(containerRef.current, initialProps);
    const observer = new ResizeObserver(() => createdMap.invalidateSize());
    observer.observe(containerRef.current);
    setMap(createdMap);
    return () => {
      observer.disconnect();
      createdMap.remove();
    };
  }, [initialProps]);

  return (
    <>
      <div ref={containerRef} role="group" aria-label={accessibilityLabel} style={CONTAINER_STYLE} />
      {map && (
        <>
          <BaseLayer map={map} />
          {deliveryArea && <AreaLayer map={map} {...deliveryArea} />}
          {shop && <ShopLayer map={map} shop={shop} />}
          <PinLayer map={map} pin={pin} onPinChange={onPinChange} />
          <View
            className="absolute bottom-2 right-2 rounded-full border border-divider bg-white"
            style={shadows.card}
          >
            <IconButton
              icon={Plus}
              accessibilityLabel={t('addresses.map.zoomIn')}
              onPress={() => map.zoomIn()}
            />
            <IconButton
              icon={Minus}
              accessibilityLabel={t('addresses.map.zoomOut')}
              onPress={() => map.zoomOut()}
            />
          </View>
        </>
      )}
    </>
  );
}
