import { computeDistanceM, type Coordinates } from '@kilopost/domain';
import type { PixelOffset } from './map-geometry';

const MAX_SAME_SITE_DISTANCE_M = 30;
const PIN_SPACING_PX = 38;

/** Arranges the pins of one site in a grid around it, so that each can be seen and tapped. */
export function computePinOffsets(points: Coordinates[]): PixelOffset[] {
  // A site is identified by the index of its first point.
  const siteIds = points.map(point =>
    points.findIndex(other => computeDistanceM(point, other) <= MAX_SAME_SITE_DISTANCE_M),
  );
  return siteIds.map((siteId, pointIndex) => {
    const pinCount = siteIds.filter(id => id === siteId).length;
    const pinIndex = siteIds.slice(0, pointIndex).filter(id => id === siteId).length;
    const columnCount = Math.ceil(Math.sqrt(pinCount));
    const rowCount = Math.ceil(pinCount / columnCount);
    return {
      x: ((pinIndex % columnCount) - (columnCount - 1) / 2) * PIN_SPACING_PX,
      y: (Math.floor(pinIndex / columnCount) - (rowCount - 1) / 2) * PIN_SPACING_PX,
    };
  });
}
