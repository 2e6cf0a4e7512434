import type { Coordinates } from '@kilopost/domain';
import { OVERVIEW_MAX_ZOOM, type MapBounds, type Tileset } from '../../core/services/map-view';
import { computeZoom, containsPoint, getCenter, type Viewport } from './map-geometry';

/** Past this, the overview's enlarged tiles are blurred and their labels oversized. */
const MAX_OVERVIEW_DISPLAY_ZOOM = OVERVIEW_MAX_ZOOM + 1.5;
/** Contains every overview tile. */
const FULL_MASK: MapBounds = { west: 80, south: -30, east: 140, north: 50 };

function listStreetBounds(tilesets: Tileset[]): MapBounds[] {
  return tilesets.filter(tileset => tileset.kind === 'street').map(tileset => tileset.bounds);
}

function intersectsBounds(first: MapBounds, second: MapBounds): boolean {
  return (
    first.west < second.east &&
    first.east > second.west &&
    first.south < second.north &&
    first.north > second.south
  );
}

export function hasStreetTiles(tilesets: Tileset[], point: Coordinates): boolean {
  return listStreetBounds(tilesets).some(bounds => containsPoint(bounds, point));
}

export interface TileCoverage {
  /** The rectangles that hide the overview. */
  masks: MapBounds[];
  /** No tile is visible. */
  isPlainGround: boolean;
}

export function getTileCoverage(tilesets: Tileset[], viewport: Viewport): TileCoverage {
  if (computeZoom(viewport) <= MAX_OVERVIEW_DISPLAY_ZOOM)
    return { masks: [], isPlainGround: false };

  const streetBounds = listStreetBounds(tilesets);
  const opening =
    streetBounds.find(bounds => containsPoint(bounds, getCenter(viewport.bounds))) ??
    streetBounds.find(bounds => intersectsBounds(bounds, viewport.bounds));
  if (!opening) return { masks: [FULL_MASK], isPlainGround: true };

  const masks = [
    { ...FULL_MASK, east: opening.west },
    { ...FULL_MASK, north: opening.south },
    { ...FULL_MASK, west: opening.east },
    { ...FULL_MASK, south: opening.north },
  ];
  return { masks, isPlainGround: false };
}
