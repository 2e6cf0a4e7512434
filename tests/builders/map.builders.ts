import type { Coordinates } from '@kilopost/domain';
import type { Tileset } from '../../src/core/services/map-view';

export const HANOI_COORDINATES = { lat: 21.03, lng: 105.86 };

export function buildOverviewTileset(overrides: Partial<Tileset> = {}): Tileset {
  return {
    kind: 'overview',
    directory: 'overview',
    contentHash: 'overview-hash',
    bounds: { west: 90, south: -10, east: 123, north: 40 },
    minZoom: 4,
    maxZoom: 10,
    tilePaths: ['4/12/6', '4/12/7'],
    ...overrides,
  };
}

/** Covers HANOI_COORDINATES. */
export function buildStreetTileset(overrides: Partial<Tileset> = {}): Tileset {
  return {
    kind: 'street',
    directory: 'streets/hanoi',
    contentHash: 'street-hash',
    bounds: { west: 105.835, south: 21.01, east: 105.885, north: 21.05 },
    minZoom: 11,
    maxZoom: 16,
    tilePaths: ['11/1626/901'],
    ...overrides,
  };
}

/** A view that is one tile wide. */
export function buildViewport({ lat, lng }: Coordinates, zoom: number) {
  const offset = 180 / 2 ** zoom;
  const bounds = {
    west: lng - offset,
    south: lat - offset,
    east: lng + offset,
    north: lat + offset,
  };
  return { bounds, widthPx: 256 };
}
