import { type Coordinates, toRadians } from '@freguesia/core/distance';

/** A position on the unit sphere. */
export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

export function toUnitVector({ lat, lng }: Coordinates): UnitVector {
  const parallelRadius = Math.cos(toRadians(lat));
  return {
    x: parallelRadius * Math.cos(toRadians(lng)),
    y: parallelRadius * Math.sin(toRadians(lng)),
    z: Math.sin(toRadians(lat)),
  };
}

/** Orders positions as the haversine distance does, with no trigonometry per comparison. */
export function calculateSquaredChord(from: UnitVector, to: UnitVector): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const deltaZ = to.z - from.z;
  return deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
}
