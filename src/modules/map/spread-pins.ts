import { computeDistanceM, type Coordinates } from '@kilopost/domain';
import { getMetresPerPixel, offsetByPixels, type Viewport } from './map-geometry';

/** Any closer, and one pin hides the number or the badges of the other. */
const MIN_PIN_DISTANCE_PX = 28;
const GRID_SPACING_PX = 38;

/** Arranges pins that would cover each other in a grid, so that each can be seen and tapped. */
export function spreadPins<Pin extends { coordinates: Coordinates }>(
  pins: Pin[],
  viewport: Viewport,
): Pin[] {
  const minDistanceM = MIN_PIN_DISTANCE_PX * getMetresPerPixel(viewport);
  // A group is identified by the index of its first pin.
  const groupIds = pins.map(pin =>
    pins.findIndex(other => computeDistanceM(pin.coordinates, other.coordinates) <= minDistanceM),
  );
  return pins.map((pin, pinIndex) => {
    const group = pins
      .filter((_other, index) => groupIds[index] === groupIds[pinIndex])
      .sort((first, second) => first.coordinates.lng - second.coordinates.lng);
    const columnCount = Math.ceil(Math.sqrt(group.length));
    const rowCount = Math.ceil(group.length / columnCount);
    const columnIndex = group.indexOf(pin) % columnCount;
    const rowIndex = Math.floor(group.indexOf(pin) / columnCount);
    const offset = {
      x: (columnIndex - (columnCount - 1) / 2) * GRID_SPACING_PX,
      y: (rowIndex - (rowCount - 1) / 2) * GRID_SPACING_PX,
    };
    return { ...pin, coordinates: offsetByPixels(pin.coordinates, offset, viewport) };
  });
}
