import type { NearbyStreet } from '@freguesia/core/api/streets';
import { Bounds, circle, layerGroup, Point, type Layer, type Map } from 'leaflet';
import { colors } from '@/constants/theme';
import { createLabel, PIN_SIZE } from './markers';

const ADDRESS_RADIUS_METERS = 10;
const MIN_LABEL_ZOOM = 15;
const CHARACTER_WIDTH_PX = 5.6;
const LABEL_PADDING_PX = 7;
/** The slope of a street is measured between points at least this far apart. */
const MIN_SLOPE_SPAN_PX = 30;

/** The street's angle at `anchor`, within a quarter turn so that text is never upside down. */
function calculateSlopeRadians(anchor: Point, points: Point[]): number {
  const [neighbor] = points
    .filter((point) => point.distanceTo(anchor) >= MIN_SLOPE_SPAN_PX)
    .sort((a, b) => a.distanceTo(anchor) - b.distanceTo(anchor));
  return neighbor ? Math.atan((neighbor.y - anchor.y) / (neighbor.x - anchor.x)) : 0;
}

function calculateLabelBounds(text: string, anchor: Point, slopeRadians: number): Bounds {
  const direction = new Point(Math.abs(Math.cos(slopeRadians)), Math.abs(Math.sin(slopeRadians)));
  const halfSize = direction
    .multiplyBy((text.length * CHARACTER_WIDTH_PX) / 2)
    .add([LABEL_PADDING_PX, LABEL_PADDING_PX]);
  return new Bounds(anchor.subtract(halfSize), anchor.add(halfSize));
}

/** Labels each street at its first point where the text fits in the view and covers no earlier label. */
function createStreetLabels(map: Map, streets: NearbyStreet[]): Layer[] {
  const view = new Bounds([0, 0], map.getSize());
  // The pin stands on the centre.
  const occupiedBounds = [
    new Bounds(view.getCenter().subtract([PIN_SIZE / 3, PIN_SIZE]), view.getCenter().add([PIN_SIZE / 3, 0])),
  ];
  return streets.flatMap(({ street, points: positions }) => {
    const points = positions
      .map((position) => map.latLngToContainerPoint(position))
      .filter((point) => view.contains(point));
    for (const anchor of points) {
      const slopeRadians = calculateSlopeRadians(anchor, points);
      const bounds = calculateLabelBounds(street, anchor, slopeRadians);
      if (!view.contains(bounds) || occupiedBounds.some((occupied) => occupied.overlaps(bounds))) continue;
      occupiedBounds.push(bounds);
      return createLabel(map.containerPointToLatLng(anchor), street, { rotate: `${slopeRadians}rad` });
    }
    return [];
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
