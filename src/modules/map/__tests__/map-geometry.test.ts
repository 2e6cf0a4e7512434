import { buildViewport, HANOI_COORDINATES } from '../../../../tests/builders/map.builders';
import { offsetNorth, STOP_COORDINATES } from '../../../../tests/builders/order.builders';
import { computeScale, containsPoint, fitAreas, fitRegion } from '../map-geometry';
import { getTileCoverage } from '../tile-coverage';

describe('fitAreas', () => {
  it('shows the whole radius and little more', () => {
    const bounds = fitAreas([{ ...STOP_COORDINATES, radiusM: 200 }]);

    expect(containsPoint(bounds, offsetNorth(STOP_COORDINATES, 200))).toBe(true);
    expect(containsPoint(bounds, offsetNorth(STOP_COORDINATES, 400))).toBe(false);
  });
});

describe('fitRegion', () => {
  it('shows stops at both ends of the country', () => {
    const bounds = fitRegion([STOP_COORDINATES, HANOI_COORDINATES]);

    expect(containsPoint(bounds, STOP_COORDINATES)).toBe(true);
    expect(containsPoint(bounds, HANOI_COORDINATES)).toBe(true);
  });

  it('keeps the overview visible around a single stop on a wide phone', () => {
    const viewport = { bounds: fitRegion([STOP_COORDINATES]), widthPx: 440 };

    expect(getTileCoverage([], viewport).isPlainGround).toBe(false);
  });
});

describe('computeScale', () => {
  // At the equator a pixel is 156,368 m / 2^zoom on the domain's sphere.
  it.each([
    { zoom: 5, distanceM: 200_000, widthPx: 40.9 },
    { zoom: 10, distanceM: 10_000, widthPx: 65.5 },
    { zoom: 14, distanceM: 500, widthPx: 52.4 },
  ])('is $distanceM m long at zoom $zoom', ({ zoom, distanceM, widthPx }) => {
    const scale = computeScale(buildViewport({ lat: 0, lng: 106 }, zoom));

    expect(scale).toEqual({ distanceM, widthPx: expect.closeTo(widthPx, 1) });
  });

  it('covers half the distance at latitude 60', () => {
    const scale = computeScale(buildViewport({ lat: 60, lng: 106 }, 10));

    expect(scale).toEqual({ distanceM: 5000, widthPx: expect.closeTo(65.5, 1) });
  });
});
