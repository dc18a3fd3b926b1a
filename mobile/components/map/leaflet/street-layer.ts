import type { NearbyStreet } from '@freguesia/core/api/streets';
import { circle, layerGroup, type Layer, type Map, type Point } from 'leaflet';
import { colors } from '@/constants/theme';
import { createLabel } from './markers';

const ADDRESS_RADIUS_METERS = 10;
const MIN_LABEL_ZOOM = 15;
const MIN_LABEL_GAP_PX = 72;
const EDGE_MARGIN_PX = 12;
/** The slope of a street is measured between points at least this far apart. */
const MIN_SLOPE_SPAN_PX = 30;

/** The street's angle at `anchor`, within a quarter turn so that text is never upside down. */
function calculateSlopeRadians(anchor: Point, points: Point[]): number {
  const [neighbor] = points
    .filter((point) => point.distanceTo(anchor) >= MIN_SLOPE_SPAN_PX)
    .sort((a, b) => a.distanceTo(anchor) - b.distanceTo(anchor));
  return neighbor ? Math.atan((neighbor.y - anchor.y) / (neighbor.x - anchor.x)) : 0;
}

/** Labels each street at its first visible point that is clear of the centre and of earlier labels. */
function createStreetLabels(map: Map, streets: NearbyStreet[]): Layer[] {
  const center = map.getSize().divideBy(2);
  const maxOffset = center.subtract([EDGE_MARGIN_PX, EDGE_MARGIN_PX]);
  const occupiedPoints = [center];
  return streets.flatMap((street) => {
    const points = street.points.map((position) => map.latLngToContainerPoint(position));
    const anchor = points.find(
      (point) =>
        maxOffset.contains(point.subtract(center)) &&
        occupiedPoints.every((occupied) => occupied.distanceTo(point) >= MIN_LABEL_GAP_PX),
    );
    if (!anchor) return [];
    occupiedPoints.push(anchor);
    return createLabel(map.containerPointToLatLng(anchor), street.street, {
      rotate: `${calculateSlopeRadians(anchor, points)}rad`,
    });
  });
}

/** Replaces tiles: a dot for each known address, which together trace the streets, and the streets' names. */
export function createStreetLayer(map: Map, streets: NearbyStreet[]): Layer {
  const dots = streets
    .flatMap((street) => street.points)
    .map((position) =>
      circle(position, {
        pane: 'tilePane',
        radius: ADDRESS_RADIUS_METERS,
        stroke: false,
        fillColor: colors.white,
        fillOpacity: 1,
        interactive: false,
      }),
    );
  return layerGroup([...dots, ...(map.getZoom() >= MIN_LABEL_ZOOM ? createStreetLabels(map, streets) : [])]);
}
