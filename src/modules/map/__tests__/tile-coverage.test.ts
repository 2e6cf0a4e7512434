import type { Coordinates } from '@kilopost/domain';
import {
  buildOverviewTileset,
  buildStreetTileset,
  buildViewport,
  HANOI_COORDINATES,
} from '../../../../tests/builders/map.builders';
import { STOP_COORDINATES } from '../../../../tests/builders/order.builders';
import type { MapBounds } from '../../../core/services/map-view';
import { containsPoint } from '../map-geometry';
import { getTileCoverage, hasStreetTiles } from '../tile-coverage';

const STREET_BOUNDS = { west: 105.835, south: 21.01, east: 105.885, north: 21.05 };
const TILESETS = [buildOverviewTileset(), buildStreetTileset({ bounds: STREET_BOUNDS })];

function isMasked(masks: MapBounds[], point: Coordinates) {
  return masks.some(mask => containsPoint(mask, point));
}

describe('hasStreetTiles', () => {
  it('is true inside a street tileset', () => {
    expect(hasStreetTiles(TILESETS, HANOI_COORDINATES)).toBe(true);
  });

  it('is false where only the overview covers the point', () => {
    expect(hasStreetTiles(TILESETS, STOP_COORDINATES)).toBe(false);
  });
});

describe('getTileCoverage', () => {
  it.each([5, 10, 11.4])('leaves the overview visible at zoom %d', zoom => {
    expect(getTileCoverage(TILESETS, buildViewport(STOP_COORDINATES, zoom))).toEqual({
      masks: [],
      isPlainGround: false,
    });
  });

  it.each([11.6, 17])('hides the overview at zoom %d', zoom => {
    const { masks, isPlainGround } = getTileCoverage(
      TILESETS,
      buildViewport(STOP_COORDINATES, zoom),
    );

    expect(isMasked(masks, STOP_COORDINATES)).toBe(true);
    expect(isPlainGround).toBe(true);
  });

  it('leaves a street tileset visible', () => {
    const { masks, isPlainGround } = getTileCoverage(
      TILESETS,
      buildViewport(HANOI_COORDINATES, 17),
    );

    expect(isMasked(masks, HANOI_COORDINATES)).toBe(false);
    expect(isPlainGround).toBe(false);
  });

  it('leaves a street tileset visible at the edge of the view', () => {
    const { masks } = getTileCoverage(TILESETS, buildViewport({ lat: 21.03, lng: 105.9 }, 12));

    expect(isMasked(masks, { lat: 21.03, lng: 105.88 })).toBe(false);
  });

  it.each([
    ['west', { lat: 21.03, lng: 105.83 }],
    ['south', { lat: 21.005, lng: 105.86 }],
    ['east', { lat: 21.03, lng: 105.89 }],
    ['north', { lat: 21.055, lng: 105.86 }],
  ])('hides the overview to the %s of a street tileset', (_direction, point) => {
    const { masks } = getTileCoverage(TILESETS, buildViewport(HANOI_COORDINATES, 12));

    expect(isMasked(masks, point)).toBe(true);
  });
});
