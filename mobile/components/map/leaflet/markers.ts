import type { Coordinates } from '@freguesia/core/distance';
import { circle, circleMarker, divIcon, layerGroup, marker, type Layer, type Marker } from 'leaflet';
import { colors, fontFamilies } from '@/constants/theme';
import type { MapArea } from '../map-props';

export const PIN_SIZE = 44;
const PIN_SVG = `<svg viewBox="0 0 44 44" aria-hidden="true">
  <path d="M22 43C13 32 8 25 8 17a14 14 0 0 1 28 0c0 8-5 15-14 26Z" fill="${colors.brand}" stroke="${colors.white}" stroke-width="2"/>
  <circle cx="22" cy="17" r="5" fill="${colors.white}"/>
</svg>`;

const SHOP_LABEL_STYLE = {
  top: '20px',
  padding: '2px 8px',
  borderRadius: '10px',
  background: colors.white,
  color: colors.maroon,
  font: `12px ${fontFamilies.semibold}`,
};

/** Leaflet treats strings as HTML, so `text` goes into an element as plain text. */
export function createLabel(
  position: Coordinates,
  text: string,
  style: Partial<CSSStyleDeclaration>,
): Marker {
  const element = document.createElement('span');
  element.textContent = text;
  Object.assign(element.style, {
    position: 'absolute',
    translate: '-50% -50%',
    whiteSpace: 'nowrap',
    font: `11px ${fontFamilies.medium}`,
    color: colors.muted,
    textShadow: `0 0 3px ${colors.white}, 0 0 3px ${colors.white}`,
    ...style,
  });
  const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
  return marker(position, { icon, interactive: false, keyboard: false });
}

export function createPin(position: Coordinates, draggable: boolean): Marker {
  const icon = divIcon({
    html: PIN_SVG,
    className: '',
    iconSize: [PIN_SIZE, PIN_SIZE],
    iconAnchor: [PIN_SIZE / 2, PIN_SIZE],
  });
  return marker(position, {
    icon,
    draggable,
    interactive: draggable,
    autoPan: true,
    keyboard: false,
    zIndexOffset: 1000,
  });
}

export function createShopMarker(position: Coordinates, name: string): Layer {
  return layerGroup([
    circleMarker(position, {
      radius: 7,
      color: colors.white,
      weight: 2,
      fillColor: colors.maroon,
      fillOpacity: 1,
      interactive: false,
    }),
    createLabel(position, name, SHOP_LABEL_STYLE).setZIndexOffset(500),
  ]);
}

export function createAreaCircle({ center, radiusKm }: MapArea): Layer {
  return circle(center, {
    radius: radiusKm * 1000,
    color: colors.brand,
    weight: 1.5,
    dashArray: '6 5',
    fillOpacity: 0.05,
    interactive: false,
  });
}
