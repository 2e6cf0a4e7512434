import { pointToTile } from '@mapbox/tilebelt';
import type { Zxy } from 'protomaps-leaflet';
import type { MapBounds } from '../../src/core/services/map-view';

interface TileRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

function getTileRange({ west, south, east, north }: MapBounds, zoom: number): TileRange {
  const [minX, minY] = pointToTile(west, north, zoom);
  // Longitude 180 would wrap around to the first column.
  const [maxX, maxY] = pointToTile(Math.min(east, 179.999), south, zoom);
  return { minX, minY, maxX, maxY };
}

/** Both ends are included. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function countTiles(bounds: MapBounds, zoom: number): number {
  const { minX, minY, maxX, maxY } = getTileRange(bounds, zoom);
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function listTiles(bounds: MapBounds, zoom: number): Zxy[] {
  const { minX, minY, maxX, maxY } = getTileRange(bounds, zoom);
  return listIntegers(minX, maxX).flatMap(x =>
    listIntegers(minY, maxY).map(y => ({ z: zoom, x, y })),
  );
}
